import type { Coordinate } from "@startklar/api-schema/public";

import { createPublicApi } from "../../src/core/api/createPublicApi";
import type { HttpClient } from "../../src/core/api/HttpClient";
import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import type { PermissionStatus } from "../../src/models/DeviceStatus";
import {
  createFakeBilling,
  createFakePushReceiver,
  type FakeBilling,
  type FakePushReceiver,
} from "./accountFakes";
import { createFakeAlarms, type FakeAlarms } from "./createFakeAlarms";
import type { FakeClock } from "./createFakeClock";
import { createFakeEventLog, type FakeEventLog } from "./createFakeEventLog";
import { createFakeLocation, type FakeLocation } from "./createFakeLocation";
import { createFakeNetwork, type FakeNetwork } from "./createFakeNetwork";
import {
  createFakeNotifications,
  type FakeNotifications,
} from "./createFakeNotifications";
import {
  createFakePermissions,
  type FakePermissions,
} from "./createFakePermissions";
import { createFakeStorage, type FakeStorage } from "./createFakeStorage";
import {
  createFakeHaptics,
  createFakeLinks,
  createFakeSharing,
  createFakeSpeech,
  createFakeWidgets,
  type FakeHaptics,
  type FakeLinks,
  type FakeSharing,
  type FakeSpeech,
  type FakeWidgets,
} from "./interactionFakes";
import {
  createFakeKeychain,
  createFakeLifecycle,
  createFakeSystemSettings,
  type FakeKeychain,
  type FakeLifecycle,
  type FakeSystemSettings,
} from "./systemFakes";

/** A whole phone. It outlives the app: to restart the app, create it again on the same device. */
export interface FakeDevice extends AppDependencies {
  clock: FakeClock;
  storage: FakeStorage;
  keychain: FakeKeychain;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  permissions: FakePermissions;
  systemSettings: FakeSystemSettings;
  location: FakeLocation;
  alarms: FakeAlarms;
  deviceEvents: FakeEventLog;
  notifications: FakeNotifications;
  widgets: FakeWidgets;
  speech: FakeSpeech;
  haptics: FakeHaptics;
  links: FakeLinks;
  sharing: FakeSharing;
  billing: FakeBilling;
  push: FakePushReceiver;
}

export interface FakeDeviceOptions extends Partial<
  Pick<AppDependencies, "MapView" | "QrScanner">
> {
  clock: FakeClock;
  /** Without a client, that server is unreachable. */
  publicHttpClient?: HttpClient;
  accountHttpClient?: HttpClient;
  storageEntries?: Record<string, string>;
  permissionStatus?: PermissionStatus;
  position?: Coordinate;
  languageCode?: string;
}

const unreachableClient: HttpClient = {
  sendRequest: ({ path }) =>
    Promise.reject(new Error(`No server for path=${path}`)),
};

export function createFakeDevice({
  clock,
  publicHttpClient = unreachableClient,
  accountHttpClient = unreachableClient,
  storageEntries,
  permissionStatus = "granted",
  position,
  languageCode = "de",
  MapView = null,
  QrScanner = () => null,
}: FakeDeviceOptions): FakeDevice {
  const network = createFakeNetwork();
  const permissions = createFakePermissions(permissionStatus);
  const eventLog = createFakeEventLog(clock);
  const alarms = createFakeAlarms(clock, eventLog);
  return {
    clock,
    network,
    permissions,
    alarms,
    deviceEvents: eventLog,
    location: createFakeLocation({
      clock,
      eventLog,
      alarms,
      permissions,
      initialPosition: position ?? null,
    }),
    storage: createFakeStorage(storageEntries),
    keychain: createFakeKeychain(),
    random: {
      getRandomBytes: (byteCount) =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    lifecycle: createFakeLifecycle(),
    systemSettings: createFakeSystemSettings(languageCode),
    notifications: createFakeNotifications(clock),
    widgets: createFakeWidgets(),
    speech: createFakeSpeech(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    sharing: createFakeSharing(),
    billing: createFakeBilling(clock),
    push: createFakePushReceiver(),
    publicApi: createPublicApi(
      network.connectClient("public", publicHttpClient),
    ),
    accountHttpClient: network.connectClient("account", accountHttpClient),
    inviteLinkOrigin: "https://startklar.example",
    MapView,
    QrScanner,
  };
}
