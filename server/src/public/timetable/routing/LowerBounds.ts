import { SparseSet } from "../collections/SparseSet";
import type { TimetableArrays } from "../storage/TimetableData";
import { RoundLabels, UNREACHABLE_SEC } from "./RoundLabels";
import type { SearchScope } from "./SearchScope";

/** A stop that is further than this from the destination counts as unreachable. */
const MAX_BOUND_SEC = 24 * 3600;

/**
 * Lower bounds of the time left to the destination, from a backward RAPTOR that ignores waiting.
 * A bound's round is the number of transfers that may still follow.
 *
 * A journey has at most four rides. Its last two are among the patterns within two rides of the
 * destination, and its first two among those within two rides of the origin. No other pattern is
 * ever looked at, which bounds a query by these two neighbourhoods rather than by the network.
 */
export class LowerBounds {
  /** From alighting at a stop. */
  readonly afterAlighting: RoundLabels;
  /** From boarding at a stop. */
  readonly afterBoarding: RoundLabels;
  /** From departing at a call, whether boarding there or staying on. */
  readonly afterCall: RoundLabels;
  private readonly patterns: SparseSet;
  private readonly boardingStops: SparseSet;
  private readonly alightingStops: SparseSet;

  constructor(
    private readonly arrays: TimetableArrays,
    private readonly scope: SearchScope,
  ) {
    const stopCount = arrays.stopStations.length;
    const patternCount = arrays.patternLongDistanceFlags.length;
    this.afterAlighting = new RoundLabels(stopCount);
    this.afterBoarding = new RoundLabels(stopCount);
    this.afterCall = new RoundLabels(arrays.callStops.length);
    this.patterns = new SparseSet(patternCount);
    this.boardingStops = new SparseSet(stopCount);
    this.alightingStops = new SparseSet(stopCount);
  }

  compute(): void {
    this.afterAlighting.reset();
    this.afterBoarding.reset();
    this.afterCall.reset();
    this.alightingStops.clear();
    for (const stop of this.scope.destinationStops) {
      this.afterAlighting.improve(stop, 0, 0);
      this.alightingStops.add(stop);
    }
    for (const round of [0, 1]) {
      this.selectPatterns(this.alightingStops, this.arrays.callAlightingFlags);
      this.scanPatterns(round);
      this.relaxTransfers(round + 1);
    }
    this.selectSecondRidePatterns();
    this.scanPatterns(2);
    this.relaxTransfers(3);
    this.selectFirstRidePatterns();
    this.scanPatterns(3);
  }

  /** Selects the patterns that run in the window and have a flagged call at one of `stops`. */
  private selectPatterns(stops: SparseSet, callFlags: Uint8Array): void {
    const { callPatterns, stopCallOffsets, stopCalls } = this.arrays;
    const { patterns, scope } = this;
    patterns.clear();
    for (let index = 0; index < stops.size; index++) {
      const stop = stops.keys[index];
      for (let i = stopCallOffsets[stop]; i < stopCallOffsets[stop + 1]; i++) {
        const call = stopCalls[i];
        const pattern = callPatterns[call];
        if (scope.isPatternRunning(pattern) && callFlags[call]) {
          patterns.add(pattern);
        }
      }
    }
  }

  private selectFirstRidePatterns(): void {
    this.boardingStops.clear();
    this.scope.originStops.forEach((stop) => this.boardingStops.add(stop));
    this.selectPatterns(this.boardingStops, this.arrays.callBoardingFlags);
  }

  private selectSecondRidePatterns(): void {
    const { callStops, patternCallOffsets, transferOffsets, transferTargets } =
      this.arrays;
    const { alightingStops, boardingStops, patterns } = this;
    this.selectFirstRidePatterns();
    alightingStops.clear();
    for (let index = 0; index < patterns.size; index++) {
      const pattern = patterns.keys[index];
      const endCall = patternCallOffsets[pattern + 1];
      let call = patternCallOffsets[pattern];
      while (!boardingStops.has(callStops[call])) {
        call++;
      }
      while (++call < endCall) {
        alightingStops.add(callStops[call]);
      }
    }
    boardingStops.clear();
    for (let index = 0; index < alightingStops.size; index++) {
      const stop = alightingStops.keys[index];
      for (let i = transferOffsets[stop]; i < transferOffsets[stop + 1]; i++) {
        boardingStops.add(transferTargets[i]);
      }
    }
    this.selectPatterns(boardingStops, this.arrays.callBoardingFlags);
  }

  private scanPatterns(round: number): void {
    this.boardingStops.clear();
    for (let index = 0; index < this.patterns.size; index++) {
      this.scanPattern(this.patterns.keys[index], round);
    }
  }

  private scanPattern(pattern: number, round: number): void {
    const { callAlightingFlags, callBoardingFlags } = this.arrays;
    const { callMinElapsedSec, callStops, patternCallOffsets } = this.arrays;
    const firstCall = patternCallOffsets[pattern];
    /** The bound from the pattern's first call, by way of a call after the current one. */
    let totalSec = UNREACHABLE_SEC;
    for (
      let call = patternCallOffsets[pattern + 1] - 1;
      call >= firstCall;
      call--
    ) {
      const stop = callStops[call];
      const boundSec = totalSec - callMinElapsedSec[call];
      if (
        boundSec <= MAX_BOUND_SEC &&
        this.afterCall.improve(call, round, boundSec) &&
        callBoardingFlags[call] &&
        this.afterBoarding.improve(stop, round, boundSec)
      ) {
        this.boardingStops.add(stop);
      }
      if (callAlightingFlags[call]) {
        const remainingSec = this.afterAlighting.get(stop, round);
        totalSec = Math.min(totalSec, callMinElapsedSec[call] + remainingSec);
      }
    }
  }

  private relaxTransfers(round: number): void {
    const offsets = this.arrays.reverseTransferOffsets;
    const sources = this.arrays.reverseTransferSources;
    const durationsSec = this.arrays.reverseTransferDurationsSec;
    this.alightingStops.clear();
    for (let index = 0; index < this.boardingStops.size; index++) {
      const stop = this.boardingStops.keys[index];
      const boundSec = this.afterBoarding.get(stop, round - 1);
      for (let i = offsets[stop]; i < offsets[stop + 1]; i++) {
        if (
          this.afterAlighting.improve(
            sources[i],
            round,
            boundSec + durationsSec[i],
          )
        ) {
          this.alightingStops.add(sources[i]);
        }
      }
    }
  }
}
