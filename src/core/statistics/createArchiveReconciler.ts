import type { Occurrence } from "../../models/Occurrence";
import { hasPlan, isFinished } from "../occurrence/occurrenceSelectors";
import type { AppContext, Reconciler } from "../state/Reconciler";
import { DAY_MS } from "../time/units";
import { encodeMonth } from "./historyEncoding";
import { mergeOccurrences } from "./historyRecords";
import {
  readHistory,
  runWithHistoryLock,
  serializeHistory,
} from "./historyStorage";
import { getMonth } from "./months";

/** Until then a late answer or confirmation can still change how an occurrence ended. */
const ARCHIVE_AGE_MS = 7 * DAY_MS;

/** Moves finished occurrences out of the state and into the history, one month per write. */
export function createArchiveReconciler({
  dependencies: { clock, deviceEvents, storage },
  dispatcher,
}: AppContext): Reconciler {
  /** Their occurrences stay in the state, since a write would destroy the entry. */
  const damagedMonths = new Set<string>();

  function listDueOccurrences(): Occurrence[] {
    const cutoffMs = clock.getNowMs() - ARCHIVE_AGE_MS;
    const { occurrences } = dispatcher.getState();
    const dueCount = occurrences.findIndex(
      ({ arriveByMs }) => arriveByMs >= cutoffMs,
    );
    return occurrences
      .slice(0, dueCount < 0 ? undefined : dueCount)
      .filter((occurrence) => isFinished(occurrence) || !hasPlan(occurrence));
  }

  async function archiveMonth(month: string): Promise<void> {
    const { archivedMonths } = dispatcher.getState().progress;
    const history = await readHistory(
      storage,
      archivedMonths.includes(month) ? [month] : [],
    );
    if (history.damagedMonths.length > 0) {
      damagedMonths.add(month);
      return;
    }
    const occurrences = listDueOccurrences().filter(
      ({ date }) => getMonth(date) === month,
    );
    if (occurrences.length > 0) {
      const records = mergeOccurrences(history.records, occurrences);
      await dispatcher.dispatch(
        { type: "occurrencesArchived", occurrences, month },
        serializeHistory({ [month]: encodeMonth(records) }),
      );
    }
  }

  return async (cause) => {
    if (cause === "refresh") {
      damagedMonths.clear();
    }
    const month = listDueOccurrences()
      .map(({ date }) => getMonth(date))
      .find((dueMonth) => !damagedMonths.has(dueMonth));
    // An unread native event can still turn a miss into an arrival or a cancellation.
    if (month && (await deviceEvents.readEvents()).length === 0) {
      await runWithHistoryLock(storage, () => archiveMonth(month));
    }
  };
}
