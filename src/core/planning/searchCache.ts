import type { Connection } from "../../models/Connection";
import type { KeyValueStorage } from "../platform/systemInterfaces";
import type { StorageEntries } from "../storage/stateStorage";
import type { CachedSearch, CompactConnection } from "./CachedSearch";
import { moveConnection } from "./connections";

// One entry per appointment, outside the state. A timetable repeats, so each course with its stops
// and shapes is stored once, and a connection is a course, a departure and its trip IDs.
const KEY_PREFIX = "connections/";
const CACHE_VERSION = 1;

type StoredConnection = [
  templateIndex: number,
  departureAtMs: number,
  tripIds: string[],
];

interface StoredCache {
  version: number;
  /** Each departs at 0. */
  templates: Connection[];
  searches: (Omit<CachedSearch, "connections"> & {
    connections: StoredConnection[];
  })[];
}

export function serializeSearches(
  appointmentId: string,
  searches: CachedSearch[],
): StorageEntries {
  const indexesByJson = new Map<string, number>();
  const indexesByTemplate = new Map<Connection, number>();
  const templates: Connection[] = [];

  function getTemplateIndex(template: Connection): number {
    let index = indexesByTemplate.get(template);
    if (index === undefined) {
      const normalizedTemplate = moveConnection(template, 0);
      const json = JSON.stringify(normalizedTemplate);
      index = indexesByJson.get(json) ?? templates.push(normalizedTemplate) - 1;
      indexesByJson.set(json, index);
      indexesByTemplate.set(template, index);
    }
    return index;
  }

  const storedSearches = searches.map((search) => ({
    ...search,
    connections: search.connections.map(
      ({ template, departureAtMs, tripIds }): StoredConnection => [
        getTemplateIndex(template),
        departureAtMs,
        tripIds,
      ],
    ),
  }));
  const cache: StoredCache = {
    version: CACHE_VERSION,
    templates,
    searches: storedSearches,
  };
  return { [KEY_PREFIX + appointmentId]: JSON.stringify(cache) };
}

function parseSearches(json: string): CachedSearch[] {
  const { version, templates, searches }: StoredCache = JSON.parse(json);
  if (version !== CACHE_VERSION) {
    return [];
  }
  const toConnection = ([
    templateIndex,
    departureAtMs,
    tripIds,
  ]: StoredConnection): CompactConnection => {
    const template = templates[templateIndex];
    if (!template) {
      throw new RangeError(`No template at templateIndex=${templateIndex}`);
    }
    return {
      template,
      departureAtMs,
      arrivalAtMs: departureAtMs + template.arrivalAtMs,
      tripIds,
    };
  };
  return searches.map((search) => ({
    ...search,
    connections: search.connections.map(toConnection),
  }));
}

/** A damaged entry counts as empty: the occurrences keep their times, and the server has the rest. */
export async function readSearches(
  storage: KeyValueStorage,
  appointmentId: string,
): Promise<CachedSearch[]> {
  const key = KEY_PREFIX + appointmentId;
  const json = (await storage.readEntries([key]))[key];
  try {
    return json ? parseSearches(json) : [];
  } catch {
    return [];
  }
}

export async function deleteOrphanedSearches(
  storage: KeyValueStorage,
  appointmentIds: string[],
): Promise<void> {
  const orphanedKeys = (await storage.readKeys()).filter(
    (key) =>
      key.startsWith(KEY_PREFIX) &&
      !appointmentIds.includes(key.slice(KEY_PREFIX.length)),
  );
  if (orphanedKeys.length > 0) {
    await storage.writeEntries(
      Object.fromEntries(orphanedKeys.map((key) => [key, null])),
    );
  }
}
