import type { AppContext } from "../../src/core/state/Reconciler";
import { encodeHistory } from "../../src/core/statistics/historyEncoding";
import { serializeHistory } from "../../src/core/statistics/historyStorage";
import { addCalendarDays, getWeekday } from "../../src/core/time/calendar";
import type { HistoryRecord } from "../../src/models/HistoryRecord";

/** A buffer in minutes, or an outcome that has none. */
export type ExampleResult = number | "missed" | "cancelled" | "unconfirmed";

/** A record of the school example. */
export function buildRecord(
  date: string,
  result: ExampleResult = 7,
  overrides: Partial<HistoryRecord> = {},
): HistoryRecord {
  const arrival =
    typeof result === "number"
      ? ({
          outcome: result < 0 ? "late" : "onTime",
          bufferMin: result,
        } as const)
      : { outcome: result, bufferMin: null };
  return {
    appointmentId: "lessons",
    date,
    arriveAt: "07:30",
    title: "Schule",
    cancelReason: result === "cancelled" ? "sick" : null,
    measurements: [],
    ...arrival,
    ...overrides,
  };
}

/** One record per weekday, of which the last is on or before `lastDate`. */
export function buildSchoolRecords(
  lastDate: string,
  results: ExampleResult[],
): HistoryRecord[] {
  const dates: string[] = [];
  for (
    let date = lastDate;
    dates.length < results.length;
    date = addCalendarDays(date, -1)
  ) {
    if (getWeekday(date) <= 5) {
      dates.unshift(date);
    }
  }
  return dates.map((date, index) => buildRecord(date, results[index]));
}

/** Gives the last records one measurement each. */
export function addMeasurements(
  records: HistoryRecord[],
  targetKey: string,
  durationsMin: number[],
): HistoryRecord[] {
  return records.map((record, index) => {
    const durationMin =
      durationsMin[index - records.length + durationsMin.length];
    if (durationMin === undefined) {
      return record;
    }
    const measurement = { targetKey, durationSec: durationMin * 60 };
    return { ...record, measurements: [...record.measurements, measurement] };
  });
}

/** Stores `records` as the whole history. */
export function saveHistory(
  { dispatcher }: AppContext,
  records: HistoryRecord[],
): Promise<void> {
  const history = encodeHistory(records);
  const progress = {
    ...dispatcher.getState().progress,
    archivedMonths: Object.keys(history),
  };
  return dispatcher.dispatch(
    { type: "stateReplaced", changes: { progress } },
    serializeHistory(history),
  );
}
