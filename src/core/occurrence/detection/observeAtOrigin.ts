import { getDistanceMeters } from "@startklar/api-schema/public";

import type { LocationFix } from "../../../models/DeviceEvent";
import type {
  Occurrence,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import { getBoardingStop } from "../../planning/connections";
import { INITIAL_TRIP_PROGRESS } from "../createOccurrence";
import { recordArrival, startTrip } from "../trip/tripTransitions";
import {
  GEOFENCE_RADIUS_METERS,
  GEOFENCE_WALK_MIN,
  getMinDistanceMeters,
  isAccurate,
  isFresh,
  isInVehicle,
  isMoving,
  isWithin,
  type Observation,
} from "./sensorRules";
import { observeWalkToStop } from "./walkMeasurement";

export const DOORSTEP_RADIUS_METERS = 50;
const FAR_DISTANCE_METERS = 1000;
/** A phone at home can report a position this far off. */
const MAX_DRIFT_METERS = 500;

function isFar({ origin }: Occurrence, fix: LocationFix | null): boolean {
  return (
    fix !== null &&
    isAccurate(fix) &&
    getMinDistanceMeters(fix, origin) > FAR_DISTANCE_METERS
  );
}

function getProximity(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
): Occurrence["originProximity"] {
  const { origin, originProximity, plan } = occurrence;
  const { latestFix, previousFix } = observation;
  if (isFar(occurrence, latestFix)) {
    return isFar(occurrence, previousFix) && originProximity !== "confirmedNear"
      ? "far"
      : originProximity;
  }
  const stop = getBoardingStop(plan.connection);
  const isAtStop = isWithin(
    latestFix,
    stop,
    Math.min(DOORSTEP_RADIUS_METERS, getDistanceMeters(latestFix, origin) / 2),
  );
  const isOutside =
    isAtStop ||
    getMinDistanceMeters(latestFix, origin) >= DOORSTEP_RADIUS_METERS;
  if (isOutside && isMoving(observation)) {
    return "movingOut";
  }
  const isBack =
    originProximity === "far"
      ? isAccurate(latestFix)
      : !isOutside && isWithin(latestFix, origin, DOORSTEP_RADIUS_METERS);
  return isBack && originProximity !== "confirmedNear"
    ? "near"
    : originProximity;
}

/** A change of proximity ends the walk that had begun. */
function updateProximity(
  occurrence: OccurrenceWithPlan,
  originProximity: Occurrence["originProximity"],
): OccurrenceWithPlan {
  return originProximity === occurrence.originProximity
    ? occurrence
    : { ...occurrence, originProximity, trip: INITIAL_TRIP_PROGRESS };
}

/** A vehicle that starts at the door is a car, unless the stop lies inside the geofence. */
function mayBeOnBoard(
  { origin, plan }: OccurrenceWithPlan,
  observation: Observation,
): boolean {
  const { latestFix, previousFix } = observation;
  const hasStartedAtDoor =
    previousFix !== null &&
    isFresh(previousFix, latestFix.atMs) &&
    isWithin(previousFix, origin, GEOFENCE_RADIUS_METERS);
  return (
    isInVehicle(observation) &&
    !(hasStartedAtDoor && plan.walkToStopMin > GEOFENCE_WALK_MIN)
  );
}

/** Judges a fix between the wake time and the departure. */
export function observeAtOrigin(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
): OccurrenceWithPlan {
  const { latestFix } = observation;
  const minDistanceMeters = getMinDistanceMeters(latestFix, occurrence.origin);
  if (
    minDistanceMeters >= MAX_DRIFT_METERS &&
    isWithin(latestFix, occurrence.destination, GEOFENCE_RADIUS_METERS)
  ) {
    return recordArrival(
      startTrip(occurrence, latestFix.atMs, true),
      latestFix.atMs,
    );
  }
  if (minDistanceMeters >= GEOFENCE_RADIUS_METERS && isMoving(observation)) {
    return startTrip(
      occurrence,
      latestFix.atMs,
      mayBeOnBoard(occurrence, observation),
    );
  }
  const moved = updateProximity(
    occurrence,
    getProximity(occurrence, observation),
  );
  return moved.originProximity === "movingOut"
    ? observeWalkToStop(moved, observation)
    : moved;
}
