import type {
  Billing,
  PushReceiver,
  Receipt,
} from "../../src/core/platform/accountInterfaces";
import type { Clock } from "../../src/core/platform/systemInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";
import { buildFakeReceipt } from "../account/fakeReceipt";

export interface FakeBilling extends Billing {
  isSupported: boolean;
  /** What the store does at the next purchase. `unavailable` also hides the price. */
  purchaseOutcome:
    "trial" | "active" | "expired" | "refused" | "cancelled" | "unavailable";
  /** The number of calls that would have contacted the store. */
  callCount: number;
}

/** Issues receipts that the dev server's verifier accepts. */
export function createFakeBilling(clock: Clock): FakeBilling {
  let receipts: Receipt[] = [];
  const billing: FakeBilling = {
    isSupported: true,
    purchaseOutcome: "trial",
    callCount: 0,
    async getStatus() {
      billing.callCount += 1;
      return billing.purchaseOutcome === "unavailable"
        ? { isAvailable: false }
        : {
            isAvailable: true,
            priceText: "2,99 €",
            isTrialAvailable: receipts.length === 0,
          };
    },
    async purchasePlus(accountToken) {
      billing.callCount += 1;
      const outcome = billing.purchaseOutcome;
      if (
        outcome === "refused" ||
        outcome === "cancelled" ||
        outcome === "unavailable"
      ) {
        return { outcome };
      }
      const token = buildFakeReceipt(outcome, accountToken, clock.getNowMs());
      receipts = [{ store: "googlePlay", token }];
      return { outcome: "purchased", receipt: receipts[0] };
    },
    async restorePurchases() {
      billing.callCount += 1;
      return receipts;
    },
  };
  return billing;
}

export interface FakePushReceiver extends PushReceiver {
  /** Null until the app requests a token. */
  getToken(): string | null;
  /** With `alertId`, the system shows the message, as it does while the app is in the background. */
  deliverMessage(alertId?: string): void;
  /** As the push service does at times. */
  renewToken(): void;
}

export function createFakePushReceiver(): FakePushReceiver {
  const messages = createEmitter();
  const alertIds = new Set<string>();
  let token: string | null = null;
  return {
    getToken: () => token,
    async requestToken() {
      token ??= crypto.randomUUID();
      return { service: "fcm", token };
    },
    async deleteToken() {
      token = null;
    },
    onMessage: messages.subscribe,
    listAlertIds: async () => [...alertIds],
    async removeAlert(alertId) {
      alertIds.delete(alertId);
    },
    deliverMessage(alertId) {
      if (alertId) {
        alertIds.add(alertId);
      }
      messages.emit();
    },
    renewToken() {
      token = crypto.randomUUID();
    },
  };
}
