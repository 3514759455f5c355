import { z } from "zod";

import { instantSchema } from "./primitives";

export const permissionKindSchema = z.enum([
  /** Precise location while the app is in use. Approximate location counts as denied. */
  "location",
  "backgroundLocation",
  "notifications",
  /** AlarmKit on iOS, exact alarms on Android. */
  "alarms",
  /** iOS only; the fallback where AlarmKit is unavailable. */
  "criticalAlerts",
  /** Android only. */
  "fullScreenAlarms",
  "motion",
  "camera",
]);
export type PermissionKind = z.infer<typeof permissionKindSchema>;

/** `requestable` shows a prompt, `blocked` needs the system settings, `unavailable` does not exist on this device. */
export const permissionStatusSchema = z.enum([
  "granted",
  "requestable",
  "blocked",
  "unavailable",
]);
export type PermissionStatus = z.infer<typeof permissionStatusSchema>;

const permissionStatusesSchema = z.record(
  permissionKindSchema,
  permissionStatusSchema,
);
export type PermissionStatuses = z.infer<typeof permissionStatusesSchema>;

/** System conditions that can keep an alarm from being heard. Null means that the system does not tell. */
export const deviceConditionSchema = z.object({
  alarmVolumePercent: z.number().nullable(),
  batteryPercent: z.number().nullable(),
  isCharging: z.boolean(),
  /** Android: background restriction. iOS: Background App Refresh is off. */
  isBackgroundRestricted: z.boolean(),
  /** Android: the Do Not Disturb policy mutes alarms. */
  areAlarmsMuted: z.boolean(),
  /** Android: location is switched off for all apps. The `location` permission then counts as missing. */
  isLocationOff: z.boolean().default(false),
});
export type DeviceCondition = z.infer<typeof deviceConditionSchema>;

export const deviceStatusSchema = z.object({
  /** As last read from the system; null before the first reading. */
  permissions: permissionStatusesSchema.nullable(),
  condition: deviceConditionSchema
    .extend({ readAtMs: instantSchema })
    .nullable(),
  /** Whether the evening notification also comes when there is nothing to fix. */
  announcesReadiness: z.boolean(),
  /** The user has seen the report of every lost alarm up to this instant. */
  lostAlarmsSeenUntilMs: instantSchema,
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

export const INITIAL_DEVICE_STATUS: DeviceStatus = {
  permissions: null,
  condition: null,
  announcesReadiness: true,
  lostAlarmsSeenUntilMs: 0,
};
