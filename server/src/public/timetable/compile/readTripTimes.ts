import { getDistanceMeters } from "@startklar/api-schema/public";

import { decodeStop } from "../gtfs/encodedCalls";
import type { Feed } from "../gtfs/readFeed";
import {
  ARRIVAL_SEC,
  DEPARTURE_SEC,
  ENCODED_CALL,
  NO_TIME,
} from "../gtfs/readStopTimes";

/** Spreads the time between two timed rows over the rows between them, by distance. */
function interpolateGap(
  feed: Feed,
  rows: number[],
  timesSec: Int32Array,
  first: number,
  last: number,
): void {
  const stops = rows
    .slice(first, last + 1)
    .map((row) => decodeStop(feed.stopTimes.getValue(row, ENCODED_CALL)))
    .map((stop) => feed.stops[stop]);
  const distancesMeters = [0];
  for (let index = 1; index < stops.length; index++) {
    const hopMeters = getDistanceMeters(stops[index - 1], stops[index]);
    distancesMeters.push(distancesMeters[index - 1] + Math.max(hopMeters, 1));
  }
  const startSec = timesSec[first * 2 + 1];
  const durationSec = timesSec[last * 2] - startSec;
  for (let position = first + 1; position < last; position++) {
    const share =
      distancesMeters[position - first] / distancesMeters[last - first];
    const timeSec = startSec + Math.round(durationSec * share);
    timesSec.fill(timeSec, position * 2, position * 2 + 2);
  }
}

/**
 * Writes the arrival and departure of each of a trip's `rows` to `timesSec`, interpolating empty
 * times. Returns the reason if the times are unusable, else null.
 */
export function readTripTimes(
  feed: Feed,
  rows: number[],
  timesSec: Int32Array,
): string | null {
  let lastTimedPosition = -1;
  let previousSec = 0;
  for (let position = 0; position < rows.length; position++) {
    const arrivalSec = feed.stopTimes.getValue(rows[position], ARRIVAL_SEC);
    const departureSec = feed.stopTimes.getValue(rows[position], DEPARTURE_SEC);
    if (arrivalSec === NO_TIME) {
      if (position === 0 || position === rows.length - 1) {
        return "the trip's first or last row in stop_times.txt has no time";
      }
      continue;
    }
    if (arrivalSec < previousSec || departureSec < arrivalSec) {
      return "the trip's times in stop_times.txt decrease";
    }
    timesSec[position * 2] = arrivalSec;
    timesSec[position * 2 + 1] = departureSec;
    if (position > lastTimedPosition + 1) {
      interpolateGap(feed, rows, timesSec, lastTimedPosition, position);
    }
    lastTimedPosition = position;
    previousSec = departureSec;
  }
  return null;
}
