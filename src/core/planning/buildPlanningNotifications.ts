import type { i18n as I18n } from "i18next";

import type { AppState } from "../../models/AppState";
import type { Occurrence } from "../../models/Occurrence";
import type { ScheduledNotification } from "../platform/alarmInterfaces";
import { memoizeByLanguage } from "../state/memoizeByLanguage";
import { toBerlinInstant } from "../time/berlinTime";
import { addCalendarDays } from "../time/calendar";
import { formatSilence, getPlanLink } from "./planTexts";

const ANNOUNCEMENT_TIME = "19:00";

const getAnnouncements = memoizeByLanguage(
  (i18n, { id, date, silence, title }: Occurrence): ScheduledNotification[] => {
    if (!silence || silence.reason === "plusRequired") {
      return [];
    }
    const { t } = i18n;
    const link = getPlanLink(id);
    return [
      {
        id: `silence/${id}`,
        channel: "notice",
        atMs: toBerlinInstant(addCalendarDays(date, -1), ANNOUNCEMENT_TIME),
        title: t("silence.title", { date: t("format.tomorrow") }),
        body: t("silence.message", {
          reason: formatSilence(i18n, silence),
          title,
        }),
        link,
        action: { label: t("silence.ringAnyway"), link: `${link}?action=ring` },
      },
    ];
  },
);

/** Announces each silent date on the evening before; of school holidays and pauses, only the first. */
export function buildPlanningNotifications(
  state: AppState,
  i18n: I18n,
): ScheduledNotification[] {
  const notifications: ScheduledNotification[] = [];
  const idsInSilentPeriod = new Set<string>();
  for (const occurrence of state.occurrences) {
    const { appointmentId, silence } = occurrence;
    if (!silence) {
      idsInSilentPeriod.delete(appointmentId);
    } else if (!idsInSilentPeriod.has(appointmentId)) {
      notifications.push(...getAnnouncements(i18n, occurrence));
      if (silence.reason === "schoolHoliday" || silence.reason === "paused") {
        idsInSilentPeriod.add(appointmentId);
      }
    }
  }
  return notifications;
}
