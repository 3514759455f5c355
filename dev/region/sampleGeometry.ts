import {
  type Coordinate,
  formatStopId,
  offsetCoordinate,
  parseStopId,
} from "@startklar/api-schema/public";

/** The town hall of the fictional Erlenbrück, in the heath between Celle and Uelzen. */
export const SAMPLE_CENTER: Coordinate = { lat: 52.82, lon: 10.4 };

/** The position at an offset from `SAMPLE_CENTER`, with the five decimals of a stop ID. */
export function toCoordinate(
  eastMeters: number,
  northMeters: number,
): Coordinate {
  return parseStopId(
    formatStopId(offsetCoordinate(SAMPLE_CENTER, eastMeters, northMeters)),
  );
}
