import notifee from "@notifee/react-native";
import { Platform } from "react-native";

import type { Billing, PushReceiver } from "../accountInterfaces";
import NativeStartklarPush from "../native/NativeStartklarPush";

/** Firebase posts every alert under this ID, and tells them apart by their tag. */
const FCM_NOTIFICATION_ID = "0";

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
  async listAlertIds() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(
      ({ id, notification }) =>
        (Platform.OS === "android" ? notification.android?.tag : id) ?? [],
    );
  },
  removeAlert: (alertId) =>
    Platform.OS === "android"
      ? notifee.cancelDisplayedNotification(FCM_NOTIFICATION_ID, alertId)
      : notifee.cancelDisplayedNotification(alertId),
  onMessage(listener) {
    const subscription = NativeStartklarPush.onMessage(listener);
    return () => subscription.remove();
  },
};
