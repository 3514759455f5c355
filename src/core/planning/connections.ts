import type {
  Connection,
  ConnectionSummary,
  Leg,
  StopTime,
} from "../../models/Connection";
import { MINUTE_MS } from "../time/units";
import type { CompactConnection } from "./CachedSearch";

export function getLastStop({ stopTimes }: Leg): StopTime {
  return stopTimes[stopTimes.length - 1] ?? stopTimes[1];
}

export function getBoardingStop({ legs }: Connection): StopTime {
  return legs[0].stopTimes[0];
}

export function getAlightingStop({ legs }: Connection): StopTime {
  return getLastStop(legs[legs.length - 1] ?? legs[0]);
}

/** Whether the user can start at any time, because no vehicle has to be caught. */
export function isSelfPaced({ mode }: Pick<Leg, "mode">): boolean {
  return mode === "walk" || mode === "bike" || mode === "car";
}

export function getLegDurationMin({ departureAtMs, arrivalAtMs }: Leg): number {
  return Math.round((arrivalAtMs - departureAtMs) / MINUTE_MS);
}

export function countTransfers({ legs }: Connection): number {
  return Math.max(0, legs.filter((leg) => !isSelfPaced(leg)).length - 1);
}

/** The same course at another time. Legs without an entry in `tripIds` get an empty trip ID. */
export function moveConnection(
  connection: Connection,
  departureAtMs: number,
  tripIds: string[] = [],
): Connection {
  const offsetMs = departureAtMs - connection.departureAtMs;
  // `map` keeps the lengths that the two tuple casts assert.
  const legs = connection.legs.map((leg, index) => ({
    ...leg,
    tripId: tripIds[index] ?? "",
    departureAtMs: leg.departureAtMs + offsetMs,
    arrivalAtMs: leg.arrivalAtMs + offsetMs,
    stopTimes: leg.stopTimes.map((stopTime) => ({
      ...stopTime,
      timeMs: stopTime.timeMs + offsetMs,
    })) as Leg["stopTimes"],
  })) as Connection["legs"];
  return {
    ...connection,
    departureAtMs,
    arrivalAtMs: connection.arrivalAtMs + offsetMs,
    legs,
  };
}

export function compactConnection(connection: Connection): CompactConnection {
  return {
    template: connection,
    departureAtMs: connection.departureAtMs,
    arrivalAtMs: connection.arrivalAtMs,
    tripIds: connection.legs.map((leg) => leg.tripId),
  };
}

export function expandConnection({
  template,
  departureAtMs,
  tripIds,
}: CompactConnection): Connection {
  return moveConnection(template, departureAtMs, tripIds);
}

export function summarizeConnection({
  template,
  departureAtMs,
  arrivalAtMs,
}: CompactConnection): ConnectionSummary {
  const { mode, routeName, color } = template.legs[0];
  // An explicit undefined would differ from the stored form, which omits the key.
  return color === undefined
    ? { mode, routeName, departureAtMs, arrivalAtMs }
    : { mode, routeName, color, departureAtMs, arrivalAtMs };
}
