import "../fakes/nativeModules";

import { AppRegistry, AppState, Platform } from "react-native";
import BackgroundFetch from "react-native-background-fetch";

import { createApp } from "../../src/app/createApp";
import { createDeviceDependencies } from "../../src/app/createDeviceDependencies";
import { registerBackgroundTasks } from "../../src/app/registerBackgroundTasks";
import { nativeAlarms, nativeDevice, nativePush } from "../fakes/nativeModules";

jest.mock("@mhpdev/react-native-speech", () => ({}));
jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("react-native-android-widget", () => ({
  registerWidgetTaskHandler: jest.fn(),
}));
jest.mock("react-native-background-fetch", () => ({
  configure: jest.fn(),
  finish: jest.fn(),
}));
jest.mock("react-native-camera-kit-no-google", () => ({}));
jest.mock("react-native-config", () => ({
  PUBLIC_API_URL: "https://public.example",
  ACCOUNT_API_URL: "https://account.example",
  INVITE_LINK_ORIGIN: "https://example.org",
}));
jest.mock("react-native-haptic-feedback", () => ({}));
jest.mock("react-native-incall-manager", () => ({}));
jest.mock("react-native-keychain", () => ({
  getGenericPassword: async () => false,
}));
jest.mock("react-native-localize", () =>
  require("react-native-localize/mock/jest"),
);
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock"),
);
jest.mock("react-native-share", () => ({}));

const condition = {
  alarmVolumePercent: 50,
  batteryPercent: 50,
  isCharging: false,
  isBackgroundRestricted: false,
  areAlarmsMuted: false,
};

function startProcess(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  nativeDevice.getCondition.mockResolvedValue(JSON.stringify(condition));
  const app = createApp(createDeviceDependencies());
  registerBackgroundTasks(app.loadRuntime);
  return app;
}

function runAndroidTask() {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.calls.find(
    ([name]) => name === "StartklarBackgroundTask",
  );
  return getTask()({ cause: "refresh" });
}

test("the Android task reconciles through the device adapters without a failure", async () => {
  const app = startProcess("android");

  await runAndroidTask();

  expect((await app.loadRuntime()).reconcileLoop.getFailures()).toEqual({});
  expect(nativeAlarms.setSchedule).toHaveBeenCalled();
  expect(nativeDevice.setWidgetSnapshot).toHaveBeenCalled();
});

test("no push token is requested before sign-in", async () => {
  startProcess("android");

  await runAndroidTask();

  expect(nativePush.requestToken).not.toHaveBeenCalled();
});

test("the iOS refresh task sets the schedule and then reports that it has finished", async () => {
  startProcess("ios");

  await BackgroundFetch.configure.mock.lastCall[1]("task");

  expect(nativeAlarms.setSchedule).toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith("task");
});

test("a refused iOS refresh task is requested again when the user returns", () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error("1"));
  startProcess("ios");

  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener("active"),
  );

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(2);
});

test("the app has no map without a Google Maps key", () => {
  expect(createDeviceDependencies().MapView).toBeNull();
});
