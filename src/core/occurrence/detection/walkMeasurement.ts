import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";

import type { LocationFix } from "../../../models/DeviceEvent";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { getLastStop, isSelfPaced } from "../../planning/connections";
import { updateTrip } from "../trip/tripTransitions";
import {
  GEOFENCE_RADIUS_METERS,
  getActivity,
  isAccurate,
  isInVehicle,
  isWithin,
  type Observation,
} from "./sensorRules";
import { getLocatedRides, recordReachedStop } from "./stopDetection";

/** Over a shorter distance the error of the fixes outweighs the measurement. */
const MIN_MEASURED_METERS = 50;
const MIN_MEASURED_RATIO = 0.5;

function startWalk(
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

function discardWalk(occurrence: OccurrenceWithPlan): OccurrenceWithPlan {
  return occurrence.trip.walkStart
    ? updateTrip(occurrence, { walkStart: null })
    : occurrence;
}

/** Fixes cover only the middle of a walk, so its pace is extrapolated to the whole distance. */
function estimateWalkMs(
  { trip: { walkStart } }: OccurrenceWithPlan,
  fix: LocationFix,
  from: Coordinate,
  to: Coordinate,
): number | null {
  if (!walkStart) {
    return null;
  }
  const coveredMeters = walkStart.remainingMeters - getDistanceMeters(fix, to);
  const elapsedMs = fix.atMs - walkStart.atMs;
  return coveredMeters >= MIN_MEASURED_METERS && elapsedMs > 0
    ? Math.round((elapsedMs * getDistanceMeters(from, to)) / coveredMeters)
    : null;
}

/** Records the stops that the user reaches, and how long the walk to the first one took. */
export function observeWalkToStop(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
): OccurrenceWithPlan {
  const { latestFix } = observation;
  const observed = recordReachedStop(occurrence, latestFix);
  const [firstRide] = getLocatedRides(occurrence);
  if (!firstRide || occurrence.trip.reachedLegIndex >= 0) {
    return observed;
  }
  if (isInVehicle(observation) || latestFix.atMs > firstRide.departureAtMs) {
    return discardWalk(observed);
  }
  const [stop] = firstRide.leg.stopTimes;
  return observed === occurrence
    ? startWalk(occurrence, latestFix, stop)
    : updateTrip(observed, {
        walkStart: null,
        measuredWalkToStopMs: estimateWalkMs(
          occurrence,
          latestFix,
          occurrence.origin,
          stop,
        ),
      });
}

export function observeWalkFromStop(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
  hasArrived: boolean,
): OccurrenceWithPlan {
  const { latestFix } = observation;
  const lastRide = getLocatedRides(occurrence).at(-1);
  if (
    !lastRide ||
    occurrence.trip.reachedLegIndex < 0 ||
    latestFix.atMs < lastRide.arrivalAtMs
  ) {
    return occurrence;
  }
  if (isInVehicle(observation)) {
    return discardWalk(occurrence);
  }
  const stop = getLastStop(lastRide.leg);
  if (hasArrived) {
    return updateTrip(occurrence, {
      walkStart: null,
      measuredWalkFromStopMs: estimateWalkMs(
        occurrence,
        latestFix,
        stop,
        occurrence.destination,
      ),
    });
  }
  return isWithin(latestFix, stop, GEOFENCE_RADIUS_METERS)
    ? startWalk(occurrence, latestFix, occurrence.destination)
    : occurrence;
}

/** Measures a walk or a bike ride from door to door. */
export function observeDirectTrip(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
  hasArrived: boolean,
): OccurrenceWithPlan {
  const { origin, destination, plan, trip } = occurrence;
  const { latestFix } = observation;
  if (!isSelfPaced(plan.connection.legs[0])) {
    return occurrence;
  }
  if (getActivity(observation) === "vehicle") {
    return discardWalk(occurrence);
  }
  if (!hasArrived) {
    return startWalk(occurrence, latestFix, destination);
  }
  // The last meters after a lift say nothing about the pace.
  const isRepresentative =
    (trip.walkStart?.remainingMeters ?? 0) >=
    getDistanceMeters(origin, destination) * MIN_MEASURED_RATIO;
  return updateTrip(occurrence, {
    walkStart: null,
    measuredDirectTripMs: isRepresentative
      ? estimateWalkMs(occurrence, latestFix, origin, destination)
      : null,
  });
}
