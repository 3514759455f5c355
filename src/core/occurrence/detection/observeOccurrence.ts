import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import {
  getTimeoutAtMs,
  getTripEndAtMs,
  isArrivalUnconfirmed,
  isAtOrigin,
} from "../occurrenceSelectors";
import { advanceOccurrence } from "../transitions/advanceOccurrence";
import { observeAtOrigin } from "./observeAtOrigin";
import { observeTrip } from "./observeTrip";
import { isFresh, type Observation } from "./sensorRules";

/** A stale fix never stops an alarm, but it corrects the record once the alarm has timed out. */
function isFixAtOrigin(
  occurrence: OccurrenceWithPlan,
  { latestFix }: Observation,
  nowMs: number,
): boolean {
  return isAtOrigin(occurrence)
    ? isFresh(latestFix, nowMs)
    : occurrence.status === "missed" &&
        latestFix.atMs < getTimeoutAtMs(occurrence.plan);
}

/** Also a fix that is delivered after the trip has ended as unconfirmed. */
function isFixOfTrip(
  occurrence: OccurrenceWithPlan,
  { latestFix }: Observation,
): boolean {
  return (
    occurrence.status === "underway" ||
    (isArrivalUnconfirmed(occurrence) &&
      latestFix.atMs < getTripEndAtMs(occurrence))
  );
}

/** Applies what the latest sensor readings show: departure, return, missed connection or arrival. */
export function observeOccurrence(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
  nowMs: number,
): OccurrenceWithPlan {
  if (
    observation.latestFix.atMs <
    (occurrence.leftAtMs ?? occurrence.plan.wakeAtMs)
  ) {
    return occurrence;
  }
  const departed = isFixAtOrigin(occurrence, observation, nowMs)
    ? observeAtOrigin(occurrence, observation)
    : occurrence;
  return advanceOccurrence(
    isFixOfTrip(departed, observation)
      ? observeTrip(departed, observation)
      : departed,
    nowMs,
  );
}
