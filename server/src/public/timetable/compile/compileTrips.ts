import { NOT_FOUND } from "../collections/InternPool";
import { buildOffsets, expandOffsets } from "../collections/offsets";
import type { Feed } from "../gtfs/readFeed";
import type { ArraysOf } from "../storage/TimetableData";
import type { Pattern } from "./buildPatterns";
import type { CollectedTrip, CollectedTrips } from "./collectTrips";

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
  const patternTripOffsets = buildOffsets(
    patterns.map((pattern) => pattern.trips.length),
  );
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
