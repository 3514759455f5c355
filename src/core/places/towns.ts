import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";

import { decodeTowns, type Town } from "./townCodec";
import townList from "./townList.json";

const MAX_RESULT_COUNT = 10;
/** A position farther than this from every town is outside Germany. */
const MAX_TOWN_DISTANCE_METERS = 25_000;
const TRANSLITERATIONS: Record<string, string> = {
  ä: "a",
  ö: "o",
  ü: "u",
  ß: "ss",
};

let cachedEntries: { town: Town; searchKey: string }[] | undefined;

/**
 * Lower-case words, each after a space, so that `includes` matches from the start of a word.
 * "ü", "ue" and "u" all give "u".
 */
function toSearchKey(text: string): string {
  return ` ${text}`
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .replace(/([aou])e|[\u0300-\u036f]/g, "$1")
    .replace(/[^a-z]+/g, " ")
    .trimEnd();
}

/** Largest town first. Decoded on first use, which most launches never reach. */
function getEntries(): NonNullable<typeof cachedEntries> {
  cachedEntries ??= decodeTowns(townList.encodedTowns).map((town) => ({
    town,
    searchKey: toSearchKey(town.name),
  }));
  return cachedEntries;
}

export function sortByDistance<Item extends Coordinate>(
  items: Item[],
  position: Coordinate,
): Item[] {
  return items
    .map((item) => ({
      item,
      distanceMeters: getDistanceMeters(item, position),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}

export function findNearestTown(position: Coordinate): Town | undefined {
  const nearbyTowns = getEntries()
    .map(({ town }) => town)
    .filter(
      (town) => getDistanceMeters(town, position) <= MAX_TOWN_DISTANCE_METERS,
    );
  return sortByDistance(nearbyTowns, position)[0];
}

/**
 * Ranks the exact name, the start of a name, a name within an address, and a later word of a name.
 * Within each rank the nearest come first, or without `near` the largest.
 */
export function searchTowns(text: string, near: Coordinate | null): Town[] {
  const queryKey = toSearchKey(text);
  if (queryKey === "") {
    return [];
  }
  const listMatches = (isMatch: (searchKey: string) => boolean) => {
    const towns = getEntries()
      .filter(({ searchKey }) => isMatch(searchKey))
      .map(({ town }) => town);
    return near ? sortByDistance(towns, near) : towns;
  };
  const matches = new Set([
    ...listMatches((searchKey) => searchKey === queryKey),
    ...listMatches((searchKey) => searchKey.startsWith(queryKey)),
    ...listMatches((searchKey) => `${queryKey} `.includes(`${searchKey} `)),
    ...listMatches((searchKey) => searchKey.includes(queryKey)),
  ]);
  return [...matches].slice(0, MAX_RESULT_COUNT);
}
