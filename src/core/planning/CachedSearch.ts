import type { Connection } from "../../models/Connection";
import type { ConnectionSearch } from "../api/PublicApi";

/**
 * A connection without its own copy of stops and shapes: `template` is the same course at another
 * time, shared by all connections that run it.
 */
export interface CompactConnection {
  template: Connection;
  departureAtMs: number;
  arrivalAtMs: number;
  /** One per leg. */
  tripIds: string[];
}

/** One request to the timetable and its answer. */
export interface CachedSearch {
  /** The date of the occurrence that it serves. */
  date: string;
  fromStopId: string;
  toStopId: string;
  search: ConnectionSearch;
  fetchedAtMs: number;
  /** Null if the server refused the request, as it does for an unknown stop. */
  feedVersion: string | null;
  isDateOutOfRange: boolean;
  connections: CompactConnection[];
}
