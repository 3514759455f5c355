import { SparseMap } from "../collections/SparseMap";
import type { TimetableArrays } from "../storage/TimetableData";
import type { SearchDay } from "./Journey";
import { UNREACHABLE_SEC } from "./RoundLabels";
import type { ServiceCalendar } from "./ServiceCalendar";
import { TripTimes } from "./TripTimes";

export interface SearchRequest {
  originStation: number;
  destinationStation: number;
  /** The window that a journey must lie within. Its start, a whole minute, is search time 0. */
  startEpochSec: number;
  durationSec: number;
  localOnly: boolean;
}

/** The stops, days and patterns that the current search may use. */
export class SearchScope {
  originStops: number[] = [];
  destinationStops: number[] = [];
  durationSec = 0;
  days: SearchDay[] = [];
  private localOnly = false;
  private readonly dayMasks: SparseMap<number>;
  private readonly tripTimes: TripTimes;

  constructor(
    private readonly arrays: TimetableArrays,
    private readonly calendar: ServiceCalendar,
  ) {
    this.tripTimes = new TripTimes(arrays);
    this.dayMasks = new SparseMap(arrays.patternLongDistanceFlags.length);
  }

  reset(request: SearchRequest): void {
    const { durationSec, startEpochSec } = request;
    this.originStops = this.listStops(request.originStation);
    this.destinationStops = this.listStops(request.destinationStation);
    this.durationSec = durationSec;
    this.localOnly = request.localOnly;
    this.days = this.calendar
      .findServiceDays(startEpochSec, startEpochSec + durationSec)
      .map((day) => ({
        epochDay: day.epochDay,
        startEpochSec: day.startEpochSec,
        activeServices: day.activeServices,
        // `| 0` keeps the search in integer arithmetic.
        offsetSec: (day.startEpochSec - startEpochSec) | 0,
      }));
    this.dayMasks.clear();
  }

  /** Bit `i` is set if `pattern` may have a trip of `days[i]` in the window. */
  getDayMask(pattern: number): number {
    if (!this.dayMasks.has(pattern)) {
      this.dayMasks.set(pattern, this.computeDayMask(pattern));
    }
    return this.dayMasks.get(pattern);
  }

  private computeDayMask(pattern: number): number {
    const { arrays, days } = this;
    if (this.localOnly && arrays.patternLongDistanceFlags[pattern]) {
      return 0;
    }
    const firstTrip = arrays.patternTripOffsets[pattern];
    const endTrip = arrays.patternTripOffsets[pattern + 1];
    const { patternCallOffsets } = arrays;
    const lastPosition =
      patternCallOffsets[pattern + 1] - patternCallOffsets[pattern] - 1;
    let dayMask = 0;
    for (let index = 0; index < days.length; index++) {
      const day = days[index];
      // The first trip that has not ended before the window must start before the window ends.
      const trip = this.tripTimes.findEarliestTrip(
        day,
        firstTrip,
        endTrip,
        lastPosition,
        0,
        UNREACHABLE_SEC,
      );
      if (
        trip !== null &&
        day.offsetSec + arrays.tripStartsSec[trip] <= this.durationSec
      ) {
        dayMask |= 1 << index;
      }
    }
    return dayMask;
  }

  private listStops(station: number): number[] {
    const offsets = this.arrays.stationStopOffsets;
    const length = offsets[station + 1] - offsets[station];
    return Array.from({ length }, (_, index) => offsets[station] + index);
  }
}
