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
  private readonly tripTimes: TripTimes;
  /** Whether a pattern may have a trip in the window, for those that were asked about. */
  private readonly runningPatterns: SparseMap<boolean>;
  /** 1 for each minute of the window in which a vehicle reaches the destination. */
  private arrivalMinuteFlags = new Uint8Array(0);

  constructor(
    private readonly arrays: TimetableArrays,
    private readonly calendar: ServiceCalendar,
  ) {
    this.tripTimes = new TripTimes(arrays);
    this.runningPatterns = new SparseMap(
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
    this.runningPatterns.clear();
    this.markArrivalMinutes();
  }

  isPatternRunning(pattern: number): boolean {
    if (!this.runningPatterns.has(pattern)) {
      const isExcluded =
        this.localOnly && this.arrays.patternLongDistanceFlags[pattern] === 1;
      this.runningPatterns.set(
        pattern,
        !isExcluded && this.hasTripInWindow(pattern),
      );
    }
    return this.runningPatterns.get(pattern);
  }

  /** The last minute up to `limitSec` in which a vehicle reaches the destination, or -60. */
  floorToArrival(limitSec: number): number {
    return limitSec < 0
      ? -60
      : this.arrivalMinuteFlags.lastIndexOf(1, limitSec / 60) * 60;
  }

  listCalls(stops: number[]): number[] {
    const { stopCallOffsets, stopCalls } = this.arrays;
    return stops.flatMap((stop) => [
      ...stopCalls.subarray(stopCallOffsets[stop], stopCallOffsets[stop + 1]),
    ]);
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
    const { callAlightingFlags, callPatterns } = this.arrays;
    const flags = new Uint8Array(this.durationSec / 60 + 1);
    const markArrival = (arrivalSec: number) => {
      if (arrivalSec >= 0 && arrivalSec <= this.durationSec) {
        flags[Math.ceil(arrivalSec / 60)] = 1;
      }
    };
    for (const call of this.listCalls(this.destinationStops)) {
      if (
        callAlightingFlags[call] &&
        this.isPatternRunning(callPatterns[call])
      ) {
        this.forEachStopTime(call, 0, UNREACHABLE_SEC, markArrival);
      }
    }
    this.arrivalMinuteFlags = flags;
  }

  private hasTripInWindow(pattern: number): boolean {
    const { patternCallOffsets, tripStartsSec } = this.arrays;
    const lastPosition =
      patternCallOffsets[pattern + 1] - patternCallOffsets[pattern] - 1;
    for (const day of this.days) {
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
        return true;
      }
    }
    return false;
  }

  private listStops(station: number): number[] {
    const offsets = this.arrays.stationStopOffsets;
    const length = offsets[station + 1] - offsets[station];
    return Array.from({ length }, (_, index) => offsets[station] + index);
  }
}
