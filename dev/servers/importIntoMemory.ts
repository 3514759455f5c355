import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { importTimetable } from "../../server/src/public/timetable/importTimetable";
import { loadTimetable } from "../../server/src/public/timetable/loadTimetable";
import type { Timetable } from "../../server/src/public/timetable/Timetable";

export async function withTemporaryDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), "startklar-"));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Imports and loads a GTFS zip or directory, and leaves no file behind. */
export function importIntoMemory(source: string): Promise<Timetable> {
  return withTemporaryDirectory(async (outputDirectory) => {
    await importTimetable({ source, outputDirectory });
    return loadTimetable(outputDirectory);
  });
}
