import type { AppState } from "../../../models/AppState";
import type { Occurrence } from "../../../models/Occurrence";
import { SNOOZE_LIMIT } from "../alarms/alarmSelectors";
import { isAtOrigin } from "../occurrenceSelectors";
import { getUsableFix } from "./sensorRules";

export type DetectionStatus = "working" | "locationDenied" | "noFix";

export function isLocationDenied({
  device: { permissions },
}: AppState): boolean {
  return permissions !== null && permissions.location !== "granted";
}

export function getDetectionStatus(
  state: AppState,
  nowMs: number,
): DetectionStatus {
  if (isLocationDenied(state)) {
    return "locationDenied";
  }
  return getUsableFix(state.morning.sensors, nowMs) ? "working" : "noFix";
}

/** Whether "I'm on my way" is offered. */
export function canConfirmDeparture(
  occurrence: Occurrence,
  detectionStatus: DetectionStatus,
): boolean {
  if (!isAtOrigin(occurrence)) {
    return false;
  }
  if (occurrence.originProximity === "far") {
    return true;
  }
  return occurrence.status === "waking"
    ? detectionStatus === "locationDenied"
    : detectionStatus !== "working" &&
        occurrence.alarms.leave.snoozeCount >= SNOOZE_LIMIT;
}
