import type { HistoryRecord } from "../../models/HistoryRecord";
import type { Occurrence } from "../../models/Occurrence";
import { hasPlan, isFinished } from "../occurrence/occurrenceSelectors";
import { addCalendarDays } from "../time/calendar";
import { mergeOccurrences } from "./historyRecords";
import { type Badge, listBadges } from "./listBadges";
import { getStreak, listStreakDays, type Streak } from "./streak";
import { type DaySummary, summarizeDays } from "./summarizeRecords";

/** What the statistics show without Plus, today included. */
export const RECENT_DAY_COUNT = 7;

export interface Statistics {
  /** Up to today, in chronological order like `days`. */
  records: HistoryRecord[];
  days: DaySummary[];
  recentDays: DaySummary[];
  streak: Streak;
  badges: Badge[];
}

export function getFirstRecentDate(today: string): string {
  return addCalendarDays(today, 1 - RECENT_DAY_COUNT);
}

export function deriveStatistics(
  archivedRecords: HistoryRecord[],
  occurrences: Occurrence[],
  today: string,
): Statistics {
  const records = mergeOccurrences(archivedRecords, occurrences).filter(
    ({ date }) => date <= today,
  );
  const days = summarizeDays(records);
  const streakDays = listStreakDays(days);
  const isTodayOpen = occurrences.some(
    (occurrence) =>
      occurrence.date === today &&
      hasPlan(occurrence) &&
      !isFinished(occurrence),
  );
  const closedStreakDays = isTodayOpen
    ? streakDays.filter(({ date }) => date !== today)
    : streakDays;
  const firstRecentDate = getFirstRecentDate(today);
  return {
    records,
    days,
    recentDays: days.filter(({ date }) => date >= firstRecentDate),
    streak: getStreak(streakDays, today),
    badges: listBadges(records, closedStreakDays, today),
  };
}
