import type { Connection, Leg } from "../../../models/Connection";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import type {
  LegRealtime,
  MissedConnection,
} from "../../../models/TripProgress";
import { isSelfPaced, moveConnection } from "../../planning/connections";
import { getArriveEstimateMs } from "../../planning/planFormulas";
import { MINUTE_MS, SECOND_MS } from "../../time/units";

const ALIGHT_REMINDER_LEAD_MS = 2 * MINUTE_MS;

/** A leg with its times moved by the known delays. `leg` keeps the timetable's. */
export interface ExpectedLeg {
  leg: Leg;
  legIndex: number;
  departureAtMs: number;
  arrivalAtMs: number;
  /** One per entry of `leg.stopTimes`. */
  stopTimesMs: number[];
  realtime: LegRealtime | null;
}

export function getActiveConnection({
  plan,
  trip,
  leftAtMs,
}: OccurrenceWithPlan): Connection {
  if (leftAtMs !== null && isSelfPaced(plan.connection.legs[0])) {
    return moveConnection(plan.connection, leftAtMs);
  }
  return trip.replacementConnection ?? plan.connection;
}

/** Delays are rounded to minutes, as they are shown. A transfer on foot inherits the delay before it. */
export function getExpectedLegs(occurrence: OccurrenceWithPlan): ExpectedLeg[] {
  let previousDelayMs = 0;
  return getActiveConnection(occurrence).legs.map((leg, legIndex) => {
    const realtime =
      occurrence.realtime?.legs.find(({ tripId }) => tripId === leg.tripId) ??
      null;
    const getDelayMs = (stopIndex: number) =>
      isSelfPaced(leg)
        ? previousDelayMs
        : Math.round(
            ((realtime?.delaysSec[stopIndex] ?? 0) * SECOND_MS) / MINUTE_MS,
          ) * MINUTE_MS;
    const arrivalDelayMs = getDelayMs(leg.stopTimes.length - 1);
    const expectedLeg = {
      leg,
      legIndex,
      departureAtMs: leg.departureAtMs + getDelayMs(0),
      arrivalAtMs: leg.arrivalAtMs + arrivalDelayMs,
      stopTimesMs: leg.stopTimes.map(
        ({ timeMs }, stopIndex) => timeMs + getDelayMs(stopIndex),
      ),
      realtime,
    };
    previousDelayMs = arrivalDelayMs;
    return expectedLeg;
  });
}

export function getExpectedRides(
  occurrence: OccurrenceWithPlan,
): ExpectedLeg[] {
  return getExpectedLegs(occurrence).filter(({ leg }) => !isSelfPaced(leg));
}

export function getMissedLeg({ connection, legIndex }: MissedConnection): Leg {
  return connection.legs[legIndex] ?? connection.legs[0];
}

/** False from a missed connection until another one is found, and while someone drives the user. */
export function isFollowingConnection({ trip }: OccurrenceWithPlan): boolean {
  return (
    !trip.isDriven &&
    (trip.missedConnection?.searchStatus ?? "found") === "found"
  );
}

/** Whether the user is on the way to the planned ride, with no change of connection so far. */
export function canTakeEarlierConnection({
  plan,
  status,
  trip,
}: OccurrenceWithPlan): boolean {
  return (
    status === "underway" &&
    !isSelfPaced(plan.connection.legs[0]) &&
    trip.replacementConnection === null &&
    trip.missedConnection === null
  );
}

/** Without a connection to follow, it assumes that the rest of the way takes as long as planned. */
export function getEstimatedArrivalMs(occurrence: OccurrenceWithPlan): number {
  const legs = getExpectedLegs(occurrence);
  const { missedConnection } = occurrence.trip;
  const missedLeg =
    missedConnection && !isFollowingConnection(occurrence)
      ? legs[missedConnection.legIndex]
      : undefined;
  const lostMs =
    missedLeg && missedConnection
      ? Math.max(0, missedConnection.readyAtMs - missedLeg.departureAtMs)
      : 0;
  const arrivalAtMs = Math.max(...legs.map((leg) => leg.arrivalAtMs));
  return getArriveEstimateMs(
    arrivalAtMs + lostMs,
    occurrence.plan.walkFromStopMin,
  );
}

export interface TripPhase {
  /** `toStop` includes the wait there, and a transfer. */
  kind: "toStop" | "riding" | "toDestination";
  /** The ride to catch or the current one; the last leg on the way to the destination. */
  leg: Leg;
  legIndex: number;
  /** The departure, the time to alight, or the arrival. */
  untilMs: number;
}

export function getTripPhase(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): TripPhase {
  const ride = getExpectedRides(occurrence).find(
    ({ arrivalAtMs }) => atMs < arrivalAtMs,
  );
  if (!ride) {
    const { legs } = getActiveConnection(occurrence);
    const legIndex = legs.length - 1;
    return {
      kind: "toDestination",
      leg: legs[legIndex] ?? legs[0],
      legIndex,
      untilMs: getEstimatedArrivalMs(occurrence),
    };
  }
  const { leg, legIndex, departureAtMs, arrivalAtMs } = ride;
  return atMs < departureAtMs
    ? { kind: "toStop", leg, legIndex, untilMs: departureAtMs }
    : { kind: "riding", leg, legIndex, untilMs: arrivalAtMs };
}

export interface AlightReminder {
  atMs: number;
  ride: ExpectedLeg;
  /** The ride to change to. */
  nextRide: ExpectedLeg | null;
}

/** One per ride that the user takes or can still take. */
export function getAlightReminders(
  occurrence: OccurrenceWithPlan,
): AlightReminder[] {
  if (occurrence.status !== "underway" || occurrence.trip.isDriven) {
    return [];
  }
  const legCount = isFollowingConnection(occurrence)
    ? Infinity
    : (occurrence.trip.missedConnection?.legIndex ?? 0);
  return getExpectedRides(occurrence)
    .filter(({ legIndex }) => legIndex < legCount)
    .map((ride, index, rides) => ({
      atMs: Math.max(
        ride.departureAtMs,
        ride.arrivalAtMs - ALIGHT_REMINDER_LEAD_MS,
      ),
      ride,
      nextRide: rides[index + 1] ?? null,
    }));
}

export interface Disruption {
  cause: "cancelled" | "brokenTransfer";
  ride: ExpectedLeg;
}

/** The first ride departing after `afterMs` that realtime data shows to be impossible. */
export function findDisruption(
  occurrence: OccurrenceWithPlan,
  afterMs: number,
): Disruption | null {
  const legs = getExpectedLegs(occurrence);
  for (const ride of legs.filter(
    ({ leg, departureAtMs }) => !isSelfPaced(leg) && departureAtMs > afterMs,
  )) {
    if (ride.realtime?.isCancelled) {
      return { cause: "cancelled", ride };
    }
    const previous = legs[ride.legIndex - 1];
    // Rounding can make an intact transfer overlap, so only a delay breaks one.
    if (
      previous &&
      previous.arrivalAtMs >
        Math.max(ride.departureAtMs, previous.leg.arrivalAtMs)
    ) {
      return { cause: "brokenTransfer", ride };
    }
  }
  return null;
}
