import { tzOffset } from "@date-fns/tz";

import { BoundedCache } from "../collections/BoundedCache";
import { getWeekdayBit, SECONDS_PER_DAY } from "../epochDays";
import type { TimetableData } from "../storage/TimetableData";

export interface ServiceDay {
  epochDay: number;
  /** Noon minus 12 hours, as Unix time; the feed's times count from here. */
  startEpochSec: number;
  /** 1 for each service that runs on this day. */
  activeServices: Uint8Array;
}

const HALF_DAY_SEC = SECONDS_PER_DAY / 2;
/** UTC offsets change only at multiples of this. */
const QUARTER_HOUR_SEC = 900;
const MAX_CACHED_DAY_COUNT = 400;
const MAX_CACHED_OFFSET_COUNT = 40_000;

/** Converts between instants and the service dates of the feed's time zone. */
export class ServiceCalendar {
  private readonly days = new BoundedCache(
    MAX_CACHED_DAY_COUNT,
    (epochDay: number) => this.buildServiceDay(epochDay),
  );
  private readonly utcOffsetsSec = new BoundedCache(
    MAX_CACHED_OFFSET_COUNT,
    (epochSec: number) =>
      tzOffset(this.data.metadata.timeZone, new Date(epochSec * 1000)) * 60,
  );

  constructor(private readonly data: TimetableData) {}

  getUtcOffsetSec(epochSec: number): number {
    return this.utcOffsetsSec.get(
      Math.floor(epochSec / QUARTER_HOUR_SEC) * QUARTER_HOUR_SEC,
    );
  }

  getLocalEpochDay(epochSec: number): number {
    const localSec = epochSec + this.getUtcOffsetSec(epochSec);
    return Math.floor(localSec / SECONDS_PER_DAY);
  }

  getServiceDay(epochDay: number): ServiceDay {
    return this.days.get(epochDay);
  }

  /** The service days that can have a trip under way between the two instants. */
  findServiceDays(startEpochSec: number, endEpochSec: number): ServiceDay[] {
    const earliestSec = startEpochSec - this.data.metadata.maxTimeSec;
    const lastDay = this.getLocalEpochDay(endEpochSec) + 1;
    const days: ServiceDay[] = [];
    for (let day = this.getLocalEpochDay(earliestSec); day <= lastDay; day++) {
      days.push(this.getServiceDay(day));
    }
    return days.filter(
      (day) =>
        earliestSec <= day.startEpochSec && day.startEpochSec <= endEpochSec,
    );
  }

  private buildServiceDay(epochDay: number): ServiceDay {
    const utcNoonSec = epochDay * SECONDS_PER_DAY + HALF_DAY_SEC;
    const estimatedNoonSec = utcNoonSec - this.getUtcOffsetSec(utcNoonSec);
    const noonSec = utcNoonSec - this.getUtcOffsetSec(estimatedNoonSec);
    return {
      epochDay,
      startEpochSec: noonSec - HALF_DAY_SEC,
      activeServices: this.findActiveServices(epochDay),
    };
  }

  private findActiveServices(day: number): Uint8Array {
    const { arrays } = this.data;
    const weekdayBit = getWeekdayBit(day);
    const activeServices = arrays.serviceWeekdayMasks.map((mask, service) =>
      Number(
        (mask & weekdayBit) !== 0 &&
          arrays.serviceStartDays[service] <= day &&
          day <= arrays.serviceEndDays[service],
      ),
    );
    let index = arrays.exceptionDays.indexOf(day);
    for (; arrays.exceptionDays[index] === day; index++) {
      activeServices[arrays.exceptionServices[index]] =
        arrays.exceptionActiveFlags[index];
    }
    return activeServices;
  }
}
