/** A subscription as the store reports it now. */
export interface StoreSubscription {
  /** Stable across renewals: the original transaction ID, or the purchase token. */
  id: string;
  /** The account token that the app handed to the store with the purchase. */
  storeAccountToken: string | null;
  /** The ID of the subscription that this one replaces. */
  replacedId: string | null;
  paidUntil: Date;
  isTrial: boolean;
  isRefunded: boolean;
  willRenew: boolean;
  needsAcknowledgement: boolean;
}

export interface StoreNotification {
  body: unknown;
  bearerToken: string | undefined;
}

/** Methods throw an `AccountError` for input that is not genuine, and any other error for an outage. */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<StoreSubscription>;
  /** Resolves to null for a genuine notification that concerns no Plus subscription. */
  verifyNotification(
    notification: StoreNotification,
  ): Promise<StoreSubscription | null>;
  acknowledgePurchase?(subscriptionId: string): Promise<void>;
}
