import { setImmediate } from "node:timers/promises";

/** Combines the lookups of one event loop turn into one call of `findAll`. Nothing is cached. */
export function batchLookups<Row extends { id: string }>(
  findAll: (ids: string[]) => Promise<Row[]>,
): (id: string) => Promise<Row | undefined> {
  let openBatch: { ids: string[]; rows: Promise<Row[]> } | null = null;

  async function runBatch(ids: string[]): Promise<Row[]> {
    await setImmediate();
    openBatch = null;
    return findAll(ids);
  }

  return async (id) => {
    if (!openBatch) {
      const ids: string[] = [];
      openBatch = { ids, rows: runBatch(ids) };
    }
    openBatch.ids.push(id);
    return (await openBatch.rows).find((row) => row.id === id);
  };
}
