import { DAY_MS } from "./units";

// Dates are `yyyy-MM-dd` strings. They parse as UTC midnight, where every day has 24 hours, so
// none of this depends on the device's zone.

/** As `getWeekday` numbers them. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Negative if `toDate` lies before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** 1 is Monday, 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday of the date's ISO week, which identifies that week across the turn of the year. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getWeekday(date));
}
