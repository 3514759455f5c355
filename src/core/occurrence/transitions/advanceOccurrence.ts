import type {
  OccurrenceStatus,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import { HOUR_MS } from "../../time/units";
import { createOccurrence } from "../createOccurrence";
import {
  getTimeoutAtMs,
  getTripEndAtMs,
  isAtOrigin,
} from "../occurrenceSelectors";

/** An instant this far ahead of the clock was recorded while the clock was wrong. */
export const CLOCK_ERROR_THRESHOLD_MS = HOUR_MS;

function getDueStatus(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): OccurrenceStatus {
  const { status, plan } = occurrence;
  switch (status) {
    case "planned":
      return atMs >= plan.wakeAtMs ? "waking" : status;
    case "waking":
      return atMs >= plan.leaveAtMs ? "ringing" : status;
    case "ringing":
      return atMs >= getTimeoutAtMs(plan) ? "missed" : status;
    case "underway":
      return atMs >= getTripEndAtMs(occurrence) ? "arrived" : status;
    default:
      return status;
  }
}

/** Discards all progress. The new alarm IDs make native code discard its own. */
export function restartOccurrence(
  occurrence: OccurrenceWithPlan,
): OccurrenceWithPlan {
  return {
    ...createOccurrence(occurrence, occurrence.attemptIndex + 1),
    cantGoRequest: occurrence.cantGoRequest,
  };
}

/** The occurrence at `atMs` if nothing happens until then. */
export function advanceOccurrence(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): OccurrenceWithPlan {
  // Nearly all occurrences take this path, at every event.
  if (occurrence.status === "planned" && atMs < occurrence.plan.wakeAtMs) {
    return occurrence;
  }
  const status = getDueStatus(occurrence, atMs);
  if (status !== occurrence.status) {
    return advanceOccurrence({ ...occurrence, status }, atMs);
  }
  const wasStartedByWrongClock =
    (isAtOrigin(occurrence) || status === "missed") &&
    atMs < occurrence.plan.wakeAtMs - CLOCK_ERROR_THRESHOLD_MS;
  return wasStartedByWrongClock ? restartOccurrence(occurrence) : occurrence;
}
