import "../../fakes/nativeModules";

import { Platform } from "react-native";
import * as system from "react-native-permissions";

import { createFakeSystemSettings } from "../../../dev/fakes/systemFakes";
import { createDevicePermissions } from "../../../src/core/platform/device/createDevicePermissions";
import { nativeDevice } from "../../fakes/nativeModules";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-localize", () =>
  require("react-native-localize/mock/jest"),
);
jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock"),
);

function createPermissionsOn(platform, { isLocationOff = false } = {}) {
  const { condition } = createFakeSystemSettings("de");
  nativeDevice.getCondition.mockResolvedValue(
    JSON.stringify({ ...condition, isLocationOff }),
  );
  jest.replaceProperty(Platform, "OS", platform);
  return createDevicePermissions();
}

test("counts approximate location on iOS as blocked", async () => {
  system.checkLocationAccuracy.mockResolvedValueOnce("reduced");

  expect((await createPermissionsOn("ios").getStatuses()).location).toBe(
    "blocked",
  );
});

test("reports critical alerts as unavailable when iOS ignores the request", async () => {
  system.requestNotifications.mockResolvedValueOnce({
    status: "granted",
    settings: {},
  });

  expect(
    await createPermissionsOn("ios").requestPermission("criticalAlerts"),
  ).toBe("unavailable");
});

test.each(["location", "notifications", "alarms", "criticalAlerts", "motion"])(
  "grants %s on iOS when the user agrees",
  async (kind) => {
    expect(await createPermissionsOn("ios").requestPermission(kind)).toBe(
      "granted",
    );
  },
);

test("requests fine and coarse location together on Android", async () => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    system.PERMISSIONS.ANDROID;

  await createPermissionsOn("android").requestPermission("location");

  expect(system.requestMultiple).toHaveBeenCalledWith([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
});

test.each([
  [false, "granted"],
  [true, "requestable"],
])(
  "with isLocationOff=%s, a granted location on Android counts as %s",
  async (isLocationOff, expectedStatus) => {
    const permissions = createPermissionsOn("android", { isLocationOff });

    expect((await permissions.getStatuses()).location).toBe(expectedStatus);
  },
);

test("opens Android's location switch when location is requested while it is off", async () => {
  const permissions = createPermissionsOn("android", { isLocationOff: true });

  expect(await permissions.requestPermission("location")).toBe("requestable");
  expect(nativeDevice.openSettingsPage).toHaveBeenCalledWith("location");
});

test("forgets a refusal once the permission is granted in the settings", async () => {
  const permissions = createPermissionsOn("ios");
  system.request.mockResolvedValueOnce("blocked");
  await permissions.requestPermission("location");
  await permissions.getStatuses();
  system.check.mockResolvedValueOnce("denied");

  expect((await permissions.getStatuses()).location).toBe("requestable");
});

test("reports a refused full-screen intent as blocked, since it has no prompt", async () => {
  system.canUseFullScreenIntent.mockResolvedValueOnce(false);

  expect(
    await createPermissionsOn("android").requestPermission("fullScreenAlarms"),
  ).toBe("blocked");
});

test("remembers on Android that a prompt was refused for good", async () => {
  const permissions = createPermissionsOn("android");
  system.request.mockResolvedValueOnce("blocked");
  await permissions.requestPermission("motion");
  system.check.mockResolvedValue("denied");

  expect(await permissions.getStatuses()).toMatchObject({
    motion: "blocked",
    camera: "requestable",
  });
});
