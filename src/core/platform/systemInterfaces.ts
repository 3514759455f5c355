import type { LocationFix } from "../../models/DeviceEvent";
import type {
  DeviceCondition,
  PermissionKind,
  PermissionStatus,
  PermissionStatuses,
} from "../../models/DeviceStatus";
import type { Settings } from "../../models/Settings";

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Calls about once a second while JavaScript runs. No deadline may depend on it. */
  onTick(listener: () => void): Unsubscribe;
}

export interface KeyValueStorage {
  readKeys(): Promise<string[]>;
  /** A key without a value maps to null. */
  readEntries(keys: string[]): Promise<Record<string, string | null>>;
  /** Applies all entries or none. Null deletes the key. */
  writeEntries(entries: Record<string, string | null>): Promise<void>;
}

export interface Keychain {
  /** Resolves to null if there is no such secret, and rejects if the keychain is unreadable. */
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface RandomSource {
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface Network {
  isOnline(): boolean;
  onChange(listener: () => void): Unsubscribe;
}

export interface Lifecycle {
  isInForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
}

export interface Permissions {
  getStatuses(): Promise<PermissionStatuses>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
}

export type SystemSettingsPage =
  | "app"
  | "notifications"
  | "alarms"
  | "fullScreenAlarms"
  | "location"
  | "sound"
  | "doNotDisturb"
  | "battery";

export interface SystemSettings {
  getCondition(): Promise<DeviceCondition>;
  /** Opens the app's own page where the system has no such page. */
  openPage(page: SystemSettingsPage): Promise<void>;
  /** For the keyboard, the navigation bar and the system's sheets within the app. */
  setTheme(theme: Settings["theme"]): void;
  /** The user's preferred languages, such as `["de", "en"]`. */
  getLanguageCodes(): string[];
  /** Of the device's time zone; positive east of Greenwich. */
  getUtcOffsetMs(instantMs: number): number;
}

export interface LocationProvider {
  /** One fix on the user's request. Rejects without permission, or after 15 s without a fix. */
  getCurrentFix(): Promise<LocationFix>;
}
