import { parseArgs } from "node:util";

import { formatLocation } from "./gtfs/FeedError";
import type { ImportProgress } from "./gtfs/FeedReader";
import { type ImportSummary, importTimetable } from "./importTimetable";

type Output = Pick<Console, "error" | "log">;

const USAGE =
  "Usage: npm run timetable:import -- <zip, directory or URL> <output_directory> [--allow-coverage-loss]";
const EXIT_SUCCESS = 0;
const EXIT_FAILURE = 1;
const EXIT_USAGE = 2;

function parseOptions(args: string[]) {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { "allow-coverage-loss": { type: "boolean" } },
  });
  if (positionals.length !== 2) {
    throw new Error(`Expected 2 arguments, got ${positionals.length}`);
  }
  const [source, outputDirectory] = positionals;
  const allowCoverageLoss = values["allow-coverage-loss"];
  return { source, outputDirectory, allowCoverageLoss };
}

/** Prints a line per tenth of each step. */
function createProgressPrinter(output: Output) {
  let lastLine = "";
  return ({ step, ratio }: ImportProgress) => {
    const line = `${step} ${Math.floor(ratio * 10) * 10}%`;
    if (line !== lastLine) {
      output.log(line);
      lastLine = line;
    }
  };
}

function printSummary(summary: ImportSummary, output: Output): void {
  for (const { firstLocation, reason, rowCount } of summary.skippedRows) {
    output.log(
      `Skipped rows: ${rowCount}, first at ${formatLocation(firstLocation)}: ${reason}`,
    );
  }
  output.log(
    `Activated feed ${summary.feedVersion}, valid from ${summary.validFrom} to ${summary.validUntil}: ${summary.stationCount} stations, ${summary.tripCount} trips, ${summary.stopTimeCount} stop times`,
  );
}

/** Returns the exit code. */
export async function runImportCommand(
  args: string[],
  output: Output,
): Promise<number> {
  let options: ReturnType<typeof parseOptions>;
  try {
    options = parseOptions(args);
  } catch (error) {
    output.error(`${(error as Error).message}\n${USAGE}`);
    return EXIT_USAGE;
  }
  try {
    const onProgress = createProgressPrinter(output);
    printSummary(await importTimetable({ ...options, onProgress }), output);
    return EXIT_SUCCESS;
  } catch (error) {
    output.error(
      `Import failed: ${(error as Error).message}\nThe active timetable is unchanged.`,
    );
    return EXIT_FAILURE;
  }
}
