import type { TFunction } from "i18next";

import type { AccountSnapshot, AccountState } from "../../models/AccountState";
import type { LocalNotification } from "../platform/alarmInterfaces";
import type { AppContext } from "../state/Reconciler";
import { getBerlinDate } from "../time/berlinTime";
import { HOUR_MS } from "../time/units";
import { getOtherPartyId, getReceivedNudges } from "./accountSelectors";
import { describeCantGoReason } from "./cantGo/cantGoReason";
import {
  describeCantGoRequest,
  describeNotice,
  getMemberName,
} from "./familyTexts";

/** Older news, such as after signing in, appears on the family tab only. */
const MAX_NEWS_AGE_MS = 12 * HOUR_MS;

interface News extends Pick<LocalNotification, "id" | "title" | "body"> {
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

function listNotices({ t, account, snapshot, nowMs }: NewsSource): News[] {
  return snapshot.notices
    .filter(({ createdAt }) => isRecent(createdAt, nowMs))
    .map((notice) => ({
      id: notice.id,
      ...describeNotice(t, account, notice),
    }));
}

function listNudges({ t, account, nowMs }: NewsSource): News[] {
  return getReceivedNudges(account, nowMs).map(({ id, kind, senderName }) => ({
    id,
    title: senderName,
    body: t(`nudge.${kind}`),
  }));
}

function listCantGoNews({ t, account, snapshot, nowMs }: NewsSource): News[] {
  return snapshot.cantGoRequests
    .filter(({ createdAt }) => isRecent(createdAt, nowMs))
    .flatMap((request): News[] => {
      const { id, childId, answer, answeredById, laterTime } = request;
      if (childId !== snapshot.account.id && answer === "pending") {
        const title = describeCantGoRequest(
          t,
          account,
          request,
          getBerlinDate(nowMs),
        );
        return [{ id, title, body: describeCantGoReason(t, request.reason) }];
      }
      if (childId === snapshot.account.id && answer !== "pending") {
        const title = getMemberName(t, account, answeredById);
        const body = t(`cantGoRequest.answered.${answer}`, { time: laterTime });
        return [{ id, title, body, link: "startklar://appointments" }];
      }
      return [];
    });
}

function listProposalNews({ t, account, snapshot, nowMs }: NewsSource): News[] {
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
      id: `${id}:${revision}:${status}`,
      title: t(`proposal.received.${status}`, {
        name: getMemberName(t, account, otherId),
      }),
      body: `${draft.title} · ${draft.arriveAt}`,
    };
  });
}

function listJoins({ t, snapshot }: NewsSource): News[] {
  return snapshot.pendingJoins.map(({ inviteId, kind, displayName }) => ({
    id: inviteId,
    title: t(
      kind === "replacement"
        ? "join.request.replacementTitle"
        : "join.request.title",
      { name: displayName },
    ),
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

/** A push carries generic text only, so the device words each piece of news once, from the snapshot. */
export async function showFamilyNotifications({
  dependencies,
  dispatcher,
  i18n,
}: AppContext): Promise<void> {
  const { account } = dispatcher.getState();
  const { snapshot, notifiedIds } = account;
  if (!snapshot) {
    return;
  }
  const source = {
    t: i18n.t,
    account,
    snapshot,
    nowMs: dependencies.clock.getNowMs(),
  };
  for (const news of NEWS_LISTERS.flatMap((listNews) => listNews(source))) {
    if (!notifiedIds.includes(news.id)) {
      await dependencies.notifications.showNotification({
        link: "startklar://family",
        ...news,
        id: `family:${news.id}`,
        channel: "family",
      });
      await dispatcher.dispatch({
        type: "familyNotificationShown",
        id: news.id,
      });
    }
  }
}
