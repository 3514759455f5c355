import { z } from "zod";

/** ISO 3166-2:DE codes without the `DE-` prefix. */
export const FEDERAL_STATES = [
  "BB",
  "BE",
  "BW",
  "BY",
  "HB",
  "HE",
  "HH",
  "MV",
  "NI",
  "NW",
  "RP",
  "SH",
  "SL",
  "SN",
  "ST",
  "TH",
] as const;
export const federalStateSchema = z.enum(FEDERAL_STATES);
export type FederalState = z.infer<typeof federalStateSchema>;

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

function buildDegreesParameterSchema(limit: number) {
  return z
    .string()
    .regex(/^-?\d{1,3}(\.\d+)?$/, "must be a decimal number of degrees")
    .transform(Number)
    .pipe(z.number().min(-limit).max(limit));
}

/** Query parameters of a position; clients send the result of `roundPosition`. */
export const positionQuerySchema = z.object({
  lat: buildDegreesParameterSchema(90),
  lon: buildDegreesParameterSchema(180),
});

/** Rounds to two decimals, a grid of about 1 km. The error is at most 700 m in Germany. */
export function roundPosition({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_DEGREE_LAT = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** The length of a degree of longitude at `lat`, as a share of a degree of latitude. */
export function getLonScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The position at an offset of up to some kilometres from `origin`. */
export function offsetCoordinate(
  origin: Coordinate,
  eastMeters: number,
  northMeters: number,
): Coordinate {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE_LAT,
    lon:
      origin.lon +
      eastMeters / (METERS_PER_DEGREE_LAT * getLonScale(origin.lat)),
  };
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = getLonScale(from.lat) * getLonScale(to.lat);
  const haversine = latSine ** 2 + cosineProduct * lonSine ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}
