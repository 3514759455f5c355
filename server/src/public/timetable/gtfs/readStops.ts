import type { Coordinate } from "@startklar/api-schema/public";

import { TextPool } from "../collections/InternPool";
import type { FeedReader } from "./FeedReader";

export interface FeedStop extends Coordinate {
  id: string;
  name: string;
  parentId: string;
  platform: string;
}

export interface FeedStops {
  stopIds: TextPool;
  /** Parallel to `stopIds`. */
  stops: FeedStop[];
}

const STATION_LOCATION_TYPE = 1;
const MAX_LOCATION_TYPE = 4;

/** Reads platforms and stations. Entrances, path nodes and boarding areas are left out. */
export async function readStops(reader: FeedReader): Promise<FeedStops> {
  const stopIds = new TextPool();
  const stops: FeedStop[] = [];
  const rowCount = await reader.readRequiredTable(
    {
      fileName: "stops.txt",
      requiredColumns: ["stop_id", "stop_name", "stop_lat", "stop_lon"],
    },
    (row) => {
      const locationType = row.getEnum("location_type", MAX_LOCATION_TYPE, 0);
      if (locationType > STATION_LOCATION_TYPE) {
        return;
      }
      const lat = row.getDegrees("stop_lat", 90);
      const lon = row.getDegrees("stop_lon", 180);
      if (lat === 0 && lon === 0) {
        const location = row.getLocation("stop_lat");
        reader.skipLog.recordSkip(location, "placeholder coordinate 0,0");
      } else if (
        !row.hasValue("stop_name") &&
        !row.hasValue("parent_station")
      ) {
        reader.skipLog.recordSkip(row.getLocation("stop_name"), "missing name");
      } else if (reader.defineId(row, "stop_id", stopIds)) {
        stops.push({
          id: row.getText("stop_id"),
          name: row.getLabel("stop_name"),
          parentId: row.getText("parent_station"),
          platform: row.getLabel("platform_code"),
          lat,
          lon,
        });
      }
    },
  );
  reader.skipLog.checkSkippedShare("stops.txt", rowCount);
  return { stopIds, stops };
}
