import type { ScheduledAlarm } from "../../../models/AlarmSchedule";
import type {
  AlarmName,
  Occurrence,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import { MINUTE_MS } from "../../time/units";
import {
  ALARM_TIMEOUT_MS,
  getTimeoutAtMs,
  hasPlan,
  isBeforeDeparture,
} from "../occurrenceSelectors";

export const SNOOZE_LIMIT = 3;
export const SNOOZE_DURATION_SEC = 60;
const WAKE_REPEAT_DELAY_MS = 5 * MINUTE_MS;
/** Someone who is awake earlier than this may fall asleep again. */
const MAX_WAKE_SKIP_LEAD_MS = 60 * MINUTE_MS;
/** An alarm that fires later than this counts as not fired. */
const FIRING_TOLERANCE_MS = 2 * MINUTE_MS;

/** An alarm is due during `[startAtMs, endAtMs)`. */
export interface AlarmWindow {
  name: AlarmName;
  startAtMs: number;
  endAtMs: number;
  snoozeLimit: number;
}

export function getAlarmId(
  { id, attemptIndex }: Occurrence,
  name: AlarmName,
): string {
  return `${id}/${name}/${attemptIndex}`;
}

function hasWakeAlarm({ wakeMode, plan }: OccurrenceWithPlan): boolean {
  return wakeMode === "alarm" && plan.wakeAtMs < plan.leaveAtMs;
}

/** The wake alarm or its repeat, whichever is still to be dismissed. The two share three snoozes. */
export function getWakeWindow(
  occurrence: OccurrenceWithPlan,
): AlarmWindow | null {
  const { alarms, plan, routineStartedAtMs, steps } = occurrence;
  if (
    !hasWakeAlarm(occurrence) ||
    routineStartedAtMs !== null ||
    alarms.wakeRepeat.dismissedAtMs !== null
  ) {
    return null;
  }
  const { dismissedAtMs, snoozeCount } = alarms.wake;
  const isRepeat = dismissedAtMs !== null;
  const startAtMs = isRepeat
    ? Math.max(dismissedAtMs, plan.wakeAtMs) + WAKE_REPEAT_DELAY_MS
    : plan.wakeAtMs;
  if (isRepeat && (steps.length === 0 || startAtMs >= plan.leaveAtMs)) {
    return null;
  }
  return {
    name: isRepeat ? "wakeRepeat" : "wake",
    startAtMs,
    endAtMs: Math.min(plan.leaveAtMs, startAtMs + ALARM_TIMEOUT_MS),
    snoozeLimit: isRepeat ? SNOOZE_LIMIT - snoozeCount : SNOOZE_LIMIT,
  };
}

export function canSkipWakeAlarm(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): boolean {
  return (
    occurrence.status === "planned" &&
    getWakeWindow(occurrence) !== null &&
    atMs >= occurrence.plan.wakeAtMs - MAX_WAKE_SKIP_LEAD_MS
  );
}

/** The alarms that are due or still to come, earliest first. */
export function getAlarmWindows(occurrence: OccurrenceWithPlan): AlarmWindow[] {
  if (!isBeforeDeparture(occurrence)) {
    return [];
  }
  const wakeWindow = getWakeWindow(occurrence);
  const leaveWindow: AlarmWindow = {
    name: "leave",
    startAtMs: occurrence.plan.leaveAtMs,
    endAtMs: getTimeoutAtMs(occurrence.plan),
    snoozeLimit: SNOOZE_LIMIT,
  };
  return wakeWindow ? [wakeWindow, leaveWindow] : [leaveWindow];
}

/** The alarm that rings or is snoozed at `atMs`. */
export function getDueAlarm(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): AlarmWindow | null {
  return (
    getAlarmWindows(occurrence).find(
      ({ startAtMs, endAtMs }) => startAtMs <= atMs && atMs < endAtMs,
    ) ?? null
  );
}

export function countSnoozesLeft(
  { alarms }: Occurrence,
  { name, snoozeLimit }: AlarmWindow,
): number {
  return Math.max(0, snoozeLimit - alarms[name].snoozeCount);
}

/** A request from before the wake time mutes nothing: unanswered, it would let the child sleep on. */
export function isMutedByRequest({ cantGoRequest, plan }: Occurrence): boolean {
  return (
    cantGoRequest?.answer === "pending" &&
    cantGoRequest.requestCount === 1 &&
    plan !== null &&
    cantGoRequest.requestedAtMs >= plan.wakeAtMs
  );
}

export function getAlarmVolume(
  occurrence: Occurrence,
  name: AlarmName,
): ScheduledAlarm["volume"] {
  const { originProximity } = occurrence;
  if (isMutedByRequest(occurrence)) {
    return "vibrateOnly";
  }
  if (name === "leave" && originProximity === "far") {
    return "vibrateOnly";
  }
  return name === "leave" && originProximity === "movingOut" ? "low" : "full";
}

/** The start of the first alarm that was due and that native code did not report as fired in time. */
export function getUnfiredAlarmAtMs(
  occurrence: Occurrence,
  nowMs: number,
): number | null {
  if (!hasPlan(occurrence) || occurrence.silence || occurrence.cancellation) {
    return null;
  }
  const { alarms, plan, leftAtMs } = occurrence;
  const isUnfired = (name: AlarmName, startAtMs: number) => {
    const { firedAtMs, dismissedAtMs } = alarms[name];
    return (
      (firedAtMs ?? dismissedAtMs ?? leftAtMs ?? nowMs) >
      startAtMs + FIRING_TOLERANCE_MS
    );
  };
  if (hasWakeAlarm(occurrence) && isUnfired("wake", plan.wakeAtMs)) {
    return plan.wakeAtMs;
  }
  return isUnfired("leave", plan.leaveAtMs) ? plan.leaveAtMs : null;
}
