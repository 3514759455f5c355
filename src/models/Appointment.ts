import { z } from "zod";

import {
  dateSchema,
  durationMinSchema,
  instantSchema,
  timeOfDaySchema,
  weekdaySchema,
} from "./primitives";
import { stepSchema } from "./Step";

export const wakeModeSchema = z.enum(["alarm", "notification"]);

export const appointmentSchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  originPlaceId: z.string(),
  destinationPlaceId: z.string(),
  arriveAt: timeOfDaySchema,
  /** Empty for a one-off appointment. */
  weekdays: z.array(weekdaySchema),
  oneOffDate: dateSchema.nullable(),
  wakeOffsetMin: durationMinSchema,
  wakeMode: wakeModeSchema,
  steps: z.array(stepSchema),
  skipSchoolHolidays: z.boolean(),
  /** Member IDs. */
  shareWith: z.array(z.string()),
  shareMode: z.enum(["status", "liveMap"]),
  createdAtMs: instantSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;
