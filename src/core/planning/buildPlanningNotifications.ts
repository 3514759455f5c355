import type { i18n as I18n } from "i18next";

import type { AppState } from "../../models/AppState";
import type { Occurrence } from "../../models/Occurrence";
import type { Silence } from "../../models/Plan";
import type { ScheduledNotification } from "../platform/alarmInterfaces";
import { toBerlinInstant } from "../time/berlinTime";
import { addCalendarDays } from "../time/calendar";
import { formatSilence, getPlanLink } from "./planTexts";

const ANNOUNCEMENT_TIME = "19:00";

const announcements = new WeakMap<
  Occurrence,
  { language: string; notification: ScheduledNotification }
>();

function getAnnouncement(
  occurrence: Occurrence,
  silence: Silence,
  i18n: I18n,
): ScheduledNotification {
  const { t, language } = i18n;
  const cached = announcements.get(occurrence);
  if (cached?.language === language) {
    return cached.notification;
  }
  const link = getPlanLink(occurrence.id);
  const notification: ScheduledNotification = {
    id: `silence/${occurrence.id}`,
    channel: "notice",
    atMs: toBerlinInstant(
      addCalendarDays(occurrence.date, -1),
      ANNOUNCEMENT_TIME,
    ),
    title: t("silence.title", { date: t("format.tomorrow") }),
    body: t("silence.message", {
      reason: formatSilence(i18n, silence),
      title: occurrence.title,
    }),
    link,
    action: { label: t("silence.ringAnyway"), link: `${link}?action=ring` },
  };
  announcements.set(occurrence, { language, notification });
  return notification;
}

/** Announces each silent date on the evening before; of school holidays and pauses, only the first. */
export function buildPlanningNotifications(
  state: AppState,
  i18n: I18n,
  nowMs: number,
): ScheduledNotification[] {
  const notifications: ScheduledNotification[] = [];
  const idsInSilentPeriod = new Set<string>();
  for (const occurrence of state.occurrences) {
    const { appointmentId, arriveByMs, silence } = occurrence;
    if (!silence) {
      idsInSilentPeriod.delete(appointmentId);
      continue;
    }
    if (
      arriveByMs > nowMs &&
      silence.reason !== "plusRequired" &&
      !idsInSilentPeriod.has(appointmentId)
    ) {
      notifications.push(getAnnouncement(occurrence, silence, i18n));
    }
    if (silence.reason === "schoolHoliday" || silence.reason === "paused") {
      idsInSilentPeriod.add(appointmentId);
    }
  }
  return notifications;
}
