import type { ComponentType } from "react";

import type { HttpClient } from "../api/HttpClient";
import type { PublicApi } from "../api/PublicApi";
import type { Billing, PushReceiver } from "./accountInterfaces";
import type {
  Alarms,
  DeviceEventLog,
  Notifications,
  Widgets,
} from "./alarmInterfaces";
import type {
  Haptics,
  Links,
  MapViewProps,
  QrScannerProps,
  Sharing,
  Speech,
} from "./interactionInterfaces";
import type {
  Clock,
  Keychain,
  KeyValueStorage,
  Lifecycle,
  LocationProvider,
  Network,
  Permissions,
  RandomSource,
  SystemSettings,
} from "./systemInterfaces";

/** Everything outside the app's own code. The phone hands in device adapters. */
export interface AppDependencies {
  clock: Clock;
  storage: KeyValueStorage;
  keychain: Keychain;
  random: RandomSource;
  network: Network;
  lifecycle: Lifecycle;
  permissions: Permissions;
  systemSettings: SystemSettings;
  location: LocationProvider;
  alarms: Alarms;
  deviceEvents: DeviceEventLog;
  notifications: Notifications;
  widgets: Widgets;
  speech: Speech;
  haptics: Haptics;
  links: Links;
  sharing: Sharing;
  billing: Billing;
  push: PushReceiver;
  publicApi: PublicApi;
  accountHttpClient: HttpClient;
  /** The HTTPS origin of invite links. */
  inviteLinkOrigin: string;
  /** Null without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  QrScanner: ComponentType<QrScannerProps>;
}
