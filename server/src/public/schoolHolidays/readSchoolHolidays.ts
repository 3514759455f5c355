import path from "node:path";

import {
  FEDERAL_STATES,
  type FederalState,
  type SchoolHoliday,
} from "@startklar/api-schema/public";
import { z } from "zod";

import { DAY_MS } from "../../shared/timeUnits";
import { parseCsvRows, readOperatorFile } from "../io/operatorFiles";

export type SchoolHolidaysByState = ReadonlyMap<FederalState, SchoolHoliday[]>;

type SchoolGroup = SchoolHoliday["schoolGroups"][number];

const SCHOOL_GROUPS_BY_CODE = {
  "MV-ABS": "general",
  "MV-BBS": "vocational",
} as const;
const MAX_DISTANCE_TO_EXCEPTION_MS = 14 * DAY_MS;
const DATE_MESSAGE = "must be a date as YYYY-MM-DD";

const listSchema = z
  .string()
  .default("")
  .transform((list) => list.split(",").filter(Boolean));

const rowSchema = z
  .object({
    startdate: z.iso.date(DATE_MESSAGE),
    /** Empty for a single day. */
    enddate: z.union([z.literal(""), z.iso.date()], DATE_MESSAGE),
    name: z.string().min(1, "must not be empty"),
    groups: listSchema.pipe(z.array(z.enum(["MV-ABS", "MV-BBS"]))),
    tags: listSchema,
  })
  .transform((row) => ({ ...row, enddate: row.enddate || row.startdate }))
  .refine((row) => row.startdate <= row.enddate, {
    path: ["enddate"],
    message: "must not be before startdate",
  });
type Row = z.output<typeof rowSchema>;

/** Parses `DE Osterferien,EN Easter Holidays`, in which `%2C` stands for a comma. */
function parseLocalizedName(text: string): SchoolHoliday["name"] {
  const names = new Map(
    text
      .split(",")
      .map((part) => [part.slice(0, 2), part.slice(3).replaceAll("%2C", ",")]),
  );
  const de = names.get("DE") ?? text;
  return { de, en: names.get("EN") ?? de };
}

function isException(row: Row): boolean {
  return row.tags.includes("Exception");
}

function isReplacedBy(row: Row, exception: Row): boolean {
  const distanceMs =
    Date.parse(row.startdate) - Date.parse(exception.startdate);
  return (
    parseLocalizedName(row.name).de === parseLocalizedName(exception.name).de &&
    Math.abs(distanceMs) <= MAX_DISTANCE_TO_EXCEPTION_MS
  );
}

/** Schleswig-Holstein's `Exception` rows give the islands' dates of a holiday that has a regular row too. */
function getSchoolGroups(row: Row, exceptions: Row[]): SchoolGroup[] {
  if (isException(row)) {
    return ["islands"];
  }
  if (exceptions.some((exception) => isReplacedBy(row, exception))) {
    return ["general"];
  }
  return row.groups.map((code) => SCHOOL_GROUPS_BY_CODE[code]);
}

/** Parses one state's file of the OpenHolidays data repository. */
export function parseSchoolHolidays(text: string): SchoolHoliday[] {
  const rows = parseCsvRows(text, rowSchema);
  const exceptions = rows.filter(isException);
  return rows
    .map((row) => ({
      startDate: row.startdate,
      endDate: row.enddate,
      name: parseLocalizedName(row.name),
      schoolGroups: getSchoolGroups(row, exceptions),
    }))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** Reads `holidays.school.<state>.csv` of all 16 states. */
export async function readSchoolHolidays(
  directory: string,
): Promise<SchoolHolidaysByState> {
  const holidaysByState = new Map<FederalState, SchoolHoliday[]>();
  for (const federalState of FEDERAL_STATES) {
    const fileName = `holidays.school.${federalState.toLowerCase()}.csv`;
    holidaysByState.set(
      federalState,
      await readOperatorFile(
        path.join(directory, fileName),
        parseSchoolHolidays,
      ),
    );
  }
  return holidaysByState;
}
