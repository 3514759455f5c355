import type { CantGoRequest, Notice } from "@startklar/api-schema/account";
import type { TFunction } from "i18next";

import type { AccountState } from "../../models/AccountState";
import { formatDate } from "../i18n/format";
import { getBerlinDate, getBerlinTime } from "../time/berlinTime";
import { addCalendarDays } from "../time/calendar";
import { findMember, getOccurrenceDate } from "./accountSelectors";

// Texts that both a notification and the family tab show.

export function getMemberName(
  t: TFunction,
  account: AccountState,
  memberId: string | null,
): string {
  return findMember(account, memberId)?.displayName ?? t("family.formerMember");
}

/** "Mama", "Mama und Papa" or "Mama, Papa und Oma" */
export function formatNames(t: TFunction, names: string[]): string {
  return names.length < 2
    ? names.join("")
    : t("family.nameList", {
        first: names.slice(0, -1).join(", "),
        last: names.at(-1),
      });
}

export function describeNotice(
  t: TFunction,
  account: AccountState,
  notice: Notice,
): { title: string; body: string } {
  const reportedAtMs = Date.parse(notice.reportedAt);
  const reportDate = getBerlinDate(reportedAtMs);
  const isSameDay = reportDate === getBerlinDate(Date.parse(notice.createdAt));
  const time = getBerlinTime(reportedAtMs);
  const values = {
    name: getMemberName(t, account, notice.memberId),
    time: isSameDay ? time : `${formatDate(t, reportDate)}, ${time}`,
    title: notice.title ?? t("familyNotice.unknownTitle"),
  };
  return {
    title: t(`familyNotice.${notice.kind}.title`, values),
    body: t(`familyNotice.${notice.kind}.body`, values),
  };
}

/** "Jonas kann heute nicht" */
export function describeCantGoRequest(
  t: TFunction,
  account: AccountState,
  { childId, occurrenceId }: CantGoRequest,
  today: string,
): string {
  const name = getMemberName(t, account, childId);
  const date = getOccurrenceDate(occurrenceId);
  if (date === today) {
    return t("cantGoRequest.today", { name });
  }
  return date === addCalendarDays(today, 1)
    ? t("cantGoRequest.tomorrow", { name })
    : t("cantGoRequest.onDate", { name, date: formatDate(t, date) });
}
