import { getDistanceMeters } from "@startklar/api-schema/public";

import type { LocationFix } from "../../../models/DeviceEvent";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { INITIAL_TRIP_PROGRESS } from "../createOccurrence";
import { missRide, recordArrival } from "../trip/tripTransitions";
import { DOORSTEP_RADIUS_METERS } from "./observeAtOrigin";
import {
  GEOFENCE_RADIUS_METERS,
  isInVehicle,
  isWithin,
  type Observation,
} from "./sensorRules";
import { findMissedRide } from "./stopDetection";
import {
  observeDirectTrip,
  observeWalkFromStop,
  observeWalkToStop,
} from "./walkMeasurement";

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

/** Judges a fix between the departure and the arrival. */
export function observeTrip(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
): OccurrenceWithPlan {
  const { latestFix } = observation;
  if (hasReturnedInTime(occurrence, observation)) {
    return {
      ...occurrence,
      status: "waking",
      originProximity: "near",
      leftAtMs: null,
      trip: INITIAL_TRIP_PROGRESS,
    };
  }
  const missedRide = findMissedRide(occurrence, observation);
  const checked = missedRide
    ? missRide(occurrence, missedRide, "detected", latestFix.atMs)
    : occurrence;
  const hasArrived = isAtDestination(occurrence, latestFix);
  const observed = observeWalkFromStop(
    observeWalkToStop(
      observeDirectTrip(checked, observation, hasArrived),
      observation,
    ),
    observation,
    hasArrived,
  );
  return hasArrived ? recordArrival(observed, latestFix.atMs) : observed;
}
