import type { TransitMode } from "@startklar/api-schema/public";

import { TextPool } from "../collections/InternPool";
import type { FeedReader } from "./FeedReader";

export interface FeedRoute {
  name: string;
  agencyId: string;
  /** Null for service that is not planned on: on demand, taxis, flights. */
  mode: TransitMode | null;
  /** `#RRGGBB`, or "". */
  color: string;
}

export interface FeedRoutes {
  routeIds: TextPool;
  /** Parallel to `routeIds`. */
  routes: FeedRoute[];
}

/** Inclusive ranges of basic and extended `route_type` values. The first match applies. */
const MODE_RANGES: [first: number, last: number, mode: TransitMode | null][] = [
  [0, 0, "tram"],
  [1, 1, "subway"],
  [2, 2, "regional"],
  [3, 3, "bus"],
  [4, 4, "ferry"],
  [5, 5, "tram"],
  [6, 7, "cableway"],
  [11, 11, "bus"],
  [12, 12, "subway"],
  [101, 102, "longDistance"],
  [104, 105, "longDistance"],
  [109, 109, "suburban"],
  [100, 199, "regional"],
  [200, 299, "coach"],
  [300, 399, "suburban"],
  [400, 699, "subway"],
  [715, 715, null],
  [700, 899, "bus"],
  [900, 999, "tram"],
  [1000, 1099, "ferry"],
  [1100, 1199, null],
  [1200, 1299, "ferry"],
  [1300, 1499, "cableway"],
  [1500, 1799, null],
];

/** The gtfs.de feeds give every train `route_type` 2, so only the name tells them apart. */
const LONG_DISTANCE_NAME_PATTERN =
  /^(ICE?|ECE?|EN|NJ|RJX?|TGV|FLX|EST|THA|WB)(?![a-z])/i;
const SUBURBAN_NAME_PATTERN = /^S ?\d/;

function refineRailMode(routeName: string): TransitMode {
  if (LONG_DISTANCE_NAME_PATTERN.test(routeName)) {
    return "longDistance";
  }
  return SUBURBAN_NAME_PATTERN.test(routeName) ? "suburban" : "regional";
}

export async function readRoutes(reader: FeedReader): Promise<FeedRoutes> {
  const routeIds = new TextPool();
  const routes: FeedRoute[] = [];
  await reader.readRequiredTable(
    { fileName: "routes.txt", requiredColumns: ["route_id", "route_type"] },
    (row) => {
      const routeType = row.getInteger("route_type");
      const range = MODE_RANGES.find(
        ([first, last]) => first <= routeType && routeType <= last,
      );
      if (!range) {
        throw row.createError("route_type", "a basic or extended route type");
      }
      if (!reader.defineId(row, "route_id", routeIds)) {
        return;
      }
      const name =
        row.getLabel("route_short_name") || row.getLabel("route_long_name");
      const [, , mode] = range;
      const color = /^#?([0-9a-f]{6})$/i.exec(row.getText("route_color"));
      routes.push({
        name,
        agencyId: row.getText("agency_id"),
        mode: mode === "regional" ? refineRailMode(name) : mode,
        color: color ? `#${color[1].toUpperCase()}` : "",
      });
    },
  );
  return { routeIds, routes };
}
