import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";

import type { DirectRoute } from "../../models/Route";

/** Streets are longer than the straight line by about this factor. */
const DETOUR_FACTOR = 1.3;
const SPEEDS_METERS_PER_SEC = { walk: 1.2, bike: 4.2 };
const MAX_DURATION_MIN = 1440;

/** Rounded up, and at most a day, the longest duration that can be stored. */
export function estimateTravelMin(
  mode: DirectRoute["mode"],
  from: Coordinate,
  to: Coordinate,
): number {
  const durationSec =
    (getDistanceMeters(from, to) * DETOUR_FACTOR) / SPEEDS_METERS_PER_SEC[mode];
  return Math.min(Math.ceil(durationSec / 60), MAX_DURATION_MIN);
}
