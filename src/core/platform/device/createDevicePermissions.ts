import { Platform } from "react-native";
import * as system from "react-native-permissions";

import {
  type PermissionKind,
  permissionKindSchema,
  type PermissionStatus,
  type PermissionStatuses,
  permissionStatusSchema,
} from "../../../models/DeviceStatus";
import NativeStartklarAlarms from "../native/NativeStartklarAlarms";
import type { Permissions } from "../systemInterfaces";
import { deviceSystemSettings } from "./systemAdapters";

interface PermissionHandler {
  checkStatus(): Promise<PermissionStatus>;
  /** Without a prompt, only the system settings can grant the permission. */
  showPrompt?(): Promise<PermissionStatus>;
}

const STATUS_BY_RESULT: Record<system.PermissionStatus, PermissionStatus> = {
  granted: "granted",
  limited: "granted",
  denied: "requestable",
  blocked: "blocked",
  unavailable: "unavailable",
};

const { ANDROID, IOS } = system.PERMISSIONS;

function createHandler(
  permission: system.Permission,
): Required<PermissionHandler> {
  return {
    checkStatus: async () => STATUS_BY_RESULT[await system.check(permission)],
    showPrompt: async () => STATUS_BY_RESULT[await system.request(permission)],
  };
}

const unavailableHandler: PermissionHandler = {
  checkStatus: async () => "unavailable",
};

const notificationsHandler: PermissionHandler = {
  checkStatus: async () =>
    STATUS_BY_RESULT[(await system.checkNotifications()).status],
  showPrompt: async () =>
    STATUS_BY_RESULT[
      (await system.requestNotifications(["alert", "sound"])).status
    ],
};

const alarmsHandler: PermissionHandler = {
  checkStatus: async () =>
    permissionStatusSchema.parse(
      await NativeStartklarAlarms.getAuthorization(),
    ),
  showPrompt: async () =>
    permissionStatusSchema.parse(
      await NativeStartklarAlarms.requestAuthorization(),
    ),
};

async function requirePreciseLocation(
  status: PermissionStatus,
): Promise<PermissionStatus> {
  const isApproximate =
    status === "granted" &&
    (await system.checkLocationAccuracy()) === "reduced";
  return isApproximate ? "blocked" : status;
}

/** iOS reports the setting only after it was requested, and only to an app with the entitlement. */
function getCriticalAlertStatus(
  { settings }: system.NotificationsResponse,
  statusIfUnreported: PermissionStatus,
): PermissionStatus {
  if (settings.criticalAlert === undefined) {
    return statusIfUnreported;
  }
  return settings.criticalAlert ? "granted" : "blocked";
}

function createIosHandlers(): Record<PermissionKind, PermissionHandler> {
  const whenInUse = createHandler(IOS.LOCATION_WHEN_IN_USE);
  return {
    location: {
      checkStatus: () => whenInUse.checkStatus().then(requirePreciseLocation),
      showPrompt: () => whenInUse.showPrompt().then(requirePreciseLocation),
    },
    backgroundLocation: createHandler(IOS.LOCATION_ALWAYS),
    notifications: notificationsHandler,
    alarms: alarmsHandler,
    criticalAlerts: {
      checkStatus: async () =>
        getCriticalAlertStatus(
          await system.checkNotifications(),
          "requestable",
        ),
      showPrompt: async () =>
        getCriticalAlertStatus(
          await system.requestNotifications([
            "alert",
            "sound",
            "criticalAlert",
          ]),
          "unavailable",
        ),
    },
    fullScreenAlarms: unavailableHandler,
    motion: createHandler(IOS.MOTION),
    camera: createHandler(IOS.CAMERA),
  };
}

async function isLocationOff(): Promise<boolean> {
  return (await deviceSystemSettings.getCondition()).isLocationOff;
}

/** The permission stays granted while location is switched off. The switch's page then serves as the prompt. */
const androidLocationHandler: PermissionHandler = {
  async checkStatus() {
    const result = await system.check(ANDROID.ACCESS_FINE_LOCATION);
    return result === "granted" && (await isLocationOff())
      ? "requestable"
      : STATUS_BY_RESULT[result];
  },
  async showPrompt() {
    // Android 12 ignores a request for the fine location alone.
    const results = await system.requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    const result = results[ANDROID.ACCESS_FINE_LOCATION];
    if (result === "granted" && (await isLocationOff())) {
      await deviceSystemSettings.openPage("location");
      return "requestable";
    }
    return STATUS_BY_RESULT[result];
  },
};

function createAndroidHandlers(): Record<PermissionKind, PermissionHandler> {
  return {
    location: androidLocationHandler,
    backgroundLocation: createHandler(ANDROID.ACCESS_BACKGROUND_LOCATION),
    notifications: notificationsHandler,
    alarms: alarmsHandler,
    criticalAlerts: unavailableHandler,
    fullScreenAlarms: {
      checkStatus: async () =>
        (await system.canUseFullScreenIntent()) ? "granted" : "blocked",
    },
    motion: createHandler(ANDROID.ACTIVITY_RECOGNITION),
    camera: createHandler(ANDROID.CAMERA),
  };
}

export function createDevicePermissions(): Permissions {
  const handlers =
    Platform.OS === "ios" ? createIosHandlers() : createAndroidHandlers();
  /** A check on Android cannot tell `blocked` from `requestable`; only a prompt's answer can. */
  const refusals = new Map<PermissionKind, PermissionStatus>();

  async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    const status = await handlers[kind].checkStatus();
    if (status === "granted") {
      refusals.delete(kind);
    }
    return status === "requestable" ? (refusals.get(kind) ?? status) : status;
  }

  return {
    async getStatuses() {
      const entries = permissionKindSchema.options.map(async (kind) => [
        kind,
        await getStatus(kind),
      ]);
      return Object.fromEntries(
        await Promise.all(entries),
      ) as PermissionStatuses;
    },
    async requestPermission(kind) {
      const status = await (handlers[kind].showPrompt?.() ?? getStatus(kind));
      if (status !== "granted") {
        refusals.set(kind, status);
      }
      return status;
    },
  };
}
