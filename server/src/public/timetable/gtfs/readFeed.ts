import type { GroupedRows } from "../collections/GroupedRows";
import { TextPool } from "../collections/InternPool";
import type { FeedReader } from "./FeedReader";
import { type FeedInfo, readFeedInfo } from "./readFeedInfo";
import { readFrequencies } from "./readFrequencies";
import { type FeedRoutes, readRoutes } from "./readRoutes";
import { type FeedServices, readServices } from "./readServices";
import { type FeedShapes, readShapes } from "./readShapes";
import { type FeedStops, readStops } from "./readStops";
import { readStopTimes } from "./readStopTimes";
import { readTransfers, type TransferRule } from "./readTransfers";
import { type FeedTrips, readTrips } from "./readTrips";

/** The parsed tables of a GTFS feed, with IDs resolved to indexes. */
export interface Feed
  extends FeedStops, FeedRoutes, FeedServices, FeedTrips, FeedShapes {
  info: FeedInfo;
  /** Text that users see. Entry 0 is the empty string. */
  texts: TextPool;
  stopTimes: GroupedRows;
  departuresByTrip: Map<number, number[]>;
  transferRules: TransferRule[];
}

/** Reads stop_times.txt last, so that a fault in a small file is reported at once. */
export async function readFeed(reader: FeedReader): Promise<Feed> {
  const texts = new TextPool();
  texts.internText("");
  const { routeIds, routes } = await readRoutes(reader);
  const definitions = {
    texts,
    routeIds,
    routes,
    info: await readFeedInfo(reader, routes),
    ...(await readStops(reader)),
    ...(await readServices(reader)),
  };
  const tables = { ...definitions, ...(await readTrips(reader, definitions)) };
  return {
    ...tables,
    departuresByTrip: await readFrequencies(reader, tables.tripIds),
    transferRules: await readTransfers(reader, tables),
    ...(await readShapes(reader, tables.shapeIds)),
    stopTimes: await readStopTimes(reader, tables),
  };
}
