import { formatStopId } from "@startklar/api-schema/public";

import { FeedError } from "./gtfs/FeedError";
import { getStationCoordinate, getTextPool } from "./storage/accessors";
import type { TimetableArrays } from "./storage/TimetableData";

/**
 * The gtfs.de feed has no district codes, so service is compared on a grid with cells of about
 * 5.5 km. Adjacent cells that lost most of their stop times form a region.
 */
const CELL_LAT_DEGREES = 0.05;
const CELL_LON_DEGREES = 0.075;
const CELLS_PER_ROW = 10_000;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((rowOffset) =>
  [-1, 0, 1].map((columnOffset) => rowOffset * CELLS_PER_ROW + columnOffset),
);
const MIN_RETAINED_SHARE = 0.2;
/** A region matters from this many stations, or in a small feed from this share of them. */
const MIN_REGION_STATION_COUNT = 30;
const MIN_REGION_STATION_SHARE = 0.1;

interface Area {
  stations: number[];
  stopTimeCount: number;
}

function groupByCell(arrays: TimetableArrays): Map<number, Area> {
  const cells = new Map<number, Area>();
  arrays.stationStopTimeCounts.forEach((stopTimeCount, station) => {
    const row = Math.floor(arrays.stationLats[station] / CELL_LAT_DEGREES);
    const column = Math.floor(arrays.stationLons[station] / CELL_LON_DEGREES);
    const key = row * CELLS_PER_ROW + column;
    const cell = cells.get(key) ?? { stations: [], stopTimeCount: 0 };
    cell.stations.push(station);
    cell.stopTimeCount += stopTimeCount;
    cells.set(key, cell);
  });
  return cells;
}

/** Splits cells into groups of adjacent ones. */
function findRegions(cellKeys: number[]): number[][] {
  const unvisitedKeys = new Set(cellKeys);
  const regions: number[][] = [];
  for (const seedKey of unvisitedKeys) {
    unvisitedKeys.delete(seedKey);
    const region = [seedKey];
    for (const key of region) {
      const neighbourKeys = NEIGHBOUR_OFFSETS.map((offset) => key + offset);
      region.push(
        ...neighbourKeys.filter((neighbourKey) =>
          unvisitedKeys.delete(neighbourKey),
        ),
      );
    }
    regions.push(region);
  }
  return regions;
}

function mergeCells(cells: Map<number, Area>, keys: number[]): Area {
  const areas = keys.flatMap((key) => cells.get(key) ?? []);
  return {
    stations: areas.flatMap(({ stations }) => stations),
    stopTimeCount: areas.reduce((sum, area) => sum + area.stopTimeCount, 0),
  };
}

function describeBusiestStation(arrays: TimetableArrays, area: Area): string {
  const counts = arrays.stationStopTimeCounts;
  const station = area.stations.reduce((busiest, candidate) =>
    counts[candidate] > counts[busiest] ? candidate : busiest,
  );
  const name = getTextPool(arrays, "text").getText(
    arrays.stationNames[station],
  );
  return `"${name}" (${formatStopId(getStationCoordinate(arrays, station))})`;
}

/** Throws if `candidate` lacks most of the service that `active` has in some region. */
export function checkCoverage(
  active: TimetableArrays,
  candidate: TimetableArrays,
): void {
  const activeCells = groupByCell(active);
  const candidateCells = groupByCell(candidate);
  const lostKeys = [...activeCells]
    .filter(([key, { stopTimeCount }]) => {
      const retainedCount = candidateCells.get(key)?.stopTimeCount ?? 0;
      return retainedCount < stopTimeCount * MIN_RETAINED_SHARE;
    })
    .map(([key]) => key);
  const [largestLoss] = findRegions(lostKeys)
    .map((keys) => ({ keys, area: mergeCells(activeCells, keys) }))
    .sort(
      (left, right) => right.area.stations.length - left.area.stations.length,
    );
  const minStationCount = Math.min(
    MIN_REGION_STATION_COUNT,
    active.stationNames.length * MIN_REGION_STATION_SHARE,
  );
  if (largestLoss && largestLoss.area.stations.length >= minStationCount) {
    const { area, keys } = largestLoss;
    const retainedCount = mergeCells(candidateCells, keys).stopTimeCount;
    const lostPercent = Math.round(
      100 * (1 - retainedCount / area.stopTimeCount),
    );
    throw new FeedError(
      `the feed loses ${lostPercent}% of the stop times (${retainedCount} of ${area.stopTimeCount} remain) at ${area.stations.length} stations around ${describeBusiestStation(active, area)}; if that is intended, import with --allow-coverage-loss`,
    );
  }
}
