import type { TimetableArrays } from "../storage/TimetableData";
import type { SearchDay } from "./Journey";

/** Looks up a trip's times by `position`, which counts the calls of its pattern from 0. */
export class TripTimes {
  private readonly patternTripOffsets: Int32Array;
  private readonly startsSec: Int32Array;
  private readonly timeIndexes: Int32Array;
  private readonly relativeTimesSec: Int32Array;
  private readonly services: Int32Array;

  constructor(arrays: TimetableArrays) {
    this.patternTripOffsets = arrays.patternTripOffsets;
    this.startsSec = arrays.tripStartsSec;
    this.timeIndexes = arrays.tripTimeIndexes;
    this.relativeTimesSec = arrays.relativeTimesSec;
    this.services = arrays.tripServices;
  }

  /** In seconds of the service day. */
  getArrivalSec(trip: number, position: number): number {
    const index = this.timeIndexes[trip] + position * 2;
    return this.startsSec[trip] + this.relativeTimesSec[index];
  }

  /** In seconds of the service day. */
  getDepartureSec(trip: number, position: number): number {
    const index = this.timeIndexes[trip] + position * 2 + 1;
    return this.startsSec[trip] + this.relativeTimesSec[index];
  }

  /**
   * The first trip of `pattern` that runs on `day` and departs at `position` between the two
   * search times, inclusive.
   */
  findEarliestTrip(
    day: SearchDay,
    pattern: number,
    position: number,
    earliestSec: number,
    latestSec: number,
  ): number | null {
    const { startsSec } = this;
    const firstTrip = this.patternTripOffsets[pattern];
    const endTrip = this.patternTripOffsets[pattern + 1];
    const earliestDaySec = earliestSec - day.offsetSec;
    const lastDepartureSec = this.getDepartureSec(endTrip - 1, position);
    if (lastDepartureSec < earliestDaySec) {
      return null;
    }
    // Bisecting the start times reads one array, not three. The loops below correct the estimate.
    const estimatedStartSec =
      earliestDaySec - (lastDepartureSec - startsSec[endTrip - 1]);
    let trip = this.bisectStarts(firstTrip, endTrip, estimatedStartSec);
    while (
      trip > firstTrip &&
      this.getDepartureSec(trip - 1, position) >= earliestDaySec
    ) {
      trip--;
    }
    for (; trip < endTrip; trip++) {
      const departureSec = day.offsetSec + this.getDepartureSec(trip, position);
      if (departureSec > latestSec) {
        break;
      }
      if (
        departureSec >= earliestSec &&
        day.activeServices[this.services[trip]]
      ) {
        return trip;
      }
    }
    return null;
  }

  /** The first trip of the range that starts at or after `startSec`, or `endTrip`. */
  private bisectStarts(
    firstTrip: number,
    endTrip: number,
    startSec: number,
  ): number {
    let low = firstTrip;
    let high = endTrip;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.startsSec[middle] < startSec) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
