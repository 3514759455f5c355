import type { PermissionKind } from "../../models/DeviceStatus";
import type { SystemSettingsPage } from "../platform/systemInterfaces";
import type { AppContext } from "../state/Reconciler";
import type { ReadinessCheck } from "./checkAlarmReadiness";
import { requestPermission } from "./permissionService";
import { listUpcomingAlarms } from "./readinessSelectors";

/** The user fixes the battery with a cable. */
export type FixableCheck = Exclude<ReadinessCheck, "battery">;

const SYSTEM_FIXES: Record<
  Exclude<FixableCheck, "planAge">,
  { permissionKinds: PermissionKind[]; page: SystemSettingsPage }
> = {
  alarms: { permissionKinds: ["alarms", "criticalAlerts"], page: "alarms" },
  doNotDisturb: { permissionKinds: [], page: "doNotDisturb" },
  notifications: { permissionKinds: ["notifications"], page: "notifications" },
  backgroundActivity: { permissionKinds: [], page: "battery" },
  volume: { permissionKinds: [], page: "sound" },
  fullScreenAlarms: {
    permissionKinds: ["fullScreenAlarms"],
    page: "fullScreenAlarms",
  },
  location: { permissionKinds: ["location"], page: "app" },
  backgroundLocation: { permissionKinds: ["backgroundLocation"], page: "app" },
  motion: { permissionKinds: ["motion"], page: "app" },
};

/** Shows the system's prompt if it still has one, and otherwise opens the setting. */
export async function fixReadinessProblem(
  context: AppContext,
  check: FixableCheck,
): Promise<void> {
  const { dependencies, dispatcher } = context;
  const state = dispatcher.getState();
  if (check === "planAge") {
    const appointmentId =
      listUpcomingAlarms(state)[0]?.occurrence.appointmentId ?? "";
    return dispatcher.dispatch({
      type: "timetableRefreshRequested",
      appointmentId,
    });
  }
  const { permissionKinds, page } = SYSTEM_FIXES[check];
  const requestableKind = permissionKinds.find(
    (kind) => state.device.permissions?.[kind] === "requestable",
  );
  // Only a request reveals a prompt that the system no longer shows.
  const status =
    requestableKind && (await requestPermission(context, requestableKind));
  if (status !== "granted" && status !== "requestable") {
    await dependencies.systemSettings.openPage(page);
  }
}
