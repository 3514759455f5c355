import notifee, {
  AlarmType,
  AndroidGroupAlertBehavior,
  TriggerType,
} from "@notifee/react-native";
import { Platform } from "react-native";
import { getTimeZone } from "react-native-localize";

import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createI18n } from "../../../src/core/i18n/createI18n";
import { createDeviceNotifications } from "../../../src/core/platform/device/createDeviceNotifications";

jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);
jest.mock("react-native-localize", () =>
  require("react-native-localize/mock/jest"),
);

const NOW_MS = 1_000_000;
const reminder = {
  id: "alight",
  channel: "reminder",
  title: "Aussteigen",
  body: "Schulzentrum",
  link: "startklar://morning",
  atMs: NOW_MS + 1000,
};

function setUpNotifications({
  platform = "android",
  exactAlarm = 1,
  criticalAlert = 0,
  pendingAtMs,
} = {}) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", platform);
  notifee.getNotificationSettings.mockResolvedValue({
    android: { alarm: exactAlarm },
    ios: { criticalAlert },
  });
  notifee.getTriggerNotifications.mockResolvedValue(
    pendingAtMs
      ? [
          {
            notification: { id: "pending" },
            trigger: { type: TriggerType.TIMESTAMP, timestamp: pendingAtMs },
          },
        ]
      : [],
  );
  return createDeviceNotifications(createFakeClock(NOW_MS), createI18n("de").t);
}

test("keeps users' text from being read as HTML on Android", async () => {
  await setUpNotifications().showNotification({
    ...reminder,
    title: "<b>Tom & Ben",
  });

  expect(notifee.displayNotification.mock.calls[0][0].title).toBe(
    "&lt;b>Tom &amp; Ben",
  );
});

test("sends a backup alarm as a critical alert where iOS allows it", async () => {
  await setUpNotifications({
    platform: "ios",
    criticalAlert: 1,
  }).showNotification({ ...reminder, channel: "alarm" });

  expect(notifee.displayNotification.mock.calls[0][0].ios).toEqual({
    critical: true,
    interruptionLevel: "critical",
    sound: "alarm_sunrise.wav",
  });
});

test("registers a button as the notification's category on iOS", async () => {
  const action = { label: "Trotzdem wecken", link: "startklar://ring" };

  await setUpNotifications({ platform: "ios" }).showNotification({
    ...reminder,
    channel: "notice",
    action,
  });

  const [category] = notifee.setNotificationCategories.mock.calls[0][0];
  expect(category.actions[0].title).toBe(action.label);
  expect(notifee.displayNotification.mock.calls[0][0].ios.categoryId).toBe(
    category.id,
  );
});

test.each([
  [1, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])(
  "with the exact alarm setting %i uses the alarm type %i",
  async (exactAlarm, expectedType) => {
    await setUpNotifications({ exactAlarm }).setScheduledNotifications([
      reminder,
    ]);

    expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: reminder.atMs,
      alarmManager: { type: expectedType },
    });
  },
);

test("schedules an unchanged notification once", async () => {
  const notifications = setUpNotifications();

  await notifications.setScheduledNotifications([reminder]);
  await notifications.setScheduledNotifications([reminder]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test("schedules it anew in another time zone", async () => {
  const notifications = setUpNotifications({ platform: "ios" });
  await notifications.setScheduledNotifications([reminder]);
  getTimeZone.mockReturnValueOnce("America/New_York");

  await notifications.setScheduledNotifications([reminder]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
});

test("shows a notification whose time passed while it was being scheduled", async () => {
  await setUpNotifications().setScheduledNotifications([
    { ...reminder, atMs: NOW_MS },
  ]);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test("cancels a notification that is no longer in the list", async () => {
  await setUpNotifications({
    pendingAtMs: NOW_MS + 1,
  }).setScheduledNotifications([]);

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith("pending");
});

test("does not cancel a notification that the system is about to deliver", async () => {
  await setUpNotifications({ pendingAtMs: NOW_MS }).setScheduledNotifications(
    [],
  );

  expect(notifee.cancelTriggerNotification).not.toHaveBeenCalled();
});

test("shows a silent notification in its channel without a sound", async () => {
  await setUpNotifications().showNotification({ ...reminder, isSilent: true });

  const [{ android, ios }] = notifee.displayNotification.mock.calls[0];
  expect(android).toMatchObject({
    channelId: "reminder",
    groupId: "silent",
    groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
  });
  expect(ios.sound).toBeUndefined();
});
