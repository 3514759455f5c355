import type { Coordinate } from "@startklar/api-schema/public";

export function getCentroid(points: Coordinate[]): Coordinate {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
}
