import type { i18n as I18n, TFunction } from "i18next";

import type { Silence } from "../../models/Plan";
import type { PlanNotice } from "../../models/PlanningState";
import { formatHolidayName } from "../holidays/publicHolidays";
import { formatDuration, formatRelativeDate } from "../i18n/format";
import { getBerlinTime } from "../time/berlinTime";
import { MINUTE_MS } from "../time/units";
import { getLeaveShiftMs } from "./planNotices";

// Texts that both a notification and a screen show.

export function getPlanLink(occurrenceId: string): string {
  return `startklar://plan/${encodeURIComponent(occurrenceId)}`;
}

/** The holiday's name, or else the kind of silence. */
export function formatSilence(
  { t, language }: I18n,
  { reason, holidayName }: Silence,
): string {
  return holidayName
    ? formatHolidayName(holidayName, language)
    : t(`silence.reason.${reason}`);
}

function formatNoticeTitle(
  t: TFunction,
  notice: PlanNotice,
  title: string,
): string {
  const shiftMin = Math.round(getLeaveShiftMs(notice) / MINUTE_MS);
  if (shiftMin === 0) {
    return t("planNotice.sameTime", { title });
  }
  const duration = formatDuration(t, Math.abs(shiftMin));
  return t(shiftMin < 0 ? "planNotice.earlier" : "planNotice.later", {
    title,
    duration,
  });
}

/** What moved on the first notice's date, why, and on how many more dates. */
export function formatNotices(
  t: TFunction,
  [notice, ...otherNotices]: [PlanNotice, ...PlanNotice[]],
  appointmentTitle: string,
  today: string,
): { title: string; body: string } {
  const { previous, current } = notice;
  const formatMove = (
    key: "wakeMoved" | "leaveMoved",
    previousMs: number,
    currentMs: number,
  ) =>
    previousMs === currentMs
      ? []
      : [
          t(`planNotice.${key}`, {
            time: getBerlinTime(currentMs),
            previousTime: getBerlinTime(previousMs),
          }),
        ];
  const moves = [
    ...formatMove("wakeMoved", previous.wakeAtMs, current.wakeAtMs),
    ...formatMove("leaveMoved", previous.leaveAtMs, current.leaveAtMs),
  ];
  const date = formatRelativeDate(t, notice.date, today);
  const reason = t(`planNotice.reason.${notice.reason}`);
  const sentences = [
    moves.length > 0
      ? `${reason} ${date}: ${moves.join(", ")}.`
      : `${date}: ${reason}`,
    ...(otherNotices.length > 0
      ? [t("planNotice.moreDays", { count: otherNotices.length })]
      : []),
  ];
  return {
    title: formatNoticeTitle(t, notice, appointmentTitle),
    body: sentences.join(" "),
  };
}
