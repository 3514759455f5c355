import type {
  DeviceCondition,
  PermissionStatuses,
} from "../../models/DeviceStatus";

export type ReadinessEvent =
  | { type: "permissionsRead"; permissions: PermissionStatuses }
  | { type: "conditionRead"; condition: DeviceCondition }
  | { type: "readinessAnnouncementToggled"; isEnabled: boolean }
  | { type: "lostAlarmsSeen" };
