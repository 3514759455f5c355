import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  IOSNotificationSetting,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
  TriggerType,
} from "@notifee/react-native";
import isEqual from "fast-deep-equal";
import type { TFunction } from "i18next";
import { Platform } from "react-native";
import { getTimeZone } from "react-native-localize";

import type {
  LocalNotification,
  Notifications,
  ScheduledNotification,
} from "../alarmInterfaces";
import type { Clock } from "../systemInterfaces";

export const BUTTON_ACTION_ID = "button";
const ALARM_SOUND = "alarm_sunrise";

type Channel = LocalNotification["channel"];

interface CreatedTrigger {
  request: [Notification, TimestampTrigger];
  /** On iOS, Notifee stores a trigger as local time, which another zone turns into another instant. */
  timeZone: string;
}

const CHANNEL_OPTIONS: Record<Channel, Partial<AndroidChannel>> = {
  alarm: { importance: AndroidImportance.HIGH, sound: ALARM_SOUND },
  reminder: { importance: AndroidImportance.HIGH, sound: "default" },
  family: { importance: AndroidImportance.HIGH, sound: "default" },
  notice: { importance: AndroidImportance.DEFAULT },
};

/** Notifee renders titles and bodies as HTML on Android, where users' text must stay text. */
function escapeForPlatform(text: string): string {
  return Platform.OS === "android"
    ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;")
    : text;
}

function toNotifeeNotification(
  { id, channel, title, body, link, action, isSilent }: LocalNotification,
  settings: NotificationSettings,
): Notification {
  const isAlarm = channel === "alarm";
  const isCritical =
    isAlarm && settings.ios.criticalAlert === IOSNotificationSetting.ENABLED;
  const ordinaryLevel = channel === "notice" ? "active" : "timeSensitive";
  const hasSound = channel !== "notice" && !isSilent;
  const bodyText = escapeForPlatform(body);
  return {
    id,
    title: escapeForPlatform(title),
    body: bodyText,
    data: { link, buttonLink: action?.link ?? link },
    android: {
      channelId: channel,
      smallIcon: "ic_notification",
      loopSound: isAlarm,
      pressAction: { id: "default" },
      // The channel fixes the sound, unless a group leaves alerting to its summary.
      ...(isSilent && {
        groupId: "silent",
        groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
      }),
      actions: action
        ? [
            {
              title: action.label,
              pressAction: { id: BUTTON_ACTION_ID, launchActivity: "default" },
            },
          ]
        : [],
      ...(bodyText && {
        style: { type: AndroidStyle.BIGTEXT, text: bodyText },
      }),
    },
    ios: {
      ...(hasSound && { sound: isAlarm ? `${ALARM_SOUND}.wav` : "default" }),
      ...(action && { categoryId: action.label }),
      critical: isCritical,
      interruptionLevel: isCritical ? "critical" : ordinaryLevel,
    },
  };
}

function toTrigger(
  atMs: number,
  settings: NotificationSettings,
): TimestampTrigger {
  // Notifee drops an exact trigger that it has no permission for.
  const isExactAllowed =
    settings.android.alarm !== AndroidNotificationSetting.DISABLED;
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: atMs,
    alarmManager: {
      type: isExactAllowed
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

/** `t` translates the channel names, which appear in the system settings. */
export function createDeviceNotifications(
  clock: Clock,
  t: TFunction,
): Notifications {
  const buttonLabels = new Set<string>();
  let createdTriggers = new Map<string, CreatedTrigger>();

  /** Android needs its channels first, and iOS a category for each button. */
  async function prepareSystem(
    notifications: LocalNotification[],
  ): Promise<NotificationSettings> {
    notifications.forEach(
      ({ action }) => action && buttonLabels.add(action.label),
    );
    const channels = Object.keys(CHANNEL_OPTIONS) as Channel[];
    await notifee.createChannels(
      channels.map((id) => ({
        id,
        name: t(`notificationChannels.${id}`),
        ...CHANNEL_OPTIONS[id],
      })),
    );
    await notifee.setNotificationCategories(
      [...buttonLabels].map((label) => ({
        id: label,
        actions: [{ id: BUTTON_ACTION_ID, title: label, foreground: true }],
      })),
    );
    return notifee.getNotificationSettings();
  }

  /** A trigger that is already due stays: the system is about to deliver it. */
  async function cancelOtherTriggers(
    notifications: ScheduledNotification[],
  ): Promise<void> {
    for (const {
      notification,
      trigger,
    } of await notifee.getTriggerNotifications()) {
      const isDue =
        trigger.type === TriggerType.TIMESTAMP &&
        trigger.timestamp <= clock.getNowMs();
      if (
        notification.id &&
        !isDue &&
        !notifications.some(({ id }) => id === notification.id)
      ) {
        await notifee.cancelTriggerNotification(notification.id);
      }
    }
  }

  return {
    async showNotification(notification) {
      await notifee.displayNotification(
        toNotifeeNotification(
          notification,
          await prepareSystem([notification]),
        ),
      );
    },
    removeDeliveredNotifications: () => notifee.cancelDisplayedNotifications(),
    async setScheduledNotifications(notifications) {
      const settings = await prepareSystem(notifications);
      const previousTriggers = createdTriggers;
      createdTriggers = new Map();
      const timeZone = getTimeZone();
      await cancelOtherTriggers(notifications);
      for (const notification of notifications) {
        const request: CreatedTrigger["request"] = [
          toNotifeeNotification(notification, settings),
          toTrigger(notification.atMs, settings),
        ];
        const createdTrigger = { request, timeZone };
        if (!isEqual(createdTrigger, previousTriggers.get(notification.id))) {
          // Notifee rejects a trigger whose time has passed in the meantime.
          await (notification.atMs > clock.getNowMs()
            ? notifee.createTriggerNotification(...request)
            : notifee.displayNotification(request[0]));
        }
        createdTriggers.set(notification.id, createdTrigger);
      }
    },
  };
}
