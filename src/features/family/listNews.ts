import { getOtherPartyId, type Notice } from "@startklar/api-schema/account";
import type { TFunction } from "i18next";

import { getNotices } from "../../core/account/accountSelectors";
import {
  describeCantGoRequest,
  describeNotice,
  getMemberName,
  getRefusalTextKey,
} from "../../core/account/familyTexts";
import { formatRelativeDate } from "../../core/i18n/format";
import { getBerlinDate } from "../../core/time/berlinTime";
import { countDaysBetween } from "../../core/time/calendar";
import type { AccountState } from "../../models/AccountState";
import { formatSchedule } from "../account/formatSchedule";

export interface NewsItem {
  id: string;
  kind: Notice["kind"] | "cantGoAnswer" | "accepted" | "rejected";
  title: string;
  body: string;
  /** ISO instant */
  at: string;
  isDismissible?: boolean;
}

/** The answered request already says so. */
function isApprovedCancellation(
  { snapshot }: AccountState,
  notice: Notice,
): boolean {
  return (
    notice.kind === "cancelled" &&
    (snapshot?.cantGoRequests ?? []).some(
      ({ childId, occurrenceId, answer }) =>
        answer === "ok" &&
        childId === notice.memberId &&
        occurrenceId === notice.occurrenceId,
    )
  );
}

function listNotices(t: TFunction, account: AccountState): NewsItem[] {
  return getNotices(account)
    .filter((notice) => !isApprovedCancellation(account, notice))
    .map((notice) => ({
      id: notice.id,
      kind: notice.kind,
      at: notice.createdAt,
      isDismissible: true,
      ...describeNotice(t, account, notice),
    }));
}

function listAnsweredRequests(
  t: TFunction,
  account: AccountState,
  today: string,
): NewsItem[] {
  return (account.snapshot?.cantGoRequests ?? []).flatMap((request) => {
    const { id, answer, answeredById, laterTime, createdAt } = request;
    const name = getMemberName(t, account, answeredById);
    const key = answer === "goNow" ? getRefusalTextKey(request, today) : answer;
    return key === "pending"
      ? []
      : {
          id,
          kind: "cantGoAnswer",
          at: createdAt,
          title: describeCantGoRequest(t, account, request, today),
          body: t(`cantGoRequest.outcome.${key}`, { name, time: laterTime }),
        };
  });
}

function listClosedProposals(t: TFunction, account: AccountState): NewsItem[] {
  return (account.snapshot?.proposals ?? []).flatMap((proposal) => {
    const { id, status, updatedAt } = proposal;
    const draft = account.verified.drafts[id];
    const name = getMemberName(
      t,
      account,
      getOtherPartyId(proposal, account.snapshot?.account.id),
    );
    return draft && (status === "accepted" || status === "rejected")
      ? {
          id,
          kind: status,
          at: updatedAt,
          title: t(`proposal.outcome.${status}`, { name }),
          body: `${draft.title} · ${formatSchedule(t, draft)}`,
        }
      : [];
  });
}

/** What happened today and yesterday, newest first. */
export function listNews(
  t: TFunction,
  account: AccountState,
  today: string,
): NewsItem[] {
  return [
    ...listNotices(t, account),
    ...listAnsweredRequests(t, account, today),
    ...listClosedProposals(t, account),
  ]
    .reverse()
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .flatMap((item) => {
      const date = getBerlinDate(Date.parse(item.at));
      if (countDaysBetween(date, today) > 1) {
        return [];
      }
      return date === today
        ? item
        : {
            ...item,
            body: `${formatRelativeDate(t, date, today)} · ${item.body}`,
          };
    });
}
