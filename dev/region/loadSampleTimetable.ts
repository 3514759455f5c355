import { writeFile } from "node:fs/promises";
import path from "node:path";

import type { Timetable } from "../../server/src/public/timetable/Timetable";
import {
  importIntoMemory,
  withTemporaryDirectory,
} from "../servers/importIntoMemory";
import { buildSampleFeed, type SampleFeedVariant } from "./sampleFeed";

const timetables = new Map<string, Promise<Timetable>>();

function importFiles(files: Record<string, string>): Promise<Timetable> {
  return withTemporaryDirectory(async (feedDirectory) => {
    for (const [fileName, content] of Object.entries(files)) {
      await writeFile(path.join(feedDirectory, fileName), content);
    }
    return importIntoMemory(feedDirectory);
  });
}

/** Imports the sample feed with the real importer, once per date and variant. */
export function loadSampleTimetable(
  startDate: string,
  variant: SampleFeedVariant,
): Promise<Timetable> {
  const key = `${startDate} ${variant}`;
  const timetable =
    timetables.get(key) ?? importFiles(buildSampleFeed(startDate, variant));
  timetables.set(key, timetable);
  return timetable;
}
