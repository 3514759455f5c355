import type { TimetableArrays } from "../storage/TimetableData";
import type { SearchDay } from "./Journey";

/** Looks up a trip's times by `position`, which counts the calls of its pattern from 0. */
export class TripTimes {
  private readonly startsSec: Int32Array;
  private readonly timeIndexes: Int32Array;
  private readonly relativeTimesSec: Int32Array;
  private readonly services: Int32Array;

  constructor(arrays: TimetableArrays) {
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
   * The first of a pattern's trips from `firstTrip` up to `endTrip`, exclusive, that runs on `day`
   * and departs at `position` between the two search times, inclusive.
   */
  findEarliestTrip(
    day: SearchDay,
    firstTrip: number,
    endTrip: number,
    position: number,
    earliestSec: number,
    latestSec: number,
  ): number | null {
    const { activeServices, offsetSec } = day;
    let low = firstTrip;
    let high = endTrip;
    // Probing the last trip first settles the most frequent case, that there is none.
    for (let probe = high - 1; low < high; probe = (low + high) >> 1) {
      if (offsetSec + this.getDepartureSec(probe, position) < earliestSec) {
        low = probe + 1;
      } else {
        high = probe;
      }
    }
    for (let trip = low; trip < endTrip; trip++) {
      if (offsetSec + this.getDepartureSec(trip, position) > latestSec) {
        break;
      }
      if (activeServices[this.services[trip]]) {
        return trip;
      }
    }
    return null;
  }
}
