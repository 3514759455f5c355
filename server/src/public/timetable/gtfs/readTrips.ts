import { NOT_FOUND, TextPool } from "../collections/InternPool";
import type { FeedReader } from "./FeedReader";

interface FeedTrip {
  lineNumber: number;
  /** Indexes into the feed's ID pools. `NOT_FOUND` as `route` or `service` marks a skipped trip. */
  route: number;
  service: number;
  /** `NOT_FOUND` if the trip has no shape. */
  shape: number;
  /** Index into the feed's texts. */
  headsign: number;
}

export interface FeedTrips {
  tripIds: TextPool;
  shapeIds: TextPool;
  /** Parallel to `tripIds`. */
  trips: FeedTrip[];
  tripRowCount: number;
}

interface TripReferences {
  routeIds: TextPool;
  serviceIds: TextPool;
  texts: TextPool;
}

export async function readTrips(
  reader: FeedReader,
  { routeIds, serviceIds, texts }: TripReferences,
): Promise<FeedTrips> {
  const tripIds = new TextPool();
  const shapeIds = new TextPool();
  const trips: FeedTrip[] = [];
  const tripRowCount = await reader.readRequiredTable(
    {
      fileName: "trips.txt",
      requiredColumns: ["trip_id", "route_id", "service_id"],
    },
    (row) => {
      if (!reader.defineId(row, "trip_id", tripIds)) {
        return;
      }
      const route = reader.resolveId(row, "route_id", routeIds);
      trips.push({
        lineNumber: row.lineNumber,
        route,
        service:
          route === NOT_FOUND
            ? NOT_FOUND
            : reader.resolveId(row, "service_id", serviceIds),
        shape: row.hasValue("shape_id")
          ? row.internId("shape_id", shapeIds)
          : NOT_FOUND,
        headsign: row.internLabel("trip_headsign", texts),
      });
    },
  );
  return { tripIds, shapeIds, trips, tripRowCount };
}
