import type { DeviceEvent } from "../../../models/DeviceEvent";
import type {
  AlarmName,
  AlarmProgress,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import { SECOND_MS } from "../../time/units";
import {
  canSkipWakeAlarm,
  countSnoozesLeft,
  getDueAlarm,
  SNOOZE_DURATION_SEC,
  SNOOZE_LIMIT,
} from "./alarmSelectors";

export type NativeAlarmEvent = Extract<DeviceEvent, { alarmId: string }>;

function updateAlarm(
  occurrence: OccurrenceWithPlan,
  name: AlarmName,
  changes: Partial<AlarmProgress>,
): OccurrenceWithPlan {
  return {
    ...occurrence,
    alarms: {
      ...occurrence.alarms,
      [name]: { ...occurrence.alarms[name], ...changes },
    },
  };
}

function recordSnooze(
  occurrence: OccurrenceWithPlan,
  name: AlarmName,
  snoozeCount: number,
  atMs: number,
): OccurrenceWithPlan {
  return updateAlarm(occurrence, name, {
    snoozeCount,
    snoozedUntilMs: atMs + SNOOZE_DURATION_SEC * SECOND_MS,
  });
}

function dismissAlarm(
  occurrence: OccurrenceWithPlan,
  name: AlarmName,
  atMs: number,
): OccurrenceWithPlan {
  const isDismissible =
    name !== "leave" && occurrence.alarms[name].dismissedAtMs === null;
  return isDismissible
    ? updateAlarm(occurrence, name, { dismissedAtMs: atMs })
    : occurrence;
}

export function snoozeDueAlarm(
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): OccurrenceWithPlan {
  const alarm = getDueAlarm(occurrence, nowMs);
  if (!alarm || countSnoozesLeft(occurrence, alarm) === 0) {
    return occurrence;
  }
  const { snoozeCount, snoozedUntilMs } = occurrence.alarms[alarm.name];
  return nowMs < snoozedUntilMs
    ? occurrence
    : recordSnooze(occurrence, alarm.name, snoozeCount + 1, nowMs);
}

export function dismissDueAlarm(
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): OccurrenceWithPlan {
  const alarm = getDueAlarm(occurrence, nowMs);
  return alarm ? dismissAlarm(occurrence, alarm.name, nowMs) : occurrence;
}

/** For a user who is known to be awake: ends the wake alarm and its repeat. */
export function dismissWakeAlarms(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): OccurrenceWithPlan {
  return dismissAlarm(
    dismissAlarm(occurrence, "wake", atMs),
    "wakeRepeat",
    atMs,
  );
}

/** The morning starts now: its steps, the departure detection and its sharing. */
export function skipWakeAlarm(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): OccurrenceWithPlan {
  return canSkipWakeAlarm(occurrence, atMs)
    ? {
        ...dismissWakeAlarms(occurrence, atMs),
        plan: { ...occurrence.plan, wakeAtMs: atMs },
      }
    : occurrence;
}

/** Idempotent, since an event can arrive twice. */
export function applyNativeAlarmEvent(
  occurrence: OccurrenceWithPlan,
  name: AlarmName,
  event: NativeAlarmEvent,
): OccurrenceWithPlan {
  const alarm = occurrence.alarms[name];
  switch (event.type) {
    case "alarmFired":
      return alarm.firedAtMs === null
        ? updateAlarm(occurrence, name, { firedAtMs: event.atMs })
        : occurrence;
    case "alarmSnoozed": {
      const snoozeCount = Math.min(event.snoozeCount, SNOOZE_LIMIT);
      return snoozeCount > alarm.snoozeCount
        ? recordSnooze(occurrence, name, snoozeCount, event.atMs)
        : occurrence;
    }
    case "alarmDismissed":
      return dismissAlarm(occurrence, name, event.atMs);
    case "alarmFailed":
      return alarm.hasFailed
        ? occurrence
        : updateAlarm(occurrence, name, { hasFailed: true });
    case "alarmTimedOut":
      // The timeout follows from the clock.
      return occurrence;
  }
}
