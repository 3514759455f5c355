import { transitModeSchema } from "@startklar/api-schema/public";

import { FeedError } from "../gtfs/FeedError";
import type { Feed } from "../gtfs/readFeed";
import type { SkipLog } from "../gtfs/SkipLog";
import type {
  ArraysOf,
  TimetableArrays,
  TimetableData,
  TimetableMetadata,
} from "../storage/TimetableData";
import { computeFeedVersion } from "../storage/timetableFile";
import { buildPatterns } from "./buildPatterns";
import { type CollectedTrips, collectTrips } from "./collectTrips";
import { compileCalls } from "./compileCalls";
import {
  compileServices,
  type DayRange,
  getServiceRange,
} from "./compileServices";
import { compileStops } from "./compileStops";
import { compileTransfers } from "./compileTransfers";
import { compileTrips } from "./compileTrips";
import { TransferRules } from "./TransferRules";

function buildMetadata(
  feed: Feed,
  { timeProfiles, trips }: CollectedTrips,
  serviceRanges: (DayRange | null)[],
): TimetableMetadata {
  const { credit, endDay, startDay, timeZone } = feed.info;
  let firstDay = Infinity;
  let lastDay = -Infinity;
  let maxTimeSec = 0;
  for (const { feedTrip, startSec, timeProfile } of trips) {
    const range = serviceRanges[feed.trips[feedTrip].service]!;
    const lastTimeIndex = timeProfiles.offsets[timeProfile + 1] - 1;
    const endSec = startSec + timeProfiles.elements[lastTimeIndex];
    firstDay = Math.min(firstDay, Math.max(range.firstDay, startDay));
    lastDay = Math.max(lastDay, Math.min(range.lastDay, endDay));
    maxTimeSec = Math.max(maxTimeSec, endSec);
  }
  if (firstDay > lastDay) {
    throw new FeedError("no scheduled trip runs within the feed's validity", {
      fileName: "trips.txt",
      columnName: "service_id",
    });
  }
  return { timeZone, credit, firstDay, lastDay, maxTimeSec };
}

function compileRoutes({ routes, texts }: Feed): ArraysOf<"route"> {
  return {
    routeNames: Int32Array.from(routes, ({ name }) => texts.internText(name)),
    routeColors: Int32Array.from(routes, ({ color }) =>
      texts.internText(color),
    ),
    routeModes: Uint8Array.from(routes, ({ mode }) =>
      transitModeSchema.options.indexOf(mode ?? "bus"),
    ),
  };
}

/** Must run last, when all texts are interned. */
function compilePools(
  feed: Feed,
): ArraysOf<"feedStop" | "feedTripId" | "text" | "shape"> {
  const feedStopPlatforms = Int32Array.from(feed.stops, ({ platform }) =>
    feed.texts.internText(platform),
  );
  const texts = feed.texts.toArrays();
  const stopIds = feed.stopIds.toArrays();
  const tripIds = feed.tripIds.toArrays();
  const shapes = feed.shapePoints.toArrays();
  return {
    textElements: texts.elements,
    textOffsets: texts.offsets,
    textSlots: texts.slots,
    feedStopIdElements: stopIds.elements,
    feedStopIdOffsets: stopIds.offsets,
    feedStopIdSlots: stopIds.slots,
    feedStopPlatforms,
    feedTripIdElements: tripIds.elements,
    feedTripIdOffsets: tripIds.offsets,
    feedTripIdSlots: tripIds.slots,
    shapeOffsets: shapes.offsets,
    shapePoints: shapes.elements,
  };
}

export function compileTimetable(feed: Feed, skipLog: SkipLog): TimetableData {
  const transferRules = new TransferRules(feed);
  const serviceRanges = feed.services.map(getServiceRange);
  const collected = collectTrips(feed, transferRules, serviceRanges, skipLog);
  const metadata = buildMetadata(feed, collected, serviceRanges);
  const stops = compileStops(feed, transferRules.variants, collected);
  const patterns = buildPatterns(feed, collected);
  const arrays: TimetableArrays = {
    ...stops.arrays,
    ...compileTransfers(feed, transferRules, stops),
    ...compileCalls(patterns, collected, stops),
    ...compileTrips(feed, patterns, collected),
    ...compileRoutes(feed),
    ...compileServices(feed.services),
    ...compilePools(feed),
  };
  const feedVersion = computeFeedVersion(metadata, arrays);
  return { feedVersion, metadata, arrays };
}
