import { getDistanceMeters } from "@startklar/api-schema/public";

import type { LocationFix } from "../../../models/DeviceEvent";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { getAlightingStop, getBoardingStop } from "../../planning/connections";
import { createOccurrence } from "../createOccurrence";
import {
  getActiveConnection,
  getExpectedRides,
  getTripPhase,
} from "../trip/tripSelectors";
import { missRide, recordArrival } from "../trip/tripTransitions";
import { DOORSTEP_RADIUS_METERS } from "./observeAtOrigin";
import {
  GEOFENCE_RADIUS_METERS,
  isInVehicle,
  isWithin,
  type Observation,
} from "./sensorRules";
import { findMissedRide, recordReachedStop } from "./stopDetection";
import { discardWalk, finishWalk, startWalk } from "./walkMeasurement";

function isAtDestination(
  { origin, destination }: OccurrenceWithPlan,
  fix: LocationFix,
): boolean {
  return isWithin(
    fix,
    destination,
    Math.min(GEOFENCE_RADIUS_METERS, getDistanceMeters(fix, origin)),
  );
}

function hasReturnedInTime(
  { origin, plan }: OccurrenceWithPlan,
  observation: Observation,
): boolean {
  const { latestFix } = observation;
  return (
    latestFix.atMs < plan.leaveAtMs &&
    isWithin(latestFix, origin, DOORSTEP_RADIUS_METERS) &&
    !isInVehicle(observation)
  );
}

function returnToOrigin(occurrence: OccurrenceWithPlan): OccurrenceWithPlan {
  const { trip, originProximity, leftAtMs } = createOccurrence(occurrence);
  return { ...occurrence, status: "waking", trip, originProximity, leftAtMs };
}

/** Measures the walk to the first stop and the walk from the last one. */
function observeWalks(
  occurrence: OccurrenceWithPlan,
  hadReachedStop: boolean,
  observation: Observation,
): OccurrenceWithPlan {
  const { latestFix } = observation;
  const { origin, destination, plan, leftAtMs, trip } = occurrence;
  const hasLocatedStops =
    getExpectedRides(occurrence).length > 0 &&
    plan.connection.legs[0].stopTimes[0].stopId !== "";
  if (!hasLocatedStops || isInVehicle(observation)) {
    return discardWalk(occurrence);
  }
  if (!hadReachedStop) {
    const stop = getBoardingStop(plan.connection);
    if (trip.reachedLegIndex >= 0) {
      return finishWalk(occurrence, "measuredWalkToStopMs", latestFix, {
        from: origin,
        to: stop,
      });
    }
    return latestFix.atMs === leftAtMs
      ? startWalk(occurrence, latestFix, stop)
      : occurrence;
  }
  const stop = getAlightingStop(getActiveConnection(occurrence));
  if (isAtDestination(occurrence, latestFix)) {
    return finishWalk(occurrence, "measuredWalkFromStopMs", latestFix, {
      from: stop,
      to: destination,
    });
  }
  const hasAlighted =
    getTripPhase(occurrence, latestFix.atMs).kind === "toDestination" &&
    isWithin(latestFix, stop, GEOFENCE_RADIUS_METERS);
  return hasAlighted
    ? startWalk(occurrence, latestFix, destination)
    : occurrence;
}

/** Judges a fix between the departure and the arrival. */
export function observeTrip(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
): OccurrenceWithPlan {
  const { latestFix } = observation;
  if (hasReturnedInTime(occurrence, observation)) {
    return returnToOrigin(occurrence);
  }
  const missedRide = findMissedRide(occurrence, observation);
  const checked = missedRide
    ? missRide(occurrence, missedRide, "detected", latestFix.atMs)
    : occurrence;
  const observed = observeWalks(
    recordReachedStop(checked, latestFix),
    occurrence.trip.reachedLegIndex >= 0,
    observation,
  );
  return isAtDestination(observed, latestFix)
    ? recordArrival(observed, latestFix.atMs)
    : observed;
}
