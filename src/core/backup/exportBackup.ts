import type { AppContext } from "../state/Reconciler";
import { encodeHistory } from "../statistics/historyEncoding";
import { mergeOccurrences } from "../statistics/historyRecords";
import { readHistory, runWithHistoryLock } from "../statistics/historyStorage";
import { FORMAT_VERSION } from "../storage/stateStorage";
import { getBerlinDate } from "../time/berlinTime";
import { type Backup, BACKUP_FORMAT, backupSchema } from "./Backup";

interface BackupContent {
  backup: Backup;
  damagedMonths: string[];
}

async function collectBackup({
  dependencies: { clock, storage },
  dispatcher,
}: AppContext): Promise<BackupContent> {
  const state = dispatcher.getState();
  const { records, damagedMonths } = await readHistory(
    storage,
    state.progress.archivedMonths,
  );
  // Parsing removes every field that the schema does not list.
  const backup = backupSchema.parse({
    ...state,
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    exportDate: getBerlinDate(clock.getNowMs()),
    freeAppointmentId: state.planning.freeTier.appointmentId,
    history: encodeHistory(mergeOccurrences(records, state.occurrences)),
  });
  return { backup, damagedMonths };
}

/** Offers the file in the share sheet. Resolves to the months that had to be left out. */
export async function exportBackup(context: AppContext): Promise<string[]> {
  const { sharing, storage } = context.dependencies;
  const { backup, damagedMonths } = await runWithHistoryLock(storage, () =>
    collectBackup(context),
  );
  await sharing.shareJsonFile(
    `startklar-${backup.exportDate}.json`,
    JSON.stringify(backup),
  );
  return damagedMonths;
}
