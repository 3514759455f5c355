import { readdir } from "node:fs/promises";
import path from "node:path";

import type { CatalogueEntry } from "./CatalogueEntry";

const CATALOGUE_DIRECTORY = path.join(__dirname, "catalogue");

export interface LoadedEntry extends CatalogueEntry {
  /** `<topic>-<name>` */
  id: string;
  filePath: string;
}

/** The entries whose ID starts with one of `filters`, or all without a filter. */
export async function loadCatalogue(filters: string[]): Promise<LoadedEntry[]> {
  const prefixes = filters.length > 0 ? filters : [""];
  const loadedEntries: LoadedEntry[] = [];
  for (const fileName of (await readdir(CATALOGUE_DIRECTORY)).sort()) {
    const topic = path.parse(fileName).name;
    if (
      prefixes.some(
        (prefix) => topic.startsWith(prefix) || prefix.startsWith(topic),
      )
    ) {
      const filePath = path.join(CATALOGUE_DIRECTORY, fileName);
      const { entries }: { entries: CatalogueEntry[] } = require(filePath);
      loadedEntries.push(
        ...entries.map((entry) => ({
          ...entry,
          id: `${topic}-${entry.name}`,
          filePath,
        })),
      );
    }
  }
  return loadedEntries.filter(({ id }) =>
    prefixes.some((prefix) => id.startsWith(prefix)),
  );
}
