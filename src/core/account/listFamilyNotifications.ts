import {
  CANT_GO_REMINDER_DELAY_MS,
  getOtherPartyId,
} from "@startklar/api-schema/account";
import type { TFunction } from "i18next";

import type { AccountSnapshot, AccountState } from "../../models/AccountState";
import type { LocalNotification } from "../platform/alarmInterfaces";
import { getBerlinDate } from "../time/berlinTime";
import { HOUR_MS } from "../time/units";
import { getNotices, getReceivedNudges } from "./accountSelectors";
import { describeCantGoReason } from "./cantGo/cantGoReason";
import {
  describeCantGoRequest,
  describeJoin,
  describeNotice,
  getMemberName,
  getRefusalTextKey,
} from "./familyTexts";

/** Older news, such as after signing in, appears on the family tab only. */
const MAX_NEWS_AGE_MS = 12 * HOUR_MS;

export interface FamilyNotification extends Pick<
  LocalNotification,
  "title" | "body"
> {
  /** As in the push message about the same event. */
  subjectId: string;
  /** Tells the notifications about one subject apart. */
  version?: string;
  link?: string;
}

interface NewsSource {
  t: TFunction;
  account: AccountState;
  snapshot: AccountSnapshot;
  nowMs: number;
}

function isRecent(isoInstant: string, nowMs: number): boolean {
  return nowMs - Date.parse(isoInstant) < MAX_NEWS_AGE_MS;
}

function listNotices({ t, account, nowMs }: NewsSource): FamilyNotification[] {
  return getNotices(account)
    .filter(({ createdAt }) => isRecent(createdAt, nowMs))
    .map((notice) => ({
      subjectId: notice.id,
      ...describeNotice(t, account, notice),
    }));
}

function listNudges({ t, account, nowMs }: NewsSource): FamilyNotification[] {
  return getReceivedNudges(account, nowMs).map(({ id, kind, senderName }) => ({
    subjectId: id,
    title: senderName,
    body: t(`nudge.${kind}`),
  }));
}

function listCantGoNews({
  t,
  account,
  snapshot,
  nowMs,
}: NewsSource): FamilyNotification[] {
  const today = getBerlinDate(nowMs);
  return snapshot.cantGoRequests
    .filter(({ createdAt }) => isRecent(createdAt, nowMs))
    .flatMap((request): FamilyNotification[] => {
      const { id, childId, answer, answeredById, laterTime } = request;
      if (childId !== snapshot.account.id && answer === "pending") {
        const title = describeCantGoRequest(t, account, request, today);
        const body = describeCantGoReason(t, request.reason);
        const ageMs = nowMs - Date.parse(request.createdAt);
        const version =
          ageMs < CANT_GO_REMINDER_DELAY_MS ? "first" : "reminder";
        return [{ subjectId: id, version, title, body }];
      }
      if (childId === snapshot.account.id && answer !== "pending") {
        const title = getMemberName(t, account, answeredById);
        const key =
          answer === "goNow" ? getRefusalTextKey(request, today) : answer;
        const body = t(`cantGoRequest.answered.${key}`, { time: laterTime });
        return [
          { subjectId: id, title, body, link: "startklar://appointments" },
        ];
      }
      return [];
    });
}

function listProposalNews({
  t,
  account,
  snapshot,
  nowMs,
}: NewsSource): FamilyNotification[] {
  return snapshot.proposals.flatMap((proposal) => {
    const { id, status, revision } = proposal;
    const ownId = snapshot.account.id;
    const draft = account.verified.drafts[id];
    // An acceptance is news for the author, a draft for the other party.
    const isNews = (status === "accepted") === (proposal.authorId === ownId);
    if (
      !draft ||
      !isNews ||
      status === "rejected" ||
      !isRecent(proposal.updatedAt, nowMs)
    ) {
      return [];
    }
    const otherId = getOtherPartyId(proposal, ownId);
    return {
      subjectId: id,
      version: `${revision}:${status}`,
      title: t(`proposal.received.${status}`, {
        name: getMemberName(t, account, otherId),
      }),
      body: `${draft.title} · ${draft.arriveAt}`,
    };
  });
}

function listJoins({ t, snapshot }: NewsSource): FamilyNotification[] {
  return snapshot.pendingJoins.map((join) => ({
    subjectId: join.inviteId,
    title: describeJoin(t, join),
    body: t("join.request.notification"),
  }));
}

const NEWS_LISTERS = [
  listNotices,
  listNudges,
  listCantGoNews,
  listProposalNews,
  listJoins,
];

/** Everything in the snapshot that is worth a notification, shown already or not. */
export function listFamilyNotifications(
  t: TFunction,
  account: AccountState,
  nowMs: number,
): FamilyNotification[] {
  const { snapshot } = account;
  return snapshot
    ? NEWS_LISTERS.flatMap((listNews) =>
        listNews({ t, account, snapshot, nowMs }),
      )
    : [];
}
