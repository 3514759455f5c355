import { coordinateSchema } from "@startklar/api-schema/public";
import { z } from "zod";

import { instantSchema } from "./primitives";

/** Each names a bundled file, `alarm_<name>.wav`. */
export const alarmSoundSchema = z.enum(["sunrise", "chime", "pulse"]);
export type AlarmSound = z.infer<typeof alarmSoundSchema>;

/**
 * An alarm rings during `[startAtMs, endAtMs)` unless it is snoozed, dismissed or removed from the
 * schedule. Native code keeps its own snooze count, snooze end and dismissal per `id`, and merges
 * them with the values here by taking the maximum. An alarm that must start anew gets a new `id`.
 */
const scheduledAlarmSchema = z.object({
  id: z.string(),
  /** Empty for the test alarm. */
  occurrenceId: z.string(),
  kind: z.enum(["wake", "leave", "test"]),
  startAtMs: instantSchema,
  endAtMs: instantSchema,
  snoozeLimit: z.number().int(),
  snoozeDurationSec: z.number().int(),
  snoozeCount: z.number().int(),
  /** 0 if the alarm was never snoozed. */
  snoozedUntilMs: instantSchema,
  /** Whether a button ends the alarm. The leave alarm has none. */
  isDismissible: z.boolean(),
  volume: z.enum(["full", "low", "vibrateOnly"]),
  title: z.string(),
  body: z.string(),
});
export type ScheduledAlarm = z.infer<typeof scheduledAlarmSchema>;

/** Native code reports fixes and activity during `[startAtMs, endAtMs)`, and at no other time. */
const trackingWindowSchema = z.object({
  occurrenceId: z.string(),
  startAtMs: instantSchema,
  endAtMs: instantSchema,
  /** Crossing its boundary makes native code request a fresh fix. */
  geofence: coordinateSchema.extend({ radiusMeters: z.number() }),
});
export type TrackingWindow = z.infer<typeof trackingWindowSchema>;

/** Everything that native code must do without JavaScript. All lists are sorted by time. */
export const alarmScheduleSchema = z.object({
  version: z.literal(1),
  sound: alarmSoundSchema,
  labels: z.object({
    snooze: z.string(),
    dismiss: z.string(),
    open: z.string(),
    /** Title of the notification that the system requires while location is tracked. */
    tracking: z.string(),
  }),
  alarms: z.array(scheduledAlarmSchema),
  trackingWindows: z.array(trackingWindowSchema),
  /** Instants at which native code runs the background task, as far as the system allows. */
  backgroundRunsAtMs: z.array(instantSchema),
});
export type AlarmSchedule = z.infer<typeof alarmScheduleSchema>;
