import type {
  Coordinate,
  FederalState,
  PlaceSearchResult,
  RealtimeResponse,
  SchoolHoliday,
  SourcesResponse,
  Stop,
  WeatherResponse,
} from "@startklar/api-schema/public";

import type { Connection, StopReference } from "../../models/Connection";

export type ConnectionSearch = (
  { arriveByMs: number } | { departAtMs: number }
) & {
  /** Leaves out long-distance trains. */
  localOnly: boolean;
};

interface ConnectionResult {
  feedVersion: string;
  connections: Connection[];
}

export interface TimetableSource {
  findConnections(
    from: StopReference,
    to: StopReference,
    search: ConnectionSearch,
  ): Promise<ConnectionResult>;
  getRealtime(tripId: string, plusToken: string): Promise<RealtimeResponse>;
}

/** The anonymous API. Every position is rounded to about 1 km before it is sent. */
export interface PublicApi extends TimetableSource {
  findNearbyStops(position: Coordinate): Promise<Stop[]>;
  searchPlaces(
    text: string,
    near: Coordinate | null,
  ): Promise<PlaceSearchResult[]>;
  getWeather(position: Coordinate): Promise<WeatherResponse>;
  getSchoolHolidays(federalState: FederalState): Promise<SchoolHoliday[]>;
  getSources(): Promise<SourcesResponse>;
}
