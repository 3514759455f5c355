import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { crc32 } from "node:zlib";

import { type Entry, openPromise, type ZipFile } from "yauzl";

import { FeedError } from "./FeedError";
import { checkSize, type FeedLimits } from "./feedLimits";

const MAX_ENTRY_COUNT = 1000;
const READ_CHUNK_BYTES = 1 << 18;
const MARKER_FILE_NAME = "stop_times.txt";

interface FeedFile {
  sizeBytes: number;
  readChunks(): AsyncIterable<Buffer>;
}

export interface FeedSource {
  /** By lower-case file name. */
  files: Map<string, FeedFile>;
  close(): void;
}

async function openDirectory(directory: string): Promise<FeedSource> {
  const files = new Map<string, FeedFile>();
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    if (/\.txt$/i.test(fileName)) {
      files.set(fileName.toLowerCase(), {
        sizeBytes: (await stat(filePath)).size,
        readChunks: () =>
          createReadStream(filePath, { highWaterMark: READ_CHUNK_BYTES }),
      });
    }
  }
  return { files, close: () => undefined };
}

/** yauzl enforces the entry's declared size, but does not verify its checksum. */
async function* readEntry(archive: ZipFile, entry: Entry) {
  const location = { fileName: entry.fileName };
  let checksum = 0;
  try {
    for await (const chunk of await archive.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk as Buffer;
    }
  } catch (error) {
    const reason = (error as Error).message;
    throw new FeedError(`the zip entry is unreadable: ${reason}`, location);
  }
  if (checksum !== entry.crc32) {
    throw new FeedError("the zip entry fails its CRC-32 check", location);
  }
}

/** The `.txt` entries in the one directory of the archive that holds a feed. */
async function listFeedEntries(archive: ZipFile): Promise<Entry[]> {
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw new FeedError(
      `the archive has ${archive.entryCount} entries; the limit is ${MAX_ENTRY_COUNT}`,
    );
  }
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) {
    entries.push(entry);
  }
  const directories = entries
    .map(({ fileName }) => path.posix.parse(fileName))
    .filter(({ base }) => base.toLowerCase() === MARKER_FILE_NAME)
    .map(({ dir }) => dir);
  if (directories.length === 0) {
    throw new FeedError("the required file is missing", {
      fileName: MARKER_FILE_NAME,
    });
  }
  if (directories.length > 1 && !directories.includes("")) {
    throw new FeedError(
      `the archive holds several feeds: ${directories.join(", ")}`,
    );
  }
  const [feedDirectory] = directories.sort();
  return entries.filter(({ fileName }) => {
    const { dir, ext } = path.posix.parse(fileName);
    return dir === feedDirectory && ext.toLowerCase() === ".txt";
  });
}

async function openArchive(archivePath: string): Promise<FeedSource> {
  let openedArchive: ZipFile | undefined;
  try {
    const archive = await openPromise(archivePath, { autoClose: false });
    openedArchive = archive;
    const files = new Map<string, FeedFile>();
    for (const entry of await listFeedEntries(archive)) {
      files.set(path.posix.basename(entry.fileName).toLowerCase(), {
        sizeBytes: entry.uncompressedSize,
        readChunks: () => readEntry(archive, entry),
      });
    }
    return { files, close: () => archive.close() };
  } catch (error) {
    openedArchive?.close();
    throw error instanceof FeedError
      ? error
      : new FeedError(
          `the source is no readable zip archive: ${(error as Error).message}`,
        );
  }
}

/** Opens a zip archive or a directory. Sizes are checked before any content is read. */
export async function openFeed(
  sourcePath: string,
  limits: FeedLimits,
): Promise<FeedSource> {
  const stats = await stat(sourcePath).catch((error: Error) => {
    throw new FeedError(`the source is unreadable: ${error.message}`);
  });
  if (!stats.isDirectory()) {
    checkSize("the archive", stats.size, limits.maxArchiveBytes);
  }
  const source = stats.isDirectory()
    ? await openDirectory(sourcePath)
    : await openArchive(sourcePath);
  try {
    const feedBytes = [...source.files.values()].reduce(
      (sum, { sizeBytes }) => sum + sizeBytes,
      0,
    );
    checkSize("the uncompressed feed", feedBytes, limits.maxFeedBytes);
    return source;
  } catch (error) {
    source.close();
    throw error;
  }
}
