import { getDistanceMeters } from "@startklar/api-schema/public";

import type { Leg } from "../../../models/Connection";
import type { LocationFix } from "../../../models/DeviceEvent";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { MINUTE_MS } from "../../time/units";
import {
  type ExpectedLeg,
  getExpectedRides,
  isFollowingConnection,
} from "../trip/tripSelectors";
import { updateTrip } from "../trip/tripTransitions";
import {
  isAccurate,
  isInVehicle,
  isWithin,
  type Observation,
} from "./sensorRules";

const STREET_STOP_RADIUS_METERS = 75;
/** A platform can lie far from its station's coordinate. */
const STATION_RADIUS_METERS = 250;
const APPROACH_RADIUS_METERS = 1500;
const MIN_APPROACH_METERS = 15;
/** Someone who is at the stop in time may be waiting for a late vehicle, but not for longer. */
const MAX_WAIT_MS = 10 * MINUTE_MS;

/** A connection that was typed in by hand has no stop positions. */
export function getLocatedRides(occurrence: OccurrenceWithPlan): ExpectedLeg[] {
  return getExpectedRides(occurrence).filter(
    ({ leg }) => leg.stopTimes[0].stopId !== "",
  );
}

function isAtFirstStop(
  { origin }: OccurrenceWithPlan,
  { mode, stopTimes: [stop] }: Leg,
  fix: LocationFix,
): boolean {
  const radiusMeters =
    mode === "bus" || mode === "tram"
      ? STREET_STOP_RADIUS_METERS
      : STATION_RADIUS_METERS;
  return isWithin(
    fix,
    stop,
    Math.min(radiusMeters, getDistanceMeters(fix, origin)),
  );
}

/** Records that the fix lies at the first stop of a ride that was not reached before. */
export function recordReachedStop(
  occurrence: OccurrenceWithPlan,
  fix: LocationFix,
): OccurrenceWithPlan {
  const ride = getLocatedRides(occurrence).find(
    ({ leg, legIndex }) =>
      legIndex > occurrence.trip.reachedLegIndex &&
      isAtFirstStop(occurrence, leg, fix),
  );
  // A ride can pass a later boarding stop of the same connection, and the walk can do so too.
  const previousRide =
    ride &&
    getExpectedRides(occurrence)
      .filter(({ legIndex }) => legIndex < ride.legIndex)
      .at(-1);
  const isPremature = previousRide && fix.atMs < previousRide.departureAtMs;
  return ride && !isPremature
    ? updateTrip(occurrence, { reachedLegIndex: ride.legIndex })
    : occurrence;
}

function isStillApproaching(
  occurrence: OccurrenceWithPlan,
  ride: ExpectedLeg,
  observation: Observation,
): boolean {
  const { latestFix, previousFix } = observation;
  if (
    !previousFix ||
    !isAccurate(previousFix) ||
    isAtFirstStop(occurrence, ride.leg, previousFix)
  ) {
    return false;
  }
  const [stop] = ride.leg.stopTimes;
  const remainingMeters = Math.min(
    APPROACH_RADIUS_METERS,
    getDistanceMeters(previousFix, stop) - MIN_APPROACH_METERS,
  );
  return (
    previousFix.atMs >= ride.departureAtMs &&
    latestFix.atMs < ride.arrivalAtMs &&
    isWithin(latestFix, stop, remainingMeters) &&
    !(ride.legIndex === 0 && isInVehicle(observation))
  );
}

/** The ride that has left while the user is still on the way to its stop, or has long been waiting there. */
export function findMissedRide(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
): ExpectedLeg | null {
  const { missedConnection, missedConnectionCount, reachedLegIndex } =
    occurrence.trip;
  const hasUserObjected =
    missedConnectionCount > 0 && missedConnection === null;
  if (hasUserObjected || !isFollowingConnection(occurrence)) {
    return null;
  }
  const { latestFix } = observation;
  const missedRide = getLocatedRides(occurrence).find((ride) =>
    ride.legIndex > reachedLegIndex
      ? isStillApproaching(occurrence, ride, observation)
      : ride.legIndex === reachedLegIndex &&
        latestFix.atMs >= ride.departureAtMs + MAX_WAIT_MS &&
        isAtFirstStop(occurrence, ride.leg, latestFix),
  );
  return missedRide ?? null;
}
