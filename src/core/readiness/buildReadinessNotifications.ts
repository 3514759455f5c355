import type { i18n as I18n } from "i18next";

import type { AppState } from "../../models/AppState";
import type { ScheduledNotification } from "../platform/alarmInterfaces";
import { getBerlinTime, toBerlinInstant } from "../time/berlinTime";
import { addCalendarDays } from "../time/calendar";
import { MINUTE_MS } from "../time/units";
import { checkAlarmReadiness, findRingingProblem } from "./checkAlarmReadiness";
import { listUpcomingAlarms, type UpcomingAlarm } from "./readinessSelectors";

const EVENING_TIME = "19:30";
/** The device is read this long before the notification, which is then rewritten. */
const READING_LEAD_MS = 5 * MINUTE_MS;

/** The next evening before a day with a wake alarm. Each background run finds the one after. */
function findNextEvening(
  state: AppState,
  nowMs: number,
): (UpcomingAlarm & { eveningMs: number }) | undefined {
  return listUpcomingAlarms(state)
    .filter(({ occurrence }) => occurrence.wakeMode === "alarm")
    .map((alarm) => ({
      ...alarm,
      eveningMs: toBerlinInstant(
        addCalendarDays(alarm.occurrence.date, -1),
        EVENING_TIME,
      ),
    }))
    .find(({ eveningMs }) => eveningMs > nowMs);
}

/** The instants at which the background task must run for the evening notification. */
export function getReadinessCheckInstants(
  state: AppState,
  nowMs: number,
): number[] {
  const evening = findNextEvening(state, nowMs);
  return evening ? [evening.eveningMs - READING_LEAD_MS] : [];
}

export function buildReadinessNotifications(
  state: AppState,
  { t }: I18n,
  nowMs: number,
): ScheduledNotification[] {
  const evening = findNextEvening(state, nowMs);
  if (!evening) {
    return [];
  }
  const { eveningMs, occurrence, startAtMs } = evening;
  const notification = {
    id: `readiness/${occurrence.date}`,
    atMs: eveningMs,
    link: "startklar://readiness",
  };
  const problem = findRingingProblem(
    checkAlarmReadiness(state, occurrence, eveningMs),
  );
  if (problem) {
    const title = t(`readiness.checks.${problem}.problem`);
    return [
      {
        ...notification,
        channel: "reminder",
        title,
        body: t(`readiness.checks.${problem}.advice`),
      },
    ];
  }
  if (!state.device.announcesReadiness) {
    return [];
  }
  const body = t("readiness.eveningSummary", {
    title: occurrence.title,
    wakeTime: getBerlinTime(startAtMs),
    leaveTime: getBerlinTime(occurrence.plan.leaveAtMs),
  });
  return [
    { ...notification, channel: "notice", title: t("readiness.ready"), body },
  ];
}
