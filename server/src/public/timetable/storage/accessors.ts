import type { Coordinate } from "@startklar/api-schema/public";

import { TextPool } from "../collections/InternPool";
import type { TimetableArrays } from "./TimetableData";

export function getTextPool(
  arrays: TimetableArrays,
  name: "text" | "feedStopId" | "feedTripId",
): TextPool {
  return new TextPool({
    elements: arrays[`${name}Elements`],
    offsets: arrays[`${name}Offsets`],
    slots: arrays[`${name}Slots`],
  });
}

export function getStationCoordinate(
  arrays: TimetableArrays,
  station: number,
): Coordinate {
  return { lat: arrays.stationLats[station], lon: arrays.stationLons[station] };
}

/** The stops of `trip` in driving order. */
export function getTripStops(
  arrays: TimetableArrays,
  trip: number,
): Int32Array {
  const pattern = arrays.tripPatterns[trip];
  return arrays.callStops.subarray(
    arrays.patternCallOffsets[pattern],
    arrays.patternCallOffsets[pattern + 1],
  );
}
