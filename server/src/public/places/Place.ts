import type {
  Coordinate,
  PlaceSearchResult,
} from "@startklar/api-schema/public";

/** A place within this distance of a town's centre can belong to it. */
export const TOWN_RADIUS_METERS = 15_000;

/** A search result before its federal state is looked up. */
export type Place = Omit<PlaceSearchResult, "federalState">;

export interface PlaceQuery {
  text: string;
  position: Coordinate | null;
}

/** Finds what the timetable does not know: streets, house numbers, schools and shops. */
export interface Geocoder {
  findPlaces(query: PlaceQuery): Promise<Place[]>;
}
