import type { SchoolHoliday } from "@startklar/api-schema/public";

import { addCalendarDays, getWeekStart } from "../../src/core/time/calendar";

/**
 * One week of holidays from the first Monday that is at least 15 days after `startDate`, so that
 * the first two weeks are school days, and six weeks half a year later.
 */
export function buildSampleSchoolHolidays(startDate: string): SchoolHoliday[] {
  const monday = getWeekStart(addCalendarDays(startDate, 21));
  return [
    {
      startDate: monday,
      endDate: addCalendarDays(monday, 4),
      name: { de: "Halbjahresferien", en: "Mid-Year Holidays" },
      schoolGroups: [],
    },
    {
      startDate: addCalendarDays(monday, 22 * 7),
      endDate: addCalendarDays(monday, 27 * 7 + 4),
      name: { de: "Große Ferien", en: "Long Holidays" },
      schoolGroups: [],
    },
  ];
}
