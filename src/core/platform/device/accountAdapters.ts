import type { Billing, PushReceiver } from "../accountInterfaces";
import NativeStartklarPush from "../native/NativeStartklarPush";

/** The app links no billing library, so nothing can be bought on a phone. */
export const unavailableBilling: Billing = {
  isSupported: false,
  getStatus: async () => ({ isAvailable: false }),
  purchasePlus: async () => ({ outcome: "unavailable" }),
  restorePurchases: async () => [],
};

export const devicePushReceiver: PushReceiver = {
  async requestToken() {
    const tokenJson = await NativeStartklarPush.requestToken();
    return tokenJson ? JSON.parse(tokenJson) : null;
  },
  deleteToken: () => NativeStartklarPush.deleteToken(),
  onMessage(listener) {
    const subscription = NativeStartklarPush.onMessage(listener);
    return () => subscription.remove();
  },
};
