import type {
  Billing,
  PushReceiver,
} from "../../src/core/platform/accountInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";

export type FakeBilling = Billing;

export function createFakeBilling(): FakeBilling {
  return {
    getStatus: async () => ({ isAvailable: false }),
    purchasePlus: async () => ({ outcome: "unavailable" }),
    restorePurchases: async () => [],
  };
}

export interface FakePushReceiver extends PushReceiver {
  /** Null until the app requests a token. */
  getToken(): string | null;
  deliverMessage(): void;
}

export function createFakePushReceiver(): FakePushReceiver {
  const messages = createEmitter();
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
    deliverMessage: messages.emit,
  };
}
