import {
  type HistoryMonth,
  historyMonthSchema,
} from "../../models/HistoryMonth";
import type { HistoryRecord } from "../../models/HistoryRecord";
import type { KeyValueStorage } from "../platform/systemInterfaces";
import { createSerializer } from "../state/createSerializer";
import type { StorageEntries } from "../storage/stateStorage";
import { decodeMonth } from "./historyEncoding";

const KEY_PREFIX = "history/";

export interface History {
  /** In chronological order. */
  records: HistoryRecord[];
  /** Their entries are left as they are. */
  damagedMonths: string[];
}

/** Keeps archiving, export, import and deletion on one storage from interleaving. */
export const runWithHistoryLock = createSerializer();

function parseMonth(month: string, json: string): HistoryRecord[] | null {
  try {
    return decodeMonth(month, historyMonthSchema.parse(JSON.parse(json)));
  } catch {
    return null;
  }
}

/** `months` must be sorted. Rejects if the storage does. */
export async function readHistory(
  storage: KeyValueStorage,
  months: string[],
): Promise<History> {
  const entries = await storage.readEntries(
    months.map((month) => KEY_PREFIX + month),
  );
  const parsedMonths = months.map((month) =>
    parseMonth(month, entries[KEY_PREFIX + month] ?? ""),
  );
  return {
    records: parsedMonths.flatMap((records) => records ?? []),
    damagedMonths: months.filter((_, index) => parsedMonths[index] === null),
  };
}

/** Null deletes a month. */
export function serializeHistory(
  historyByMonth: Record<string, HistoryMonth | null>,
): StorageEntries {
  return Object.fromEntries(
    Object.entries(historyByMonth).map(([month, historyMonth]) => [
      KEY_PREFIX + month,
      historyMonth && JSON.stringify(historyMonth),
    ]),
  );
}
