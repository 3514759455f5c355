import type { HistoryRecord, Outcome } from "../../models/HistoryRecord";
import { groupBy } from "./groupBy";

/** A day has the first of these that one of its records has. */
const OUTCOME_PRECEDENCE: Outcome[] = [
  "missed",
  "late",
  "onTime",
  "unconfirmed",
  "cancelled",
];

export interface DaySummary {
  date: string;
  outcome: Outcome;
  /** The smallest of the day; null without an arrival time. */
  bufferMin: number | null;
  records: HistoryRecord[];
}

export interface PeriodSummary {
  counts: Record<Outcome, number>;
  /** Of the on-time, late and missed occurrences; null without any. */
  onTimePercent: number | null;
}

export function isSlip(outcome: Outcome): boolean {
  return outcome === "late" || outcome === "missed";
}

function summarizeDay(date: string, records: HistoryRecord[]): DaySummary {
  const outcomes = records.map(({ outcome }) => outcome);
  const buffersMin = records.flatMap(({ bufferMin }) => bufferMin ?? []);
  return {
    date,
    outcome:
      OUTCOME_PRECEDENCE.find((outcome) => outcomes.includes(outcome)) ??
      "cancelled",
    bufferMin: buffersMin.length > 0 ? Math.min(...buffersMin) : null,
    records,
  };
}

/** One summary per date that has a record, in the order of `records`. */
export function summarizeDays(records: HistoryRecord[]): DaySummary[] {
  return [...groupBy(records, ({ date }) => date)].map(([date, group]) =>
    summarizeDay(date, group),
  );
}

export function summarizePeriod(days: DaySummary[]): PeriodSummary {
  const counts = {
    onTime: 0,
    late: 0,
    missed: 0,
    unconfirmed: 0,
    cancelled: 0,
  };
  for (const { records } of days) {
    for (const { outcome } of records) {
      counts[outcome] += 1;
    }
  }
  const countedTotal = counts.onTime + counts.late + counts.missed;
  return {
    counts,
    // Rounded down, so that 100 means every one.
    onTimePercent:
      countedTotal > 0
        ? Math.floor((100 * counts.onTime) / countedTotal)
        : null,
  };
}
