import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";

import type { Station, Timetable } from "../timetable/Timetable";

const MAX_WALK_METERS = 3_000;
const ROUNDING_ERROR_METERS = 700;
const NEAREST_STATION_COUNT = 6;

/**
 * Returns a superset of the nearest stations of every position that rounds to `center`. Such a
 * position has its k nearest within `d + e`, where `d` is the distance from `center` to the
 * center's own k-th station and `e` the rounding error, so they lie within `d + 2e` of `center`.
 */
export function findNearbyStations(
  timetable: Timetable,
  center: Coordinate,
): Station[] {
  const stations = timetable
    .findStationsWithin(center, MAX_WALK_METERS + ROUNDING_ERROR_METERS)
    .map((stationIndex) => timetable.getStation(stationIndex));
  if (stations.length <= NEAREST_STATION_COUNT) {
    return stations;
  }
  const radiusMeters =
    getDistanceMeters(center, stations[NEAREST_STATION_COUNT - 1]) +
    2 * ROUNDING_ERROR_METERS;
  return stations.filter(
    (station) => getDistanceMeters(center, station) <= radiusMeters,
  );
}
