import isEqual from "fast-deep-equal";

import type {
  Occurrence,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import type { Plan, PlannedOccurrence } from "../../../models/Plan";
import { dismissWakeAlarms } from "../alarms/alarmTransitions";
import { createOccurrence, INITIAL_ALARM_PROGRESS } from "../createOccurrence";
import {
  getTimeoutAtMs,
  hasPlan,
  isBeforeDeparture,
} from "../occurrenceSelectors";
import { advanceOccurrence, restartOccurrence } from "./advanceOccurrence";

type PlannedWithPlan = PlannedOccurrence & { plan: Plan };

/** For a date that had no alarms. Past the wake time, the user who just caused this is awake. */
function startOccurrence(
  planned: PlannedOccurrence,
  attemptIndex: number,
  nowMs: number,
): Occurrence | null {
  const occurrence: Occurrence = createOccurrence(planned, attemptIndex);
  if (!hasPlan(occurrence) || occurrence.silence) {
    return occurrence;
  }
  const { wakeAtMs, leaveAtMs } = occurrence.plan;
  if (leaveAtMs <= nowMs) {
    return null;
  }
  return wakeAtMs <= nowMs
    ? dismissWakeAlarms(occurrence, wakeAtMs)
    : occurrence;
}

/** An alarm that has started keeps its time, and one that moves into the past rings now. */
function clampAlarmTimes(
  plan: Plan,
  existing: OccurrenceWithPlan,
  nowMs: number,
): Plan {
  const leaveAtMs = Math.max(plan.leaveAtMs, nowMs);
  const wakeAtMs =
    existing.status === "planned"
      ? Math.max(plan.wakeAtMs, nowMs)
      : existing.plan.wakeAtMs;
  return { ...plan, wakeAtMs, leaveAtMs };
}

function isPostponedByAdmin({ cantGoRequest }: Occurrence): boolean {
  return cantGoRequest?.answer === "okLater";
}

/** Whether a leave alarm that has started must start anew, with all its snoozes and its timeout. */
function isLeaveAlarmPostponed(
  existing: OccurrenceWithPlan,
  plan: Plan,
  nowMs: number,
): boolean {
  if (plan.leaveAtMs <= existing.plan.leaveAtMs) {
    return false;
  }
  return isPostponedByAdmin(existing)
    ? nowMs < getTimeoutAtMs(plan)
    : existing.status === "ringing" && nowMs < plan.leaveAtMs;
}

function applyPlan(
  existing: OccurrenceWithPlan,
  planned: PlannedWithPlan,
  nowMs: number,
): OccurrenceWithPlan {
  const plan = clampAlarmTimes(planned.plan, existing, nowMs);
  if (existing.status === "planned" || existing.status === "waking") {
    return { ...existing, ...planned, plan };
  }
  if (isLeaveAlarmPostponed(existing, planned.plan, nowMs)) {
    return {
      ...existing,
      ...planned,
      plan,
      status: "waking",
      attemptIndex: existing.attemptIndex + 1,
      alarms: { ...existing.alarms, leave: INITIAL_ALARM_PROGRESS },
      isOutcomeAcknowledged: false,
    };
  }
  return existing.status === "ringing"
    ? {
        ...existing,
        ...planned,
        plan: { ...plan, leaveAtMs: existing.plan.leaveAtMs },
      }
    : existing;
}

function replanOccurrence(
  existing: OccurrenceWithPlan,
  planned: PlannedWithPlan,
  nowMs: number,
): Occurrence | null {
  const isRescheduled = planned.arriveByMs !== existing.arriveByMs;
  if (
    isRescheduled &&
    existing.status === "planned" &&
    !isPostponedByAdmin(existing)
  ) {
    const started = startOccurrence(planned, existing.attemptIndex, nowMs);
    return started && { ...started, cantGoRequest: existing.cantGoRequest };
  }
  // The user may go back to sleep when the whole morning moves to later.
  return isRescheduled && planned.plan.wakeAtMs > nowMs
    ? restartOccurrence({ ...existing, ...planned })
    : applyPlan(existing, planned, nowMs);
}

function combineOccurrence(
  existing: Occurrence | undefined,
  planned: PlannedOccurrence,
  nowMs: number,
): Occurrence | null {
  if (!existing || !hasPlan(existing) || existing.status === "skippedHoliday") {
    return startOccurrence(planned, existing?.attemptIndex ?? 0, nowMs);
  }
  const isRevivable =
    existing.status === "missed" &&
    isPostponedByAdmin(existing) &&
    !planned.silence;
  if (!isBeforeDeparture(existing) && !isRevivable) {
    return existing;
  }
  if (planned.silence) {
    return createOccurrence(planned, existing.attemptIndex + 1);
  }
  // Missing data never removes an alarm.
  return planned.plan
    ? replanOccurrence(existing, { ...planned, plan: planned.plan }, nowMs)
    : existing;
}

/** Returns `existing` itself if nothing changes, and null if the date can no longer be reached. */
export function mergePlannedOccurrence(
  existing: Occurrence | undefined,
  planned: PlannedOccurrence,
  nowMs: number,
): Occurrence | null {
  const combined = combineOccurrence(existing, planned, nowMs);
  const merged =
    combined && hasPlan(combined)
      ? advanceOccurrence(combined, nowMs)
      : combined;
  return existing && isEqual(merged, existing) ? existing : merged;
}
