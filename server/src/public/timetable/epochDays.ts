import { DAY_MS } from "../../shared/timeUnits";

/** Dates are epoch days: whole days since 1970-01-01. */
export const SECONDS_PER_DAY = 86_400;
const EPOCH_WEEKDAY_INDEX = 3;

export function formatIsoDate(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Converts the number `YYYYMMDD`; returns null if it is no calendar date. */
export function toEpochDay(compactDate: number): number | null {
  const year = Math.floor(compactDate / 10_000);
  const monthIndex = (Math.floor(compactDate / 100) % 100) - 1;
  const date = new Date(Date.UTC(year, monthIndex, compactDate % 100));
  const isValid =
    year >= 1000 && year <= 9999 && date.getUTCMonth() === monthIndex;
  return isValid ? date.getTime() / DAY_MS : null;
}

/** Bit 0 is Monday. */
export function getWeekdayBit(epochDay: number): number {
  return 1 << ((((epochDay + EPOCH_WEEKDAY_INDEX) % 7) + 7) % 7);
}
