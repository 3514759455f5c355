import {
  type BillingStore,
  idSchema,
  type Subscription,
} from "@startklar/api-schema/account";
import { min } from "date-fns/min";

import type { AccountDependencies } from "../AccountDependencies";
import { AccountError, requireConfigured } from "../AccountError";
import { loadCaller } from "../auth/sessions";
import type {
  RequestContext,
  RouteInput,
  TransactionContext,
} from "../http/Handler";
import { enqueueStateChange } from "../push/pushMessages";
import { enforceRateLimit } from "../rateLimits";
import type { Database } from "../store/AccountStore";
import type { SubscriptionRecord } from "../store/records";
import { findBeneficiaryIds, toSubscriptionResponse } from "./entitlement";
import type { StoreNotification, StoreSubscription } from "./ReceiptVerifier";

interface Purchase extends StoreSubscription {
  store: BillingStore;
}

function throwAsServiceError(error: unknown): never {
  throw error instanceof AccountError
    ? error
    : new AccountError(
        "service_unavailable",
        "The store did not answer",
        error,
      );
}

function buildRecordId(store: BillingStore, subscriptionId: string): string {
  return `${store}:${subscriptionId}`;
}

/** The account that the purchase was made for, else the one that holds it or its predecessor. */
async function findOwnerId(
  db: Database,
  purchase: Purchase,
): Promise<string | undefined> {
  const storeAccountToken = idSchema.safeParse(
    purchase.storeAccountToken?.toLowerCase(),
  ).data;
  const [buyer] = storeAccountToken
    ? await db.accounts.find({ storeAccountToken })
    : [];
  const subscriptionIds = [purchase.id, purchase.replacedId].filter(
    (id) => id !== null,
  );
  const [record] = await db.subscriptions.find({
    id: subscriptionIds.map((id) => buildRecordId(purchase.store, id)),
  });
  return buyer?.id ?? record?.accountId;
}

/** `context.now` precedes the request to the store, so it orders concurrent answers. */
async function savePurchase(
  context: TransactionContext,
  purchase: Purchase,
  accountId: string,
): Promise<SubscriptionRecord> {
  const { db, now } = context;
  const { store, isTrial, isRefunded } = purchase;
  const id = buildRecordId(store, purchase.id);
  const previous = await db.subscriptions.get(id);
  if (previous && previous.checkedAt > now) {
    return previous;
  }
  const record = {
    id,
    accountId,
    store,
    paidUntil: isRefunded ? min([purchase.paidUntil, now]) : purchase.paidUntil,
    isTrial,
    isRefunded,
    willRenew: purchase.willRenew && !isRefunded,
    checkedAt: now,
    expiresAt: null,
  };
  await db.subscriptions.save(record);
  if (purchase.replacedId) {
    await db.subscriptions.delete({
      id: buildRecordId(store, purchase.replacedId),
    });
  }
  if (purchase.needsAcknowledgement) {
    await db.enqueueJob({
      type: "acknowledgePurchase",
      store,
      subscriptionId: purchase.id,
    });
  }
  await enqueueStateChange(context, await findBeneficiaryIds(db, accountId));
  return record;
}

/** A purchase whose account was deleted has no owner, so its payer can restore it to a new one. */
export async function submitReceipt(
  { dependencies: { store, receiptVerifiers }, now, session }: RequestContext,
  { body }: RouteInput<"submitReceipt">,
): Promise<Subscription> {
  const verifier = requireConfigured(receiptVerifiers[body.store]);
  await enforceRateLimit(store, "receiptsPerAccount", session.accountId);
  const subscription = await verifier
    .verifyReceipt(body.receipt)
    .catch(throwAsServiceError);
  const purchase = { ...subscription, store: body.store };
  return store.runTransaction(async (db) => {
    const { account } = await loadCaller(db, session.id);
    const ownerId = (await findOwnerId(db, purchase)) ?? account.id;
    if (ownerId !== account.id) {
      throw new AccountError(
        "receipt_in_use",
        "The purchase belongs to another account",
      );
    }
    return toSubscriptionResponse(
      await savePurchase({ db, now }, purchase, ownerId),
      now,
    );
  });
}

/** Stores the state that the store reports now, so repeated and reordered notifications do no harm. */
export async function applyStoreNotification(
  { store, clock, receiptVerifiers }: AccountDependencies,
  billingStore: BillingStore,
  notification: StoreNotification,
): Promise<void> {
  const now = new Date(clock.getNowMs());
  const verifier = requireConfigured(receiptVerifiers[billingStore]);
  const subscription = await verifier
    .verifyNotification(notification)
    .catch(throwAsServiceError);
  if (!subscription) {
    return;
  }
  const purchase = { ...subscription, store: billingStore };
  await store.runTransaction(async (db) => {
    const ownerId = await findOwnerId(db, purchase);
    if (ownerId) {
      await savePurchase({ db, now }, purchase, ownerId);
    }
  });
}
