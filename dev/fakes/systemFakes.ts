import type {
  Keychain,
  Lifecycle,
  SystemSettings,
  SystemSettingsPage,
} from "../../src/core/platform/systemInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";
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
  };
  const languageCodes = [languageCode];
  const openedPages: SystemSettingsPage[] = [];
  return {
    condition,
    languageCodes,
    openedPages,
    getCondition: async () => ({ ...condition }),
    getLanguageCodes: () => languageCodes,
    openPage: async (page) => {
      openedPages.push(page);
    },
  };
}
