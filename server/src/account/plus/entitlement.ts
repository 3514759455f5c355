import type {
  AccountRouteResponse,
  Plus,
  Subscription,
} from "@startklar/api-schema/account";

import { signPlusToken } from "../../shared/plusToken";
import { AccountError, requireConfigured } from "../AccountError";
import { getIds } from "../family/membership";
import type { RequestContext, TransactionContext } from "../http/Handler";
import type { Database } from "../store/AccountStore";
import type { SubscriptionRecord } from "../store/records";

async function findLongestSubscription(
  db: Database,
  accountIds: string[],
): Promise<SubscriptionRecord | undefined> {
  const subscriptions = await db.subscriptions.find({ accountId: accountIds });
  return subscriptions
    .sort(
      (first, second) => first.paidUntil.getTime() - second.paidUntil.getTime(),
    )
    .at(-1);
}

/** The account itself and, if it has a family, the other members. */
export async function findBeneficiaryIds(
  db: Database,
  accountId: string,
): Promise<string[]> {
  const member = await db.members.get(accountId);
  return member
    ? getIds(await db.members.find({ familyId: member.familyId }))
    : [accountId];
}

/** Derived on every read, so Plus follows a payer who joins or leaves. */
export async function findPlus(
  db: Database,
  accountId: string,
): Promise<Plus | null> {
  const subscription = await findLongestSubscription(
    db,
    await findBeneficiaryIds(db, accountId),
  );
  if (!subscription) {
    return null;
  }
  const { paidUntil, isTrial, willRenew } = subscription;
  return {
    plusUntil: paidUntil.toISOString(),
    subscriptionOwnerId: subscription.accountId,
    isTrial,
    willRenew,
  };
}

export async function hasPlus(
  { db, now }: TransactionContext,
  accountId: string,
): Promise<boolean> {
  const plus = await findPlus(db, accountId);
  return plus !== null && new Date(plus.plusUntil) > now;
}

export async function requirePlus(
  context: TransactionContext,
  accountId: string,
): Promise<void> {
  if (!(await hasPlus(context, accountId))) {
    throw new AccountError(
      "plus_required",
      "Neither the account nor its family has an active subscription",
    );
  }
}

function getSubscriptionStatus(
  record: SubscriptionRecord,
  now: Date,
): Subscription["status"] {
  if (record.isRefunded) {
    return "refunded";
  }
  if (record.paidUntil <= now) {
    return "expired";
  }
  return record.isTrial ? "trial" : "active";
}

export function toSubscriptionResponse(
  record: SubscriptionRecord,
  now: Date,
): Subscription {
  return {
    store: record.store,
    status: getSubscriptionStatus(record, now),
    expiresAt: record.paidUntil.toISOString(),
    willRenew: record.willRenew,
  };
}

export async function findOwnSubscription(
  { db, now }: TransactionContext,
  accountId: string,
): Promise<Subscription | null> {
  const record = await findLongestSubscription(db, [accountId]);
  return record ? toSubscriptionResponse(record, now) : null;
}

export async function issuePlusToken({
  dependencies,
  now,
  session,
}: RequestContext): Promise<AccountRouteResponse<"issuePlusToken">> {
  const privateKey = requireConfigured(dependencies.plusTokenPrivateKey);
  await requirePlus({ db: dependencies.store, now }, session.accountId);
  const { token, expiresAtMs } = await signPlusToken(
    privateKey,
    dependencies.clock,
  );
  return { token, expiresAt: new Date(expiresAtMs).toISOString() };
}
