import { importTimetable } from "../../server/src/public/timetable/importTimetable";
import { loadTimetable } from "../../server/src/public/timetable/loadTimetable";
import type { Timetable } from "../../server/src/public/timetable/Timetable";
import { withTemporaryDirectory } from "./withTemporaryDirectory";

/** Imports and loads a GTFS zip or directory, and leaves no file behind. */
export function importIntoMemory(source: string): Promise<Timetable> {
  return withTemporaryDirectory(async (outputDirectory) => {
    await importTimetable({ source, outputDirectory });
    return loadTimetable(outputDirectory);
  });
}
