import {
  federalStateSchema,
  schoolHolidaySchema,
  weatherConditionSchema,
} from "@startklar/api-schema/public";
import { z } from "zod";

import { dateSchema, instantSchema } from "./primitives";

/** Why the latest attempt to load an appointment's connections gave no result. */
const planningProblemSchema = z.enum([
  "unreachable",
  "sameLocation",
  "noStopNearby",
  "noConnection",
]);
export type PlanningProblem = z.infer<typeof planningProblemSchema>;

const timetableStatusSchema = z.object({
  /** When the server last confirmed the connections: the age of the plan. */
  refreshedAtMs: instantSchema.nullable(),
  isRefreshRequested: z.boolean(),
  problem: planningProblemSchema.nullable(),
});
export type TimetableStatus = z.infer<typeof timetableStatusSchema>;

/** A leg that cannot be used. Trip IDs change with the feed, so line and departure identify it. */
const excludedLegSchema = z.object({
  routeName: z.string(),
  departureAtMs: instantSchema,
  reason: z.enum(["tripCancelled", "transferBroken"]),
});
export type ExcludedLeg = z.infer<typeof excludedLegSchema>;

const noticeTimesSchema = z.object({
  wakeAtMs: instantSchema,
  leaveAtMs: instantSchema,
  departureAtMs: instantSchema,
});

/** A change of an occurrence's plan that the user did not make. */
const planNoticeSchema = z.object({
  occurrenceId: z.string(),
  appointmentId: z.string(),
  date: dateSchema,
  reason: z.enum([
    ...excludedLegSchema.shape.reason.options,
    "timetableChanged",
    "stopChanged",
  ]),
  previous: noticeTimesSchema,
  current: noticeTimesSchema,
  isNotified: z.boolean(),
});
export type PlanNotice = z.infer<typeof planNoticeSchema>;

const forecastHourSchema = z.object({
  atMs: instantSchema,
  temperatureCelsius: z.number(),
  precipitationProbabilityPercent: z.number().nullable(),
  condition: weatherConditionSchema.nullable(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

export const planningStateSchema = z.object({
  /** By appointment ID. */
  timetableStatuses: z.record(z.string(), timetableStatusSchema),
  excludedLegs: z.array(excludedLegSchema),
  /** At most one per occurrence, sorted by leave time. */
  notices: z.array(planNoticeSchema),
  schoolHolidays: z.partialRecord(
    federalStateSchema,
    z.object({
      fetchedAtMs: instantSchema,
      periods: z.array(schoolHolidaySchema),
    }),
  ),
  /** By place ID. */
  forecasts: z.record(
    z.string(),
    z.object({
      fetchedAtMs: instantSchema,
      hours: z.array(forecastHourSchema),
    }),
  ),
  freeTier: z.object({
    /** The user's choice of the appointment that rings without Plus. */
    appointmentId: z.string().nullable(),
    hadPlus: z.boolean(),
    /** After Plus has ended, all appointments still ring up to and including this date. */
    graceEndDate: dateSchema.nullable(),
  }),
});
export type PlanningState = z.infer<typeof planningStateSchema>;

export const INITIAL_PLANNING_STATE: PlanningState = {
  timetableStatuses: {},
  excludedLegs: [],
  notices: [],
  schoolHolidays: {},
  forecasts: {},
  freeTier: { appointmentId: null, hadPlus: false, graceEndDate: null },
};
