// Compares the app's public holidays with OpenHolidays' data, on every date and in every state.
// Usage: tsx scripts/checkPublicHolidays.ts <directory that holds holidays.public.csv>
import { readFileSync } from "node:fs";
import path from "node:path";

import {
  FEDERAL_STATES,
  type FederalState,
} from "@startklar/api-schema/public";

import { findPublicHoliday } from "../src/core/holidays/publicHolidays";
import { addCalendarDays } from "../src/core/time/calendar";

const FIRST_DATE = "2020-01-01";
const LAST_DATE = "2030-12-31";

interface ReferenceHoliday {
  date: string;
  /** Empty for all states. */
  subdivisions: string[];
}

function readReferenceHolidays(directory: string): ReferenceHoliday[] {
  const [header, ...rows] = readFileSync(
    path.join(directory, "holidays.public.csv"),
    "utf8",
  )
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(";"));
  return rows.map((row) => ({
    date: row[header.indexOf("StartDate")],
    subdivisions: row[header.indexOf("Subdivisions")]
      .split(",")
      .filter(Boolean),
  }));
}

function listMismatches(
  references: ReferenceHoliday[],
  federalState: FederalState,
): string[] {
  const expectedDates = new Set(
    references
      .filter(
        ({ subdivisions }) =>
          subdivisions.length === 0 || subdivisions.includes(federalState),
      )
      .map(({ date }) => date),
  );
  const mismatches: string[] = [];
  for (
    let date = FIRST_DATE;
    date <= LAST_DATE;
    date = addCalendarDays(date, 1)
  ) {
    // OpenHolidays lists 15 August for all of Bavaria, although it is municipal there.
    const holiday = findPublicHoliday(date, {
      federalState,
      municipalHolidays: ["MARIAHIMMELFAHRT"],
      schoolGroup: "general",
    });
    if ((holiday !== null) !== expectedDates.has(date)) {
      mismatches.push(
        `federalState=${federalState} date=${date} isHolidayInApp=${holiday !== null}`,
      );
    }
  }
  return mismatches;
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error(
    "Usage: tsx scripts/checkPublicHolidays.ts <open_holidays_directory>",
  );
  process.exit(2);
}
const references = readReferenceHolidays(directory);
const mismatches = FEDERAL_STATES.flatMap((federalState) =>
  listMismatches(references, federalState),
);
mismatches.forEach((mismatch) => console.error(mismatch));
console.log(
  `${FIRST_DATE} to ${LAST_DATE}: reference_rows=${references.length} mismatches=${mismatches.length}`,
);
process.exitCode = mismatches.length === 0 ? 0 : 1;
