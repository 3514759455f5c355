import { z } from "zod";

import { appointmentSchema } from "../../models/Appointment";
import { historyMonthSchema, monthSchema } from "../../models/HistoryMonth";
import { placeSchema } from "../../models/Place";
import { dateSchema } from "../../models/primitives";
import { progressStateSchema } from "../../models/ProgressState";
import { settingsSchema } from "../../models/Settings";

export const BACKUP_FORMAT = "startklar-backup";

/** What every version of the file starts with. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.number().int().positive(),
});

/** The user's own data: nothing about the account, the family or the device. */
export const backupSchema = backupHeaderSchema.extend({
  exportDate: dateSchema,
  settings: settingsSchema.omit({ isOnboardingComplete: true }),
  places: z.array(placeSchema),
  appointments: z.array(
    appointmentSchema.omit({ shareWith: true, shareMode: true }),
  ),
  freeAppointmentId: z.string().nullable(),
  progress: progressStateSchema.omit({ archivedMonths: true }),
  history: z.record(monthSchema, historyMonthSchema),
});
export type Backup = z.infer<typeof backupSchema>;

/** The file cannot be imported. Nothing has changed. */
export class InvalidBackupError extends Error {
  constructor(
    readonly reason: "foreign" | "damaged" | "newerVersion" | "tooLarge",
    message: string,
  ) {
    super(message);
    this.name = "InvalidBackupError";
  }
}
