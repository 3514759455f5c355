import { z } from "zod";

import { plannedOccurrenceSchema } from "./Plan";
import { instantSchema } from "./primitives";

export const occurrenceStatusSchema = z.enum([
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

export const occurrenceSchema = plannedOccurrenceSchema.extend({
  status: occurrenceStatusSchema,
  cancellation: z
    .object({ reason: cancelReasonSchema, note: z.string() })
    .nullable(),
  leftAtMs: instantSchema.nullable(),
  /** Null with status `arrived` means that the arrival is unconfirmed. */
  arrivedAtMs: instantSchema.nullable(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;
