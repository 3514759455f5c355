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

/**
 * rRAPTOR (Delling, Pajor and Werneck, 2012): one run per departure, from the latest to the
 * earliest. Labels survive between runs, so a run explores only what its earlier departure
 * improves. Round `k` finds the journeys with `k` transfers.
 */
export class RangeRaptor {
  /** The latest arrival at the destination that would still be an improvement. */
  private limitSec = 0;
  private readonly readyTimes: RoundLabels;
  private readonly arrivalTimes: RoundLabels;
  /** Stops whose ready time improved, with the ride that led there. */
  private readonly boardingStops: SparseMap<Ride | null>;
  /** Stops whose arrival time improved in this round, with the ride that arrives. */
  private readonly alightingStops: SparseMap<Ride>;
  /** The patterns to scan, with the first call to look at. */
  private readonly queue: SparseMap<number>;
  private destinationRide: Ride | null = null;
  private readonly tripTimes: TripTimes;

  constructor(
    private readonly arrays: TimetableArrays,
    private readonly scope: SearchScope,
    private readonly bounds: LowerBounds,
  ) {
    this.tripTimes = new TripTimes(arrays);
    const stopCount = arrays.stopStations.length;
    this.readyTimes = new RoundLabels(stopCount);
    this.arrivalTimes = new RoundLabels(stopCount);
    this.boardingStops = new SparseMap(stopCount);
    this.alightingStops = new SparseMap(stopCount);
    this.queue = new SparseMap(arrays.patternLongDistanceFlags.length);
  }

  reset(): void {
    this.limitSec = this.scope.durationSec;
    this.readyTimes.reset();
    this.arrivalTimes.reset();
  }

  /**
   * Finds the journeys that start at one of `originCalls`, at or after `departureSec`, and arrive
   * in an earlier minute than all found since `reset`. They come by ascending transfer count.
   */
  run(departureSec: number, originCalls: number[]): Journey[] {
    this.boardingStops.clear();
    this.queue.clear();
    for (const stop of this.scope.originStops) {
      this.readyTimes.improve(stop, 0, departureSec);
      this.boardingStops.set(stop, null);
    }
    for (const call of originCalls) {
      this.enqueueCall(call, 0, departureSec);
    }

    const journeys: Journey[] = [];
    for (let round = 0; this.queue.size > 0; round++) {
      const lastRide = this.scanQueue(round);
      if (lastRide) {
        const arrivalSec = this.limitSec + 60;
        journeys.push({ departureSec, arrivalSec, lastRide });
      }
      this.queue.clear();
      if (round < LAST_ROUND) {
        this.relaxTransfers(round + 1);
        this.enqueueBoardingStops(round + 1);
      }
    }
    return journeys;
  }

  private enqueueCall(call: number, round: number, readySec: number): void {
    const { bounds, queue } = this;
    const pattern = this.arrays.callPatterns[call];
    if (
      bounds.isPatternUseful(pattern, LAST_ROUND - round) &&
      readySec + bounds.afterCallSec[call] <= this.limitSec &&
      (!queue.has(pattern) || call < queue.get(pattern))
    ) {
      queue.set(pattern, call);
    }
  }

  private enqueueBoardingStops(round: number): void {
    const { stopCallOffsets, stopCalls } = this.arrays;
    for (let index = 0; index < this.boardingStops.size; index++) {
      const stop = this.boardingStops.keys[index];
      const readySec = this.readyTimes.get(stop, round);
      for (let i = stopCallOffsets[stop]; i < stopCallOffsets[stop + 1]; i++) {
        this.enqueueCall(stopCalls[i], round, readySec);
      }
    }
  }

  /** Returns the ride that improves the arrival at the destination, if there is one. */
  private scanQueue(round: number): Ride | null {
    const { queue, scope } = this;
    this.alightingStops.clear();
    this.destinationRide = null;
    for (let index = 0; index < queue.size; index++) {
      const pattern = queue.keys[index];
      const dayMask = scope.getDayMask(pattern);
      // Trips of different service days may overtake each other, so each day is its own scan.
      for (let dayIndex = 0; dayIndex < scope.days.length; dayIndex++) {
        if (dayMask & (1 << dayIndex)) {
          const day = scope.days[dayIndex];
          this.scanPattern(pattern, queue.values[index], day, round);
        }
      }
    }
    return this.destinationRide;
  }

  private scanPattern(
    pattern: number,
    startCall: number,
    day: SearchDay,
    round: number,
  ): void {
    const { arrays, boardingStops, bounds } = this;
    const firstCall = arrays.patternCallOffsets[pattern];
    const endCall = arrays.patternCallOffsets[pattern + 1];
    const firstTrip = arrays.patternTripOffsets[pattern];
    let endTrip = arrays.patternTripOffsets[pattern + 1];
    let trip: number | null = null;
    let boardingCall = startCall;
    let slackSec = 0;

    for (let call = startCall; call < endCall; call++) {
      const stop = arrays.callStops[call];
      const position = call - firstCall;
      if (trip !== null && arrays.callAlightingFlags[call]) {
        const arrivalSec =
          day.offsetSec + this.tripTimes.getArrivalSec(trip, position);
        if (this.improveArrival(stop, round, arrivalSec)) {
          const previous = boardingStops.get(arrays.callStops[boardingCall]);
          const ride = {
            trip,
            day,
            boardingCall,
            alightingCall: call,
            previous,
          };
          this.recordRide(stop, ride, arrivalSec);
        }
      }
      if (!boardingStops.has(stop)) {
        continue;
      }
      const readySec = this.readyTimes.get(stop, round);
      const latestSec = this.limitSec - bounds.afterCallSec[call];
      const foundTrip =
        readySec <= latestSec
          ? this.tripTimes.findEarliestTrip(
              day,
              firstTrip,
              endTrip,
              position,
              readySec,
              latestSec,
            )
          : null;
      if (foundTrip === null) {
        continue;
      }
      // Of several stops at which the same trip can be caught, the safest transfer wins.
      const foundSlackSec =
        day.offsetSec +
        this.tripTimes.getDepartureSec(foundTrip, position) -
        readySec;
      if (foundTrip !== trip || foundSlackSec > slackSec) {
        trip = foundTrip;
        endTrip = trip + 1;
        boardingCall = call;
        slackSec = foundSlackSec;
      }
    }
  }

  private improveArrival(stop: number, round: number, arrivalSec: number) {
    const boundSec = this.bounds.afterAlighting.get(stop, LAST_ROUND - round);
    return (
      arrivalSec + boundSec <= this.limitSec &&
      this.arrivalTimes.improve(stop, round, arrivalSec)
    );
  }

  private recordRide(stop: number, ride: Ride, arrivalSec: number): void {
    const isDestination = this.bounds.afterAlighting.get(stop, 0) === 0;
    if (isDestination) {
      this.limitSec = ceilToMinute(arrivalSec) - 60;
      this.destinationRide = ride;
    } else {
      this.alightingStops.set(stop, ride);
    }
  }

  private relaxTransfers(round: number): void {
    const { transferDurationsSec, transferOffsets, transferTargets } =
      this.arrays;
    const { alightingStops, boardingStops, bounds } = this;
    boardingStops.clear();
    for (let index = 0; index < alightingStops.size; index++) {
      const stop = alightingStops.keys[index];
      const arrivalSec = this.arrivalTimes.get(stop, round - 1);
      for (let i = transferOffsets[stop]; i < transferOffsets[stop + 1]; i++) {
        const target = transferTargets[i];
        const readySec = arrivalSec + transferDurationsSec[i];
        const boundSec = bounds.afterBoarding.get(target, LAST_ROUND - round);
        if (
          readySec + boundSec <= this.limitSec &&
          this.readyTimes.improve(target, round, readySec)
        ) {
          boardingStops.set(target, alightingStops.values[index]);
        }
      }
    }
  }
}
