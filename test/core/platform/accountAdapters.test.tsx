import "../../fakes/nativeModules";

import {
  devicePushReceiver,
  unavailableBilling,
} from "../../../src/core/platform/device/accountAdapters";
import { nativePush } from "../../fakes/nativeModules";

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
