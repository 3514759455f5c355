import type { KeyValueStorage } from "../../src/core/platform/systemInterfaces";

export interface FakeStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
  rejectsWrites: boolean;
}

export function createFakeStorage(
  initialEntries: Record<string, string> = {},
): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));
  const storage: FakeStorage = {
    entries,
    rejectsWrites: false,
    readKeys: async () => [...entries.keys()],
    readEntries: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    async writeEntries(changes) {
      if (storage.rejectsWrites) {
        throw new Error("Fake storage is set to reject writes");
      }
      for (const [key, value] of Object.entries(changes)) {
        if (value === null) {
          entries.delete(key);
        } else {
          entries.set(key, value);
        }
      }
    },
  };
  return storage;
}
