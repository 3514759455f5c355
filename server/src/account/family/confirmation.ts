import { randomUUID } from "node:crypto";

import type { Envelope, Introduction } from "@startklar/api-schema/account";

import { AccountError } from "../AccountError";
import type {
  CallerContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import { enqueueStateChange } from "../push/pushMessages";
import type { Database } from "../store/AccountStore";
import type { JoinRecord } from "../store/records";
import { authorizeInvite, deleteOwnJoin, requireOwnInvite } from "./invites";
import { getIds, getOtherMemberIds, requireMembership } from "./membership";
import { deleteDeviceData, eraseAccount } from "./removal";

/** If two admins confirm different joins at once, this makes the second introduce both newcomers. */
function validateIntroductions(
  introductions: Envelope[],
  expectedIds: Set<string>,
): void {
  const isComplete =
    introductions.length === expectedIds.size &&
    introductions.every(({ recipientId }) => expectedIds.has(recipientId));
  if (!isComplete) {
    throw new AccountError(
      "members_changed",
      "introductions needs one envelope for the newcomer and one for every other member",
    );
  }
}

async function addMember(
  db: Database,
  join: JoinRecord,
  familyId: string,
  isMarkedAsChild: boolean,
): Promise<void> {
  await db.accounts.update({ id: join.accountId }, { expiresAt: null });
  await db.members.save({
    id: join.accountId,
    familyId,
    role: "member",
    isMarkedAsChild,
    publicKey: join.publicKey,
    consentGivenById: null,
    consentGivenAt: null,
    expiresAt: null,
  });
}

/** The joining session becomes the member's only one. */
async function replaceDevice(
  context: TransactionContext,
  join: JoinRecord,
  memberId: string,
): Promise<void> {
  const { db } = context;
  const sessionIds = getIds(await db.sessions.find({ accountId: memberId }));
  await db.sessions.delete({
    id: sessionIds.filter((id) => id !== join.sessionId),
  });
  await db.sessions.update({ id: join.sessionId }, { accountId: memberId });
  if (join.accountId !== memberId) {
    await eraseAccount(db, join.accountId);
  }
  await deleteDeviceData(context, memberId);
  await db.members.update({ id: memberId }, { publicKey: join.publicKey });
}

export async function confirmJoin(
  context: CallerContext,
  { params, body }: RouteInput<"confirmJoin">,
): Promise<void> {
  const { db } = context;
  const membership = await requireMembership(context);
  const invite = await requireOwnInvite(context, params.id);
  const join = await db.joins.get(invite.id);
  if (!join) {
    throw new AccountError(
      "not_found",
      `Nobody has redeemed invite ${invite.id}`,
    );
  }
  authorizeInvite(membership, invite.replacedMemberId);
  const recipientIds = new Set([
    ...getOtherMemberIds(membership),
    invite.replacedMemberId ?? join.accountId,
  ]);
  validateIntroductions(body.introductions, recipientIds);

  await deleteOwnJoin(db, join.accountId);
  if (invite.replacedMemberId === null) {
    await addMember(
      db,
      join,
      membership.self.familyId,
      body.isChild || invite.kind === "child",
    );
  } else {
    await replaceDevice(context, join, invite.replacedMemberId);
  }
  for (const envelope of body.introductions) {
    await db.introductions.save({
      id: randomUUID(),
      senderId: membership.self.id,
      recipientId: envelope.recipientId,
      inviteId: invite.id,
      envelope,
      expiresAt: null,
    });
  }
  await enqueueStateChange(context, [...recipientIds]);
}

export function acknowledgeIntroduction(
  { db, caller }: CallerContext,
  { params }: RouteInput<"acknowledgeIntroduction">,
): Promise<void> {
  return db.introductions.delete({
    id: params.id,
    recipientId: caller.account.id,
  });
}

export async function listIntroductions(
  db: Database,
  recipientId: string,
): Promise<Introduction[]> {
  const records = await db.introductions.find({ recipientId });
  return records.map(({ id, senderId, inviteId, envelope }) => ({
    id,
    senderId,
    inviteId,
    envelope,
  }));
}
