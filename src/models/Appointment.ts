import { z } from "zod";

import {
  dateSchema,
  durationMinSchema,
  instantSchema,
  timeOfDaySchema,
  weekdaySchema,
} from "./primitives";
import { bikeRouteSchema, routeSchema } from "./Route";
import { stepSchema } from "./Step";

export const wakeModeSchema = z.enum(["alarm", "notification"]);

/** A null field keeps the appointment's own value. */
const dayOverrideSchema = z.object({
  arriveAt: timeOfDaySchema.nullable(),
  originPlaceId: z.string().nullable(),
});

const weekdayOverrideSchema = dayOverrideSchema.extend({
  weekday: weekdaySchema,
});

const dateChangeSchema = dayOverrideSchema.extend({
  date: dateSchema,
  /** `ring` overrides a holiday or a pause. */
  ringMode: z.enum(["default", "skip", "ring"]),
  /** The departure of the connection that the user chose for this date. */
  departAt: timeOfDaySchema.nullable(),
  /** Null follows the weekdays of the origin's bike route. */
  isByBike: z.boolean().nullable().default(null),
});
export type DateChange = z.infer<typeof dateChangeSchema>;

/** Both dates are inclusive. */
const pauseSchema = z.object({ startDate: dateSchema, endDate: dateSchema });
export type Pause = z.infer<typeof pauseSchema>;

/** The user's choice of connection on every date with this origin and arrival time. */
const preferredDepartureSchema = z.object({
  originPlaceId: z.string(),
  arriveAt: timeOfDaySchema,
  departAt: timeOfDaySchema,
});

/**
 * A date's origin and arrival time come from the first that has one: its date change, its weekday
 * override, the alternating origin, the appointment.
 */
export const appointmentSchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  originPlaceId: z.string(),
  destinationPlaceId: z.string(),
  arriveAt: timeOfDaySchema,
  /** Empty for a one-off appointment. */
  weekdays: z.array(weekdaySchema),
  oneOffDate: dateSchema.nullable(),
  weekdayOverrides: z.array(weekdayOverrideSchema),
  /** Applies in the ISO week that contains `referenceDate`, and in every second week from it. */
  alternatingOrigin: z
    .object({ placeId: z.string(), referenceDate: dateSchema })
    .nullable(),
  dateChanges: z.array(dateChangeSchema),
  pauses: z.array(pauseSchema),
  /** At most one per origin. Replanning chooses one for an origin that has none. */
  routes: z.array(routeSchema),
  /** At most one per origin, for someone who cycles on some days only. */
  bikeRoutes: z.array(bikeRouteSchema).default([]),
  /** Leaves out long-distance trains. */
  localOnly: z.boolean(),
  preferredDepartures: z.array(preferredDepartureSchema),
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

/** The values of an appointment that uses none of the optional rules. */
export const APPOINTMENT_DEFAULTS = {
  oneOffDate: null,
  weekdayOverrides: [],
  alternatingOrigin: null,
  dateChanges: [],
  pauses: [],
  routes: [],
  bikeRoutes: [],
  localOnly: false,
  preferredDepartures: [],
  shareWith: [],
  shareMode: "status",
} satisfies Partial<Appointment>;
