import { randomUUID } from "node:crypto";

import type { AccountState, Invite } from "@startklar/api-schema/account";
import { addHours } from "date-fns/addHours";

import { AccountError } from "../AccountError";
import { requireProfile } from "../accounts/ageGroup";
import type {
  CallerContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import { enqueueStateChange } from "../push/pushMessages";
import type { Database, Filter } from "../store/AccountStore";
import type { InviteRecord } from "../store/records";
import {
  getIds,
  type Membership,
  requireAdmin,
  requireCapacity,
  requireMembership,
  requireOtherMember,
} from "./membership";

const INVITE_LIFETIME_HOURS = 24;
const MAX_OPEN_INVITE_COUNT = 20;

function toInviteResponse({
  id,
  kind,
  replacedMemberId,
  expiresAt,
}: InviteRecord): Invite {
  return { id, kind, replacedMemberId, expiresAt: expiresAt.toISOString() };
}

/**
 * Any member may re-invite an admin's new phone, or a sole admin would be locked out. That admin
 * must also sign in by email, so the inviter gains no access to the account.
 */
export function authorizeInvite(
  membership: Membership,
  replacedMemberId: string | null,
): void {
  if (replacedMemberId === null) {
    requireAdmin(membership);
    requireCapacity(membership);
  } else if (
    requireOtherMember(membership, replacedMemberId).role !== "admin"
  ) {
    requireAdmin(membership);
  }
}

export async function createInvite(
  context: CallerContext,
  { body }: RouteInput<"createInvite">,
): Promise<Invite> {
  const { db, now } = context;
  const membership = await requireMembership(context);
  const creatorId = membership.self.id;
  const replacedMemberId = body.kind === "replacement" ? body.memberId : null;
  authorizeInvite(membership, replacedMemberId);
  if ((await db.invites.find({ creatorId })).length >= MAX_OPEN_INVITE_COUNT) {
    throw new AccountError(
      "limit_reached",
      `A member has at most ${MAX_OPEN_INVITE_COUNT} open invites`,
    );
  }
  const invite = {
    id: randomUUID(),
    creatorId,
    kind: body.kind,
    replacedMemberId,
    expiresAt: addHours(now, INVITE_LIFETIME_HOURS),
  };
  await db.invites.save(invite);
  return toInviteResponse(invite);
}

export async function requireOwnInvite(
  { db, caller }: CallerContext,
  inviteId: string,
): Promise<InviteRecord> {
  const invite = await db.invites.get(inviteId);
  if (invite?.creatorId !== caller.account.id) {
    throw new AccountError(
      "not_found",
      `The caller has no open invite ${inviteId}`,
    );
  }
  return invite;
}

/** Deletes the matching invites. Their joins stay as rejected, so the newcomers learn the outcome. */
export async function revokeInvites(
  context: TransactionContext,
  filter: Filter<InviteRecord>,
): Promise<void> {
  const { db } = context;
  const inviteIds = getIds(await db.invites.find(filter));
  const joins = await db.joins.find({ id: inviteIds });
  await db.joins.update({ id: inviteIds }, { isRejected: true });
  await db.invites.delete({ id: inviteIds });
  await enqueueStateChange(
    context,
    joins.map((join) => join.accountId),
  );
}

export async function revokeInvite(
  context: CallerContext,
  { params }: RouteInput<"revokeInvite">,
): Promise<void> {
  const invite = await requireOwnInvite(context, params.id);
  await revokeInvites(context, { id: invite.id });
}

/** Deletes the account's join together with its invite, which is used up. */
export async function deleteOwnJoin(
  db: Database,
  accountId: string,
): Promise<void> {
  const joinIds = getIds(await db.joins.find({ accountId }));
  await db.joins.delete({ id: joinIds });
  await db.invites.delete({ id: joinIds });
}

export async function listInvites(
  db: Database,
  creatorId: string,
): Promise<Pick<AccountState, "invites" | "pendingJoins">> {
  const invites = await db.invites.find({ creatorId });
  const joins = await db.joins.find({ id: getIds(invites) });
  const accounts = await db.accounts.find({
    id: joins.map((join) => join.accountId),
  });
  return {
    invites: invites
      .filter((invite) => !getIds(joins).includes(invite.id))
      .map(toInviteResponse),
    pendingJoins: joins.map((join) => {
      const [invite] = invites.filter(({ id }) => id === join.id);
      const [account] = accounts.filter(({ id }) => id === join.accountId);
      return {
        ...requireProfile(account),
        inviteId: invite.id,
        kind: invite.kind,
        memberId: invite.replacedMemberId ?? account.id,
        publicKey: join.publicKey,
        proof: join.proof,
        expiresAt: invite.expiresAt.toISOString(),
      };
    }),
  };
}
