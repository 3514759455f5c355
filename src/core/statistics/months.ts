import { addCalendarDays } from "../time/calendar";

// A month is a `yyyy-MM` string.

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
}

export function listDatesOfMonth(month: string): string[] {
  return listDates(`${month}-01`, 31).filter(
    (date) => getMonth(date) === month,
  );
}
