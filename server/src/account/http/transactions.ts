import { IDEMPOTENCY_KEY_LIFETIME_MS } from "@startklar/api-schema/account";
import { addMilliseconds } from "date-fns/addMilliseconds";

import { AccountError } from "../AccountError";
import { loadCaller } from "../auth/sessions";
import { computeSha256 } from "../hashing";
import { enforceRateLimit } from "../rateLimits";
import type { CallerContext, RequestContext } from "./Handler";

async function applyOnce(
  { db, now, caller }: CallerContext,
  call: { idempotencyKey: string; requestHash: string },
  apply: () => Promise<object>,
): Promise<object> {
  const id = computeSha256(`${caller.account.id}:${call.idempotencyKey}`);
  const previous = await db.idempotencyKeys.get(id);
  if (previous && previous.requestHash !== call.requestHash) {
    throw new AccountError(
      "id_conflict",
      "The idempotency key was used for a different request",
    );
  }
  if (previous) {
    return previous.response;
  }
  const response = await apply();
  await db.idempotencyKeys.save({
    id,
    requestHash: call.requestHash,
    response,
    expiresAt: addMilliseconds(now, IDEMPOTENCY_KEY_LIFETIME_MS),
  });
  return response;
}

/** Runs a change, its jobs and the record of its idempotency key in one transaction. */
export function withTransaction<Input, Result extends object | void>(
  change: (context: CallerContext, input: Input) => Promise<Result>,
): (
  request: RequestContext,
  input: Input,
) => Promise<Result extends object ? Result : Record<string, never>> {
  return async (
    { dependencies: { store }, routeName, now, session, idempotencyKey },
    input,
  ) => {
    await enforceRateLimit(store, "changesPerAccount", session.accountId);
    const requestHash = computeSha256(JSON.stringify([routeName, input]));
    const response = await store.runTransaction(async (db) => {
      const context = { db, now, caller: await loadCaller(db, session.id) };
      const apply = async () => (await change(context, input)) ?? {};
      return idempotencyKey
        ? applyOnce(context, { idempotencyKey, requestHash }, apply)
        : apply();
    });
    return response as Result extends object ? Result : Record<string, never>;
  };
}

export function withSnapshot<Result>(
  read: (context: CallerContext) => Promise<Result>,
): (request: RequestContext) => Promise<Result> {
  return ({ dependencies: { store }, now, session }) =>
    store.readSnapshot(async (db) =>
      read({ db, now, caller: await loadCaller(db, session.id) }),
    );
}
