import { groupIndexes } from "../collections/groupIndexes";
import { type IntegerPool, NOT_FOUND } from "../collections/InternPool";
import {
  CAN_ALIGHT,
  CAN_BOARD,
  decodeFlags,
  decodeStop,
} from "../gtfs/encodedCalls";
import type { Feed } from "../gtfs/readFeed";
import type { ArraysOf } from "../storage/TimetableData";
import type { Pattern } from "./buildPatterns";
import type { CollectedTrip, CollectedTrips } from "./collectTrips";
import type { CompiledStops } from "./compileStops";

function buildOffsets(counts: number[]): Int32Array {
  const offsets = new Int32Array(counts.length + 1);
  counts.forEach((count, index) => {
    offsets[index + 1] = offsets[index] + count;
  });
  return offsets;
}

/** The index of the owner of each item. */
function expandOffsets(offsets: Int32Array): Int32Array {
  const owners = new Int32Array(offsets[offsets.length - 1]);
  for (let owner = 0; owner < offsets.length - 1; owner++) {
    owners.fill(owner, offsets[owner], offsets[owner + 1]);
  }
  return owners;
}

function getMinElapsedSec(
  pattern: Pattern,
  timeProfiles: IntegerPool,
): number[] {
  const profiles = Array.from(
    new Set(pattern.trips.map(({ timeProfile }) => timeProfile)),
    (timeProfile) => timeProfiles.getEntry(timeProfile),
  );
  const elapsedSec = [0];
  for (let position = 1; position < profiles[0].length / 2; position++) {
    let minDrivingSec = Infinity;
    for (const timesSec of profiles) {
      const drivingSec = timesSec[position * 2] - timesSec[position * 2 - 1];
      minDrivingSec = Math.min(minDrivingSec, drivingSec);
    }
    elapsedSec.push(elapsedSec[position - 1] + minDrivingSec);
  }
  return elapsedSec;
}

export function compileCalls(
  patterns: Pattern[],
  { callSequences, timeProfiles }: CollectedTrips,
  { arrays, stopsByVariant, stopVariants }: CompiledStops,
): Omit<ArraysOf<"call">, "callDetails"> &
  ArraysOf<"patternCall" | "stopCall" | "stationStopTime"> {
  const sequences = patterns.map((p) => callSequences.getEntry(p.callSequence));
  const patternCallOffsets = buildOffsets(sequences.map((s) => s.length));
  const callPatterns = expandOffsets(patternCallOffsets);
  const callStops = new Int32Array(callPatterns.length);
  const callFlags = new Uint8Array(callPatterns.length);
  const callMinElapsedSec = new Int32Array(callPatterns.length);
  const stationStopTimeCounts = new Int32Array(arrays.stationNames.length);
  patterns.forEach((pattern, index) => {
    const firstCall = patternCallOffsets[index];
    sequences[index].forEach((encodedCall, position) => {
      const stop = stopsByVariant[decodeStop(encodedCall)];
      callStops[firstCall + position] = stop;
      callFlags[firstCall + position] = decodeFlags(encodedCall);
      stationStopTimeCounts[arrays.stopStations[stop]] += pattern.trips.length;
    });
    callFlags[firstCall] &= ~CAN_ALIGHT;
    callFlags[patternCallOffsets[index + 1] - 1] &= ~CAN_BOARD;
    callMinElapsedSec.set(getMinElapsedSec(pattern, timeProfiles), firstCall);
  });
  const callsByStop = groupIndexes(callStops, stopVariants.length);
  return {
    patternCallOffsets,
    callPatterns,
    callStops,
    callBoardingFlags: callFlags.map((flags) => (flags & CAN_BOARD ? 1 : 0)),
    callAlightingFlags: callFlags.map((flags) => (flags & CAN_ALIGHT ? 1 : 0)),
    callMinElapsedSec,
    stopCallOffsets: callsByStop.offsets,
    stopCalls: callsByStop.members,
    stationStopTimeCounts,
  };
}

export function compileTrips(
  feed: Feed,
  patterns: Pattern[],
  { detailProfiles, timeProfiles }: CollectedTrips,
): ArraysOf<
  | "trip"
  | "patternTrip"
  | "patternLong"
  | "relativeTimes"
  | "callDetails"
  | "feedTripTrips"
> {
  const trips = patterns.flatMap((pattern) => pattern.trips);
  const mapTrips = (getValue: (trip: CollectedTrip) => number) =>
    new Int32Array(trips.map(getValue));
  const tripFeedIds = mapTrips(({ feedTrip }) => feedTrip);
  const patternTripOffsets = buildOffsets(patterns.map((p) => p.trips.length));
  const feedTripTrips = new Int32Array(feed.trips.length).fill(NOT_FOUND);
  tripFeedIds.forEach((feedTrip, trip) => {
    feedTripTrips[feedTrip] = trip;
  });
  return {
    feedTripTrips,
    patternTripOffsets,
    patternLongDistanceFlags: Uint8Array.from(patterns, (pattern) =>
      Number(pattern.isLongDistance),
    ),
    tripPatterns: expandOffsets(patternTripOffsets),
    tripFeedIds,
    tripRoutes: tripFeedIds.map((id) => feed.trips[id].route),
    tripServices: tripFeedIds.map((id) => feed.trips[id].service),
    tripHeadsigns: tripFeedIds.map((id) => feed.trips[id].headsign),
    tripShapes: tripFeedIds.map((id) => {
      const { shape } = feed.trips[id];
      return shape === NOT_FOUND ? NOT_FOUND : feed.shapeEntries[shape];
    }),
    tripStartsSec: mapTrips(({ startSec }) => startSec),
    tripTimeIndexes: mapTrips((trip) => timeProfiles.offsets[trip.timeProfile]),
    tripDetailIndexes: mapTrips(
      (trip) => detailProfiles.offsets[trip.detailProfile],
    ),
    relativeTimesSec: timeProfiles.toArrays().elements,
    callDetails: detailProfiles.toArrays().elements,
  };
}
