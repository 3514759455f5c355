import NetInfo from "@react-native-community/netinfo";
import { Appearance, AppState } from "react-native";
import { getLocales } from "react-native-localize";

import { locationFixSchema } from "../../../models/DeviceEvent";
import { deviceConditionSchema } from "../../../models/DeviceStatus";
import { createEmitter } from "../../state/createEmitter";
import { MINUTE_MS, SECOND_MS } from "../../time/units";
import NativeStartklarDevice from "../native/NativeStartklarDevice";
import type {
  Clock,
  Lifecycle,
  LocationProvider,
  Network,
  RandomSource,
  SystemSettings,
} from "../systemInterfaces";

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export const deviceClock: Clock = {
  // eslint-disable-next-line no-restricted-properties -- This is the clock that is injected.
  getNowMs: () => Date.now(),
  onTick(listener) {
    const interval = setInterval(listener, SECOND_MS);
    return () => clearInterval(interval);
  },
};

export const deviceRandom: RandomSource = {
  getRandomBytes: (byteCount) =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
};

export function createDeviceNetwork(): Network {
  const changes = createEmitter();
  let isOnline = true;
  // NetInfo's reachability test would contact Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const isNowOnline = isConnected !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      changes.emit();
    }
  });
  return { isOnline: () => isOnline, onChange: changes.subscribe };
}

export const deviceLifecycle: Lifecycle = {
  isInForeground: () => AppState.currentState === "active",
  onForeground(listener) {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

export const deviceSystemSettings: SystemSettings = {
  getCondition: async () =>
    deviceConditionSchema.parse(
      JSON.parse(await NativeStartklarDevice.getCondition()),
    ),
  openPage: (page) => NativeStartklarDevice.openSettingsPage(page),
  setTheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  getUtcOffsetMs: (instantMs) =>
    -new Date(instantMs).getTimezoneOffset() * MINUTE_MS,
};

export const deviceLocation: LocationProvider = {
  getCurrentFix: async () =>
    locationFixSchema.parse(
      JSON.parse(await NativeStartklarDevice.getCurrentFix()),
    ),
};
