import type { AppState } from "../../models/AppState";
import type { OccurrenceWithPlan } from "../../models/Occurrence";
import {
  getAlarmWindows,
  getUnfiredAlarmAtMs,
} from "../occurrence/alarms/alarmSelectors";
import { findActiveOccurrences } from "../occurrence/occurrenceSelectors";
import { DAY_MS } from "../time/units";

export interface UpcomingAlarm {
  occurrence: OccurrenceWithPlan;
  startAtMs: number;
}

/** Later occurrences ring earlier only if they overlap, which no more than a few do. */
const CANDIDATE_COUNT = 8;

/** The first alarm of each of the next occurrences that have not started, earliest first. */
export function listUpcomingAlarms({ occurrences }: AppState): UpcomingAlarm[] {
  return findActiveOccurrences(occurrences, CANDIDATE_COUNT)
    .filter(({ status }) => status === "planned")
    .flatMap((occurrence) =>
      getAlarmWindows(occurrence)
        .slice(0, 1)
        .map(({ startAtMs }) => ({ occurrence, startAtMs })),
    )
    .sort((first, second) => first.startAtMs - second.startAtMs);
}

/** The start of the latest alarm that the system never rang and that the user has not been told of. */
export function findLostAlarmAtMs(
  { device, occurrences }: AppState,
  nowMs: number,
): number | null {
  // Only native alarms report that they fired.
  if (device.permissions?.alarms === "unavailable") {
    return null;
  }
  const lostInstantsMs = occurrences
    .filter(({ arriveByMs }) => arriveByMs < nowMs + DAY_MS)
    .flatMap((occurrence) => getUnfiredAlarmAtMs(occurrence, nowMs) ?? [])
    .filter((startAtMs) => startAtMs > device.lostAlarmsSeenUntilMs);
  return lostInstantsMs.length === 0 ? null : Math.max(...lostInstantsMs);
}
