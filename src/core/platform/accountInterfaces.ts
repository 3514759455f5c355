import type { Unsubscribe } from "./systemInterfaces";

export interface Receipt {
  store: "appStore" | "googlePlay";
  /** The signed transaction or the purchase token. */
  token: string;
}

/** `priceText` is the monthly price as the store formats it. */
export type BillingStatus =
  | { isAvailable: false }
  | { isAvailable: true; priceText: string; isTrialAvailable: boolean };

type PurchaseResult =
  | { outcome: "purchased"; receipt: Receipt }
  | { outcome: "cancelled" | "refused" | "unavailable" };

export interface Billing {
  /** Whether this build can sell at all. Reading it contacts no store, so it is safe before sign-in. */
  readonly isSupported: boolean;
  getStatus(): Promise<BillingStatus>;
  /** The store attaches `accountToken` to the purchase, which binds it to the account. */
  purchasePlus(accountToken: string): Promise<PurchaseResult>;
  restorePurchases(): Promise<Receipt[]>;
}

export interface PushToken {
  service: "apns" | "apnsSandbox" | "fcm";
  token: string;
}

/** The device's side of push. A message only signals that the account API has news. */
export interface PushReceiver {
  /** Contacts the platform's push service. Resolves to null where push is not configured. */
  requestToken(): Promise<PushToken | null>;
  deleteToken(): Promise<void>;
  /** Includes the alerts that the system shows for messages that arrived in the background. */
  listAlertIds(): Promise<string[]>;
  removeAlert(alertId: string): Promise<void>;
  onMessage(listener: () => void): Unsubscribe;
}
