import type { Coordinate } from "@startklar/api-schema/public";

import type { Plan, PlannedOccurrence } from "../../models/Plan";
import { MINUTE_MS } from "../time/units";
import { getAlightingStop, getBoardingStop, isSelfPaced } from "./connections";
import { getBufferMin } from "./planFormulas";
import { estimateTravelMin } from "./travelEstimates";

interface QuickStop {
  durationMin: number;
  /** A position, or the part of the way that the stop lies on without a detour. */
  location: Coordinate | "beforeRide" | "afterRide";
}

export interface QuickStopAnswer {
  fits: boolean;
  detourMin: number;
  /** The buffer after the stop; negative by the minutes that are missing. */
  remainingBufferMin: number;
  /** For a stop before the ride: the leave time that still catches it. */
  leaveAtMs: number | null;
}

type Trip = Pick<PlannedOccurrence, "arriveByMs" | "origin" | "destination"> & {
  plan: Plan;
};

function getDetourMin(
  mode: "walk" | "bike",
  from: Coordinate,
  via: Coordinate,
  to: Coordinate,
): number {
  return Math.max(
    0,
    estimateTravelMin(mode, from, via) +
      estimateTravelMin(mode, via, to) -
      estimateTravelMin(mode, from, to),
  );
}

/** A position counts for the end of the ride at which it needs the shorter detour. */
function locateStop(
  { origin, destination, plan: { connection } }: Trip,
  location: QuickStop["location"],
): { isBeforeRide: boolean; detourMin: number } {
  const [firstLeg] = connection.legs;
  if (typeof location === "string") {
    return {
      isBeforeRide: location === "beforeRide" && !isSelfPaced(firstLeg),
      detourMin: 0,
    };
  }
  if (isSelfPaced(firstLeg)) {
    const mode = firstLeg.mode === "walk" ? "walk" : "bike";
    return {
      isBeforeRide: false,
      detourMin: getDetourMin(mode, origin, location, destination),
    };
  }
  const beforeMin = getDetourMin(
    "walk",
    origin,
    location,
    getBoardingStop(connection),
  );
  const afterMin = getDetourMin(
    "walk",
    getAlightingStop(connection),
    location,
    destination,
  );
  return {
    isBeforeRide: beforeMin < afterMin,
    detourMin: Math.min(beforeMin, afterMin),
  };
}

/** It fits if the buffer covers the stop and its detour, and, before the ride, if leaving earlier is still possible. */
export function checkQuickStop(
  trip: Trip,
  { durationMin, location }: QuickStop,
  nowMs: number,
): QuickStopAnswer {
  const { isBeforeRide, detourMin } = locateStop(trip, location);
  const extraMin = durationMin + detourMin;
  const remainingBufferMin =
    getBufferMin(trip.arriveByMs, trip.plan.arriveEstimateMs) - extraMin;
  const leaveAtMs = isBeforeRide
    ? trip.plan.leaveAtMs - extraMin * MINUTE_MS
    : null;
  const fits =
    remainingBufferMin >= 0 && (leaveAtMs === null || leaveAtMs >= nowMs);
  return { fits, detourMin, remainingBufferMin, leaveAtMs };
}
