import { BoundedCache } from "../collections/BoundedCache";
import type { Ride } from "../routing/Journey";
import { getStationCoordinate, getTripStops } from "../storage/accessors";
import type { TimetableArrays } from "../storage/TimetableData";
import { encodePolyline } from "./encodePolyline";
import { matchShape } from "./matchShape";

const MAX_CACHED_COUNT = 10_000;
/** Matching takes time and memory in proportion to stops times points. */
const MAX_MATCHING_COST = 2_000_000;

/** The latitude and longitude at a fractional point index. */
function interpolatePoint(points: Int32Array, location: number): number[] {
  const before = Math.floor(location) * 2;
  const after = Math.ceil(location) * 2;
  return [0, 1].map((axis) =>
    Math.round(
      points[before + axis] +
        (points[after + axis] - points[before + axis]) * (location % 1),
    ),
  );
}

/** Cuts the part of a ride out of its trip's shape. */
export class PolylineBuilder {
  private readonly stopLocations = new BoundedCache(
    MAX_CACHED_COUNT,
    (_key: string, trip: number) => this.locateStops(trip),
  );
  private readonly polylines = new BoundedCache(
    MAX_CACHED_COUNT,
    (_key: string, ride: Ride) => this.buildPolyline(ride),
  );

  constructor(private readonly arrays: TimetableArrays) {}

  /** Returns null if the trip has no shape that fits its stops. */
  getPolyline(ride: Ride): string | null {
    const shape = this.arrays.tripShapes[ride.trip];
    return shape < 0
      ? null
      : this.polylines.get(
          `${shape} ${ride.boardingCall} ${ride.alightingCall}`,
          ride,
        );
  }

  private buildPolyline({
    alightingCall,
    boardingCall,
    trip,
  }: Ride): string | null {
    const { patternCallOffsets, tripPatterns, tripShapes } = this.arrays;
    const pattern = tripPatterns[trip];
    const locations = this.stopLocations.get(
      `${tripShapes[trip]} ${pattern}`,
      trip,
    );
    const start = locations[boardingCall - patternCallOffsets[pattern]];
    const end = locations[alightingCall - patternCallOffsets[pattern]];
    if (typeof start !== "number" || typeof end !== "number" || start >= end) {
      return null;
    }
    const points = this.getShapePoints(trip);
    const values = interpolatePoint(points, start);
    for (let point = Math.floor(start) + 1; point < end; point++) {
      values.push(points[point * 2], points[point * 2 + 1]);
    }
    values.push(...interpolatePoint(points, end));
    return encodePolyline(values);
  }

  private getShapePoints(trip: number): Int32Array {
    const { shapeOffsets, shapePoints, tripShapes } = this.arrays;
    const shape = tripShapes[trip];
    return shapePoints.subarray(shapeOffsets[shape], shapeOffsets[shape + 1]);
  }

  private locateStops(trip: number): (number | null)[] {
    const { arrays } = this;
    const points = this.getShapePoints(trip);
    const stops = getTripStops(arrays, trip);
    const pointCount = points.length / 2;
    if (pointCount < 2 || pointCount * stops.length > MAX_MATCHING_COST) {
      return [];
    }
    const coordinates = Array.from(stops, (stop) =>
      getStationCoordinate(arrays, arrays.stopStations[stop]),
    );
    return matchShape(points, coordinates);
  }
}
