import type { HistoryRecord } from "../../models/HistoryRecord";
import { type BadgeCode, badgeCodeSchema } from "../../models/ProgressState";
import { RELAXED_BUFFER_MIN } from "../planning/planFormulas";
import { getWeekStart } from "../time/calendar";
import type { StreakDay } from "./streak";

type Metric = "trips" | "relaxedTrips" | "streakDays" | "weekDays";

const BADGE_RULES: Record<BadgeCode, { metric: Metric; goal: number }> = {
  firstTrip: { metric: "trips", goal: 1 },
  fullWeek: { metric: "weekDays", goal: 5 },
  trips10: { metric: "trips", goal: 10 },
  relaxedTrips10: { metric: "relaxedTrips", goal: 10 },
  streak10: { metric: "streakDays", goal: 10 },
  streak30: { metric: "streakDays", goal: 30 },
  trips50: { metric: "trips", goal: 50 },
  trips100: { metric: "trips", goal: 100 },
};

export interface Badge {
  code: BadgeCode;
  goal: number;
  /** From 0 to `goal`. */
  progress: number;
  /** Null while it is locked. */
  earnedDate: string | null;
}

interface MetricSeries {
  currentValue: number;
  /** The first date on which the metric had `value`. */
  findDate(value: number): string | undefined;
}

function countRecords(records: HistoryRecord[]): MetricSeries {
  return {
    currentValue: records.length,
    findDate: (value) => records[value - 1]?.date,
  };
}

function followStreakDays(
  streakDays: StreakDay[],
  field: "dayCount" | "weekOnTimeCount",
  currentDay: StreakDay | undefined,
): MetricSeries {
  return {
    currentValue: currentDay?.[field] ?? 0,
    findDate: (value) => streakDays.find((day) => day[field] >= value)?.date,
  };
}

/** `streakDays` must hold no day whose outcome can still get worse, or a badge could be lost again. */
export function listBadges(
  records: HistoryRecord[],
  streakDays: StreakDay[],
  today: string,
): Badge[] {
  const trips = records.filter(
    ({ outcome }) => outcome !== "missed" && outcome !== "cancelled",
  );
  const latest = streakDays.at(-1);
  const series: Record<Metric, MetricSeries> = {
    trips: countRecords(trips),
    relaxedTrips: countRecords(
      trips.filter(({ bufferMin }) => (bufferMin ?? 0) >= RELAXED_BUFFER_MIN),
    ),
    streakDays: followStreakDays(streakDays, "dayCount", latest),
    weekDays: followStreakDays(
      streakDays,
      "weekOnTimeCount",
      latest?.weekStart === getWeekStart(today) ? latest : undefined,
    ),
  };
  return badgeCodeSchema.options.map((code) => {
    const { metric, goal } = BADGE_RULES[code];
    const earnedDate = series[metric].findDate(goal) ?? null;
    const progress = earnedDate ? goal : series[metric].currentValue;
    return { code, goal, progress, earnedDate };
  });
}
