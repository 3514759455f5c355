import {
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  OfferDiscountType,
  type SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import { z } from "zod";

import { AccountError } from "../AccountError";
import type { ReceiptVerifier, StoreSubscription } from "./ReceiptVerifier";

/** Production or sandbox. The operator chooses which are accepted; a request cannot. */
export interface AppStoreEnvironment {
  dataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

const notificationSchema = z.object({ signedPayload: z.string() });

/** Decodes with the first environment that accepts the signature. */
async function decodeSignedData<Decoded>(
  environments: AppStoreEnvironment[],
  decode: (dataVerifier: SignedDataVerifier) => Promise<Decoded>,
): Promise<{ environment: AppStoreEnvironment; decoded: Decoded }> {
  for (const environment of environments) {
    try {
      return { environment, decoded: await decode(environment.dataVerifier) };
    } catch (error) {
      const isRefusal =
        error instanceof VerificationException &&
        error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      if (!isRefusal) {
        throw error;
      }
    }
  }
  throw new AccountError(
    "receipt_invalid",
    "The data is not signed by the App Store for this app",
  );
}

/** A signed transaction stays valid after a refund, so the current status always comes from the API. */
async function fetchSubscription(
  { apiClient, dataVerifier }: AppStoreEnvironment,
  originalTransactionId: string,
): Promise<StoreSubscription> {
  const { data = [] } = await apiClient.getAllSubscriptionStatuses(
    originalTransactionId,
  );
  const latest = data
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    throw new Error("The App Store's status response lacks the subscription");
  }
  const transaction = await dataVerifier.verifyAndDecodeTransaction(
    latest.signedTransactionInfo,
  );
  const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(
    latest.signedRenewalInfo,
  );
  const paidUntilMs =
    latest.status === Status.BILLING_GRACE_PERIOD
      ? renewal.gracePeriodExpiresDate
      : transaction.expiresDate;
  return {
    id: originalTransactionId,
    storeAccountToken: transaction.appAccountToken ?? null,
    replacedId: null,
    paidUntil: new Date(transaction.revocationDate ?? paidUntilMs ?? 0),
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    isRefunded:
      latest.status === Status.REVOKED ||
      transaction.revocationDate !== undefined,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    needsAcknowledgement: false,
  };
}

export function createAppStoreVerifier(
  environments: AppStoreEnvironment[],
  productIds: string[],
): ReceiptVerifier {
  async function findSubscription(
    signedTransaction: string,
  ): Promise<StoreSubscription | null> {
    const { environment, decoded } = await decodeSignedData(
      environments,
      (verifier) => verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    const { originalTransactionId, productId = "" } = decoded;
    return originalTransactionId && productIds.includes(productId)
      ? fetchSubscription(environment, originalTransactionId)
      : null;
  }

  return {
    async verifyReceipt(receipt) {
      const subscription = await findSubscription(receipt);
      if (!subscription) {
        throw new AccountError(
          "receipt_invalid",
          "The transaction is not for a Plus product",
        );
      }
      return subscription;
    },
    async verifyNotification({ body }) {
      const signedPayload =
        notificationSchema.safeParse(body).data?.signedPayload ?? "";
      const { decoded } = await decodeSignedData(environments, (verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      const signedTransaction = decoded.data?.signedTransactionInfo;
      return signedTransaction ? findSubscription(signedTransaction) : null;
    },
  };
}
