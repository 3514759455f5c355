import type { Coordinate } from "@startklar/api-schema/public";

import type { Timetable } from "../../server/src/public/timetable/Timetable";
import { getBerlinDate, toBerlinInstant } from "../../src/core/time/berlinTime";
import {
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
} from "../../src/core/time/calendar";

/** Many feeds start in mid-December; five weeks later the Christmas holidays are over. */
const PREFERRED_OFFSET_DAYS = 36;

/** `nowMs` if the feed is valid then, else a Monday evening well inside its validity. */
export function findInstantWithinValidity(
  { validFrom, validUntil }: Pick<Timetable, "validFrom" | "validUntil">,
  nowMs: number,
): number {
  const today = getBerlinDate(nowMs);
  if (today >= validFrom && today < validUntil) {
    return nowMs;
  }
  const offsetDays = Math.min(
    PREFERRED_OFFSET_DAYS,
    Math.floor(countDaysBetween(validFrom, validUntil) / 2),
  );
  const monday = getWeekStart(addCalendarDays(validFrom, offsetDays));
  return toBerlinInstant(monday < validFrom ? validFrom : monday, "20:00");
}

export function findBusiestStation(timetable: Timetable): Coordinate {
  let busiest = timetable.getStation(0);
  for (let index = 1; index < timetable.stationCount; index++) {
    const station = timetable.getStation(index);
    if (station.stopTimeCount > busiest.stopTimeCount) {
      busiest = station;
    }
  }
  return { lat: busiest.lat, lon: busiest.lon };
}
