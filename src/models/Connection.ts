import {
  coordinateSchema,
  transitModeSchema,
} from "@startklar/api-schema/public";
import { z } from "zod";

import { instantSchema } from "./primitives";

const legModeSchema = z.enum([
  ...transitModeSchema.options,
  "walk",
  "bike",
  "car",
]);
export type LegMode = z.infer<typeof legModeSchema>;

/** `timeMs` is the departure, except at the leg's last stop, where it is the arrival. */
const stopTimeSchema = coordinateSchema.extend({
  stopId: z.string(),
  stopName: z.string(),
  timeMs: instantSchema,
});
export type StopTime = z.infer<typeof stopTimeSchema>;

const legSchema = z.object({
  mode: legModeSchema,
  /** Empty unless the leg comes from the timetable. */
  tripId: z.string(),
  routeName: z.string(),
  headsign: z.string(),
  color: z.string().optional(),
  departureAtMs: instantSchema,
  arrivalAtMs: instantSchema,
  polyline: z.string().optional(),
  stopTimes: z.tuple([stopTimeSchema, stopTimeSchema], stopTimeSchema),
});
export type Leg = z.infer<typeof legSchema>;

/** Stop to stop; door to door for a walk or a bike ride. */
export const connectionSchema = z.object({
  fromStopId: z.string(),
  toStopId: z.string(),
  departureAtMs: instantSchema,
  arrivalAtMs: instantSchema,
  legs: z.tuple([legSchema], legSchema),
});
export type Connection = z.infer<typeof connectionSchema>;

/** What the buffer needs of a connection; mode, name and colour are those of its first leg. */
export const connectionSummarySchema = legSchema.pick({
  mode: true,
  routeName: true,
  color: true,
  departureAtMs: true,
  arrivalAtMs: true,
});
export type ConnectionSummary = z.infer<typeof connectionSummarySchema>;

export const stopReferenceSchema = z.object({
  id: z.string(),
  name: z.string(),
});
export type StopReference = z.infer<typeof stopReferenceSchema>;
