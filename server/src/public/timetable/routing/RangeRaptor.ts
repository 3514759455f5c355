import { SparseMap } from "../collections/SparseMap";
import type { TimetableArrays } from "../storage/TimetableData";
import {
  ceilToMinute,
  type Journey,
  type Ride,
  type SearchDay,
} from "./Journey";
import type { LowerBounds } from "./LowerBounds";
import { MAX_RIDE_COUNT, RoundLabels } from "./RoundLabels";
import type { SearchScope } from "./SearchScope";
import { TripTimes } from "./TripTimes";

const LAST_ROUND = MAX_RIDE_COUNT - 1;

/** A stop that can be boarded at earlier than before. */
interface Boarding {
  /** The ride that leads here; null at the origin. */
  previous: Ride | null;
  readySec: number;
  /** Later departures were within reach before, and have been explored. */
  lastNewDepartureSec: number;
}

/**
 * rRAPTOR (Delling, Pajor and Werneck, 2012): one run per departure, from the latest to the
 * earliest. Labels survive between runs, so a run explores only what its earlier departure
 * improves. Round `k` finds the journeys with `k` transfers. A run improves few stops, so it
 * follows the trips that these make reachable rather than scanning whole patterns.
 */
export class RangeRaptor {
  /** The latest arrival at the destination that would still be an improvement. */
  private limitSec = 0;
  private readonly readyTimes: RoundLabels;
  private readonly arrivalTimes: RoundLabels;
  /** The stops that improved in the current round. */
  private readonly boardingStops: SparseMap<Boarding>;
  private readonly alightingStops: SparseMap<Ride>;
  /** The current run: its departure, and its best journey of each round that has one. */
  private departureSec = 0;
  private journeys: Journey[] = [];
  private readonly tripTimes: TripTimes;

  constructor(
    private readonly arrays: TimetableArrays,
    private readonly scope: SearchScope,
    private readonly bounds: LowerBounds,
  ) {
    const stopCount = arrays.stopStations.length;
    this.readyTimes = new RoundLabels(stopCount);
    this.arrivalTimes = new RoundLabels(stopCount);
    this.boardingStops = new SparseMap(stopCount);
    this.alightingStops = new SparseMap(stopCount);
    this.tripTimes = new TripTimes(arrays);
  }

  /** Forgets all runs. The next ones look for arrivals up to `limitSec`, a whole minute. */
  reset(limitSec: number): void {
    this.limitSec = this.scope.floorToArrival(limitSec);
    this.readyTimes.reset();
    this.arrivalTimes.reset();
  }

  /**
   * Finds the journeys that start at one of `originCalls`, at or after `departureSec`, and arrive
   * in an earlier minute than all found since `reset`. They come by ascending transfer count.
   */
  run(departureSec: number, originCalls: number[]): Journey[] {
    const { alightingStops, boardingStops } = this;
    this.departureSec = departureSec;
    this.journeys = [];
    boardingStops.clear();
    alightingStops.clear();
    for (const stop of this.scope.originStops) {
      this.improveReadyTime(stop, 0, departureSec, null);
    }
    for (const call of originCalls) {
      this.boardAt(call, 0, boardingStops.get(this.arrays.callStops[call]));
    }
    for (
      let round = 1;
      round <= LAST_ROUND && alightingStops.size > 0;
      round++
    ) {
      boardingStops.clear();
      this.relaxTransfers(round);
      alightingStops.clear();
      this.boardAtImprovedStops(round);
    }
    return this.journeys.filter(Boolean);
  }

  private improveReadyTime(
    stop: number,
    round: number,
    readySec: number,
    previous: Ride | null,
  ): void {
    const { boardingStops, readyTimes } = this;
    const oldReadySec = readyTimes.get(stop, round);
    if (readyTimes.improve(stop, round, readySec)) {
      const lastNewDepartureSec = boardingStops.has(stop)
        ? boardingStops.get(stop).lastNewDepartureSec
        : oldReadySec - 1;
      boardingStops.set(stop, { previous, readySec, lastNewDepartureSec });
    }
  }

  private relaxTransfers(round: number): void {
    const { transferDurationsSec, transferOffsets, transferTargets } =
      this.arrays;
    const { alightingStops, bounds } = this;
    for (let index = 0; index < alightingStops.size; index++) {
      const stop = alightingStops.keys[index];
      const arrivalSec = this.arrivalTimes.get(stop, round - 1);
      for (let i = transferOffsets[stop]; i < transferOffsets[stop + 1]; i++) {
        const target = transferTargets[i];
        const readySec = arrivalSec + transferDurationsSec[i];
        const boundSec = bounds.afterBoarding.get(target, LAST_ROUND - round);
        if (readySec + boundSec <= this.limitSec) {
          this.improveReadyTime(
            target,
            round,
            readySec,
            alightingStops.values[index],
          );
        }
      }
    }
  }

  private boardAtImprovedStops(round: number): void {
    const { stopCallOffsets, stopCalls } = this.arrays;
    const { boardingStops } = this;
    for (let index = 0; index < boardingStops.size; index++) {
      const stop = boardingStops.keys[index];
      for (let i = stopCallOffsets[stop]; i < stopCallOffsets[stop + 1]; i++) {
        this.boardAt(stopCalls[i], round, boardingStops.values[index]);
      }
    }
  }

  private boardAt(call: number, round: number, boarding: Boarding): void {
    const { arrays, bounds, scope } = this;
    const { lastNewDepartureSec, previous, readySec } = boarding;
    const latestSec = Math.min(
      lastNewDepartureSec,
      this.limitSec - bounds.afterCall.get(call, LAST_ROUND - round),
    );
    if (readySec > latestSec || !arrays.callBoardingFlags[call]) {
      return;
    }
    const pattern = arrays.callPatterns[call];
    const position = call - arrays.patternCallOffsets[pattern];
    // Trips of different service days may overtake each other, so each day has its own earliest.
    for (let i = scope.getFirstDayIndex(pattern); i < scope.days.length; i++) {
      const day = scope.days[i];
      const trip = this.tripTimes.findEarliestTrip(
        day,
        pattern,
        position,
        readySec,
        latestSec,
      );
      if (trip !== null) {
        this.followTrip(trip, day, call, round, previous);
      }
    }
  }

  private followTrip(
    trip: number,
    day: SearchDay,
    boardingCall: number,
    round: number,
    previous: Ride | null,
  ): void {
    const { arrays, bounds, tripTimes } = this;
    const pattern = arrays.callPatterns[boardingCall];
    const firstCall = arrays.patternCallOffsets[pattern];
    const endCall = arrays.patternCallOffsets[pattern + 1];
    for (let call = boardingCall + 1; call < endCall; call++) {
      const stop = arrays.callStops[call];
      const arrivalSec =
        day.offsetSec + tripTimes.getArrivalSec(trip, call - firstCall);
      if (
        arrays.callAlightingFlags[call] &&
        arrivalSec + bounds.afterAlighting.get(stop, LAST_ROUND - round) <=
          this.limitSec &&
        this.arrivalTimes.improve(stop, round, arrivalSec)
      ) {
        const ride = { trip, day, boardingCall, alightingCall: call, previous };
        this.recordRide(stop, round, ride, arrivalSec);
      }
      const departureSec =
        day.offsetSec + tripTimes.getDepartureSec(trip, call - firstCall);
      const isTooLate =
        departureSec + bounds.afterCall.get(call, LAST_ROUND - round) >
        this.limitSec;
      // The boarding at this stop covers the rest of the trip.
      const isBoardedHere =
        arrays.callBoardingFlags[call] &&
        this.readyTimes.get(stop, round) <= departureSec;
      if (isTooLate || isBoardedHere) {
        return;
      }
    }
  }

  private recordRide(
    stop: number,
    round: number,
    ride: Ride,
    timeSec: number,
  ): void {
    const isDestination = this.bounds.afterAlighting.get(stop, 0) === 0;
    if (isDestination) {
      const { departureSec } = this;
      const arrivalSec = ceilToMinute(timeSec);
      this.journeys[round] = { departureSec, arrivalSec, lastRide: ride };
      this.limitSec = this.scope.floorToArrival(arrivalSec - 60);
    } else {
      this.alightingStops.set(stop, ride);
    }
  }
}
