import type { HistoryRecord, Outcome } from "../../models/HistoryRecord";
import type { Occurrence } from "../../models/Occurrence";
import { listMeasurements } from "../learning/learningTargets";
import { getOccurrenceId } from "../occurrence/occurrenceSelectors";
import { getBufferMin } from "../planning/planFormulas";
import { getBerlinTime } from "../time/berlinTime";

function getOutcome(occurrence: Occurrence): Outcome | null {
  const { status, arrivedAtMs, arriveByMs } = occurrence;
  if (status !== "arrived") {
    return status === "missed" || status === "cancelled" ? status : null;
  }
  if (arrivedAtMs === null) {
    return "unconfirmed";
  }
  return arrivedAtMs <= arriveByMs ? "onTime" : "late";
}

/** Null for an occurrence that is silent or not finished. */
function toHistoryRecord(occurrence: Occurrence): HistoryRecord | null {
  const { appointmentId, date, title, arriveByMs, arrivedAtMs } = occurrence;
  const outcome = getOutcome(occurrence);
  return (
    outcome && {
      appointmentId,
      date,
      arriveAt: getBerlinTime(arriveByMs),
      title,
      outcome,
      bufferMin:
        arrivedAtMs === null ? null : getBufferMin(arriveByMs, arrivedAtMs),
      cancelReason: occurrence.cancellation?.reason ?? null,
      measurements: listMeasurements(occurrence),
    }
  );
}

function compareRecords(first: HistoryRecord, second: HistoryRecord): number {
  const firstKey = first.date + first.arriveAt;
  const secondKey = second.date + second.arriveAt;
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/**
 * `records` with those of `occurrences`, in chronological order like both inputs. An occurrence
 * supersedes the record with its ID, which an import or a wrong clock may have left behind.
 */
export function mergeOccurrences(
  records: HistoryRecord[],
  occurrences: Occurrence[],
): HistoryRecord[] {
  const firstDate = occurrences[0]?.date;
  if (firstDate === undefined) {
    return records;
  }
  const olderRecords = records.filter(({ date }) => date < firstDate);
  const occurrenceIds = new Set(occurrences.map(({ id }) => id));
  const newerRecords = [
    ...records
      .slice(olderRecords.length)
      .filter((record) => !occurrenceIds.has(getOccurrenceId(record))),
    ...occurrences.flatMap((occurrence) => toHistoryRecord(occurrence) ?? []),
  ];
  return olderRecords.concat(newerRecords.sort(compareRecords));
}
