import { addMonths as addMonthsToDate } from "date-fns/addMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { addCalendarDays } from "../time/calendar";

// A month is a `yyyy-MM` string.

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return lightFormat(addMonthsToDate(parseISO(month), monthCount), "yyyy-MM");
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
}

export function listDatesOfMonth(month: string): string[] {
  return listDates(`${month}-01`, getDaysInMonth(parseISO(month)));
}
