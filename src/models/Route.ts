import { transitModeSchema } from "@startklar/api-schema/public";
import { z } from "zod";

import { stopReferenceSchema } from "./Connection";
import {
  durationMinSchema,
  timeOfDaySchema,
  weekdaySchema,
} from "./primitives";

/** `walkMin` is the walk between the stop and its place. */
const routeStopSchema = stopReferenceSchema.extend({
  walkMin: durationMinSchema,
});
export type RouteStop = z.infer<typeof routeStopSchema>;

const routeBaseSchema = z.object({
  originPlaceId: z.string(),
  destinationPlaceId: z.string(),
  /** True if the planner chose the route and the user has not edited it. */
  isProposed: z.boolean().optional(),
});

/** The first stop of each list is the chosen one; the others serve dates on which it fails. */
const transitRouteSchema = routeBaseSchema.extend({
  mode: z.literal("transit"),
  originStops: z.tuple([routeStopSchema], routeStopSchema),
  destinationStops: z.tuple([routeStopSchema], routeStopSchema),
});
export type TransitRoute = z.infer<typeof transitRouteSchema>;

/** Door to door. */
const directRouteSchema = routeBaseSchema.extend({
  mode: z.enum(["walk", "bike"]),
  durationMin: durationMinSchema,
});
export type DirectRoute = z.infer<typeof directRouteSchema>;

/** Takes the place of its origin's route on `weekdays`, and on dates that ask for the bike. */
export const bikeRouteSchema = directRouteSchema.extend({
  weekdays: z.array(weekdaySchema),
});
export type BikeRoute = z.infer<typeof bikeRouteSchema>;

const manualRideSchema = z.object({
  departAt: timeOfDaySchema,
  arriveAt: timeOfDaySchema,
});

/** A line that the timetable lacks. Its rides run on every date of the appointment. */
const manualRouteSchema = routeBaseSchema.extend({
  mode: z.literal("manual"),
  vehicle: transitModeSchema,
  routeName: z.string(),
  fromStopName: z.string(),
  toStopName: z.string(),
  walkToStopMin: durationMinSchema,
  walkFromStopMin: durationMinSchema,
  rides: z.tuple([manualRideSchema], manualRideSchema),
});
export type ManualRoute = z.infer<typeof manualRouteSchema>;

/** How an appointment gets from one of its origins to its destination. */
export const routeSchema = z.discriminatedUnion("mode", [
  transitRouteSchema,
  directRouteSchema,
  manualRouteSchema,
]);
export type Route = z.infer<typeof routeSchema>;
