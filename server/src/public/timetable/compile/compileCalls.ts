import { groupIndexes } from "../collections/groupIndexes";
import type { IntegerPool } from "../collections/InternPool";
import { buildOffsets, expandOffsets } from "../collections/offsets";
import {
  CAN_ALIGHT,
  CAN_BOARD,
  decodeFlags,
  decodeStop,
} from "../gtfs/encodedCalls";
import type { ArraysOf } from "../storage/TimetableData";
import type { Pattern } from "./buildPatterns";
import type { CollectedTrips } from "./collectTrips";
import type { CompiledStops } from "./compileStops";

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
  const sequences = patterns.map(({ callSequence }) =>
    callSequences.getEntry(callSequence),
  );
  const patternCallOffsets = buildOffsets(
    sequences.map(({ length }) => length),
  );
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
