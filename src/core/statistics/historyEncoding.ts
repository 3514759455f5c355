import type { HistoryMonth } from "../../models/HistoryMonth";
import type { HistoryRecord } from "../../models/HistoryRecord";
import { groupBy } from "./groupBy";
import { getMonth } from "./months";

export function encodeMonth(records: HistoryRecord[]): HistoryMonth {
  const indexesByString = new Map<string, number>();

  function getStringIndex(text: string): number {
    const index = indexesByString.get(text) ?? indexesByString.size;
    indexesByString.set(text, index);
    return index;
  }

  const rows: HistoryMonth["rows"] = records.map((record) => [
    record.date,
    record.arriveAt,
    getStringIndex(record.appointmentId),
    getStringIndex(record.title),
    record.outcome,
    record.bufferMin,
    record.cancelReason,
    record.measurements.map(({ targetKey, durationSec }) => [
      getStringIndex(targetKey),
      durationSec,
    ]),
  ]);
  return { strings: [...indexesByString.keys()], rows };
}

/** By month. */
export function encodeHistory(
  records: HistoryRecord[],
): Record<string, HistoryMonth> {
  const recordsByMonth = groupBy(records, ({ date }) => getMonth(date));
  return Object.fromEntries(
    [...recordsByMonth].map(([month, group]) => [month, encodeMonth(group)]),
  );
}

/** Throws a `RangeError` for an invalid string index, or a date that is out of order or of `month`. */
export function decodeMonth(
  month: string,
  { strings, rows }: HistoryMonth,
): HistoryRecord[] {
  function getString(index: number): string {
    const text = strings[index];
    if (text === undefined) {
      throw new RangeError(`No string at index=${index} in month=${month}`);
    }
    return text;
  }

  return rows.map((row, rowIndex) => {
    const [
      date,
      arriveAt,
      appointmentIdIndex,
      titleIndex,
      outcome,
      bufferMin,
      cancelReason,
      measurements,
    ] = row;
    if (getMonth(date) !== month || date < (rows[rowIndex - 1]?.[0] ?? date)) {
      throw new RangeError(`Misplaced date=${date} in month=${month}`);
    }
    return {
      appointmentId: getString(appointmentIdIndex),
      date,
      arriveAt,
      title: getString(titleIndex),
      outcome,
      bufferMin,
      cancelReason,
      measurements: measurements.map(([keyIndex, durationSec]) => ({
        targetKey: getString(keyIndex),
        durationSec,
      })),
    };
  });
}
