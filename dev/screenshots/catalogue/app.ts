import { FORMAT_VERSION } from "../../../src/core/storage/stateStorage";
import type { CatalogueEntry } from "../CatalogueEntry";

export const entries: CatalogueEntry[] = [
  {
    name: "newer-data",
    storageEntries: { formatVersion: String(FORMAT_VERSION + 1) },
  },
  { name: "damaged-data", storageEntries: { "state/places": "{" } },
  {
    name: "reconcile-failure",
    async setUp({ device, runtime }) {
      device.permissions.getStatuses = () =>
        Promise.reject(new Error("The system does not answer"));
      await runtime.synchronize("refresh");
    },
  },
];
