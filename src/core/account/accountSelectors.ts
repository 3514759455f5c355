import type { Member, Nudge } from "@startklar/api-schema/account";

import type { AccountState } from "../../models/AccountState";
import type { Appointment } from "../../models/Appointment";
import { hasPlus } from "./hasPlus";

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

export type SharingRestriction =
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
  if (ownMember.isChild && !ownMember.consent) {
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
