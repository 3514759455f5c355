import type { TimetableArrays } from "../storage/TimetableData";
import { floorToMinute, type Journey } from "./Journey";
import { LowerBounds } from "./LowerBounds";
import { RangeRaptor } from "./RangeRaptor";
import { MAX_RIDE_COUNT } from "./RoundLabels";
import { type SearchRequest, SearchScope } from "./SearchScope";
import type { ServiceCalendar } from "./ServiceCalendar";
import { TripTimes } from "./TripTimes";

/** Holds the working memory of one search at a time. Searches are synchronous, so one is enough. */
export class Router {
  private readonly scope: SearchScope;
  private readonly bounds: LowerBounds;
  private readonly raptor: RangeRaptor;
  private originCalls: number[] = [];
  private readonly tripTimes: TripTimes;

  constructor(
    private readonly arrays: TimetableArrays,
    calendar: ServiceCalendar,
  ) {
    this.tripTimes = new TripTimes(arrays);
    this.scope = new SearchScope(arrays, calendar);
    this.bounds = new LowerBounds(arrays, this.scope);
    this.raptor = new RangeRaptor(arrays, this.scope, this.bounds);
  }

  /** Ends the previous search. */
  startSearch(request: SearchRequest): void {
    const { callPatterns, stopCallOffsets, stopCalls } = this.arrays;
    const { bounds, scope } = this;
    scope.reset(request);
    bounds.compute();
    this.originCalls = scope.originStops
      .flatMap((stop) => [
        ...stopCalls.subarray(stopCallOffsets[stop], stopCallOffsets[stop + 1]),
      ])
      .filter(
        (call) =>
          bounds.isPatternUseful(callPatterns[call], MAX_RIDE_COUNT - 1) &&
          bounds.afterCallSec[call] <= scope.durationSec,
      );
  }

  /**
   * Yields the optimal departures from `startSec` up to `endSec`, exclusive, latest first. Both
   * are whole minutes. A departure comes as the journeys that arrive before all that depart later,
   * by ascending transfer count and so by descending arrival.
   */
  *findDepartures(startSec: number, endSec: number): Generator<Journey[]> {
    const callsByDepartureSec = this.collectDepartures(startSec, endSec);
    if (callsByDepartureSec.size === 0) {
      return;
    }
    this.raptor.reset();
    // This run stands for all later departures, which may dominate those in the range.
    this.raptor.run(endSec, this.originCalls);
    const departures = [...callsByDepartureSec].sort(([a], [b]) => b - a);
    for (const [departureSec, calls] of departures) {
      const journeys = this.raptor.run(departureSec, calls);
      if (journeys.length > 0) {
        yield journeys;
      }
    }
  }

  private collectDepartures(
    startSec: number,
    endSec: number,
  ): Map<number, number[]> {
    const { arrays } = this;
    const callsByDepartureSec = new Map<number, number[]>();
    for (const call of this.originCalls) {
      const pattern = arrays.callPatterns[call];
      const position = call - arrays.patternCallOffsets[pattern];
      const endTrip = arrays.patternTripOffsets[pattern + 1];
      for (const day of this.scope.days) {
        const findTripFrom = (firstTrip: number) =>
          this.tripTimes.findEarliestTrip(
            day,
            firstTrip,
            endTrip,
            position,
            startSec,
            endSec - 1,
          );
        let trip = findTripFrom(arrays.patternTripOffsets[pattern]);
        for (; trip !== null; trip = findTripFrom(trip + 1)) {
          const departureSec = floorToMinute(
            day.offsetSec + this.tripTimes.getDepartureSec(trip, position),
          );
          const calls = callsByDepartureSec.get(departureSec) ?? [];
          calls.push(call);
          callsByDepartureSec.set(departureSec, calls);
        }
      }
    }
    return callsByDepartureSec;
  }
}
