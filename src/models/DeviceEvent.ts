import { coordinateSchema } from "@startklar/api-schema/public";
import { z } from "zod";

import { cancelReasonSchema } from "./Occurrence";
import { instantSchema } from "./primitives";

/** `atMs` is when the position was measured, not when it was delivered. */
export const locationFixSchema = coordinateSchema.extend({
  atMs: instantSchema,
  /** Zero or less means that the fix is invalid. */
  accuracyMeters: z.number(),
  /** Negative if unknown. */
  speedMetersPerSec: z.number(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export const motionActivitySchema = z.enum([
  "still",
  "walking",
  "cycling",
  "vehicle",
  "unknown",
]);
export type MotionActivity = z.infer<typeof motionActivitySchema>;

const entrySchema = z.object({ id: z.string(), atMs: instantSchema });
const alarmEntrySchema = entrySchema.extend({ alarmId: z.string() });
const watchEntrySchema = entrySchema.extend({ occurrenceId: z.string() });

/** One entry of the native event log. An entry can arrive late, and more than once. */
export const deviceEventSchema = z.discriminatedUnion("type", [
  alarmEntrySchema.extend({ type: z.literal("alarmFired") }),
  alarmEntrySchema.extend({
    type: z.literal("alarmSnoozed"),
    /** The total for this alarm, this snooze included. */
    snoozeCount: z.number().int(),
  }),
  alarmEntrySchema.extend({ type: z.literal("alarmDismissed") }),
  alarmEntrySchema.extend({ type: z.literal("alarmTimedOut") }),
  /** The system refused to schedule or to ring the alarm. */
  alarmEntrySchema.extend({
    type: z.literal("alarmFailed"),
    message: z.string(),
  }),
  entrySchema.extend({
    type: z.literal("locationMeasured"),
    ...locationFixSchema.shape,
  }),
  entrySchema.extend({
    type: z.literal("activityDetected"),
    activity: motionActivitySchema,
  }),
  /** `stepCount` is the number of steps since the watch's previous report. */
  entrySchema.extend({
    type: z.literal("watchStepsCounted"),
    stepCount: z.number().int(),
  }),
  watchEntrySchema.extend({
    type: z.literal("watchStepCompleted"),
    stepId: z.string(),
  }),
  watchEntrySchema.extend({
    type: z.literal("watchTripCancelled"),
    reason: cancelReasonSchema,
  }),
]);
export type DeviceEvent = z.infer<typeof deviceEventSchema>;
