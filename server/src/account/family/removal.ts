import type { TransactionContext } from "../http/Handler";
import { enqueuePush, enqueueStateChange } from "../push/pushMessages";
import { deleteOwnShares, removeRecipient } from "../sharing/shares";
import type { Database } from "../store/AccountStore";
import { deleteOwnJoin, revokeInvites } from "./invites";
import {
  type FamilyMember,
  findMembership,
  getAdminIds,
  getIds,
} from "./membership";

/** For a child, sharing ends at once. */
export async function withdrawConsent(
  db: Database,
  member: FamilyMember,
): Promise<void> {
  await db.members.update(
    { id: member.id },
    { consentGivenById: null, consentGivenAt: null },
  );
  if (member.isChild) {
    await deleteOwnShares(db, member.id);
    await db.notices.delete({ memberId: member.id });
  }
}

/** Deletes what was encrypted with the member's current key pair, or planned on its phone. */
export async function deleteDeviceData(
  context: TransactionContext,
  memberId: string,
): Promise<void> {
  const { db } = context;
  await deleteOwnShares(db, memberId);
  await revokeInvites(context, { creatorId: memberId });
  await db.introductions.delete({ recipientId: memberId });
  await db.proposals.delete({ fromMemberId: memberId });
  await db.proposals.delete({ toMemberId: memberId });
  await db.cantGoRequests.delete({ childId: memberId });
}

/** Deletes an account that is in no family. */
export async function eraseAccount(
  db: Database,
  accountId: string,
): Promise<void> {
  await deleteOwnJoin(db, accountId);
  await db.subscriptions.delete({ accountId });
  await db.sessions.delete({ accountId });
  await db.accounts.delete({ id: accountId });
}

async function eraseMember(
  context: TransactionContext,
  member: FamilyMember,
): Promise<void> {
  const { db } = context;
  await deleteDeviceData(context, member.id);
  await revokeInvites(context, { replacedMemberId: member.id });
  await db.notices.delete({ memberId: member.id });
  await db.notices.delete({ recipientId: member.id });
  await db.nudges.delete({ fromMemberId: member.id });
  await db.nudges.delete({ toMemberId: member.id });
  await db.cantGoRequests.update(
    { answeredById: member.id },
    { answeredById: null },
  );
  await db.members.delete({ id: member.id });
  if (!member.hasEmail) {
    await eraseAccount(db, member.id);
  }
}

/**
 * Consent that the member gave lapses. Without another admin, the longest-standing adult becomes
 * one, and without an adult the family is dissolved. A member without an email address could never
 * sign in again, so their account is deleted.
 */
export async function removeFromFamily(
  context: TransactionContext,
  accountId: string,
): Promise<void> {
  const { db } = context;
  const membership = await findMembership(context, accountId);
  if (!membership) {
    return;
  }
  const { self, members } = membership;
  const others = members.filter((member) => member.id !== self.id);
  await enqueueStateChange(context, getIds(members));
  await removeRecipient(db, getIds(others), self.id);
  for (const member of others.filter(
    (other) => other.consentGivenById === self.id,
  )) {
    await withdrawConsent(db, member);
  }
  await eraseMember(context, self);

  if (getAdminIds(others).length > 0) {
    return;
  }
  const successor = others.find((member) => member.isAdult);
  if (successor) {
    await db.members.update({ id: successor.id }, { role: "admin" });
    return;
  }
  for (const member of others) {
    await eraseMember(context, member);
  }
}

/** Tells the admins, who would otherwise keep relying on notices that no longer come. */
export async function leaveFamily(
  context: TransactionContext,
  accountId: string,
): Promise<void> {
  const membership = await findMembership(context, accountId);
  await enqueuePush(
    context,
    getAdminIds(membership?.members ?? []).filter((id) => id !== accountId),
    { kind: "memberLeft", subjectId: accountId },
  );
  await removeFromFamily(context, accountId);
}
