import type { Coordinate, FederalState } from "@startklar/api-schema/public";

import { resolveOrNull } from "../api/resolveOrNull";
import type { AppContext } from "../state/Reconciler";
import { findNearestTown, sortByDistance } from "./towns";

/** Describes a position that has no address, and proposes its federal state. */
interface Landmark {
  name: string;
  federalState: FederalState | null;
}

/** The nearest stop, else the nearest bundled town. Null outside Germany. */
export async function findLandmark(
  { dependencies }: AppContext,
  position: Coordinate,
): Promise<Landmark | null> {
  const stops = await resolveOrNull(
    dependencies.publicApi.findNearbyStops(position),
  );
  const landmark =
    sortByDistance(stops ?? [], position)[0] ?? findNearestTown(position);
  if (!landmark) {
    return null;
  }
  return {
    name: landmark.name,
    federalState:
      landmark.federalState ?? findNearestTown(position)?.federalState ?? null,
  };
}
