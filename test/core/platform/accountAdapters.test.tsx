import "../../fakes/nativeModules";

import notifee from "@notifee/react-native";
import { Platform } from "react-native";

import {
  devicePushReceiver,
  unavailableBilling,
} from "../../../src/core/platform/device/accountAdapters";
import { nativePush } from "../../fakes/nativeModules";

jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);

test("never reports a purchase on a phone", async () => {
  expect(await unavailableBilling.purchasePlus("account")).toEqual({
    outcome: "unavailable",
  });
});

test.each([
  ['{"service":"apns","token":"ab"}', { service: "apns", token: "ab" }],
  [null, null],
])("reads the native push token %s", async (tokenJson, expectedToken) => {
  nativePush.requestToken.mockResolvedValue(tokenJson);

  expect(await devicePushReceiver.requestToken()).toEqual(expectedToken);
});

test.each([
  [
    "android",
    { id: "0", notification: { android: { tag: "push:1" } } },
    ["0", "push:1"],
  ],
  ["ios", { id: "push:1", notification: {} }, ["push:1"]],
])(
  "finds and removes a push message's alert on %s",
  async (platform, displayed, expectedArguments) => {
    jest.replaceProperty(Platform, "OS", platform);
    notifee.getDisplayedNotifications.mockResolvedValue([displayed]);

    const [alertId] = await devicePushReceiver.listAlertIds();
    await devicePushReceiver.removeAlert(alertId);

    expect(notifee.cancelDisplayedNotification).toHaveBeenLastCalledWith(
      ...expectedArguments,
    );
  },
);
