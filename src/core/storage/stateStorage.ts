import {
  type AppState,
  appStateSchema,
  INITIAL_APP_STATE,
} from "../../models/AppState";
import type { KeyValueStorage } from "../platform/systemInterfaces";

// Layout: `formatVersion`, `state/<slice>` for each slice, and `occurrence/<id>` for each
// occurrence. An event writes only the entries that it changed.
export const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "formatVersion";
const SLICE_KEY_PREFIX = "state/";
const OCCURRENCE_KEY_PREFIX = "occurrence/";

type SliceName = Exclude<keyof AppState, "occurrences">;
const SLICE_NAMES = Object.keys(INITIAL_APP_STATE).filter(
  (name) => name !== "occurrences",
) as SliceName[];

export type StorageEntries = Record<string, string | null>;

/** The stored data cannot be used by this release. It is left as it is. */
export class StoredDataError extends Error {
  constructor(
    readonly reason: "newerVersion" | "damaged",
    message: string,
  ) {
    super(message);
    this.name = "StoredDataError";
  }
}

function parseState(entries: StorageEntries): AppState {
  const state: Record<string, unknown> = { ...INITIAL_APP_STATE };
  const occurrences: unknown[] = [];
  for (const [key, json] of Object.entries(entries)) {
    if (json !== null && key.startsWith(SLICE_KEY_PREFIX)) {
      state[key.slice(SLICE_KEY_PREFIX.length)] = JSON.parse(json);
    } else if (json !== null && key.startsWith(OCCURRENCE_KEY_PREFIX)) {
      occurrences.push(JSON.parse(json));
    }
  }
  const parsedState = appStateSchema.parse({ ...state, occurrences });
  parsedState.occurrences.sort(compareOccurrences);
  return parsedState;
}

/** The order of `AppState.occurrences`. */
export function compareOccurrences(
  first: { id: string; arriveByMs: number },
  second: { id: string; arriveByMs: number },
): number {
  return (
    first.arriveByMs - second.arriveByMs || (first.id < second.id ? -1 : 1)
  );
}

/** Rejects with `StoredDataError`, or with the storage's own error if reading fails. */
export async function loadState(storage: KeyValueStorage): Promise<AppState> {
  const stateKeys = (await storage.readKeys()).filter(
    (key) =>
      key.startsWith(SLICE_KEY_PREFIX) || key.startsWith(OCCURRENCE_KEY_PREFIX),
  );
  const entries = await storage.readEntries([FORMAT_VERSION_KEY, ...stateKeys]);
  const formatVersion = Number(entries[FORMAT_VERSION_KEY] ?? FORMAT_VERSION);
  if (formatVersion > FORMAT_VERSION) {
    throw new StoredDataError(
      "newerVersion",
      `formatVersion=${formatVersion} is newer than ${FORMAT_VERSION}`,
    );
  }
  try {
    return parseState(entries);
  } catch (error) {
    throw new StoredDataError("damaged", `Stored state is invalid: ${error}`);
  }
}

function serializeOccurrenceChanges(
  previous: AppState["occurrences"],
  next: AppState["occurrences"],
): StorageEntries {
  // An occurrence at an unchanged index needs no lookup, which is the common case.
  const removedOrMoved = new Set(
    previous.filter((occurrence, index) => occurrence !== next[index]),
  );
  const addedOrMoved = next.filter(
    (occurrence, index) => occurrence !== previous[index],
  );
  const added = addedOrMoved.filter(
    (occurrence) => !removedOrMoved.delete(occurrence),
  );
  const entries: StorageEntries = {};
  for (const { id } of removedOrMoved) {
    entries[OCCURRENCE_KEY_PREFIX + id] = null;
  }
  for (const occurrence of added) {
    entries[OCCURRENCE_KEY_PREFIX + occurrence.id] = JSON.stringify(occurrence);
  }
  return entries;
}

/** The entries to write to get from `previous` to `next`, compared by reference. */
export function serializeStateChanges(
  previous: AppState,
  next: AppState,
): StorageEntries {
  const entries = serializeOccurrenceChanges(
    previous.occurrences,
    next.occurrences,
  );
  entries[FORMAT_VERSION_KEY] = String(FORMAT_VERSION);
  for (const name of SLICE_NAMES) {
    if (next[name] !== previous[name]) {
      entries[SLICE_KEY_PREFIX + name] = JSON.stringify(next[name]);
    }
  }
  return entries;
}
