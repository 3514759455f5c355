import type { PermissionStatuses } from "../../models/DeviceStatus";

export type ReadinessEvent = {
  type: "permissionsRead";
  permissions: PermissionStatuses;
};
