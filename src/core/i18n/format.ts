import type { ParseKeys, TFunction } from "i18next";

import type { ConnectionSummary } from "../../models/Connection";
import { countDaysBetween, getWeekday } from "../time/calendar";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../time/units";

// Dates are `yyyy-MM-dd` in Europe/Berlin. Times need no formatting: see `getBerlinTime`.

type NameList = "weekdays" | "shortWeekdays" | "months" | "shortMonths";

function getName(t: TFunction, list: NameList, ordinal: number): string {
  return t(`format.${list}.${ordinal - 1}` as ParseKeys);
}

/** "Dienstag" */
export function formatWeekday(t: TFunction, weekday: number): string {
  return getName(t, "weekdays", weekday);
}

/** "Di" */
export function formatShortWeekday(t: TFunction, weekday: number): string {
  return getName(t, "shortWeekdays", weekday);
}

/** "Mo–Fr", "Di, Do" or "Täglich". Three or more consecutive days form a range. */
export function formatWeekdays(
  t: TFunction,
  weekdays: readonly number[],
): string {
  const ranges: number[][] = [];
  for (const weekday of [...new Set(weekdays)].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange?.at(-1) === weekday - 1) {
      lastRange.push(weekday);
    } else {
      ranges.push([weekday]);
    }
  }
  if (ranges[0]?.length === 7) {
    return t("format.everyDay");
  }
  return ranges
    .map((range) => range.map((weekday) => formatShortWeekday(t, weekday)))
    .map((names) =>
      names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(", "),
    )
    .join(", ");
}

/** "12. Jan." */
export function formatDayAndMonth(t: TFunction, date: string): string {
  return t("format.dayAndMonth", {
    day: Number(date.slice(8, 10)),
    month: getName(t, "shortMonths", Number(date.slice(5, 7))),
  });
}

/** "12. Jan. 2027" */
export function formatFullDate(t: TFunction, date: string): string {
  return `${formatDayAndMonth(t, date)} ${date.slice(0, 4)}`;
}

/** "Januar 2027" */
export function formatMonth(t: TFunction, date: string): string {
  return `${getName(t, "months", Number(date.slice(5, 7)))} ${date.slice(0, 4)}`;
}

/** "Di, 12. Jan." */
export function formatDate(t: TFunction, date: string): string {
  return `${formatShortWeekday(t, getWeekday(date))}, ${formatDayAndMonth(t, date)}`;
}

/** "Gestern", "Heute", "Morgen", or else as `formatDate`. */
export function formatRelativeDate(
  t: TFunction,
  date: string,
  today: string,
): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return t("format.yesterday");
    case 0:
      return t("format.today");
    case 1:
      return t("format.tomorrow");
    default:
      return formatDate(t, date);
  }
}

/** "40 Min.", "2 Std." or "9 Std. 32 Min." */
export function formatDuration(t: TFunction, durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours <= 0) {
    return t("format.minutes", { minutes: durationMin });
  }
  return minutes === 0
    ? t("format.hours", { hours })
    : t("format.hoursAndMinutes", { hours, minutes });
}

/** "7 Min. Puffer", "Kein Puffer" or "3 Min. zu spät" */
export function formatBufferMinutes(t: TFunction, bufferMin: number): string {
  if (bufferMin === 0) {
    return t("bufferMinutes.none");
  }
  const duration = formatDuration(t, Math.abs(bufferMin));
  return t(bufferMin > 0 ? "bufferMinutes.spare" : "bufferMinutes.late", {
    duration,
  });
}

/** "gerade eben", "vor 10 Sek.", "vor 3 Min.", "vor 2 Std." or "vor 4 Tagen" */
export function formatAge(t: TFunction, ageMs: number): string {
  if (ageMs >= DAY_MS) {
    return t("format.daysAgo", { count: Math.floor(ageMs / DAY_MS) });
  }
  if (ageMs >= HOUR_MS) {
    return t("format.hoursAgo", { count: Math.floor(ageMs / HOUR_MS) });
  }
  if (ageMs >= MINUTE_MS) {
    return t("format.minutesAgo", { count: Math.floor(ageMs / MINUTE_MS) });
  }
  const seconds = Math.floor(ageMs / SECOND_MS);
  return seconds < 10
    ? t("format.justNow")
    : t("format.secondsAgo", { count: seconds });
}

/** "350 m" or "1,2 km" */
export function formatDistance(t: TFunction, distanceMeters: number): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  return `${(roundedMeters / 1000).toFixed(1).replace(".", t("format.decimalSeparator"))} km`;
}

/** "Bus 62", "RE 7" or "Zu Fuß": a route name that starts with a letter names its mode itself. */
export function formatLine(
  t: TFunction,
  { mode, routeName }: Pick<ConnectionSummary, "mode" | "routeName">,
): string {
  return /^[^\d]/.test(routeName)
    ? routeName
    : `${t(`legMode.${mode}`)} ${routeName}`.trim();
}
