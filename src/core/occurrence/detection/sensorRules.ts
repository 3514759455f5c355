import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";

import type { LocationFix, MotionActivity } from "../../../models/DeviceEvent";
import type { Sensors } from "../../../models/MorningState";
import { MINUTE_MS } from "../../time/units";

/** Departure lies outside this radius around the origin, arrival inside it around the destination. */
export const GEOFENCE_RADIUS_METERS = 150;
/** How long it takes to walk that far. */
export const GEOFENCE_WALK_MIN = 2;

const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
const MAX_ACCURACY_METERS = 100;
/** The system reports an activity when it changes, so a report holds for a while. */
const MAX_ACTIVITY_AGE_MS = 5 * MINUTE_MS;
const MAX_MOVEMENT_AGE_MS = 2 * MINUTE_MS;
const MIN_WALKING_SPEED_METERS_PER_SEC = 0.7;
const MIN_VEHICLE_SPEED_METERS_PER_SEC = 7;
const MIN_DISPLACEMENT_METERS = 10;
/** On foot, two fixes that lie further apart than this show a jump of the position. */
const MAX_WALKED_DISPLACEMENT_METERS = 250;

/** Sensors that hold a fix. */
export type Observation = Sensors & { latestFix: LocationFix };

export function isFresh({ atMs }: LocationFix, nowMs: number): boolean {
  return Math.abs(nowMs - atMs) <= MAX_FIX_AGE_MS;
}

export function isAccurate({ accuracyMeters }: LocationFix): boolean {
  return accuracyMeters <= MAX_ACCURACY_METERS;
}

export function getUsableFix(
  { latestFix }: Sensors,
  nowMs: number,
): LocationFix | null {
  return latestFix && isFresh(latestFix, nowMs) && isAccurate(latestFix)
    ? latestFix
    : null;
}

export function isWithin(
  fix: LocationFix,
  position: Coordinate,
  radiusMeters: number,
): boolean {
  return isAccurate(fix) && getDistanceMeters(fix, position) <= radiusMeters;
}

/** The least distance that the fix allows, given its accuracy. */
export function getMinDistanceMeters(
  fix: LocationFix,
  position: Coordinate,
): number {
  return Math.max(0, getDistanceMeters(fix, position) - fix.accuracyMeters);
}

export function getActivity({
  motion,
  latestFix,
}: Observation): MotionActivity {
  return motion && Math.abs(latestFix.atMs - motion.atMs) <= MAX_ACTIVITY_AGE_MS
    ? motion.activity
    : "unknown";
}

export function isInVehicle(observation: Observation): boolean {
  return (
    getActivity(observation) === "vehicle" ||
    observation.latestFix.speedMetersPerSec >= MIN_VEHICLE_SPEED_METERS_PER_SEC
  );
}

function hasWalkingSpeed(fix: LocationFix): boolean {
  return (
    isAccurate(fix) && fix.speedMetersPerSec >= MIN_WALKING_SPEED_METERS_PER_SEC
  );
}

/** Without activity recognition, the speed of the fix stands in for it. */
function isMovingByActivity(observation: Observation): boolean {
  const { latestFix, movedAtMs } = observation;
  if (
    movedAtMs !== null &&
    Math.abs(latestFix.atMs - movedAtMs) <= MAX_MOVEMENT_AGE_MS
  ) {
    return true;
  }
  const activity = getActivity(observation);
  return activity === "unknown"
    ? hasWalkingSpeed(latestFix)
    : activity !== "still";
}

/** An indoor position has no speed, jumps to a wrong spot and then stays there. */
function isMovingByFixes(observation: Observation): boolean {
  const { latestFix, previousFix } = observation;
  const displacementMeters = previousFix
    ? getDistanceMeters(previousFix, latestFix)
    : 0;
  const activity = getActivity(observation);
  const isPlausible =
    displacementMeters <= MAX_WALKED_DISPLACEMENT_METERS ||
    activity === "cycling" ||
    activity === "vehicle";
  return (
    hasWalkingSpeed(latestFix) ||
    (isPlausible &&
      displacementMeters >=
        Math.max(MIN_DISPLACEMENT_METERS, latestFix.accuracyMeters / 2))
  );
}

/** Both sources must agree, so that walking about at home with a drifting position does not count. */
export function isMoving(observation: Observation): boolean {
  return isMovingByActivity(observation) && isMovingByFixes(observation);
}
