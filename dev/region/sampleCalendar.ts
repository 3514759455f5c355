import type { SchoolHoliday } from "@startklar/api-schema/public";

const DAY_MS = 86_400_000;

export function addDaysToDate(isoDate: string, dayCount: number): string {
  return new Date(Date.parse(isoDate) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/**
 * One week of holidays from the first Monday that is at least 15 days after `startDate`, so that
 * the first two weeks are school days, and six weeks half a year later.
 */
export function buildSampleSchoolHolidays(startDate: string): SchoolHoliday[] {
  const earliestDate = addDaysToDate(startDate, 15);
  const daysUntilMonday = (8 - new Date(earliestDate).getUTCDay()) % 7;
  const monday = addDaysToDate(earliestDate, daysUntilMonday);
  return [
    {
      startDate: monday,
      endDate: addDaysToDate(monday, 4),
      name: { de: "Halbjahresferien", en: "Mid-Year Holidays" },
      schoolGroups: [],
    },
    {
      startDate: addDaysToDate(monday, 22 * 7),
      endDate: addDaysToDate(monday, 27 * 7 + 4),
      name: { de: "Große Ferien", en: "Long Holidays" },
      schoolGroups: [],
    },
  ];
}
