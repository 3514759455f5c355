import { getGroup, groupIndexes } from "../collections/groupIndexes";
import type { IntegerPool } from "../collections/InternPool";
import type { Feed } from "../gtfs/readFeed";
import type { CollectedTrip, CollectedTrips } from "./collectTrips";

export interface Pattern {
  callSequence: number;
  isLongDistance: boolean;
  /** No trip arrives or departs anywhere before its predecessor. */
  trips: CollectedTrip[];
}

function overtakes(
  trip: CollectedTrip,
  predecessor: CollectedTrip,
  timeProfiles: IntegerPool,
): boolean {
  if (trip.timeProfile === predecessor.timeProfile) {
    return false;
  }
  const predecessorTimesSec = timeProfiles.getEntry(predecessor.timeProfile);
  const headwaySec = trip.startSec - predecessor.startSec;
  return timeProfiles
    .getEntry(trip.timeProfile)
    .some(
      (timeSec, index) => headwaySec + timeSec < predecessorTimesSec[index],
    );
}

/** Splits the trips of each call sequence into as few patterns as a first fit finds. */
export function buildPatterns(
  feed: Feed,
  collected: CollectedTrips,
): Pattern[] {
  const { callSequences, timeProfiles, trips } = collected;
  const tripsBySequence = groupIndexes(
    trips.map(({ callSequence }) => callSequence),
    callSequences.size,
  );
  return Array.from({ length: callSequences.size }, (_, callSequence) => {
    const sortedTrips = Array.from(
      getGroup(tripsBySequence, callSequence),
      (index) => trips[index],
    ).sort(
      (left, right) =>
        left.startSec - right.startSec || left.timeProfile - right.timeProfile,
    );
    const patterns: Pattern[] = [];
    for (const trip of sortedTrips) {
      const { mode } = feed.routes[feed.trips[trip.feedTrip].route];
      const isLongDistance = mode === "longDistance";
      const fittingPattern = patterns.find(
        (pattern) =>
          pattern.isLongDistance === isLongDistance &&
          !overtakes(
            trip,
            pattern.trips[pattern.trips.length - 1],
            timeProfiles,
          ),
      );
      if (fittingPattern) {
        fittingPattern.trips.push(trip);
      } else {
        patterns.push({ callSequence, isLongDistance, trips: [trip] });
      }
    }
    return patterns;
  }).flat();
}
