import type { Permissions } from "../../src/core/platform/systemInterfaces";
import {
  type PermissionKind,
  permissionKindSchema,
  type PermissionStatus,
  type PermissionStatuses,
} from "../../src/models/DeviceStatus";

export interface FakePermissions extends Permissions {
  /** A running app sees a change when it next returns to the foreground. */
  readonly statuses: PermissionStatuses;
  /** The prompts that the user refuses. */
  readonly refusedKinds: Set<PermissionKind>;
}

export function createFakePermissions(
  initialStatus: PermissionStatus,
): FakePermissions {
  const statuses = Object.fromEntries(
    permissionKindSchema.options.map((kind) => [kind, initialStatus]),
  ) as PermissionStatuses;
  // The fake behaves like an Android phone, which has no critical alerts.
  statuses.criticalAlerts = "unavailable";
  const refusedKinds = new Set<PermissionKind>();
  return {
    statuses,
    refusedKinds,
    getStatuses: async () => ({ ...statuses }),
    async requestPermission(kind) {
      if (statuses[kind] === "requestable") {
        statuses[kind] = refusedKinds.has(kind) ? "blocked" : "granted";
      }
      return statuses[kind];
    },
  };
}
