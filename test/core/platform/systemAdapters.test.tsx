import "../../fakes/nativeModules";

import NetInfo from "@react-native-community/netinfo";
import { Appearance, AppState } from "react-native";

import {
  createDeviceNetwork,
  deviceLifecycle,
  deviceLocation,
  deviceSystemSettings,
} from "../../../src/core/platform/device/systemAdapters";
import { nativeDevice } from "../../fakes/nativeModules";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-localize", () =>
  require("react-native-localize/mock/jest"),
);

test("switches off the reachability test, which contacts a third party", () => {
  createDeviceNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test("reports only changes of connectivity, and counts unknown as online", () => {
  const network = createDeviceNetwork();
  const states = [];
  network.onChange(() => states.push(network.isOnline()));

  [null, true, false, false, true].forEach((isConnected) =>
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected }),
  );

  expect(states).toEqual([false, true]);
});

test("reports the return to the foreground only", () => {
  const listener = jest.fn();
  deviceLifecycle.onForeground(listener);

  ["inactive", "background", "active"].forEach((status) =>
    AppState.addEventListener.mock.lastCall[1](status),
  );

  expect(listener).toHaveBeenCalledTimes(1);
});

test("rejects a fix without an accuracy", async () => {
  nativeDevice.getCurrentFix.mockResolvedValue(
    '{"lat":52,"lon":9,"atMs":0,"speedMetersPerSec":0}',
  );

  await expect(deviceLocation.getCurrentFix()).rejects.toThrow(
    "accuracyMeters",
  );
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
])("sets the theme %s as the colour scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  deviceSystemSettings.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
