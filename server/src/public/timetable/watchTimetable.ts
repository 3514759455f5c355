import { stat } from "node:fs/promises";

import { loadTimetable } from "./loadTimetable";
import { getTimetablePath } from "./storage/timetableFile";
import type { Timetable } from "./Timetable";

interface WatchOptions {
  /** Awaited before a new timetable becomes active. If it throws, the previous one stays. */
  onChange?: (timetable: Timetable) => void | Promise<void>;
  onError: (error: unknown) => void;
  pollIntervalMs?: number;
}

interface TimetableWatcher {
  getTimetable(): Timetable;
  close(): void;
}

const DEFAULT_POLL_INTERVAL_MS = 5000;

/** Changes when the file is replaced. A failure is an identity too, so it is reported once. */
function getFileIdentity(directory: string): Promise<string> {
  return stat(getTimetablePath(directory)).then(
    ({ ino, mtimeMs, size }) => `${ino} ${mtimeMs} ${size}`,
    String,
  );
}

/**
 * Loads the timetable of `directory`, and again after each import. It polls, since change events
 * do not reach replicas that share a network volume.
 */
export async function watchTimetable(
  directory: string,
  {
    onChange,
    onError,
    pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
  }: WatchOptions,
): Promise<TimetableWatcher> {
  let knownIdentity = await getFileIdentity(directory);
  let activeTimetable = await loadTimetable(directory);
  let isClosed = false;

  async function reloadIfChanged(): Promise<void> {
    const identity = await getFileIdentity(directory);
    if (identity === knownIdentity) {
      return;
    }
    knownIdentity = identity;
    const timetable = await loadTimetable(directory);
    if (!isClosed && timetable.feedVersion !== activeTimetable.feedVersion) {
      await onChange?.(timetable);
      activeTimetable = timetable;
    }
  }

  const timer = setTimeout(async () => {
    await reloadIfChanged().catch(onError);
    if (!isClosed) {
      timer.refresh();
    }
  }, pollIntervalMs).unref();

  return {
    getTimetable: () => activeTimetable,
    close() {
      isClosed = true;
      clearTimeout(timer);
    },
  };
}
