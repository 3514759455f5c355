import type { i18n as I18n } from "i18next";

import type { AppState } from "../../models/AppState";
import { formatDate } from "../i18n/format";
import type { ScheduledNotification } from "../platform/alarmInterfaces";
import { getBerlinDate, toBerlinInstant } from "../time/berlinTime";
import { addCalendarDays } from "../time/calendar";
import {
  getPlusEndingKind,
  getPlusEndMs,
  PLUS_NOTICE_LEAD_DAY_COUNT,
} from "./plusEnding";

const NOTICE_TIME = "18:00";

/** Announces the end of Plus, and to the payer the end of a trial that turns into a subscription. */
export function buildAccountNotifications(
  { account, appointments }: AppState,
  { t }: I18n,
  nowMs: number,
): ScheduledNotification[] {
  const { snapshot } = account;
  const isEnding = getPlusEndMs(account, nowMs) !== null;
  const isTrial = snapshot?.subscription?.status === "trial";
  if (!snapshot?.plus || !(isEnding || isTrial)) {
    return [];
  }
  const endDate = getBerlinDate(Date.parse(snapshot.plus.plusUntil));
  const kind = isEnding
    ? getPlusEndingKind({ account, appointments })
    : "trial";
  // The second notice also reaches someone who cancels after the time of the first.
  const leadDayCounts = isEnding
    ? [PLUS_NOTICE_LEAD_DAY_COUNT, 1]
    : [PLUS_NOTICE_LEAD_DAY_COUNT];
  return leadDayCounts.map((leadDayCount) => ({
    id: `plusEnding:${leadDayCount}`,
    channel: "notice",
    atMs: toBerlinInstant(addCalendarDays(endDate, -leadDayCount), NOTICE_TIME),
    title: t(isEnding ? "plusEnding.title" : "plusEnding.trialTitle", {
      date: formatDate(t, endDate),
    }),
    body: t(`plusEnding.message.${kind}`),
    link:
      kind === "choose"
        ? "startklar://free-appointment"
        : "startklar://account",
  }));
}
