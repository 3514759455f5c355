import type { Connection } from "../../../models/Connection";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import type {
  LegRealtime,
  MissedConnection,
  TripProgress,
} from "../../../models/TripProgress";
import { MINUTE_MS } from "../../time/units";
import { dismissWakeAlarms } from "../alarms/alarmTransitions";
import { isArrivalUnconfirmed, isFinished } from "../occurrenceSelectors";
import { withdrawCantGoRequest } from "../transitions/cantGoTransitions";
import {
  canTakeEarlierConnection,
  type ExpectedLeg,
  findDisruption,
  getActiveConnection,
  getEstimatedArrivalMs,
  getExpectedLegs,
  getExpectedRides,
  isFollowingConnection,
} from "./tripSelectors";

/** A cancellation can be published after the departure time, while the user still waits. */
const LATE_DISRUPTION_TOLERANCE_MS = 5 * MINUTE_MS;

export function updateTrip(
  occurrence: OccurrenceWithPlan,
  changes: Partial<TripProgress>,
): OccurrenceWithPlan {
  return { ...occurrence, trip: { ...occurrence.trip, ...changes } };
}

function getReadyToBoardAtMs(
  occurrence: OccurrenceWithPlan,
  legIndex: number,
): number {
  const { leftAtMs, plan, trip } = occurrence;
  if (trip.reachedLegIndex >= legIndex) {
    return 0;
  }
  return (
    getExpectedLegs(occurrence)[legIndex - 1]?.arrivalAtMs ??
    (leftAtMs ?? 0) + plan.walkToStopMin * MINUTE_MS
  );
}

/** Starts the search for another connection from the first stop of `ride`. */
export function missRide(
  occurrence: OccurrenceWithPlan,
  { leg, legIndex }: ExpectedLeg,
  cause: MissedConnection["cause"],
  atMs: number,
): OccurrenceWithPlan {
  return updateTrip(occurrence, {
    missedConnectionCount: occurrence.trip.missedConnectionCount + 1,
    missedConnection: {
      atMs,
      cause,
      connection: getActiveConnection(occurrence),
      legIndex,
      readyAtMs: Math.max(
        atMs,
        leg.departureAtMs + MINUTE_MS,
        getReadyToBoardAtMs(occurrence, legIndex),
      ),
      searchStatus: "searching",
    },
  });
}

/** Someone who sets out after the first ride has gone has missed it, unless they may be on board. */
export function startTrip(
  occurrence: OccurrenceWithPlan,
  atMs: number,
  mayBeOnBoard: boolean,
): OccurrenceWithPlan {
  const underway: OccurrenceWithPlan = {
    ...withdrawCantGoRequest(dismissWakeAlarms(occurrence, atMs)),
    status: "underway",
    leftAtMs: atMs,
  };
  const [firstRide] = getExpectedRides(underway);
  const isTooLate =
    firstRide &&
    atMs > firstRide.departureAtMs &&
    !mayBeOnBoard &&
    occurrence.trip.reachedLegIndex < 0;
  return isTooLate ? missRide(underway, firstRide, "detected", atMs) : underway;
}

/** The user means the ride whose departure is nearest in time. */
export function reportMissedConnection(
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): OccurrenceWithPlan {
  if (occurrence.status !== "underway" || !isFollowingConnection(occurrence)) {
    return occurrence;
  }
  const [ride] = getExpectedRides(occurrence)
    .filter(({ legIndex }) => legIndex >= occurrence.trip.reachedLegIndex)
    .sort(
      (first, second) =>
        Math.abs(first.departureAtMs - nowMs) -
        Math.abs(second.departureAtMs - nowMs),
    );
  return ride ? missRide(occurrence, ride, "reported", nowMs) : occurrence;
}

export function retractMissedConnection(
  occurrence: OccurrenceWithPlan,
): OccurrenceWithPlan {
  const { missedConnection } = occurrence.trip;
  return occurrence.status === "underway" && missedConnection
    ? updateTrip(occurrence, {
        missedConnection: null,
        replacementConnection: missedConnection.connection,
        isDriven: false,
      })
    : occurrence;
}

function joinConnections(
  { connection, legIndex }: MissedConnection,
  onward: Connection,
): Connection {
  const [firstLeg, ...travelledLegs] = connection.legs.slice(0, legIndex);
  return firstLeg
    ? {
        ...connection,
        toStopId: onward.toStopId,
        arrivalAtMs: onward.arrivalAtMs,
        legs: [firstLeg, ...travelledLegs, ...onward.legs],
      }
    : onward;
}

/** Takes the reachable connection that arrives first. */
export function applyOnwardConnections(
  occurrence: OccurrenceWithPlan,
  connections: Connection[] | null,
  nowMs: number,
): OccurrenceWithPlan {
  const { missedConnection } = occurrence.trip;
  if (
    occurrence.status !== "underway" ||
    !missedConnection ||
    missedConnection.searchStatus === "found"
  ) {
    return occurrence;
  }
  const [onward] = (connections ?? [])
    .filter(
      ({ departureAtMs }) =>
        departureAtMs >= Math.max(nowMs, missedConnection.readyAtMs),
    )
    .sort((first, second) => first.arrivalAtMs - second.arrivalAtMs);
  if (onward) {
    return updateTrip(occurrence, {
      missedConnection: { ...missedConnection, searchStatus: "found" },
      replacementConnection: joinConnections(missedConnection, onward),
    });
  }
  const searchStatus = connections ? "noConnection" : "noData";
  return searchStatus === missedConnection.searchStatus
    ? occurrence
    : updateTrip(occurrence, {
        missedConnection: { ...missedConnection, searchStatus },
      });
}

export function setIsDriven(
  occurrence: OccurrenceWithPlan,
  isDriven: boolean,
): OccurrenceWithPlan {
  return occurrence.status === "underway" &&
    occurrence.trip.isDriven !== isDriven
    ? updateTrip(occurrence, { isDriven })
    : occurrence;
}

export function takeEarlierConnection(
  occurrence: OccurrenceWithPlan,
  connection: Connection,
): OccurrenceWithPlan {
  return canTakeEarlierConnection(occurrence)
    ? updateTrip(occurrence, { replacementConnection: connection })
    : occurrence;
}

/** Before the departure a disruption is planning's to solve, since it moves the alarms. */
export function applyRealtime(
  occurrence: OccurrenceWithPlan,
  legs: LegRealtime[],
  nowMs: number,
): OccurrenceWithPlan {
  if (isFinished(occurrence)) {
    return occurrence;
  }
  const updated = { ...occurrence, realtime: { fetchedAtMs: nowMs, legs } };
  const disruption =
    updated.status === "underway" &&
    isFollowingConnection(updated) &&
    findDisruption(updated, nowMs - LATE_DISRUPTION_TOLERANCE_MS);
  return disruption
    ? missRide(updated, disruption.ride, disruption.cause, nowMs)
    : updated;
}

export function recordArrival(
  occurrence: OccurrenceWithPlan,
  arrivedAtMs: number,
): OccurrenceWithPlan {
  return {
    ...occurrence,
    status: "arrived",
    arrivedAtMs,
    isOutcomeAcknowledged: false,
  };
}

/** Without `wasOnTime` the user has just arrived; with it the time is an estimate that fits the answer. */
export function confirmArrival(
  occurrence: OccurrenceWithPlan,
  wasOnTime: boolean | undefined,
  nowMs: number,
): OccurrenceWithPlan {
  if (occurrence.status !== "underway" && !isArrivalUnconfirmed(occurrence)) {
    return occurrence;
  }
  if (wasOnTime === undefined) {
    return recordArrival(occurrence, nowMs);
  }
  const estimateMs = getEstimatedArrivalMs(occurrence);
  const { arriveByMs } = occurrence;
  return recordArrival(
    occurrence,
    wasOnTime
      ? Math.min(estimateMs, arriveByMs)
      : Math.max(estimateMs, arriveByMs + MINUTE_MS),
  );
}
