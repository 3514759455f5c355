import type { TFunction } from "i18next";

import type { AlarmName, OccurrenceWithPlan } from "../../../models/Occurrence";
import type { ScheduledNotification } from "../../platform/alarmInterfaces";
import { MINUTE_MS } from "../../time/units";
import { MORNING_LINK } from "../morningLink";
import { getAlarmId, getAlarmVolume, getAlarmWindows } from "./alarmSelectors";
import { describeAlarm } from "./describeAlarm";

/** The intervals widen, because the system limits the number of pending notifications. */
const REPEAT_OFFSETS_MIN: Record<AlarmName, number[]> = {
  wake: [0, 1, 3, 6, 12],
  wakeRepeat: [0, 1, 3, 6],
  leave: [0, 1, 2, 4, 7, 12, 20, 35],
};

/** Notifications that stand in for native alarms. A snooze starts the series again at its end. */
export function buildFallbackNotifications(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
  isRepeated: boolean,
): ScheduledNotification[] {
  return getAlarmWindows(occurrence).flatMap(({ name, startAtMs, endAtMs }) => {
    const firstAtMs = Math.max(
      startAtMs,
      occurrence.alarms[name].snoozedUntilMs,
    );
    const text = describeAlarm(t, occurrence, name);
    return (isRepeated ? REPEAT_OFFSETS_MIN[name] : [0])
      .map((offsetMin): ScheduledNotification => ({
        ...text,
        id: `${getAlarmId(occurrence, name)}/${offsetMin}`,
        atMs: firstAtMs + offsetMin * MINUTE_MS,
        channel:
          getAlarmVolume(occurrence, name) === "vibrateOnly"
            ? "notice"
            : "alarm",
        link: MORNING_LINK,
      }))
      .filter(({ atMs }) => atMs < endAtMs);
  });
}
