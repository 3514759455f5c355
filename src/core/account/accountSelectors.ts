import {
  type CantGoRequest,
  type Member,
  type Notice,
  type Nudge,
  type Proposal,
  type SharedTrip,
  SHARING_GRACE_MS,
} from "@startklar/api-schema/account";

import type { AccountState } from "../../models/AccountState";
import type { Appointment } from "../../models/Appointment";
import { hasPlus } from "./hasPlus";
import { hasQueuedCalls } from "./outbox";

const NO_MEMBERS: Member[] = [];

export function getMembers({ snapshot }: AccountState): Member[] {
  return snapshot?.family?.members ?? NO_MEMBERS;
}

export function findMember(
  account: AccountState,
  memberId: string | null | undefined,
): Member | undefined {
  return getMembers(account).find(({ id }) => id === memberId);
}

export function getOwnMember(account: AccountState): Member | undefined {
  return findMember(account, account.snapshot?.account.id);
}

export function getOtherMembers(account: AccountState): Member[] {
  const ownId = account.snapshot?.account.id;
  return getMembers(account).filter(({ id }) => id !== ownId);
}

/** True for a child in a family with Plus. Everyone else cancels directly. */
export function mustAskAdminToCancel(
  account: AccountState,
  nowMs: number,
): boolean {
  return getOwnMember(account)?.isChild === true && hasPlus(account, nowMs);
}

export function lacksConsent(member: Member | undefined): boolean {
  return member?.isChild === true && !member.consent;
}

type SharingRestriction =
  | "plusRequired"
  | "familyRequired"
  | "deviceNotEnrolled"
  | "adultConsentRequired";

/** Why this device cannot share a trip, or null if it can. */
export function getSharingRestriction(
  account: AccountState,
  nowMs: number,
): SharingRestriction | null {
  const ownMember = getOwnMember(account);
  if (!hasPlus(account, nowMs)) {
    return "plusRequired";
  }
  if (!ownMember || getMembers(account).length === 1) {
    return "familyRequired";
  }
  if (lacksConsent(ownMember)) {
    return "adultConsentRequired";
  }
  return account.verified.isDeviceEnrolled ? null : "deviceNotEnrolled";
}

/** The members who see the appointment's trips; none while sharing is restricted. */
export function getShareRecipients(
  account: AccountState,
  { shareWith }: Pick<Appointment, "shareWith">,
  nowMs: number,
): Member[] {
  return shareWith.length === 0 || getSharingRestriction(account, nowMs)
    ? NO_MEMBERS
    : getOtherMembers(account).filter(({ id }) => shareWith.includes(id));
}

export interface ReceivedNudge extends Pick<Nudge, "id" | "kind"> {
  senderName: string;
  expiresAtMs: number;
}

/** The nudges that have not expired, oldest first. */
export function getReceivedNudges(
  account: AccountState,
  nowMs: number,
): ReceivedNudge[] {
  return (account.snapshot?.nudges ?? []).flatMap(
    ({ id, kind, fromMemberId, expiresAt }) => {
      const sender = findMember(account, fromMemberId);
      const expiresAtMs = Date.parse(expiresAt);
      return sender && nowMs < expiresAtMs
        ? [{ id, kind, senderName: sender.displayName, expiresAtMs }]
        : [];
    },
  );
}

/** Occurrence IDs are unique per member only. */
export function getTripKey(trip: {
  memberId: string;
  occurrenceId: string;
}): string {
  return `${trip.memberId}:${trip.occurrenceId}`;
}

/** Without those that the server has hidden since the snapshot. */
export function getVisibleTrips(
  { snapshot }: AccountState,
  nowMs: number,
): SharedTrip[] {
  return (snapshot?.sharedTrips ?? []).filter(
    ({ estimatedArrivalAt }) =>
      nowMs < Date.parse(estimatedArrivalAt) + SHARING_GRACE_MS,
  );
}

export function isLiveTrip({ status, shareMode }: SharedTrip): boolean {
  return status === "underway" && shareMode === "liveMap";
}

/** Whether anyone can see one of the user's own trips. */
export function isSharingNow({ shares }: AccountState): boolean {
  return Object.values(shares).some(({ reportKey }) => reportKey !== null);
}

export function isProposalOpen({ status }: Proposal): boolean {
  return status === "open" || status === "countered";
}

/** Without those whose dismissal is queued. */
export function getNotices(account: AccountState): Notice[] {
  return (account.snapshot?.notices ?? []).filter(
    ({ id }) => !hasQueuedCalls(account, id),
  );
}

/** The requests that wait for this admin's answer. */
export function getPendingCantGoRequests(
  account: AccountState,
): CantGoRequest[] {
  const isAdmin = getOwnMember(account)?.role === "admin";
  return (account.snapshot?.cantGoRequests ?? []).filter(
    ({ answer }) => isAdmin && answer === "pending",
  );
}

/** The requests, joins and proposals that the user has yet to answer. */
export function countPendingDecisions(account: AccountState): number {
  const { pendingJoins = [], proposals = [] } = account.snapshot ?? {};
  const ownId = account.snapshot?.account.id;
  const unanswered = [
    ...getPendingCantGoRequests(account),
    ...proposals.filter(
      (proposal) => isProposalOpen(proposal) && proposal.authorId !== ownId,
    ),
  ].filter(({ id }) => !hasQueuedCalls(account, id));
  return unanswered.length + pendingJoins.length;
}
