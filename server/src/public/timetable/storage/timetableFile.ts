import { createHash, randomUUID } from "node:crypto";
import { type FileHandle, open, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { crc32 } from "node:zlib";

import {
  ARRAY_TYPES,
  type ArrayName,
  FORMAT_VERSION,
  type TimetableArrays,
  type TimetableData,
  type TimetableMetadata,
} from "./TimetableData";

/**
 * Layout: the magic bytes; the format version, the header's length and its CRC-32 as 32-bit
 * integers; the header as JSON; the arrays in the order of `ARRAY_TYPES`. All is little-endian.
 */
const MAGIC = "STKLARTT";
const VERSION_POSITION = 8;
const HEADER_LENGTH_POSITION = 12;
const HEADER_CHECKSUM_POSITION = 16;
const PREAMBLE_BYTES = 20;
const MAX_HEADER_BYTES = 1 << 24;
const FEED_VERSION_LENGTH = 12;
const ARRAY_NAMES = Object.keys(ARRAY_TYPES) as ArrayName[];

interface FileHeader {
  feedVersion: string;
  metadata: TimetableMetadata;
  sections: { length: number; checksum: number }[];
}

/** The timetable file is absent, damaged or of another format version. */
export class TimetableFileError extends Error {
  constructor(filePath: string, reason: string) {
    super(`${filePath} ${reason}; run timetable:import to create it`);
    this.name = "TimetableFileError";
  }
}

export function getTimetablePath(directory: string): string {
  return path.join(directory, "timetable.bin");
}

function getBytes(array: ArrayBufferView): Uint8Array {
  return new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
}

/** A hash of the content, so that replicas that import the same feed agree on trip IDs. */
export function computeFeedVersion(
  metadata: TimetableMetadata,
  arrays: TimetableArrays,
): string {
  const hash = createHash("sha256").update(JSON.stringify(metadata));
  ARRAY_NAMES.forEach((name) => hash.update(getBytes(arrays[name])));
  return hash.digest("hex").slice(0, FEED_VERSION_LENGTH);
}

/** Replaces the file by a rename, so that a reader sees the old or the new one, never a part. */
export async function writeTimetableFile(
  directory: string,
  { feedVersion, metadata, arrays }: TimetableData,
): Promise<void> {
  const sections = ARRAY_NAMES.map((name) => ({
    length: arrays[name].length,
    checksum: getChecksum(arrays[name]),
  }));
  const header: FileHeader = { feedVersion, metadata, sections };
  const headerBytes = Buffer.from(JSON.stringify(header));
  const preamble = Buffer.alloc(PREAMBLE_BYTES);
  preamble.write(MAGIC);
  preamble.writeUInt32LE(FORMAT_VERSION, VERSION_POSITION);
  preamble.writeUInt32LE(headerBytes.length, HEADER_LENGTH_POSITION);
  preamble.writeUInt32LE(getChecksum(headerBytes), HEADER_CHECKSUM_POSITION);

  const filePath = getTimetablePath(directory);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  const body = ARRAY_NAMES.map((name) => getBytes(arrays[name]));
  try {
    await writeFile(temporaryPath, [preamble, headerBytes, ...body], {
      flush: true,
    });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

function getChecksum(array: ArrayBufferView): number {
  return array.byteLength === 0 ? 0 : crc32(getBytes(array));
}

async function readContent(
  file: FileHandle,
  filePath: string,
): Promise<TimetableData> {
  async function readSection(target: ArrayBufferView, checksum: number) {
    const { bytesRead } = await file.read(getBytes(target));
    if (bytesRead < target.byteLength || getChecksum(target) !== checksum) {
      throw new TimetableFileError(filePath, "is truncated or damaged");
    }
  }

  const { buffer: preamble } = await file.read(Buffer.alloc(PREAMBLE_BYTES));
  const headerLength = preamble.readUInt32LE(HEADER_LENGTH_POSITION);
  if (
    preamble.toString("latin1", 0, MAGIC.length) !== MAGIC ||
    headerLength > MAX_HEADER_BYTES
  ) {
    throw new TimetableFileError(filePath, "is no timetable file");
  }
  const version = preamble.readUInt32LE(VERSION_POSITION);
  if (version !== FORMAT_VERSION) {
    throw new TimetableFileError(
      filePath,
      `has format version ${version}, expected ${FORMAT_VERSION}`,
    );
  }
  const headerBytes = Buffer.alloc(headerLength);
  await readSection(
    headerBytes,
    preamble.readUInt32LE(HEADER_CHECKSUM_POSITION),
  );
  const header: FileHeader = JSON.parse(headerBytes.toString());

  const entries: [ArrayName, ArrayBufferView][] = [];
  for (const [index, name] of ARRAY_NAMES.entries()) {
    const { length, checksum } = header.sections[index];
    const array = new ARRAY_TYPES[name](length);
    await readSection(array, checksum);
    entries.push([name, array]);
  }
  const arrays = Object.fromEntries(entries) as TimetableArrays;
  return { feedVersion: header.feedVersion, metadata: header.metadata, arrays };
}

export async function readTimetableFile(
  directory: string,
): Promise<TimetableData> {
  const filePath = getTimetablePath(directory);
  const file = await open(filePath).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT"
      ? new TimetableFileError(filePath, "does not exist")
      : error;
  });
  try {
    return await readContent(file, filePath);
  } finally {
    await file.close();
  }
}
