import type { Place } from "../../models/Place";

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
