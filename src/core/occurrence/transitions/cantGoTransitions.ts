import type {
  Cancellation,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import { dismissWakeAlarms } from "../alarms/alarmTransitions";
import type { CantGoAnswer } from "../MorningEvent";
import { getEndAtMs, getTimeoutAtMs, isFinished } from "../occurrenceSelectors";

/** A command from the watch can be delivered after the timeout although it was given before. */
function canCancel(occurrence: OccurrenceWithPlan, atMs: number): boolean {
  return (
    !isFinished(occurrence) ||
    (occurrence.status === "missed" && atMs < getTimeoutAtMs(occurrence.plan))
  );
}

export function cancelOccurrence(
  occurrence: OccurrenceWithPlan,
  { reason, note }: Cancellation,
  atMs: number,
): OccurrenceWithPlan {
  return canCancel(occurrence, atMs)
    ? {
        ...occurrence,
        status: "cancelled",
        cancellation: { reason, note },
        isOutcomeAcknowledged: true,
      }
    : occurrence;
}

export function canRetractCancellation(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): boolean {
  return occurrence.status === "cancelled" && atMs < getEndAtMs(occurrence);
}

/** Resumes with the steps and snoozes that were used. A leave alarm whose time has passed rings now. */
export function retractCancellation(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): OccurrenceWithPlan {
  if (!canRetractCancellation(occurrence, atMs)) {
    return occurrence;
  }
  const { leftAtMs, plan } = occurrence;
  const resumed = {
    ...occurrence,
    cancellation: null,
    isOutcomeAcknowledged: false,
    // Sharing starts anew, and the server announces every count above zero.
    trip: { ...occurrence.trip, missedConnectionCount: 0 },
  };
  if (leftAtMs !== null) {
    return { ...resumed, status: "underway" };
  }
  return {
    ...(atMs < plan.wakeAtMs
      ? resumed
      : dismissWakeAlarms(resumed, plan.wakeAtMs)),
    status: "planned",
    plan: { ...plan, leaveAtMs: Math.max(plan.leaveAtMs, atMs) },
  };
}

export function requestCancellation(
  occurrence: OccurrenceWithPlan,
  { reason, note }: Cancellation,
  atMs: number,
): OccurrenceWithPlan {
  const previousRequest = occurrence.cantGoRequest;
  if (!canCancel(occurrence, atMs) || previousRequest?.answer === "pending") {
    return occurrence;
  }
  return {
    ...occurrence,
    cantGoRequest: {
      reason,
      note,
      requestedAtMs: atMs,
      requestCount: (previousRequest?.requestCount ?? 0) + 1,
      answer: "pending",
      laterTime: null,
    },
  };
}

export function withdrawCantGoRequest(
  occurrence: OccurrenceWithPlan,
): OccurrenceWithPlan {
  const request = occurrence.cantGoRequest;
  return request?.answer === "pending"
    ? { ...occurrence, cantGoRequest: { ...request, answer: "withdrawn" } }
    : occurrence;
}

/** `okLater` takes effect when the new plan is merged. */
export function answerCantGoRequest(
  occurrence: OccurrenceWithPlan,
  event: CantGoAnswer,
): OccurrenceWithPlan {
  const request = occurrence.cantGoRequest;
  if (request?.answer !== "pending") {
    return occurrence;
  }
  const laterTime = event.answer === "okLater" ? event.laterTime : null;
  const answered = {
    ...occurrence,
    cantGoRequest: { ...request, answer: event.answer, laterTime },
  };
  if (
    event.answer !== "ok" ||
    (isFinished(occurrence) && occurrence.status !== "missed")
  ) {
    return answered;
  }
  return {
    ...answered,
    status: "cancelled",
    cancellation: { reason: request.reason, note: request.note },
    isOutcomeAcknowledged: false,
  };
}
