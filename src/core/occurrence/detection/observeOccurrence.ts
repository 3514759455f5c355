import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import {
  getTimeoutAtMs,
  getTripEndAtMs,
  isArrivalUnconfirmed,
  isAtOrigin,
} from "../occurrenceSelectors";
import { recordArrival } from "../trip/tripTransitions";
import { observeAtOrigin } from "./observeAtOrigin";
import { isAtDestination, observeTrip } from "./observeTrip";
import { isFresh, type Observation } from "./sensorRules";

/** A stale fix never stops an alarm, but it corrects the record once the alarm has timed out. */
function mayShowDeparture(
  occurrence: OccurrenceWithPlan,
  { latestFix }: Observation,
  nowMs: number,
): boolean {
  return isAtOrigin(occurrence)
    ? isFresh(latestFix, nowMs)
    : occurrence.status === "missed" &&
        latestFix.atMs < getTimeoutAtMs(occurrence.plan);
}

/** Applies what the latest sensor readings show: departure, return, missed connection or arrival. */
export function observeOccurrence(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
  nowMs: number,
): OccurrenceWithPlan {
  const { latestFix } = observation;
  if (latestFix.atMs < (occurrence.leftAtMs ?? occurrence.plan.wakeAtMs)) {
    return occurrence;
  }
  const observed = mayShowDeparture(occurrence, observation, nowMs)
    ? observeAtOrigin(occurrence, observation)
    : occurrence;
  if (observed.status === "underway") {
    return observeTrip(observed, observation);
  }
  const isLateProofOfArrival =
    isArrivalUnconfirmed(observed) &&
    latestFix.atMs < getTripEndAtMs(observed) &&
    isAtDestination(observed, latestFix);
  return isLateProofOfArrival
    ? recordArrival(observed, latestFix.atMs)
    : observed;
}
