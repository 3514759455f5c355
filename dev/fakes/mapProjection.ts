import {
  type Coordinate,
  getLonScale,
  METERS_PER_DEGREE_LAT,
} from "@startklar/api-schema/public";

import { SAMPLE_TOWN } from "../region/samplePlaces";

const MIN_SPAN_METERS = 900;
const PADDING = 44;

export interface MapProjection {
  toPoint(coordinate: Coordinate): { x: number; y: number };
  toCoordinate(x: number, y: number): Coordinate;
}

/** An equirectangular projection that fits `visibleCoordinates` into a view. */
export function createMapProjection(
  visibleCoordinates: Coordinate[],
  width: number,
  height: number,
): MapProjection {
  const coordinates =
    visibleCoordinates.length > 0 ? visibleCoordinates : [SAMPLE_TOWN];
  const lats = coordinates.map(({ lat }) => lat);
  const lons = coordinates.map(({ lon }) => lon);
  const centerLat = (Math.min(...lats) + Math.max(...lats)) / 2;
  const centerLon = (Math.min(...lons) + Math.max(...lons)) / 2;
  const lonScale = getLonScale(centerLat);
  const innerWidth = Math.max(width - 2 * PADDING, 1);
  const pixelsPerDegree = Math.min(
    innerWidth / (2 * (Math.max(...lons) - centerLon) * lonScale),
    Math.max(height - 2 * PADDING, 1) / (2 * (Math.max(...lats) - centerLat)),
    innerWidth / (MIN_SPAN_METERS / METERS_PER_DEGREE_LAT),
  );
  return {
    toPoint: ({ lat, lon }) => ({
      x: width / 2 + (lon - centerLon) * lonScale * pixelsPerDegree,
      y: height / 2 - (lat - centerLat) * pixelsPerDegree,
    }),
    toCoordinate: (x, y) => ({
      lat: centerLat - (y - height / 2) / pixelsPerDegree,
      lon: centerLon + (x - width / 2) / (pixelsPerDegree * lonScale),
    }),
  };
}
