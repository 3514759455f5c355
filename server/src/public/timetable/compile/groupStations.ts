import {
  type Coordinate,
  formatStopId,
  getDistanceMeters,
  parseStopId,
} from "@startklar/api-schema/public";

import { getCentroid } from "../../getCentroid";
import { SpatialIndex } from "../collections/SpatialIndex";
import { FeedError } from "../gtfs/FeedError";
import type { FeedStop, FeedStops } from "../gtfs/readStops";

interface StopGroup extends Coordinate {
  name: string;
  /** Indexes into the list of served stops. */
  members: number[];
}

interface DeclaredGroup extends StopGroup {
  /** Whether the group is a single stop that names no station. */
  isLoose: boolean;
}

const NATIONAL_ID_PATTERN = /^[a-z]{2}:\d+:[^:]+/i;
const LOOSE_STOP_RADIUS_METERS = 300;
const DUPLICATE_STATION_RADIUS_METERS = 100;
/** Transfers grow with the square of this count. */
const MAX_NEIGHBOUR_STOP_COUNT = 2000;

function getStationKey({ id, parentId }: FeedStop): string | undefined {
  return parentId || NATIONAL_ID_PATTERN.exec(id)?.[0];
}

/** Groups by `parent_station`, which may be undefined in the feed, or else by national ID. */
function groupByKey(feed: FeedStops, servedStops: FeedStop[]): DeclaredGroup[] {
  const membersByKey = new Map<string, number[]>();
  servedStops.forEach((stop, index) => {
    const key = getStationKey(stop) ?? stop.id;
    const members = membersByKey.get(key) ?? [];
    members.push(index);
    membersByKey.set(key, members);
  });
  return Array.from(membersByKey, ([key, members]) => {
    const stops = members.map((index) => servedStops[index]);
    const parent: FeedStop | undefined = feed.stops[feed.stopIds.findText(key)];
    const { lat, lon } = parent ?? getCentroid(stops);
    const name = parent?.name || stops[0].name;
    const isLoose = stops.every((stop) => !getStationKey(stop));
    return { name, lat, lon, members, isLoose };
  });
}

/** Merges groups of one name that are close together. */
function mergeNamesakes(groups: DeclaredGroup[]): StopGroup[] {
  const spatialIndex = new SpatialIndex(
    groups.map(({ lat }) => lat),
    groups.map(({ lon }) => lon),
  );
  const findGroups = (center: Coordinate, radiusMeters: number) =>
    spatialIndex.findWithin(center, radiusMeters).map((index) => groups[index]);
  const unmergedGroups = new Set([
    ...groups.filter(({ isLoose }) => !isLoose),
    ...groups.filter(({ isLoose }) => isLoose),
  ]);
  const mergedGroups: StopGroup[] = [];
  for (const leader of unmergedGroups) {
    const neighbours = findGroups(leader, LOOSE_STOP_RADIUS_METERS);
    checkDensity(leader, neighbours);
    const namesakes = neighbours.filter(
      (group) =>
        unmergedGroups.has(group) &&
        group.name === leader.name &&
        (group.isLoose ||
          getDistanceMeters(leader, group) <= DUPLICATE_STATION_RADIUS_METERS),
    );
    namesakes.forEach((group) => unmergedGroups.delete(group));
    const { lat, lon } = leader.isLoose ? getCentroid(namesakes) : leader;
    const members = namesakes.flatMap((group) => group.members);
    mergedGroups.push({ name: leader.name, lat, lon, members });
  }
  return mergedGroups;
}

function checkDensity(center: StopGroup, neighbours: StopGroup[]): void {
  const stopCount = neighbours.reduce(
    (sum, { members }) => sum + members.length,
    0,
  );
  if (stopCount > MAX_NEIGHBOUR_STOP_COUNT) {
    throw new FeedError(
      `${stopCount} stops lie within ${LOOSE_STOP_RADIUS_METERS} m of "${center.name}"; the limit is ${MAX_NEIGHBOUR_STOP_COUNT}`,
      { fileName: "stops.txt", columnName: "stop_lat" },
    );
  }
}

/** The rounded coordinate is a station's public ID, so groups that share it are one station. */
function mergeByStopId(groups: StopGroup[]): StopGroup[] {
  const stations = new Map<string, StopGroup>();
  for (const { name, members, ...coordinate } of groups) {
    const stopId = formatStopId(coordinate);
    const station = stations.get(stopId);
    if (station) {
      station.members.push(...members);
    } else {
      stations.set(stopId, { name, members, ...parseStopId(stopId) });
    }
  }
  return [...stations.values()];
}

/** Returns the stations in bands of latitude, which keeps a region together in memory. */
export function groupStations(
  feed: FeedStops,
  servedStops: FeedStop[],
): StopGroup[] {
  const getBand = ({ lat }: Coordinate) => Math.floor(lat * 10);
  return mergeByStopId(mergeNamesakes(groupByKey(feed, servedStops))).sort(
    (left, right) => getBand(left) - getBand(right) || left.lon - right.lon,
  );
}
