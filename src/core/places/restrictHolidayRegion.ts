import {
  type HolidayRegion,
  MUNICIPAL_HOLIDAYS_BY_STATE,
  SCHOOL_GROUPS_BY_STATE,
} from "../holidays/holidayRegion";

/** Drops the choices that the region's federal state does not offer. */
export function restrictHolidayRegion({
  federalState,
  municipalHolidays,
  schoolGroup,
}: HolidayRegion): HolidayRegion {
  const offeredHolidays =
    federalState && MUNICIPAL_HOLIDAYS_BY_STATE[federalState];
  const offeredGroups = federalState && SCHOOL_GROUPS_BY_STATE[federalState];
  return {
    federalState,
    municipalHolidays: municipalHolidays.filter((holiday) =>
      offeredHolidays?.includes(holiday),
    ),
    schoolGroup: offeredGroups?.includes(schoolGroup) ? schoolGroup : "general",
  };
}
