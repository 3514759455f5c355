/** Dates are epoch days: whole days since 1970-01-01. */
export const SECONDS_PER_DAY = 86_400;
const MS_PER_DAY = SECONDS_PER_DAY * 1000;
const EPOCH_WEEKDAY_INDEX = 3;

export function formatIsoDate(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Parses `YYYYMMDD`; returns null if `text` is no calendar date. */
export function parseCompactDate(text: string): number | null {
  if (!/^\d{8}$/.test(text)) {
    return null;
  }
  const monthIndex = Number(text.slice(4, 6)) - 1;
  const date = new Date(
    Date.UTC(Number(text.slice(0, 4)), monthIndex, Number(text.slice(6))),
  );
  return date.getUTCMonth() === monthIndex ? date.getTime() / MS_PER_DAY : null;
}

/** Bit 0 is Monday. */
export function getWeekdayBit(epochDay: number): number {
  return 1 << ((((epochDay + EPOCH_WEEKDAY_INDEX) % 7) + 7) % 7);
}
