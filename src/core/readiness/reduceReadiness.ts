import isEqual from "fast-deep-equal";

import type { AppState } from "../../models/AppState";
import type { DeviceStatus } from "../../models/DeviceStatus";
import type { AppEvent } from "../state/AppEvent";

function getChanges(
  event: AppEvent,
  nowMs: number,
): Partial<DeviceStatus> | null {
  switch (event.type) {
    case "permissionsRead":
      return { permissions: event.permissions };
    case "conditionRead":
      return { condition: { ...event.condition, readAtMs: nowMs } };
    case "readinessAnnouncementToggled":
      return { announcesReadiness: event.isEnabled };
    case "lostAlarmsSeen":
      return { lostAlarmsSeenUntilMs: nowMs };
    default:
      return null;
  }
}

export function reduceReadiness(
  state: AppState,
  event: AppEvent,
  nowMs: number,
): AppState {
  const changes = getChanges(event, nowMs);
  if (!changes) {
    return state;
  }
  const device = { ...state.device, ...changes };
  return isEqual(device, state.device) ? state : { ...state, device };
}
