import path from "node:path";

import {
  FEDERAL_STATES,
  type FederalState,
} from "@startklar/api-schema/public";
import { z } from "zod";

import {
  parseCsvRows,
  readOperatorFile,
} from "../server/src/public/io/operatorFiles";
import { ConfigurationError } from "../server/src/shared/configuration";
import { runMain } from "../server/src/shared/serverProcess";
import { findPublicHoliday } from "../src/core/holidays/publicHolidays";
import { addCalendarDays } from "../src/core/time/calendar";

const FIRST_DATE = "2020-01-01";
const LAST_DATE = "2030-12-31";

const referenceSchema = z.object({
  startdate: z.iso.date(),
  /** Empty for all states. */
  subdivisions: z.string().transform((list) => list.split(",").filter(Boolean)),
});
type ReferenceHoliday = z.output<typeof referenceSchema>;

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
      .map(({ startdate }) => startdate),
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

/** Compares the app's public holidays with OpenHolidays' data, on every date and in every state. */
runMain(async () => {
  const [directory] = process.argv.slice(2);
  if (!directory) {
    throw new ConfigurationError(
      "Usage: npm run check:holidays -- <directory of holidays.public.csv>",
    );
  }
  const references = await readOperatorFile(
    path.join(directory, "holidays.public.csv"),
    (text) => parseCsvRows(text, referenceSchema),
  );
  const mismatches = FEDERAL_STATES.flatMap((federalState) =>
    listMismatches(references, federalState),
  );
  mismatches.forEach((mismatch) => console.error(mismatch));
  console.log(
    `${FIRST_DATE} to ${LAST_DATE}: reference_rows=${references.length} mismatches=${mismatches.length}`,
  );
  process.exitCode = mismatches.length === 0 ? 0 : 1;
});
