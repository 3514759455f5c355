import type { Coordinate } from "@startklar/api-schema/public";

import { MINUTE_MS } from "../../../src/core/time/units";
import type { LegMode } from "../../../src/models/Connection";
import type { MotionActivity } from "../../../src/models/DeviceEvent";
import type { OccurrenceWithPlan } from "../../../src/models/Occurrence";

interface Waypoint extends Coordinate {
  timeMs: number;
  /** On the way to this point. */
  activity: MotionActivity;
}

const ACTIVITIES: Partial<Record<LegMode, MotionActivity>> = {
  walk: "walking",
  bike: "cycling",
};

function listWaypoints({
  origin,
  destination,
  plan,
}: OccurrenceWithPlan): Waypoint[] {
  const { legs } = plan.connection;
  return [
    { ...origin, timeMs: plan.leaveAtMs, activity: "still" },
    {
      ...legs[0].stopTimes[0],
      timeMs: plan.leaveAtMs + plan.walkToStopMin * MINUTE_MS,
      activity: "walking",
    },
    ...legs.flatMap(({ mode, stopTimes }) =>
      stopTimes.map((stopTime, index): Waypoint => ({
        ...stopTime,
        activity: index === 0 ? "still" : (ACTIVITIES[mode] ?? "vehicle"),
      })),
    ),
    { ...destination, timeMs: plan.arriveEstimateMs, activity: "walking" },
  ];
}

/** Where someone is at `atMs` who leaves on time and keeps to the plan. */
export function getPlannedPosition(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): { position: Coordinate; activity: MotionActivity } {
  const waypoints = listWaypoints(occurrence);
  const nextIndex = waypoints.findIndex(({ timeMs }) => timeMs > atMs);
  if (nextIndex <= 0) {
    return {
      position: nextIndex === 0 ? occurrence.origin : occurrence.destination,
      activity: "still",
    };
  }
  const [previous, next] = waypoints.slice(nextIndex - 1);
  const fraction = (atMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return {
    position: {
      lat: previous.lat + (next.lat - previous.lat) * fraction,
      lon: previous.lon + (next.lon - previous.lon) * fraction,
    },
    activity: next.activity,
  };
}
