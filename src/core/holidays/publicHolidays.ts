import type { FederalState } from "@startklar/api-schema/public";
import { getHolidays } from "feiertagejs";

import type { MunicipalHoliday } from "../../models/Place";
import {
  type HolidayRegion,
  MUNICIPAL_HOLIDAYS_BY_STATE,
} from "./holidayRegion";

export interface HolidayName {
  de: string;
  en: string;
}

interface PublicHoliday {
  date: string;
  name: HolidayName;
  /** Set if only some municipalities of the state observe it. */
  municipalHoliday?: MunicipalHoliday;
}

export const MUNICIPAL_HOLIDAY_NAMES: Record<MunicipalHoliday, HolidayName> = {
  AUGSBURGER_FRIEDENSFEST: {
    de: "Augsburger Friedensfest",
    en: "Augsburg Peace Festival",
  },
  FRONLEICHNAM: { de: "Fronleichnam", en: "Corpus Christi" },
  MARIAHIMMELFAHRT: { de: "Mariä Himmelfahrt", en: "Assumption Day" },
};

/** Holidays that a state declared for one year, which feiertagejs lacks. */
const ONE_TIME_HOLIDAYS: Partial<Record<FederalState, PublicHoliday[]>> = {
  BE: [
    {
      date: "2020-05-08",
      name: { de: "Tag der Befreiung", en: "Liberation Day" },
    },
    {
      date: "2025-05-08",
      name: { de: "Tag der Befreiung", en: "Liberation Day" },
    },
    {
      date: "2028-06-17",
      name: {
        de: "Jahrestag des Volksaufstands",
        en: "Anniversary of the East German uprising",
      },
    },
  ],
};

const holidaysByYearAndState = new Map<string, Map<string, PublicHoliday>>();

function listPublicHolidays(
  year: string,
  federalState: FederalState | null,
): PublicHoliday[] {
  const municipalHolidays =
    (federalState && MUNICIPAL_HOLIDAYS_BY_STATE[federalState]) ?? [];
  const findMunicipalHoliday = (name: string) =>
    municipalHolidays.find((holiday) => holiday === name);
  const holidays = [
    // The region AUGSBURG observes all three municipal holidays, and so supplies their dates.
    ...getHolidays(year, "AUGSBURG").filter(({ name }) =>
      findMunicipalHoliday(name),
    ),
    ...getHolidays(year, federalState ?? "BUND"),
  ].map((holiday) => ({
    // `date` is noon UTC, whereas `dateString` depends on the device's time zone.
    date: holiday.date.toISOString().slice(0, 10),
    name: {
      de: holiday.translate("de") ?? holiday.name,
      en: holiday.translate("en") ?? holiday.name,
    },
    municipalHoliday: findMunicipalHoliday(holiday.name),
  }));
  return [
    ...holidays,
    ...((federalState && ONE_TIME_HOLIDAYS[federalState]) ?? []),
  ];
}

/** Without a federal state, only national holidays count. */
export function findPublicHoliday(
  date: string,
  { federalState, municipalHolidays }: HolidayRegion,
): HolidayName | null {
  const year = date.slice(0, 4);
  const key = `${year}/${federalState}`;
  let holidaysByDate = holidaysByYearAndState.get(key);
  if (!holidaysByDate) {
    holidaysByDate = new Map(
      listPublicHolidays(year, federalState).map((holiday) => [
        holiday.date,
        holiday,
      ]),
    );
    holidaysByYearAndState.set(key, holidaysByDate);
  }
  const holiday = holidaysByDate.get(date);
  if (
    !holiday ||
    (holiday.municipalHoliday &&
      !municipalHolidays.includes(holiday.municipalHoliday))
  ) {
    return null;
  }
  return holiday.name;
}

export function formatHolidayName(name: HolidayName, language: string): string {
  return language === "de" ? name.de : name.en;
}
