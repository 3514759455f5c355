import type { TimetableArrays } from "../storage/TimetableData";
import type { SearchDay } from "./Journey";

export const NO_TRIP = -1;

/** `position` counts the calls of the trip's pattern from 0. The result is a service day's time. */
export function getArrivalSec(
  arrays: TimetableArrays,
  trip: number,
  position: number,
): number {
  const index = arrays.tripTimeIndexes[trip] + position * 2;
  return arrays.tripStartsSec[trip] + arrays.relativeTimesSec[index];
}

export function getDepartureSec(
  arrays: TimetableArrays,
  trip: number,
  position: number,
): number {
  const index = arrays.tripTimeIndexes[trip] + position * 2 + 1;
  return arrays.tripStartsSec[trip] + arrays.relativeTimesSec[index];
}

/**
 * The first trip from `firstTrip` up to `endTrip`, exclusive, that runs on `day` and departs at
 * `position` between the two search times, inclusive; or `NO_TRIP`.
 */
export function findEarliestTrip(
  arrays: TimetableArrays,
  day: SearchDay,
  firstTrip: number,
  endTrip: number,
  position: number,
  earliestSec: number,
  latestSec: number,
): number {
  let low = firstTrip;
  let high = endTrip;
  // Probing the last trip first settles the most frequent case, that there is none.
  for (let probe = high - 1; low < high; probe = (low + high) >> 1) {
    if (
      day.offsetSec + getDepartureSec(arrays, probe, position) <
      earliestSec
    ) {
      low = probe + 1;
    } else {
      high = probe;
    }
  }
  for (let trip = low; trip < endTrip; trip++) {
    if (day.offsetSec + getDepartureSec(arrays, trip, position) > latestSec) {
      break;
    }
    if (day.activeServices[arrays.tripServices[trip]]) {
      return trip;
    }
  }
  return NO_TRIP;
}
