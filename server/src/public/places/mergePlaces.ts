import { getDistanceMeters } from "@startklar/api-schema/public";

import type { Place } from "./Place";

const RESULT_LIMIT = 12;
const DUPLICATE_RADIUS_METERS = { town: 10_000, postcode: 10_000, other: 200 };

function isSamePlace(first: Place, second: Place): boolean {
  const { kind } = first;
  const radiusMeters =
    DUPLICATE_RADIUS_METERS[
      kind === "town" || kind === "postcode" ? kind : "other"
    ];
  return (
    kind === second.kind &&
    first.name === second.name &&
    getDistanceMeters(first, second) <= radiusMeters
  );
}

/** The two rankings have no common scale, so they alternate. */
function interleavePlaces(leading: Place[], trailing: Place[]): Place[] {
  const length = Math.max(leading.length, trailing.length);
  return Array.from({ length }, (_, index) => [leading[index], trailing[index]])
    .flat()
    .filter((place) => place !== undefined)
    .filter(
      (place, index, places) =>
        places.findIndex((other) => isSamePlace(other, place)) === index,
    )
    .slice(0, RESULT_LIMIT);
}

/** An address or a school leads, since that is what people mostly save as a place. */
export function mergePlaces(indexed: Place[], geocoded: Place[]): Place[] {
  const leadingKind = geocoded[0]?.kind;
  return leadingKind === "address" || leadingKind === "school"
    ? interleavePlaces(geocoded, indexed)
    : interleavePlaces(indexed, geocoded);
}
