import type {
  ApiConnection,
  ConnectionsQuery,
  Coordinate,
} from "@startklar/api-schema/public";

export interface Station extends Coordinate {
  name: string;
  /** Stop times at this station in the whole feed; a measure of its importance. */
  stopTimeCount: number;
}

export interface ScheduledStopTime {
  feedStopId: string;
  stopSequence: number;
  /** The station's public stop ID. */
  stopId: string;
  arrivalAtMs: number;
  departureAtMs: number;
  platform: string | null;
}

/** One trip on one service date, with the feed's own IDs, which realtime updates refer to. */
export interface ScheduledTrip {
  /** The feed's `trip_id`, and those of its duplicates. */
  feedTripIds: string[];
  /** ISO date */
  serviceDate: string;
  /** Noon minus 12 hours of `serviceDate`, from which the feed's times count. */
  serviceDayStartMs: number;
  stopTimes: ScheduledStopTime[];
}

/** One imported feed, read-only and in memory. */
export interface Timetable {
  readonly feedVersion: string;
  /** ISO dates, both inclusive. */
  readonly validFrom: string;
  readonly validUntil: string;
  /** Publisher and attributions as the feed names them. */
  readonly credit: string;
  /** The stations with at least one stop time. */
  readonly stationCount: number;
  getStation(stationIndex: number): Station;
  /** Indexes of the stations within `radiusMeters`, nearest first. */
  findStationsWithin(center: Coordinate, radiusMeters: number): number[];
  /** Throws an `ApiError` with the code `unknown_stop`, `same_stop` or `date_out_of_range`. */
  findConnections(query: ConnectionsQuery): ApiConnection[];
  /** Returns null if `tripId` is malformed or belongs to another feed version. */
  getTrip(tripId: string): ScheduledTrip | null;
  /** The feed's `stop_id`s of a trip in driving order; null if it is unknown or not planned on. */
  getFeedStopIds(feedTripId: string): string[] | null;
  /** Knows every platform of the feed, also those without stop times. */
  getPlatform(feedStopId: string): string | null;
}
