import { APPOINTMENT_DEFAULTS } from "../../models/Appointment";
import { listOriginPlaceIds } from "../planning/routes";
import type { PickedFile } from "../platform/interactionInterfaces";
import { decodeMonth } from "../statistics/historyEncoding";
import { FORMAT_VERSION } from "../storage/stateStorage";
import {
  type Backup,
  BACKUP_FORMAT,
  backupHeaderSchema,
  backupSchema,
  InvalidBackupError,
} from "./Backup";

export const MAX_BACKUP_MEGABYTES = 10;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
/** Every appointment is planned at every launch. */
export const MAX_APPOINTMENT_COUNT = 200;

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new InvalidBackupError(
      "tooLarge",
      `${name}=${value} exceeds ${limit}`,
    );
  }
}

function collectUniqueIds(name: string, items: { id: string }[]): Set<string> {
  const ids = new Set(items.map(({ id }) => id));
  if (ids.size < items.length) {
    throw new RangeError(`Duplicate ID in ${name}`);
  }
  return ids;
}

function assertValidReferences({
  places,
  appointments,
  history,
}: Backup): void {
  const placeIds = collectUniqueIds("places", places);
  collectUniqueIds("appointments", appointments);
  for (const appointment of appointments) {
    collectUniqueIds("steps", appointment.steps);
    const unknownId = [
      appointment.destinationPlaceId,
      ...listOriginPlaceIds({ ...APPOINTMENT_DEFAULTS, ...appointment }),
    ].find((placeId) => !placeIds.has(placeId));
    if (unknownId !== undefined) {
      throw new RangeError(`Unknown placeId=${unknownId}`);
    }
  }
  for (const [month, historyMonth] of Object.entries(history)) {
    decodeMonth(month, historyMonth);
  }
}

function parseBackup(text: string): Backup {
  // `trim` also removes a byte order mark.
  const json: unknown = JSON.parse(text.trim());
  const { formatVersion } = backupHeaderSchema.parse(json);
  if (formatVersion > FORMAT_VERSION) {
    throw new InvalidBackupError(
      "newerVersion",
      `formatVersion=${formatVersion} is newer than ${FORMAT_VERSION}`,
    );
  }
  const backup = backupSchema.parse(json);
  assertWithinLimit(
    "appointmentCount",
    backup.appointments.length,
    MAX_APPOINTMENT_COUNT,
  );
  assertValidReferences(backup);
  return backup;
}

/** Rejects with `InvalidBackupError`, or with the platform's error if the file cannot be read. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  assertWithinLimit("sizeBytes", file.sizeBytes ?? 0, MAX_BACKUP_BYTES);
  const text = await file.readText();
  assertWithinLimit("length", text.length, MAX_BACKUP_BYTES);
  try {
    return parseBackup(text);
  } catch (error) {
    if (error instanceof InvalidBackupError) {
      throw error;
    }
    // A truncated file still has its format name, which comes first.
    throw new InvalidBackupError(
      text.includes(`"${BACKUP_FORMAT}"`) ? "damaged" : "foreign",
      `Invalid backup: ${error}`,
    );
  }
}
