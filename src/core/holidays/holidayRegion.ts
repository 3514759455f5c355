import type { FederalState } from "@startklar/api-schema/public";

import type { MunicipalHoliday, Place, SchoolGroup } from "../../models/Place";

export const MUNICIPAL_HOLIDAYS_BY_STATE: Partial<
  Record<FederalState, MunicipalHoliday[]>
> = {
  BY: ["MARIAHIMMELFAHRT", "AUGSBURGER_FRIEDENSFEST"],
  SN: ["FRONLEICHNAM"],
  TH: ["FRONLEICHNAM"],
};

export const SCHOOL_GROUPS_BY_STATE: Partial<
  Record<FederalState, SchoolGroup[]>
> = {
  MV: ["general", "vocational"],
  SH: ["general", "islands"],
};

export type HolidayRegion = Pick<
  Place,
  "federalState" | "municipalHolidays" | "schoolGroup"
>;

/** The origin itself if it has a federal state, else the first place that has one. */
export function findHolidayRegion(
  origin: Place,
  places: Place[],
): HolidayRegion {
  return (
    [origin, ...places].find((place) => place.federalState !== null) ?? origin
  );
}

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
