import { z } from "zod";

import { wakeModeSchema } from "./Appointment";
import { connectionSchema, connectionSummarySchema } from "./Connection";
import { placeSchema } from "./Place";
import { dateSchema, durationMinSchema, instantSchema } from "./primitives";
import { stepSchema } from "./Step";

export const bufferLevelSchema = z.enum(["relaxed", "tight", "hurry"]);
export type BufferLevel = z.infer<typeof bufferLevelSchema>;

/** The times of one date. Boarding and alighting are the connection's departure and arrival. */
const planSchema = z.object({
  wakeAtMs: instantSchema,
  leaveAtMs: instantSchema,
  arriveEstimateMs: instantSchema,
  walkToStopMin: durationMinSchema,
  walkFromStopMin: durationMinSchema,
  connection: connectionSchema,
  /** The next connections between the same stops, sorted by departure. */
  laterConnections: z.array(connectionSummarySchema),
  /** False if the times are carried over from another date for lack of timetable data. */
  isConfirmed: z.boolean(),
});
export type Plan = z.infer<typeof planSchema>;

/** Why a date of an appointment does not ring. */
const silenceSchema = z.object({
  reason: z.enum([
    "publicHoliday",
    "schoolHoliday",
    "skipped",
    "paused",
    "plusRequired",
  ]),
  holidayName: z.object({ de: z.string(), en: z.string() }).nullable(),
});
export type Silence = z.infer<typeof silenceSchema>;

const endpointSchema = placeSchema.pick({
  id: true,
  name: true,
  kind: true,
  lat: true,
  lon: true,
});

/** What planning computes for one appointment on one date; an `Occurrence` adds what happened. */
export const plannedOccurrenceSchema = z.object({
  /** `<appointmentId>:<date>` */
  id: z.string(),
  appointmentId: z.string(),
  date: dateSchema,
  title: z.string(),
  arriveByMs: instantSchema,
  origin: endpointSchema,
  destination: endpointSchema,
  wakeMode: wakeModeSchema,
  steps: z.array(stepSchema),
  /** Null on a silent date, or while no connection has ever been found. */
  plan: planSchema.nullable(),
  silence: silenceSchema.nullable(),
});
export type PlannedOccurrence = z.infer<typeof plannedOccurrenceSchema>;
