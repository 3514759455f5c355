import type { Coordinate } from "@startklar/api-schema/public";

import { SHAPE_UNITS_PER_DEGREE } from "../storage/TimetableData";

/** About 500 m. A shape that passes a stop at a greater distance belongs to another trip. */
const MAX_STOP_DISTANCE_UNITS = 450;

/** For each segment of the shape, the share of it that lies before `stop`, and the distance. */
function projectStop(points: Int32Array, stop: Coordinate) {
  const segmentCount = points.length / 2 - 1;
  const shares = new Float32Array(segmentCount);
  const distances = new Float32Array(segmentCount);
  const lonScale = Math.cos((stop.lat * Math.PI) / 180);
  for (let segment = 0; segment < segmentCount; segment++) {
    const lat = points[segment * 2];
    const lon = points[segment * 2 + 1];
    const stopY = stop.lat * SHAPE_UNITS_PER_DEGREE - lat;
    const stopX = (stop.lon * SHAPE_UNITS_PER_DEGREE - lon) * lonScale;
    const endY = points[segment * 2 + 2] - lat;
    const endX = (points[segment * 2 + 3] - lon) * lonScale;
    const ratio = (stopX * endX + stopY * endY) / (endX ** 2 + endY ** 2 || 1);
    const share = Math.min(Math.max(ratio, 0), 1);
    shares[segment] = share;
    distances[segment] = Math.sqrt(
      (stopX - share * endX) ** 2 + (stopY - share * endY) ** 2,
    );
  }
  return { shares, distances };
}

function findMinIndex(values: Float32Array, lastIndex: number): number {
  let minIndex = 0;
  for (let index = 1; index <= lastIndex; index++) {
    minIndex = values[index] < values[minIndex] ? index : minIndex;
  }
  return minIndex;
}

/**
 * Locates a trip's stops on its shape, as fractional point indexes; null where a stop is too far
 * off. It minimizes the total distance over all assignments in driving order, since the nearest
 * point alone is wrong where a shape passes a stop twice.
 */
export function matchShape(
  points: Int32Array,
  stops: Coordinate[],
): (number | null)[] {
  const projections = stops.map((stop) => projectStop(points, stop));
  /** `costs[i][s]` is the least total distance of the stops up to `i`, with `i` on segment `s`. */
  const costs = [projections[0].distances];
  for (let index = 1; index < stops.length; index++) {
    let minPreviousCost = Infinity;
    costs[index] = projections[index].distances.map((distance, segment) => {
      minPreviousCost = Math.min(minPreviousCost, costs[index - 1][segment]);
      return minPreviousCost + distance;
    });
  }
  const locations: (number | null)[] = [];
  let segment = costs[0].length - 1;
  for (let index = stops.length - 1; index >= 0; index--) {
    segment = findMinIndex(costs[index], segment);
    const { distances, shares } = projections[index];
    const isNear = distances[segment] <= MAX_STOP_DISTANCE_UNITS;
    locations.unshift(isNear ? segment + shares[segment] : null);
  }
  return locations;
}
