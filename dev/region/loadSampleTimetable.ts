import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Timetable } from "../../server/src/public/timetable/Timetable";
import { importIntoMemory } from "../servers/importIntoMemory";
import { withTemporaryDirectory } from "../servers/withTemporaryDirectory";
import { buildSampleFeed, type SampleFeedVariant } from "./sampleFeed";

const timetables = new Map<string, Promise<Timetable>>();

export async function writeSampleFeed(
  feedDirectory: string,
  startDate: string,
  variant: SampleFeedVariant,
): Promise<void> {
  await mkdir(feedDirectory, { recursive: true });
  const files = buildSampleFeed(startDate, variant);
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(feedDirectory, fileName), content);
  }
}

/** Imports the sample feed with the real importer, once per date and variant. */
export function loadSampleTimetable(
  startDate: string,
  variant: SampleFeedVariant,
): Promise<Timetable> {
  const key = `${startDate} ${variant}`;
  const timetable =
    timetables.get(key) ??
    withTemporaryDirectory(async (feedDirectory) => {
      await writeSampleFeed(feedDirectory, startDate, variant);
      return importIntoMemory(feedDirectory);
    });
  timetables.set(key, timetable);
  return timetable;
}
