import type {
  Cancellation,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import type { CantGoAnswer } from "../MorningEvent";
import { getTimeoutAtMs, isFinished } from "../occurrenceSelectors";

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
