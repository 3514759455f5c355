import type { Timetable } from "../timetable/Timetable";
import { PlaceIndex } from "./PlaceIndex";
import type { PostcodeArea } from "./postcodes";

export type GetPlaceIndex = (timetable: Timetable) => Promise<PlaceIndex>;

/** Builds one index per timetable, on first use, and releases it with the timetable. */
export function createPlaceIndexCache(
  postcodeAreas: PostcodeArea[],
): GetPlaceIndex {
  const indexes = new WeakMap<Timetable, Promise<PlaceIndex>>();
  return (timetable) => {
    const index =
      indexes.get(timetable) ?? PlaceIndex.build(timetable, postcodeAreas);
    indexes.set(timetable, index);
    return index;
  };
}
