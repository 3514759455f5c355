import { CameraQrScanner } from "../components/device/CameraQrScanner";
import { GoogleMap } from "../components/device/GoogleMap";
import { createHttpClient } from "../core/api/createHttpClient";
import { createPublicApi } from "../core/api/createPublicApi";
import { createI18n, selectLanguage } from "../core/i18n/createI18n";
import type { AppDependencies } from "../core/platform/AppDependencies";
import {
  devicePushReceiver,
  unavailableBilling,
} from "../core/platform/device/accountAdapters";
import {
  createDeviceAlarms,
  deviceEventLog,
  deviceWidgets,
} from "../core/platform/device/alarmAdapters";
import { createDeviceLinks } from "../core/platform/device/createDeviceLinks";
import { createDeviceNotifications } from "../core/platform/device/createDeviceNotifications";
import { createDevicePermissions } from "../core/platform/device/createDevicePermissions";
import { createDeviceStorage } from "../core/platform/device/createDeviceStorage";
import { deviceKeychain } from "../core/platform/device/deviceKeychain";
import {
  deviceHaptics,
  deviceSharing,
  deviceSpeech,
} from "../core/platform/device/interactionAdapters";
import { readBuildConfiguration } from "../core/platform/device/readBuildConfiguration";
import {
  createDeviceNetwork,
  deviceClock,
  deviceLifecycle,
  deviceLocation,
  deviceRandom,
  deviceSystemSettings,
} from "../core/platform/device/systemAdapters";

export function createDeviceDependencies(): AppDependencies {
  const configuration = readBuildConfiguration();
  const systemI18n = createI18n(
    selectLanguage("system", deviceSystemSettings.getLanguageCodes()),
  );
  return {
    clock: deviceClock,
    storage: createDeviceStorage(),
    keychain: deviceKeychain,
    random: deviceRandom,
    network: createDeviceNetwork(),
    lifecycle: deviceLifecycle,
    permissions: createDevicePermissions(),
    systemSettings: deviceSystemSettings,
    location: deviceLocation,
    alarms: createDeviceAlarms(deviceClock),
    deviceEvents: deviceEventLog,
    notifications: createDeviceNotifications(deviceClock, systemI18n.t),
    widgets: deviceWidgets,
    speech: deviceSpeech,
    haptics: deviceHaptics,
    links: createDeviceLinks(),
    sharing: deviceSharing,
    billing: unavailableBilling,
    push: devicePushReceiver,
    publicApi: createPublicApi(createHttpClient(configuration.publicApiUrl)),
    accountHttpClient: createHttpClient(configuration.accountApiUrl),
    inviteLinkOrigin: configuration.inviteLinkOrigin,
    MapView: configuration.hasGoogleMapsKey ? GoogleMap : null,
    QrScanner: CameraQrScanner,
  };
}
