import { AppState, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { ScheduledAlarm } from "../../../models/AlarmSchedule";
import { deviceEventSchema } from "../../../models/DeviceEvent";
import type { Alarms, DeviceEventLog, Widgets } from "../alarmInterfaces";
import NativeStartklarAlarms from "../native/NativeStartklarAlarms";
import NativeStartklarDevice from "../native/NativeStartklarDevice";
import type { Clock } from "../systemInterfaces";

const VIBRATION_PATTERN_MS = [0, 1000, 1000];
const LOOP_FOREVER = -1;

function isAudible(alarm: ScheduledAlarm, nowMs: number): boolean {
  const audibleFromMs = Math.max(alarm.startAtMs, alarm.snoozedUntilMs);
  return (
    alarm.volume !== "vibrateOnly" &&
    audibleFromMs <= nowMs &&
    nowMs < alarm.endAtMs
  );
}

/**
 * Rings while the app is open on an iPhone without AlarmKit. The audio category `playback` ignores the
 * silent switch. iOS plays nothing in the background and does not resume, so each return starts the
 * ringtone anew. Returns the function that replaces the alarms to ring.
 */
function createInAppRinger(clock: Clock): (alarms: ScheduledAlarm[]) => void {
  let currentAlarms: ScheduledAlarm[] = [];
  let isRinging = false;

  function updateRinging(): void {
    const shouldRing =
      AppState.currentState !== "background" &&
      currentAlarms.some((alarm) => isAudible(alarm, clock.getNowMs()));
    if (shouldRing && !isRinging) {
      InCallManager.startRingtone(
        "_BUNDLE_",
        VIBRATION_PATTERN_MS,
        "playback",
        LOOP_FOREVER,
      );
    } else if (isRinging && !shouldRing) {
      InCallManager.stopRingtone();
    }
    isRinging = shouldRing;
  }

  clock.onTick(updateRinging);
  AppState.addEventListener("change", updateRinging);
  return (alarms) => {
    currentAlarms = alarms;
    updateRinging();
  };
}

export function createDeviceAlarms(clock: Clock): Alarms {
  const setInAppAlarms =
    Platform.OS === "ios" ? createInAppRinger(clock) : null;
  return {
    async setSchedule(schedule) {
      if (setInAppAlarms) {
        const hasAlarmKit =
          (await NativeStartklarAlarms.getAuthorization()) === "granted";
        setInAppAlarms(hasAlarmKit ? [] : schedule.alarms);
      }
      await NativeStartklarAlarms.setSchedule(JSON.stringify(schedule));
    },
    previewSound: (sound) => NativeStartklarAlarms.previewSound(sound),
  };
}

export const deviceEventLog: DeviceEventLog = {
  async readEvents() {
    const entries: unknown[] = JSON.parse(
      await NativeStartklarAlarms.readEvents(),
    );
    // An entry of a newer watch app must not block the entries behind it.
    return entries.flatMap(
      (entry) => deviceEventSchema.safeParse(entry).data ?? [],
    );
  },
  acknowledgeEvents: (eventIds) =>
    NativeStartklarAlarms.acknowledgeEvents(eventIds),
  onAppend(listener) {
    const subscription = NativeStartklarAlarms.onEventAppended(listener);
    return () => subscription.remove();
  },
};

export const deviceWidgets: Widgets = {
  setSnapshot: (snapshot) =>
    NativeStartklarDevice.setWidgetSnapshot(JSON.stringify(snapshot)),
};
