import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../systemInterfaces";

/**
 * `setMany` is one SQLite transaction, but cannot delete. A deletion is therefore written as this
 * marker in that transaction, and the row is removed afterwards.
 */
const TOMBSTONE = "";

export function createDeviceStorage(): KeyValueStorage {
  const storage = createAsyncStorage("startklar");
  return {
    readKeys: () => storage.getAllKeys(),
    async readEntries(keys) {
      const entries = await storage.getMany(keys);
      return Object.fromEntries(
        keys.map((key) => [
          key,
          entries[key] === TOMBSTONE ? null : (entries[key] ?? null),
        ]),
      );
    },
    async writeEntries(entries) {
      const keys = Object.keys(entries);
      await storage.setMany(
        Object.fromEntries(keys.map((key) => [key, entries[key] ?? TOMBSTONE])),
      );
      const deletedKeys = keys.filter((key) => entries[key] === null);
      if (deletedKeys.length > 0) {
        // The write has succeeded whether or not the tombstones can be removed.
        await Promise.allSettled([storage.removeMany(deletedKeys)]);
      }
    },
  };
}
