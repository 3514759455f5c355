import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";

import type { LocationFix } from "../../../models/DeviceEvent";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { updateTrip } from "../trip/tripTransitions";
import { isAccurate } from "./sensorRules";

/** Over a shorter distance the error of the fixes outweighs the measurement. */
const MIN_MEASURED_METERS = 80;

export function startWalk(
  occurrence: OccurrenceWithPlan,
  fix: LocationFix,
  to: Coordinate,
): OccurrenceWithPlan {
  return occurrence.trip.walkStart === null && isAccurate(fix)
    ? updateTrip(occurrence, {
        walkStart: {
          atMs: fix.atMs,
          remainingMeters: getDistanceMeters(fix, to),
        },
      })
    : occurrence;
}

/** Fixes cover only the middle of a walk, so its pace is extrapolated to the whole distance. */
export function finishWalk(
  occurrence: OccurrenceWithPlan,
  field: "measuredWalkToStopMs" | "measuredWalkFromStopMs",
  fix: LocationFix,
  { from, to }: { from: Coordinate; to: Coordinate },
): OccurrenceWithPlan {
  const { walkStart } = occurrence.trip;
  if (!walkStart) {
    return occurrence;
  }
  const coveredMeters = walkStart.remainingMeters - getDistanceMeters(fix, to);
  const elapsedMs = fix.atMs - walkStart.atMs;
  const isMeasurable = coveredMeters >= MIN_MEASURED_METERS && elapsedMs > 0;
  return updateTrip(occurrence, {
    walkStart: null,
    [field]: isMeasurable
      ? Math.round((elapsedMs * getDistanceMeters(from, to)) / coveredMeters)
      : null,
  });
}

export function discardWalk(
  occurrence: OccurrenceWithPlan,
): OccurrenceWithPlan {
  return occurrence.trip.walkStart
    ? updateTrip(occurrence, { walkStart: null })
    : occurrence;
}
