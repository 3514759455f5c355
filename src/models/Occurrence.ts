import { z } from "zod";

import { plannedOccurrenceSchema } from "./Plan";
import { instantSchema, timeOfDaySchema } from "./primitives";
import { realtimeSchema, tripProgressSchema } from "./TripProgress";

/** `skippedHoliday` stands for every silent date; `silence` has the reason. */
const occurrenceStatusSchema = z.enum([
  "planned",
  "waking",
  "ringing",
  "underway",
  "arrived",
  "missed",
  "cancelled",
  "skippedHoliday",
]);
export type OccurrenceStatus = z.infer<typeof occurrenceStatusSchema>;

export const cancelReasonSchema = z.enum([
  "sick",
  "noClass",
  "gettingRide",
  "homeOffice",
  "other",
]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

const cancellationSchema = z.object({
  reason: cancelReasonSchema,
  note: z.string(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

/** `wakeRepeat` rings when no step follows the dismissal of `wake`. */
export const alarmNameSchema = z.enum(["wake", "wakeRepeat", "leave"]);
export type AlarmName = z.infer<typeof alarmNameSchema>;

const alarmProgressSchema = z.object({
  snoozeCount: z.number().int(),
  /** 0 if the alarm was never snoozed. */
  snoozedUntilMs: instantSchema,
  /** As reported by native code. */
  firedAtMs: instantSchema.nullable(),
  /** The system refused to schedule or to ring it. */
  hasFailed: z.boolean(),
  dismissedAtMs: instantSchema.nullable(),
});
export type AlarmProgress = z.infer<typeof alarmProgressSchema>;

const stepResultSchema = z.object({
  stepId: z.string(),
  outcome: z.enum(["completed", "skipped"]),
  atMs: instantSchema,
});
export type StepResult = z.infer<typeof stepResultSchema>;

/** A child's latest request to the adult admins. */
const cantGoRequestSchema = cancellationSchema.extend({
  requestedAtMs: instantSchema,
  /** Of this occurrence, this request included. */
  requestCount: z.number().int(),
  /** `withdrawn` means that the child left before an answer came. */
  answer: z.enum(["pending", "withdrawn", "ok", "goNow", "okLater"]),
  laterTime: timeOfDaySchema.nullable(),
});

export const occurrenceSchema = plannedOccurrenceSchema.extend({
  status: occurrenceStatusSchema,
  /** Part of the alarm IDs. It grows when the alarms start anew. */
  attemptIndex: z.number().int(),
  alarms: z.record(alarmNameSchema, alarmProgressSchema),
  routineStartedAtMs: instantSchema.nullable(),
  /** In the order in which they happened. */
  stepResults: z.array(stepResultSchema),
  /** `movingOut` lowers the leave alarm's volume, `far` turns it into vibration and a question. */
  originProximity: z.enum(["near", "movingOut", "far", "confirmedNear"]),
  cantGoRequest: cantGoRequestSchema.nullable(),
  cancellation: cancellationSchema.nullable(),
  leftAtMs: instantSchema.nullable(),
  trip: tripProgressSchema,
  /** Null without Plus. */
  realtime: realtimeSchema.nullable(),
  /** Null with status `arrived` means that the arrival is unconfirmed. */
  arrivedAtMs: instantSchema.nullable(),
  /** Whether the user has closed the screen that shows how the occurrence ended. */
  isOutcomeAcknowledged: z.boolean(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

export type OccurrenceWithPlan = Occurrence & {
  plan: NonNullable<Occurrence["plan"]>;
};
