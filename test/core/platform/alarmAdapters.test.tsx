import "../../fakes/nativeModules";

import { AppState, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";

import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import {
  createDeviceAlarms,
  deviceEventLog,
} from "../../../src/core/platform/device/alarmAdapters";
import { nativeAlarms } from "../../fakes/nativeModules";

jest.mock("react-native-incall-manager", () => ({
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
}));

const alarm = {
  startAtMs: 1000,
  endAtMs: 9000,
  snoozedUntilMs: 0,
  volume: "full",
};

function changeAppState(status) {
  AppState.currentState = status;
  AppState.addEventListener.mock.lastCall[1](status);
}

async function setUpAlarms(platform, authorization, appStatus = "active") {
  jest.clearAllMocks();
  AppState.currentState = appStatus;
  jest.replaceProperty(Platform, "OS", platform);
  nativeAlarms.getAuthorization.mockResolvedValue(authorization);
  const clock = createFakeClock(0);
  const alarms = createDeviceAlarms(clock);
  await alarms.setSchedule({ alarms: [alarm] });
  clock.setNowMs(alarm.startAtMs);
  return { alarms, clock };
}

test("hands the schedule to native code as JSON", async () => {
  await setUpAlarms("android", "granted");

  expect(JSON.parse(nativeAlarms.setSchedule.mock.calls[0][0])).toEqual({
    alarms: [alarm],
  });
});

test("rings past the silent switch on an iPhone without AlarmKit", async () => {
  await setUpAlarms("ios", "unavailable");

  expect(InCallManager.startRingtone).toHaveBeenCalledWith(
    "_BUNDLE_",
    expect.anything(),
    "playback",
    -1,
  );
});

test("stops that ringing for a snooze", async () => {
  const { alarms } = await setUpAlarms("ios", "unavailable");

  await alarms.setSchedule({ alarms: [{ ...alarm, snoozedUntilMs: 2000 }] });

  expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
});

test("stops that ringing at the alarm's end", async () => {
  const { clock } = await setUpAlarms("ios", "unavailable");

  clock.setNowMs(alarm.endAtMs);

  expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
});

test("starts that ringing only when the app opens, for an alarm that began in the background", async () => {
  await setUpAlarms("ios", "unavailable", "background");
  expect(InCallManager.startRingtone).not.toHaveBeenCalled();

  changeAppState("active");

  expect(InCallManager.startRingtone).toHaveBeenCalledTimes(1);
});

test("restarts that ringing when the user returns to the app", async () => {
  await setUpAlarms("ios", "unavailable");

  changeAppState("background");
  changeAppState("active");

  expect(InCallManager.startRingtone).toHaveBeenCalledTimes(2);
});

test("leaves ringing to AlarmKit where it is granted", async () => {
  await setUpAlarms("ios", "granted");

  expect(InCallManager.startRingtone).not.toHaveBeenCalled();
});

test("reads the log entries behind one of an unknown type", async () => {
  const knownEvent = { id: "2", atMs: 1, type: "alarmFired", alarmId: "leave" };
  nativeAlarms.readEvents.mockResolvedValue(
    JSON.stringify([{ id: "1", atMs: 0, type: "watchShaken" }, knownEvent]),
  );

  expect(await deviceEventLog.readEvents()).toEqual([knownEvent]);
});
