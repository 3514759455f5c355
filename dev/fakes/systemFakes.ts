import type {
  Keychain,
  Lifecycle,
  SystemSettings,
  SystemSettingsPage,
} from "../../src/core/platform/systemInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";
import { getBerlinOffsetMs } from "../../src/core/time/berlinTime";
import type { DeviceCondition } from "../../src/models/DeviceStatus";

export interface FakeKeychain extends Keychain {
  readonly secrets: Map<string, string>;
}

export function createFakeKeychain(): FakeKeychain {
  const secrets = new Map<string, string>();
  return {
    secrets,
    readSecret: async (name) => secrets.get(name) ?? null,
    writeSecret: async (name, value) => {
      secrets.set(name, value);
    },
    deleteSecret: async (name) => {
      secrets.delete(name);
    },
  };
}

export interface FakeLifecycle extends Lifecycle {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregrounds = createEmitter();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    onForeground: foregrounds.subscribe,
    setInForeground(value) {
      isInForeground = value;
      if (value) {
        foregrounds.emit();
      }
    },
  };
}

export interface FakeSystemSettings extends SystemSettings {
  readonly condition: DeviceCondition;
  readonly languageCodes: string[];
  readonly openedPages: SystemSettingsPage[];
  /** The argument of the last `setTheme`. */
  getTheme(): string;
  /** Moves the phone out of Berlin's time zone. */
  setUtcOffsetMs(offsetMs: number): void;
}

export function createFakeSystemSettings(
  languageCode: string,
): FakeSystemSettings {
  const condition = {
    alarmVolumePercent: 80,
    batteryPercent: 90,
    isCharging: false,
    isBackgroundRestricted: false,
    areAlarmsMuted: false,
    isLocationOff: false,
  };
  const languageCodes = [languageCode];
  const openedPages: SystemSettingsPage[] = [];
  let theme = "system";
  let utcOffsetMs: number | undefined;
  return {
    condition,
    languageCodes,
    openedPages,
    getCondition: async () => ({ ...condition }),
    getTheme: () => theme,
    setTheme(newTheme) {
      theme = newTheme;
    },
    getLanguageCodes: () => languageCodes,
    getUtcOffsetMs: (instantMs) => utcOffsetMs ?? getBerlinOffsetMs(instantMs),
    setUtcOffsetMs(offsetMs) {
      utcOffsetMs = offsetMs;
    },
    openPage: async (page) => {
      openedPages.push(page);
    },
  };
}
