import { randomBytes } from "node:crypto";

import { DAY_MS } from "../../shared/timeUnits";
import type { AccountDependencies } from "../AccountDependencies";
import { AccountError } from "../AccountError";
import { deleteOwnJoin } from "../family/invites";
import { computeSha256 } from "../hashing";
import type { CallerContext, TransactionContext } from "../http/Handler";
import type { Database, SessionSummary } from "../store/AccountStore";
import type { Caller } from "./Caller";

/** A session expires this long after its last use. */
const SESSION_LIFETIME_MS = 365 * DAY_MS;

function buildUnauthorizedError(): AccountError {
  return new AccountError(
    "unauthorized",
    "The session token is missing, revoked or expired",
  );
}

export async function createSession(
  { db, now }: TransactionContext,
  accountId: string,
): Promise<{ token: string; sessionId: string }> {
  const token = randomBytes(32).toString("base64url");
  const sessionId = computeSha256(token);
  await db.sessions.save({
    id: sessionId,
    accountId,
    pushToken: null,
    pushService: null,
    pushLanguage: null,
    expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS),
  });
  return { token, sessionId };
}

/** Finds the token's session, and extends it at most once a day. */
export async function authenticateToken(
  { store, clock }: AccountDependencies,
  token: string | undefined,
): Promise<SessionSummary> {
  const session = token && (await store.findSession(computeSha256(token)));
  if (!session) {
    throw buildUnauthorizedError();
  }
  const expiresAtMs = clock.getNowMs() + SESSION_LIFETIME_MS;
  if (expiresAtMs - session.expiresAt.getTime() > DAY_MS) {
    await store.sessions.update(
      { id: session.id },
      { expiresAt: new Date(expiresAtMs) },
    );
  }
  return session;
}

/** Reads the session again, since it may have been revoked or moved after authentication. */
export async function loadCaller(
  db: Database,
  sessionId: string,
): Promise<Caller> {
  const session = await db.sessions.get(sessionId);
  const account = session && (await db.accounts.get(session.accountId));
  if (!account) {
    throw buildUnauthorizedError();
  }
  return { sessionId, account };
}

export async function signOut({ db, caller }: CallerContext): Promise<void> {
  const joins = await db.joins.find({ accountId: caller.account.id });
  if (joins.some((join) => join.sessionId === caller.sessionId)) {
    await deleteOwnJoin(db, caller.account.id);
  }
  await db.sessions.delete({ id: caller.sessionId });
}
