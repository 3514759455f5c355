import { normalizeIP } from "@fastify/rate-limit";
import type { OwnJoin, Profile } from "@startklar/api-schema/account";

import { AccountError } from "../AccountError";
import { createAccount } from "../accounts/accounts";
import { requireProfile, validateBirthYear } from "../accounts/ageGroup";
import type { Caller } from "../auth/Caller";
import { createSession, loadCaller } from "../auth/sessions";
import type {
  CallerContext,
  RequestContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import { enqueuePush } from "../push/pushMessages";
import { enforceRateLimit } from "../rateLimits";
import type { SessionSummary } from "../store/AccountStore";
import type { InviteRecord, JoinRecord } from "../store/records";
import { deleteOwnJoin } from "./invites";
import { findMembership, requireCapacity } from "./membership";

type JoinBody = RouteInput<"joinFamily">["body"];

interface Newcomer {
  accountId: string;
  sessionId: string;
  /** Set if this call signed the device in. */
  token: string | null;
}

function buildInvalidInviteError(): AccountError {
  return new AccountError(
    "invite_invalid",
    "The invite is unknown, used, revoked or expired",
  );
}

async function getProvisionalProfile(
  { db, now }: TransactionContext,
  invite: InviteRecord,
  body: JoinBody,
): Promise<Profile> {
  const replaced =
    invite.replacedMemberId && (await db.accounts.get(invite.replacedMemberId));
  if (replaced && replaced.email === null) {
    return requireProfile(replaced);
  }
  if (invite.kind !== "child") {
    throw new AccountError(
      "invite_not_applicable",
      "This invite needs a sign-in by email",
    );
  }
  if (!body.profile) {
    throw new AccountError(
      "profile_required",
      "profile is required without a session",
    );
  }
  validateBirthYear(body.profile, now);
  return body.profile;
}

/** Until confirmation the device holds only an empty account, which expires with the invite. */
async function signInProvisionally(
  context: TransactionContext,
  invite: InviteRecord,
  body: JoinBody,
): Promise<Newcomer> {
  const profile = await getProvisionalProfile(context, invite, body);
  const account = await createAccount(context.db, {
    email: null,
    profile,
    expiresAt: invite.expiresAt,
  });
  return {
    accountId: account.id,
    ...(await createSession(context, account.id)),
  };
}

async function prepareSignedInNewcomer(
  { db }: TransactionContext,
  invite: InviteRecord,
  { account, sessionId }: Caller,
): Promise<Newcomer> {
  requireProfile(account);
  if (invite.replacedMemberId === null && (await db.members.get(account.id))) {
    throw new AccountError(
      "already_in_family",
      "The caller is already a member of a family",
    );
  }
  const isProvisional = account.expiresAt !== null;
  const replaced =
    invite.replacedMemberId && (await db.accounts.get(invite.replacedMemberId));
  const isApplicable = replaced
    ? replaced.id === account.id || (isProvisional && replaced.email === null)
    : invite.kind === "child" || !isProvisional;
  if (!isApplicable) {
    throw new AccountError(
      "invite_not_applicable",
      "This invite is for another account",
    );
  }
  if (isProvisional) {
    await db.accounts.update(
      { id: account.id },
      { expiresAt: invite.expiresAt },
    );
  }
  await deleteOwnJoin(db, account.id);
  return { accountId: account.id, sessionId, token: null };
}

/** Answers the retry of a join whose response was lost. A provisional device gets a new token. */
async function repeatJoin(
  context: TransactionContext,
  join: JoinRecord,
  caller: Caller | null,
  body: JoinBody,
): Promise<string | null> {
  const { db } = context;
  const isSameRequest =
    join.publicKey === body.publicKey && join.proof === body.proof;
  if (isSameRequest && caller?.sessionId === join.sessionId) {
    return null;
  }
  const account = await db.accounts.get(join.accountId);
  if (!isSameRequest || caller || !account?.expiresAt) {
    throw buildInvalidInviteError();
  }
  const { token, sessionId } = await createSession(context, account.id);
  await db.joins.update({ id: join.id }, { sessionId });
  await db.sessions.delete({ id: join.sessionId });
  return token;
}

async function redeemInvite(
  context: TransactionContext,
  caller: Caller | null,
  body: JoinBody,
): Promise<string | null> {
  const { db } = context;
  const invite = await db.invites.get(body.inviteId);
  const membership =
    invite && (await findMembership(context, invite.creatorId));
  if (!invite || !membership) {
    throw buildInvalidInviteError();
  }
  const previousJoin = await db.joins.get(invite.id);
  if (previousJoin) {
    return repeatJoin(context, previousJoin, caller, body);
  }
  if (invite.replacedMemberId === null) {
    requireCapacity(membership);
  }
  const { token, ...newcomer } = caller
    ? await prepareSignedInNewcomer(context, invite, caller)
    : await signInProvisionally(context, invite, body);
  await db.joins.save({
    ...newcomer,
    id: invite.id,
    publicKey: body.publicKey,
    proof: body.proof,
    isRejected: false,
    expiresAt: invite.expiresAt,
  });
  await enqueuePush(context, [invite.creatorId], {
    kind: "joinRequest",
    subjectId: invite.id,
  });
  return token;
}

export async function joinFamily(
  {
    dependencies: { store },
    now,
    clientAddress,
    session,
  }: RequestContext<SessionSummary | null>,
  { body }: RouteInput<"joinFamily">,
): Promise<{ token: string | null }> {
  await enforceRateLimit(store, "joinsPerClient", normalizeIP(clientAddress));
  const token = await store.runTransaction(async (db) =>
    redeemInvite(
      { db, now },
      session && (await loadCaller(db, session.id)),
      body,
    ),
  );
  return { token };
}

export function cancelJoin({ db, caller }: CallerContext): Promise<void> {
  return deleteOwnJoin(db, caller.account.id);
}

export async function findOwnJoin({
  db,
  caller,
}: CallerContext): Promise<OwnJoin | null> {
  const joins = await db.joins.find({ accountId: caller.account.id });
  const join = joins.find(({ sessionId }) => sessionId === caller.sessionId);
  if (!join) {
    return null;
  }
  return {
    inviteId: join.id,
    status: join.isRejected ? "rejected" : "pending",
    expiresAt: join.expiresAt.toISOString(),
  };
}
