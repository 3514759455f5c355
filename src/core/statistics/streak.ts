import { getWeekStart } from "../time/calendar";
import { type DaySummary, isSlip } from "./summarizeRecords";

const TOLERATED_SLIPS_PER_WEEK = 1;

/** The streak at the end of a day that counts. */
export interface StreakDay {
  date: string;
  weekStart: string;
  dayCount: number;
  /** Within the day's ISO week, up to and including the day. */
  weekOnTimeCount: number;
  weekSlipCount: number;
}

export interface Streak {
  currentDayCount: number;
  bestDayCount: number;
  /** In the ISO week of today: `exceeded` once a slip has ended the streak. */
  slipStatus: "available" | "used" | "exceeded";
}

/** Cancelled and unconfirmed days neither extend the streak nor end it. `days` must be sorted. */
export function listStreakDays(days: DaySummary[]): StreakDay[] {
  const streakDays: StreakDay[] = [];
  for (const { date, outcome } of days) {
    const isOnTime = outcome === "onTime";
    if (!isOnTime && !isSlip(outcome)) {
      continue;
    }
    const previous = streakDays.at(-1);
    const weekStart = getWeekStart(date);
    const week = previous?.weekStart === weekStart ? previous : undefined;
    const weekSlipCount = (week?.weekSlipCount ?? 0) + Number(!isOnTime);
    const isBroken = !isOnTime && weekSlipCount > TOLERATED_SLIPS_PER_WEEK;
    streakDays.push({
      date,
      weekStart,
      dayCount: isBroken ? 0 : (previous?.dayCount ?? 0) + Number(isOnTime),
      weekOnTimeCount: (week?.weekOnTimeCount ?? 0) + Number(isOnTime),
      weekSlipCount,
    });
  }
  return streakDays;
}

function getSlipStatus(slipCount: number): Streak["slipStatus"] {
  if (slipCount < TOLERATED_SLIPS_PER_WEEK) {
    return "available";
  }
  return slipCount === TOLERATED_SLIPS_PER_WEEK ? "used" : "exceeded";
}

export function getStreak(streakDays: StreakDay[], today: string): Streak {
  const latest = streakDays.at(-1);
  return {
    currentDayCount: latest?.dayCount ?? 0,
    bestDayCount: streakDays.reduce(
      (best, { dayCount }) => Math.max(best, dayCount),
      0,
    ),
    slipStatus: getSlipStatus(
      latest?.weekStart === getWeekStart(today) ? latest.weekSlipCount : 0,
    ),
  };
}
