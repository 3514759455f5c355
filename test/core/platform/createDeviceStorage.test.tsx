import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import { createDeviceStorage } from "../../../src/core/platform/device/createDeviceStorage";

jest.mock("@react-native-async-storage/async-storage", () => ({
  createAsyncStorage: jest.fn(),
}));

function setUpStorage() {
  const rows = new Map([["old", "1"]]);
  const database = {
    getAllKeys: async () => [...rows.keys()],
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, rows.get(key) ?? null])),
    setMany: jest.fn(async (entries) =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    ),
    removeMany: jest.fn(async (keys) =>
      keys.forEach((key) => rows.delete(key)),
    ),
  };
  createAsyncStorage.mockReturnValue(database);
  return { database, storage: createDeviceStorage() };
}

test("writes and deletes in one transaction", async () => {
  const { database, storage } = setUpStorage();

  await storage.writeEntries({ new: "2", old: null });

  expect(database.setMany).toHaveBeenCalledTimes(1);
  expect(await storage.readKeys()).toEqual(["new"]);
});

test("reads a deleted key as null although its row could not be removed", async () => {
  const { database, storage } = setUpStorage();
  database.removeMany.mockRejectedValue(new Error("Database is locked"));

  await storage.writeEntries({ new: "2", old: null });

  expect(await storage.readEntries(["new", "old", "unknown"])).toEqual({
    new: "2",
    old: null,
    unknown: null,
  });
});
