import type { Coordinate } from "@startklar/api-schema/public";

import { SpatialIndex } from "./timetable/collections/SpatialIndex";

/** Returns the items within the radius, nearest first. */
export type RadiusSearch<Item> = (
  center: Coordinate,
  radiusMeters: number,
) => Item[];

export function createRadiusSearch<Item extends Coordinate>(
  items: readonly Item[],
): RadiusSearch<Item> {
  const spatialIndex = new SpatialIndex(
    items.map(({ lat }) => lat),
    items.map(({ lon }) => lon),
  );
  return (center, radiusMeters) =>
    spatialIndex.findWithin(center, radiusMeters).map((index) => items[index]);
}
