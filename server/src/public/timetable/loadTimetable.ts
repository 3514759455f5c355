import { CompiledTimetable } from "./CompiledTimetable";
import { readTimetableFile } from "./storage/timetableFile";
import type { Timetable } from "./Timetable";

/** Loads the timetable that `importTimetable` last activated in `directory`. */
export async function loadTimetable(directory: string): Promise<Timetable> {
  return new CompiledTimetable(await readTimetableFile(directory));
}
