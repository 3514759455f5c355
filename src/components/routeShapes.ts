import { decode } from "@googlemaps/polyline-codec";
import type { Coordinate } from "@startklar/api-schema/public";

import { getLastStop, isSelfPaced } from "../core/planning/connections";
import type {
  MapLine,
  MapMarker,
} from "../core/platform/interactionInterfaces";
import { getBerlinTime } from "../core/time/berlinTime";
import type { Connection, Leg } from "../models/Connection";
import { getLineColors } from "./lineColors";

export interface RouteEnds {
  origin?: Coordinate;
  destination?: Coordinate;
}

function getLegCoordinates({ polyline, stopTimes }: Leg): Coordinate[] {
  return polyline
    ? decode(polyline).map(([lat, lon]) => ({ lat, lon }))
    : stopTimes;
}

/** The legs, and the walks between them and the two places. */
export function buildRouteLines(
  { legs }: Connection,
  { origin, destination }: RouteEnds,
  walkColor: string,
): MapLine[] {
  const buildWalk = (from?: Coordinate, to?: Coordinate): MapLine[] =>
    from && to
      ? [{ coordinates: [from, to], color: walkColor, isDotted: true }]
      : [];
  const legLines = legs.map((leg) => ({
    coordinates: getLegCoordinates(leg),
    color: isSelfPaced(leg) ? walkColor : getLineColors(leg.color).background,
    // Without a trip, the line is only the straight one between the two ends.
    isDotted: isSelfPaced(leg) || leg.stopTimes[0].stopId === "",
  }));
  return [
    ...buildWalk(origin, legLines[0]?.coordinates[0]),
    ...legLines,
    ...buildWalk(legLines.at(-1)?.coordinates.at(-1), destination),
  ];
}

/** A marker with its time at each stop, or only where the user boards and finally alights. */
export function buildStopMarkers(
  { legs }: Connection,
  detail: "allStops" | "keyStops",
): MapMarker[] {
  return legs.flatMap((leg, legIndex) => {
    const isLastLeg = legIndex === legs.length - 1;
    if (isSelfPaced(leg) && legs.length > 1) {
      return [];
    }
    // A transfer shows its departure, which is the next leg's first stop.
    const stops =
      detail === "allStops" ? leg.stopTimes.slice(0, -1) : [leg.stopTimes[0]];
    return [...stops, ...(isLastLeg ? [getLastStop(leg)] : [])].map(
      ({ lat, lon, timeMs }, stopIndex) => ({
        id: `${legIndex}/${stopIndex}`,
        kind: "stop" as const,
        label: getBerlinTime(timeMs),
        color: getLineColors(leg.color).background,
        lat,
        lon,
      }),
    );
  });
}
