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

const UNKNOWN_DAY_INDEX = -2;
const NO_DAY_INDEX = -1;

/** The stops, days and patterns that the current search may use. */
export class SearchScope {
  originStops: number[] = [];
  destinationStops: number[] = [];
  durationSec = 0;
  days: SearchDay[] = [];
  private localOnly = false;
  private readonly tripTimes: TripTimes;
  /** By pattern, the result of `getFirstDayIndex`, which is computed on demand. */
  private readonly firstDayIndexes: Int8Array;
  /** 1 for each minute of the window in which a vehicle reaches the destination. */
  private arrivalMinuteFlags = new Uint8Array(0);

  constructor(
    private readonly arrays: TimetableArrays,
    private readonly calendar: ServiceCalendar,
  ) {
    this.tripTimes = new TripTimes(arrays);
    this.firstDayIndexes = new Int8Array(
      arrays.patternLongDistanceFlags.length,
    );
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
    this.firstDayIndexes.fill(UNKNOWN_DAY_INDEX);
    this.markArrivalMinutes();
  }

  isPatternRunning(pattern: number): boolean {
    return this.getFirstDayIndex(pattern) !== NO_DAY_INDEX;
  }

  /** The first of `days` on which `pattern` may have a trip in the window; negative if none. */
  getFirstDayIndex(pattern: number): number {
    const { firstDayIndexes } = this;
    if (firstDayIndexes[pattern] === UNKNOWN_DAY_INDEX) {
      firstDayIndexes[pattern] = this.findFirstDayIndex(pattern);
    }
    return firstDayIndexes[pattern];
  }

  /** The last minute up to `limitSec` in which a vehicle reaches the destination, or -60. */
  floorToArrival(limitSec: number): number {
    return limitSec < 0
      ? -60
      : this.arrivalMinuteFlags.lastIndexOf(1, limitSec / 60) * 60;
  }

  /** The flagged calls of running patterns at `stops`. */
  listCalls(stops: number[], callFlags: Uint8Array): number[] {
    const { callPatterns, stopCallOffsets, stopCalls } = this.arrays;
    const calls: number[] = [];
    for (const stop of stops) {
      for (let i = stopCallOffsets[stop]; i < stopCallOffsets[stop + 1]; i++) {
        if (
          callFlags[stopCalls[i]] &&
          this.isPatternRunning(callPatterns[stopCalls[i]])
        ) {
          calls.push(stopCalls[i]);
        }
      }
    }
    return calls;
  }

  /** Visits the trips that depart from `call` between the two search times, inclusive. */
  forEachStopTime(
    call: number,
    earliestSec: number,
    latestSec: number,
    visit: (arrivalSec: number, departureSec: number) => void,
  ): void {
    const { arrays, tripTimes } = this;
    const pattern = arrays.callPatterns[call];
    const position = call - arrays.patternCallOffsets[pattern];
    const endTrip = arrays.patternTripOffsets[pattern + 1];
    for (const day of this.days) {
      const startTrip = tripTimes.findEarliestTrip(
        day,
        pattern,
        position,
        earliestSec,
        latestSec,
      );
      for (let trip = startTrip ?? endTrip; trip < endTrip; trip++) {
        const departureSec =
          day.offsetSec + tripTimes.getDepartureSec(trip, position);
        if (departureSec > latestSec) {
          break;
        }
        if (day.activeServices[arrays.tripServices[trip]]) {
          visit(
            day.offsetSec + tripTimes.getArrivalSec(trip, position),
            departureSec,
          );
        }
      }
    }
  }

  private markArrivalMinutes(): void {
    const { arrays, destinationStops, durationSec } = this;
    const flags = new Uint8Array(durationSec / 60 + 1);
    for (const call of this.listCalls(
      destinationStops,
      arrays.callAlightingFlags,
    )) {
      this.forEachStopTime(call, 0, UNREACHABLE_SEC, (arrivalSec) => {
        if (arrivalSec >= 0 && arrivalSec <= durationSec) {
          flags[Math.ceil(arrivalSec / 60)] = 1;
        }
      });
    }
    this.arrivalMinuteFlags = flags;
  }

  private findFirstDayIndex(pattern: number): number {
    const { patternCallOffsets, patternLongDistanceFlags, tripStartsSec } =
      this.arrays;
    if (this.localOnly && patternLongDistanceFlags[pattern]) {
      return NO_DAY_INDEX;
    }
    const lastPosition =
      patternCallOffsets[pattern + 1] - patternCallOffsets[pattern] - 1;
    for (let dayIndex = 0; dayIndex < this.days.length; dayIndex++) {
      const day = this.days[dayIndex];
      // The first trip that has not ended before the window must start before the window ends.
      const trip = this.tripTimes.findEarliestTrip(
        day,
        pattern,
        lastPosition,
        0,
        UNREACHABLE_SEC,
      );
      if (
        trip !== null &&
        day.offsetSec + tripStartsSec[trip] <= this.durationSec
      ) {
        return dayIndex;
      }
    }
    return NO_DAY_INDEX;
  }

  private listStops(station: number): number[] {
    const offsets = this.arrays.stationStopOffsets;
    const length = offsets[station + 1] - offsets[station];
    return Array.from({ length }, (_, index) => offsets[station] + index);
  }
}
