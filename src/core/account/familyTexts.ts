import {
  type CantGoRequest,
  getOccurrenceDate,
  type Notice,
  type PendingJoin,
} from "@startklar/api-schema/account";
import type { TFunction } from "i18next";

import type { AccountState } from "../../models/AccountState";
import { formatDate } from "../i18n/format";
import { getBerlinTime } from "../time/berlinTime";
import { addCalendarDays } from "../time/calendar";
import { findMember } from "./accountSelectors";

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
  // Without a report, `reportedAt` is the time of the registration, which can be weeks old.
  const key =
    notice.kind === "noNews" && notice.title === null
      ? "noReport"
      : notice.kind;
  const values = {
    name: getMemberName(t, account, notice.memberId),
    time: getBerlinTime(Date.parse(notice.reportedAt)),
    title: notice.title ?? t("familyNotice.unknownTitle"),
  };
  return {
    title: t(`familyNotice.${key}.title`, values),
    body: t(`familyNotice.${key}.body`, values),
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
    : t(date < today ? "cantGoRequest.past" : "cantGoRequest.onDate", {
        name,
        date: formatDate(t, date),
      });
}

/** "Go now" fits only on the day of the trip. */
export function getRefusalTextKey(
  { occurrenceId }: CantGoRequest,
  today: string,
): "goNow" | "no" {
  return getOccurrenceDate(occurrenceId) === today ? "goNow" : "no";
}

export function describeJoin(
  t: TFunction,
  { kind, displayName }: PendingJoin,
): string {
  return t(
    kind === "replacement"
      ? "join.request.replacementTitle"
      : "join.request.title",
    { name: displayName },
  );
}
