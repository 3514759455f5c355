import type { Coordinate } from "@startklar/api-schema/public";

/** The town hall of the fictional Erlenbrück, in the heath between Celle and Uelzen. */
export const SAMPLE_CENTER: Coordinate = { lat: 52.82, lon: 10.4 };

const METERS_PER_DEGREE_LAT = 111_195;
const METERS_PER_DEGREE_LON =
  METERS_PER_DEGREE_LAT * Math.cos((SAMPLE_CENTER.lat * Math.PI) / 180);

/** The position at an offset from `SAMPLE_CENTER`, with the five decimals of a stop ID. */
export function toCoordinate(
  eastMeters: number,
  northMeters: number,
): Coordinate {
  const lat = SAMPLE_CENTER.lat + northMeters / METERS_PER_DEGREE_LAT;
  const lon = SAMPLE_CENTER.lon + eastMeters / METERS_PER_DEGREE_LON;
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}
