import { mkdir, mkdtemp, rm } from "node:fs/promises";
import path from "node:path";

import { checkCoverage } from "./checkCoverage";
import { compileTimetable } from "./compile/compileTimetable";
import { formatIsoDate } from "./epochDays";
import { downloadArchive } from "./gtfs/downloadArchive";
import { DEFAULT_FEED_LIMITS, type FeedLimits } from "./gtfs/feedLimits";
import { FeedReader, type ImportProgress } from "./gtfs/FeedReader";
import { openFeed } from "./gtfs/openFeed";
import { type Feed, readFeed } from "./gtfs/readFeed";
import { SkipLog, type SkippedRows } from "./gtfs/SkipLog";
import type { TimetableData } from "./storage/TimetableData";
import {
  readTimetableFile,
  TimetableFileError,
  writeTimetableFile,
} from "./storage/timetableFile";

interface ImportOptions {
  /** A zip archive, a directory, or the http(s) address of a zip archive. */
  source: string;
  outputDirectory: string;
  onProgress?: (progress: ImportProgress) => void;
  /** Activates the feed even if it lacks a region that the active timetable has. */
  allowCoverageLoss?: boolean;
  limits?: FeedLimits;
}

export interface ImportSummary {
  feedVersion: string;
  /** ISO dates, both inclusive. */
  validFrom: string;
  validUntil: string;
  stationCount: number;
  tripCount: number;
  stopTimeCount: number;
  skippedRows: SkippedRows[];
}

async function readLocalFeed(
  { limits, onProgress, source }: Required<ImportOptions>,
  skipLog: SkipLog,
): Promise<Feed> {
  const feedSource = await openFeed(source, limits);
  try {
    return await readFeed(new FeedReader(feedSource, skipLog, onProgress));
  } finally {
    feedSource.close();
  }
}

/** A zip archive needs random access, so it is stored on the output volume first. */
async function readRemoteFeed(
  options: Required<ImportOptions>,
  skipLog: SkipLog,
): Promise<Feed> {
  const { limits, onProgress, outputDirectory, source } = options;
  const directory = await mkdtemp(path.join(outputDirectory, "download-"));
  try {
    const targetPath = path.join(directory, "feed.zip");
    await downloadArchive({
      url: source,
      targetPath,
      maxArchiveBytes: limits.maxArchiveBytes,
      onProgress: (ratio) => onProgress({ step: "download", ratio }),
    });
    return await readLocalFeed({ ...options, source: targetPath }, skipLog);
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function buildTimetable(
  options: Required<ImportOptions>,
  skipLog: SkipLog,
): Promise<TimetableData> {
  const feed = /^https?:\/\//i.test(options.source)
    ? await readRemoteFeed(options, skipLog)
    : await readLocalFeed(options, skipLog);
  options.onProgress({ step: "compile", ratio: 0 });
  return compileTimetable(feed, skipLog);
}

/** Returns null if there is no file that a server of this version could be using. */
async function readActiveTimetable(
  directory: string,
): Promise<TimetableData | null> {
  try {
    return await readTimetableFile(directory);
  } catch (error) {
    if (error instanceof TimetableFileError) {
      return null;
    }
    throw error;
  }
}

/** Imports and activates a GTFS feed. If it throws, the active timetable is unchanged. */
export async function importTimetable({
  source,
  outputDirectory,
  onProgress = () => undefined,
  allowCoverageLoss = false,
  limits = DEFAULT_FEED_LIMITS,
}: ImportOptions): Promise<ImportSummary> {
  await mkdir(outputDirectory, { recursive: true });
  const skipLog = new SkipLog();
  const timetable = await buildTimetable(
    { source, outputDirectory, onProgress, allowCoverageLoss, limits },
    skipLog,
  );
  const { arrays, feedVersion, metadata } = timetable;
  const activeTimetable = allowCoverageLoss
    ? null
    : await readActiveTimetable(outputDirectory);
  if (activeTimetable) {
    checkCoverage(activeTimetable.arrays, arrays);
  }
  onProgress({ step: "write", ratio: 0 });
  await writeTimetableFile(outputDirectory, timetable);
  onProgress({ step: "write", ratio: 1 });
  return {
    feedVersion,
    validFrom: formatIsoDate(metadata.firstDay),
    validUntil: formatIsoDate(metadata.lastDay),
    stationCount: arrays.stationNames.length,
    tripCount: arrays.tripStartsSec.length,
    stopTimeCount: arrays.stationStopTimeCounts.reduce(
      (sum, count) => sum + count,
      0,
    ),
    skippedRows: skipLog.getEntries(),
  };
}
