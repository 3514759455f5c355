import type { TimetableArrays } from "../storage/TimetableData";
import { floorToMinute, type Journey } from "./Journey";
import { LowerBounds } from "./LowerBounds";
import { RangeRaptor } from "./RangeRaptor";
import { MAX_RIDE_COUNT, UNREACHABLE_SEC } from "./RoundLabels";
import { type SearchRequest, SearchScope } from "./SearchScope";
import type { ServiceCalendar } from "./ServiceCalendar";

const EXPECTED_WAIT_SEC = 30 * 60;

/** Holds the working memory of one search at a time. Searches are synchronous, so one is enough. */
export class Router {
  private readonly scope: SearchScope;
  private readonly bounds: LowerBounds;
  private readonly raptor: RangeRaptor;
  private originCalls: number[] = [];

  constructor(
    private readonly arrays: TimetableArrays,
    calendar: ServiceCalendar,
  ) {
    this.scope = new SearchScope(arrays, calendar);
    this.bounds = new LowerBounds(arrays, this.scope);
    this.raptor = new RangeRaptor(arrays, this.scope, this.bounds);
  }

  /** Ends the previous search. */
  startSearch(request: SearchRequest): void {
    const { callBoardingFlags } = this.arrays;
    const { bounds, scope } = this;
    scope.reset(request);
    bounds.compute();
    this.originCalls = scope
      .listCalls(scope.originStops, callBoardingFlags)
      .filter((call) => this.getBoundSec(call) < UNREACHABLE_SEC);
  }

  /** A lower bound of any journey's duration, without waiting; null if there is no journey. */
  getMinDurationSec(): number | null {
    const boundsSec = this.originCalls.map((call) => this.getBoundSec(call));
    return boundsSec.length > 0 ? Math.min(...boundsSec) : null;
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
    this.runLaterDepartures(endSec);
    const departures = [...callsByDepartureSec].sort(
      ([leftSec], [rightSec]) => rightSec - leftSec,
    );
    for (const [departureSec, calls] of departures) {
      const journeys = this.raptor.run(departureSec, calls);
      if (journeys.length > 0) {
        yield journeys;
      }
    }
  }

  private getBoundSec(call: number): number {
    return this.bounds.afterCall.get(call, MAX_RIDE_COUNT - 1);
  }

  /** One run stands for all departures from `startSec` on, which may dominate earlier ones. */
  private runLaterDepartures(startSec: number): void {
    const { originCalls, raptor, scope } = this;
    // A tight limit prunes far more, and in a city it usually suffices.
    const tightLimitSec = floorToMinute(
      startSec + (this.getMinDurationSec() ?? 0) + EXPECTED_WAIT_SEC,
    );
    raptor.reset(Math.min(tightLimitSec, scope.durationSec));
    if (raptor.run(startSec, originCalls).length === 0) {
      raptor.reset(scope.durationSec);
      raptor.run(startSec, originCalls);
    }
  }

  private collectDepartures(
    startSec: number,
    endSec: number,
  ): Map<number, number[]> {
    const callsByDepartureSec = new Map<number, number[]>();
    for (const call of this.originCalls) {
      this.scope.forEachStopTime(call, startSec, endSec - 1, (_, timeSec) => {
        const departureSec = floorToMinute(timeSec);
        const calls = callsByDepartureSec.get(departureSec) ?? [];
        calls.push(call);
        callsByDepartureSec.set(departureSec, calls);
      });
    }
    return callsByDepartureSec;
  }
}
