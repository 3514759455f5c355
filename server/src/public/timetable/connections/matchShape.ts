import { type Coordinate, getLonScale } from "@startklar/api-schema/public";

import { SHAPE_UNITS_PER_DEGREE } from "../storage/TimetableData";

/** About 500 m. A shape that passes a stop at a greater distance belongs to another trip. */
const MAX_STOP_DISTANCE_UNITS = 450;

/** A stop's nearest position on each segment of a shape. */
interface Projection {
  /** How far along the segment it lies, as a share and as a length. */
  shares: Float32Array;
  lengths: Float32Array;
  /** Its distance from the stop. */
  distances: Float32Array;
}

function projectStop(points: Int32Array, stop: Coordinate): Projection {
  const segmentCount = points.length / 2 - 1;
  const shares = new Float32Array(segmentCount);
  const lengths = new Float32Array(segmentCount);
  const distances = new Float32Array(segmentCount);
  const lonScale = getLonScale(stop.lat);
  for (let segment = 0; segment < segmentCount; segment++) {
    const lat = points[segment * 2];
    const lon = points[segment * 2 + 1];
    const stopY = stop.lat * SHAPE_UNITS_PER_DEGREE - lat;
    const stopX = (stop.lon * SHAPE_UNITS_PER_DEGREE - lon) * lonScale;
    const endY = points[segment * 2 + 2] - lat;
    const endX = (points[segment * 2 + 3] - lon) * lonScale;
    const squaredLength = endX ** 2 + endY ** 2;
    const ratio = (stopX * endX + stopY * endY) / (squaredLength || 1);
    const share = Math.min(Math.max(ratio, 0), 1);
    shares[segment] = share;
    lengths[segment] = share * Math.sqrt(squaredLength);
    distances[segment] = Math.sqrt(
      (stopX - share * endX) ** 2 + (stopY - share * endY) ** 2,
    );
  }
  return { shares, lengths, distances };
}

/**
 * For each segment, the least total distance of all stops so far with the current one on it, and
 * the segment of the previous stop that gives it. Going backwards within a segment counts too.
 */
function extendMatch(
  previousCosts: Float32Array,
  previous: Projection,
  current: Projection,
) {
  const costs = new Float32Array(previousCosts.length);
  const previousSegments = new Int32Array(previousCosts.length);
  let bestEarlierSegment = 0;
  let bestEarlierCost = Infinity;
  for (let segment = 0; segment < costs.length; segment++) {
    const previousCost = previousCosts[segment];
    const backwardLength = previous.lengths[segment] - current.lengths[segment];
    const sameSegmentCost = previousCost + Math.max(backwardLength, 0);
    const cost = Math.min(sameSegmentCost, bestEarlierCost);
    previousSegments[segment] =
      sameSegmentCost < bestEarlierCost ? segment : bestEarlierSegment;
    if (previousCost < bestEarlierCost) {
      bestEarlierCost = previousCost;
      bestEarlierSegment = segment;
    }
    costs[segment] = cost + current.distances[segment];
  }
  return { costs, previousSegments };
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
  const matches = [
    extendMatch(projections[0].distances, projections[0], projections[1]),
  ];
  for (let index = 2; index < stops.length; index++) {
    const { costs } = matches[index - 2];
    matches.push(
      extendMatch(costs, projections[index - 1], projections[index]),
    );
  }
  const { costs } = matches[matches.length - 1];
  const minCost = costs.reduce((left, right) => Math.min(left, right));
  const segments = [costs.indexOf(minCost)];
  for (const { previousSegments } of matches.reverse()) {
    segments.unshift(previousSegments[segments[0]]);
  }
  return projections.map(({ distances, shares }, index) => {
    const segment = segments[index];
    const isNear = distances[segment] <= MAX_STOP_DISTANCE_UNITS;
    return isNear ? segment + shares[segment] : null;
  });
}
