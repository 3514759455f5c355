import type { Connection, Leg, StopTime } from "../../models/Connection";
import type { PlannedOccurrence } from "../../models/Plan";
import type { ManualRoute } from "../../models/Route";
import { toBerlinInstant } from "../time/berlinTime";
import { addCalendarDays } from "../time/calendar";
import { MINUTE_MS } from "../time/units";

// Connections that need no timetable. Their stops have no ID, and lie at the two places.

type Trip = Pick<PlannedOccurrence, "date" | "origin" | "destination">;

function buildStopTime(
  { name, lat, lon }: Trip["origin"],
  timeMs: number,
  stopName = "",
): StopTime {
  return { stopId: "", stopName: stopName || name, lat, lon, timeMs };
}

function buildSingleLegConnection(
  mode: Leg["mode"],
  routeName: string,
  from: StopTime,
  to: StopTime,
): Connection {
  const times = { departureAtMs: from.timeMs, arrivalAtMs: to.timeMs };
  return {
    fromStopId: "",
    toStopId: "",
    ...times,
    legs: [
      {
        mode,
        tripId: "",
        routeName,
        headsign: "",
        ...times,
        stopTimes: [from, to],
      },
    ],
  };
}

export function buildDirectConnection(
  { origin, destination }: Trip,
  mode: Leg["mode"],
  durationMin: number,
  arrivalAtMs: number,
): Connection {
  return buildSingleLegConnection(
    mode,
    "",
    buildStopTime(origin, arrivalAtMs - durationMin * MINUTE_MS),
    buildStopTime(destination, arrivalAtMs),
  );
}

/** Sorted by departure. A ride that passes midnight departs on the day before. */
export function buildManualConnections(
  { date, origin, destination }: Trip,
  route: ManualRoute,
): Connection[] {
  return route.rides
    .map(({ departAt, arriveAt }) => {
      const departureDate =
        departAt > arriveAt ? addCalendarDays(date, -1) : date;
      return buildSingleLegConnection(
        route.vehicle,
        route.routeName,
        buildStopTime(
          origin,
          toBerlinInstant(departureDate, departAt),
          route.fromStopName,
        ),
        buildStopTime(
          destination,
          toBerlinInstant(date, arriveAt),
          route.toStopName,
        ),
      );
    })
    .sort((first, second) => first.departureAtMs - second.departureAtMs);
}
