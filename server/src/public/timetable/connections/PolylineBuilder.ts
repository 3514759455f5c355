import { encode } from "@googlemaps/polyline-codec";

import { BoundedCache } from "../collections/BoundedCache";
import type { Ride } from "../routing/Journey";
import { getStationCoordinate, getTripStops } from "../storage/accessors";
import {
  SHAPE_UNITS_PER_DEGREE,
  type TimetableArrays,
} from "../storage/TimetableData";
import { matchShape } from "./matchShape";

const MAX_CACHED_COUNT = 10_000;
/** Matching takes time and memory in proportion to stops times points. */
const MAX_MATCHING_COST = 2_000_000;

/** The position at a fractional point index, in degrees. */
function getPosition(points: Int32Array, location: number): [number, number] {
  const before = Math.floor(location) * 2;
  const after = Math.ceil(location) * 2;
  const share = location % 1;
  const lat = points[before] + (points[after] - points[before]) * share;
  const lon =
    points[before + 1] + (points[after + 1] - points[before + 1]) * share;
  return [lat / SHAPE_UNITS_PER_DEGREE, lon / SHAPE_UNITS_PER_DEGREE];
}

/** Cuts the part of a ride out of its trip's shape. */
export class PolylineBuilder {
  private readonly stopLocations = new BoundedCache<string, (number | null)[]>(
    MAX_CACHED_COUNT,
  );
  private readonly polylines = new BoundedCache<string, string | null>(
    MAX_CACHED_COUNT,
  );

  constructor(private readonly arrays: TimetableArrays) {}

  /** Returns null if the trip has no shape that fits its stops. */
  getPolyline(ride: Ride): string | null {
    const shape = this.arrays.tripShapes[ride.trip];
    return shape < 0
      ? null
      : this.polylines.getOrCompute(
          `${shape} ${ride.boardingCall} ${ride.alightingCall}`,
          () => this.buildPolyline(shape, ride),
        );
  }

  private buildPolyline(shape: number, ride: Ride): string | null {
    const { patternCallOffsets, shapeOffsets, shapePoints, tripPatterns } =
      this.arrays;
    const pattern = tripPatterns[ride.trip];
    const points = shapePoints.subarray(
      shapeOffsets[shape],
      shapeOffsets[shape + 1],
    );
    const locations = this.stopLocations.getOrCompute(
      `${shape} ${pattern}`,
      () => this.locateStops(points, ride.trip),
    );
    const start = locations[ride.boardingCall - patternCallOffsets[pattern]];
    const end = locations[ride.alightingCall - patternCallOffsets[pattern]];
    if (typeof start !== "number" || typeof end !== "number" || start >= end) {
      return null;
    }
    const path = [getPosition(points, start)];
    for (let location = Math.floor(start) + 1; location < end; location++) {
      path.push(getPosition(points, location));
    }
    path.push(getPosition(points, end));
    return encode(path);
  }

  private locateStops(points: Int32Array, trip: number): (number | null)[] {
    const { arrays } = this;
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
