import { getDistanceMeters } from "@startklar/api-schema/public";

import type { OccurrenceWithPlan } from "../../models/Occurrence";
import type { BufferLevel } from "../../models/Plan";
import { getBoardingStop, isSelfPaced } from "../planning/connections";
import {
  getArriveEstimateMs,
  getBufferLevel,
  getBufferMin,
} from "../planning/planFormulas";
import { MINUTE_MS } from "../time/units";
import { getReadyAtMs } from "./routine/routineSelectors";
import {
  getEstimatedArrivalMs,
  isFollowingConnection,
} from "./trip/tripSelectors";

export interface LiveBuffer {
  level: BufferLevel;
  /** Null, like the projected arrival, when no known connection is left or someone drives the user. */
  bufferMin: number | null;
  projectedArrivalMs: number | null;
  /** Negative once the planned ride cannot be reached. Null without a ride, and after the departure. */
  departureSlackMin: number | null;
  /** Whether the planned ride has left without the user. */
  isRideGone: boolean;
  /** How late the connection after the planned one arrives; zero or less if it is on time. */
  nextConnectionLateMin: number | null;
}

function buildBuffer(
  { arriveByMs }: OccurrenceWithPlan,
  projectedArrivalMs: number | null,
): LiveBuffer {
  const bufferMin =
    projectedArrivalMs === null
      ? null
      : getBufferMin(arriveByMs, projectedArrivalMs);
  return {
    level: bufferMin === null ? "hurry" : getBufferLevel(bufferMin),
    bufferMin,
    projectedArrivalMs,
    departureSlackMin: null,
    isRideGone: false,
    nextConnectionLateMin: null,
  };
}

/** The leave alarm rings for the first 150 m, so the part of the walk that is done must count. */
function getAtStopMs(occurrence: OccurrenceWithPlan, atMs: number): number {
  const { origin, plan, trip } = occurrence;
  const walkMs = plan.walkToStopMin * MINUTE_MS;
  const fromDoorMs = getReadyAtMs(occurrence, atMs) + walkMs;
  if (occurrence.originProximity !== "movingOut") {
    return fromDoorMs;
  }
  if (trip.reachedLegIndex >= 0) {
    return atMs;
  }
  if (!trip.walkStart) {
    return fromDoorMs;
  }
  const remainingRatio =
    trip.walkStart.remainingMeters /
    getDistanceMeters(origin, getBoardingStop(plan.connection));
  return Math.min(
    fromDoorMs,
    Math.max(atMs, trip.walkStart.atMs + walkMs * remainingRatio),
  );
}

/** The slack ignores a delay of the departure, because a bus can make up time. */
function getBufferAtOrigin(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): LiveBuffer {
  const { connection, laterConnections, walkFromStopMin } = occurrence.plan;
  const atStopMs = getAtStopMs(occurrence, atMs);
  const slackMs = connection.departureAtMs - atStopMs;
  const estimateMs = getEstimatedArrivalMs(occurrence);
  if (isSelfPaced(connection.legs[0])) {
    return buildBuffer(occurrence, estimateMs + Math.max(0, -slackMs));
  }
  const next = laterConnections.find(
    ({ departureAtMs }) => departureAtMs >= atStopMs,
  );
  const nextArrivalMs = next
    ? getArriveEstimateMs(next.arrivalAtMs, walkFromStopMin)
    : null;
  return {
    ...buildBuffer(occurrence, slackMs >= 0 ? estimateMs : nextArrivalMs),
    departureSlackMin: Math.floor(slackMs / MINUTE_MS),
    isRideGone: atMs > connection.departureAtMs,
    nextConnectionLateMin:
      nextArrivalMs === null
        ? null
        : Math.ceil((nextArrivalMs - occurrence.arriveByMs) / MINUTE_MS),
  };
}

/** The buffer at `atMs` if nothing happens until then. */
export function getLiveBuffer(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): LiveBuffer {
  if (occurrence.arrivedAtMs !== null) {
    return buildBuffer(occurrence, occurrence.arrivedAtMs);
  }
  if (occurrence.leftAtMs === null) {
    return getBufferAtOrigin(occurrence, atMs);
  }
  return buildBuffer(
    occurrence,
    isFollowingConnection(occurrence)
      ? Math.max(atMs, getEstimatedArrivalMs(occurrence))
      : null,
  );
}
