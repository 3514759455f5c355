import type { Connection } from "../../models/Connection";
import type { ExcludedLeg } from "../../models/PlanningState";
import { getBerlinTime } from "../time/berlinTime";
import { MINUTE_MS } from "../time/units";
import type { CompactConnection } from "./CachedSearch";
import { countTransfers } from "./connections";
import {
  getArriveEstimateMs,
  getLeaveAtMs,
  type WalkTimes,
} from "./planFormulas";

/** A chosen connection is still recognised after the timetable has moved it by this much. */
const CHOICE_TOLERANCE_MIN = 10;

/** A connection with the walks at its two ends. */
export interface Candidate {
  connection: CompactConnection;
  walkTimes: WalkTimes;
  leaveAtMs: number;
  arriveEstimateMs: number;
}

export function buildCandidates(
  connections: CompactConnection[],
  walkTimes: WalkTimes,
): Candidate[] {
  return connections.map((connection) => ({
    connection,
    walkTimes,
    leaveAtMs: getLeaveAtMs(connection.departureAtMs, walkTimes.walkToStopMin),
    arriveEstimateMs: getArriveEstimateMs(
      connection.arrivalAtMs,
      walkTimes.walkFromStopMin,
    ),
  }));
}

function compareTransferCounts(first: Candidate, second: Candidate): number {
  return (
    countTransfers(first.connection.template) -
    countTransfers(second.connection.template)
  );
}

/** The on-time candidate that leaves last; if all are late, the one that arrives first. */
export function selectCandidate<Item extends Candidate>(
  candidates: Item[],
  arriveByMs: number,
): Item | undefined {
  const onTimeCandidates = candidates.filter(
    ({ arriveEstimateMs }) => arriveEstimateMs <= arriveByMs,
  );
  if (onTimeCandidates.length > 0) {
    return onTimeCandidates.sort(
      (first, second) =>
        second.leaveAtMs - first.leaveAtMs ||
        compareTransferCounts(first, second) ||
        first.arriveEstimateMs - second.arriveEstimateMs,
    )[0];
  }
  return [...candidates].sort(
    (first, second) =>
      first.arriveEstimateMs - second.arriveEstimateMs ||
      second.leaveAtMs - first.leaveAtMs ||
      compareTransferCounts(first, second),
  )[0];
}

function toMinuteOfDay(timeOfDay: string): number {
  return Date.parse(`1970-01-01T${timeOfDay}Z`) / MINUTE_MS;
}

/** The candidate that departs at `departAt`, even if it is late; else the nearest that is on time. */
export function findChosenCandidate(
  candidates: Candidate[],
  departAt: string,
  arriveByMs: number,
): Candidate | undefined {
  const getDistanceMin = ({ connection }: Candidate) =>
    Math.abs(
      toMinuteOfDay(getBerlinTime(connection.departureAtMs)) -
        toMinuteOfDay(departAt),
    );
  return candidates
    .filter(
      (candidate) =>
        getDistanceMin(candidate) <=
        (candidate.arriveEstimateMs <= arriveByMs ? CHOICE_TOLERANCE_MIN : 0),
    )
    .sort(
      (first, second) =>
        getDistanceMin(first) - getDistanceMin(second) ||
        compareTransferCounts(first, second),
    )[0];
}

/** The first of `excludedLegs` that `connection` uses when it departs at `departureAtMs`. */
export function findExcludedLeg(
  excludedLegs: ExcludedLeg[],
  connection: Connection,
  departureAtMs = connection.departureAtMs,
): ExcludedLeg | undefined {
  const offsetMs = departureAtMs - connection.departureAtMs;
  return excludedLegs.find((excluded) =>
    connection.legs.some(
      (leg) =>
        leg.routeName === excluded.routeName &&
        leg.departureAtMs + offsetMs === excluded.departureAtMs,
    ),
  );
}
