import { min } from "date-fns/min";
import { z } from "zod";

import { AccountError } from "../AccountError";
import { createGoogleApi, type GoogleApiOptions } from "../googleApi";
import {
  createNotificationReader,
  type PubSubOptions,
} from "./googlePlayNotification";
import type { ReceiptVerifier, StoreSubscription } from "./ReceiptVerifier";

/** A cancelled subscription lasts until its expiry. */
const ENTITLED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];
/** Malformed, unknown, or expired for more than 60 days. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      /** Absent while the first payment is pending. */
      expiryTime: z.string().optional(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional() })
        .optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

interface GooglePlayOptions extends GoogleApiOptions, PubSubOptions {
  productIds: string[];
}

interface PlusPurchase {
  productId: string;
  isEntitled: boolean;
  subscription: StoreSubscription;
}

function toPlusPurchase(
  purchaseToken: string,
  responseBody: unknown,
  { productIds, clock }: GooglePlayOptions,
): PlusPurchase | null {
  const purchase = purchaseSchema.parse(responseBody);
  const item = purchase.lineItems.find(({ productId }) =>
    productIds.includes(productId),
  );
  // A pending purchase grants nothing and does not yet replace its predecessor.
  if (
    !item?.expiryTime ||
    purchase.subscriptionState.startsWith("SUBSCRIPTION_STATE_PENDING")
  ) {
    return null;
  }
  const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
  const subscription = {
    id: purchaseToken,
    storeAccountToken:
      purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedId: purchase.linkedPurchaseToken ?? null,
    paidUntil: isEntitled
      ? new Date(item.expiryTime)
      : min([item.expiryTime, clock.getNowMs()]),
    isTrial: item.offerPhase?.freeTrial !== undefined,
    isRefunded: false,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    needsAcknowledgement:
      isEntitled &&
      purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
  };
  return { productId: item.productId, isEntitled, subscription };
}

export function createGooglePlayVerifier(
  options: GooglePlayOptions,
): ReceiptVerifier {
  const callApi = createGoogleApi(
    options,
    "https://www.googleapis.com/auth/androidpublisher",
  );
  const readNotification = createNotificationReader(options);
  const baseUrl = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${options.packageName}/purchases`;

  async function fetchPurchase(
    purchaseToken: string,
  ): Promise<PlusPurchase | null> {
    const { status, data } = await callApi(
      "GET",
      `${baseUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
    );
    if (INVALID_TOKEN_STATUSES.includes(status)) {
      return null;
    }
    if (status !== 200) {
      throw new Error(`Google Play answered with status ${status}`);
    }
    return toPlusPurchase(purchaseToken, data, options);
  }

  return {
    async verifyReceipt(receipt) {
      const purchase = await fetchPurchase(receipt);
      if (!purchase) {
        throw new AccountError(
          "receipt_invalid",
          "Google Play knows no paid Plus purchase for the token",
        );
      }
      return purchase.subscription;
    },
    async verifyNotification(notification) {
      const event = await readNotification(notification);
      const purchase = event && (await fetchPurchase(event.purchaseToken));
      // A refund of one period can leave the subscription running.
      return (
        purchase && {
          ...purchase.subscription,
          isRefunded: event.isRefund && !purchase.isEntitled,
        }
      );
    },
    // Google Play refunds a purchase that is not acknowledged within three days.
    async acknowledgePurchase(purchaseToken) {
      const purchase = await fetchPurchase(purchaseToken);
      if (!purchase?.subscription.needsAcknowledgement) {
        return;
      }
      const url = `${baseUrl}/subscriptions/${purchase.productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      const { status } = await callApi("POST", url, {});
      if (status >= 300) {
        throw new Error(
          `Google Play answered the acknowledgement with status ${status}`,
        );
      }
    },
  };
}
