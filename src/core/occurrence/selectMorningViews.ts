import type { AppState } from "../../models/AppState";
import type { OccurrenceWithPlan } from "../../models/Occurrence";
import { HOUR_MS } from "../time/units";
import { getDueAlarm } from "./alarms/alarmSelectors";
import { isTestAlarmDue } from "./alarms/testAlarm";
import { hasPlan, isArrivalUnconfirmed } from "./occurrenceSelectors";

/** An outcome that is older than this no longer opens by itself. */
const OUTCOME_DISPLAY_MS = 2 * HOUR_MS;

/** In order of priority. */
const VIEW_KINDS = [
  "leaveAlarm",
  "wakeAlarm",
  "testAlarm",
  "trip",
  "steps",
  "outcome",
] as const;

export interface MorningView {
  kind: (typeof VIEW_KINDS)[number];
  /** Empty for the test alarm. */
  occurrenceId: string;
}

export function isAlarmView({ kind }: MorningView): boolean {
  return kind === "leaveAlarm" || kind === "wakeAlarm" || kind === "testAlarm";
}

function getViewKind(
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): MorningView["kind"] | null {
  switch (occurrence.status) {
    case "planned":
    case "waking":
    case "ringing": {
      // The stored status lags behind the clock when a write fails, and the alarm rings regardless.
      const alarm =
        nowMs >= occurrence.plan.wakeAtMs
          ? getDueAlarm(occurrence, nowMs)
          : null;
      if (alarm) {
        return alarm.name === "leave" ? "leaveAlarm" : "wakeAlarm";
      }
      return occurrence.status === "planned" ? null : "steps";
    }
    case "underway":
      return "trip";
    case "skippedHoliday":
      return null;
    default: {
      const isNews =
        !occurrence.isOutcomeAcknowledged && !isArrivalUnconfirmed(occurrence);
      return isNews && nowMs < occurrence.arriveByMs + OUTCOME_DISPLAY_MS
        ? "outcome"
        : null;
    }
  }
}

/** The full-screen views that the state calls for, the most urgent first. */
export function selectMorningViews(
  { occurrences, morning }: AppState,
  nowMs: number,
): MorningView[] {
  const views: MorningView[] = isTestAlarmDue(morning.testAlarm, nowMs)
    ? [{ kind: "testAlarm", occurrenceId: "" }]
    : [];
  for (const occurrence of occurrences) {
    const kind = hasPlan(occurrence) && getViewKind(occurrence, nowMs);
    if (kind) {
      views.push({ kind, occurrenceId: occurrence.id });
    }
  }
  return views.sort(
    (first, second) =>
      VIEW_KINDS.indexOf(first.kind) - VIEW_KINDS.indexOf(second.kind),
  );
}
