import { getDistanceMeters } from "@startklar/api-schema/public";

import type { Place } from "../../models/Place";

const SAME_LOCATION_METERS = 50;

export function findPlace(
  places: Place[],
  placeId: string | null | undefined,
): Place | undefined {
  return places.find(({ id }) => id === placeId);
}

/** The first of them, where a child has two. */
export function findHome(places: Place[]): Place | undefined {
  return places.find(({ kind }) => kind === "home");
}

export function isSameLocation(origin: Place, destination: Place): boolean {
  return getDistanceMeters(origin, destination) < SAME_LOCATION_METERS;
}
