import { z } from "zod";

import { isoInstantSchema } from "../common";
import { coordinateSchema } from "./geography";
import { stopIdSchema } from "./stops";

export const transitModeSchema = z.enum([
  "bus",
  "tram",
  "subway",
  "suburban",
  "regional",
  "longDistance",
  "coach",
  "ferry",
  "cableway",
]);
export type TransitMode = z.infer<typeof transitModeSchema>;

/** `time` is the departure, except at the leg's last stop, where it is the arrival. */
const stopTimeSchema = coordinateSchema.extend({
  stopId: stopIdSchema,
  stopName: z.string(),
  time: isoInstantSchema,
});

/** Mode `walk` is a transfer on foot; its `tripId`, `routeName` and `headsign` are empty. */
const legSchema = z.object({
  mode: z.enum([...transitModeSchema.options, "walk"]),
  tripId: z.string(),
  routeName: z.string(),
  headsign: z.string(),
  /** `#RRGGBB` */
  color: z.string().optional(),
  departureAt: isoInstantSchema,
  arrivalAt: isoInstantSchema,
  /** Google's encoded polyline format with precision 5. */
  polyline: z.string().optional(),
  stopTimes: z.array(stopTimeSchema).min(2),
});
export type ApiLeg = z.infer<typeof legSchema>;

const connectionSchema = z.object({
  fromStopId: stopIdSchema,
  toStopId: stopIdSchema,
  departureAt: isoInstantSchema,
  arrivalAt: isoInstantSchema,
  legs: z.array(legSchema).min(1),
});
export type ApiConnection = z.infer<typeof connectionSchema>;

const stopNameSchema = z.string().max(200);

/** A bare `+` in a query decodes to a space, which is the usual cause of a failure here. */
const instantParameterSchema = z.union(
  [isoInstantSchema, z.iso.datetime({ offset: true, precision: -1 })],
  'must be an ISO 8601 instant with an offset, such as "2027-01-12T07:30:00+01:00", with "+" encoded as %2B',
);

/** `GET /connections` */
export const connectionsQuerySchema = z
  .object({
    from: stopIdSchema,
    to: stopIdSchema,
    fromName: stopNameSchema.optional(),
    toName: stopNameSchema.optional(),
    arriveBy: instantParameterSchema.optional(),
    departAt: instantParameterSchema.optional(),
    localOnly: z.stringbool().default(false),
  })
  .refine(
    (query) =>
      (query.arriveBy === undefined) !== (query.departAt === undefined),
    {
      path: ["arriveBy"],
      message: "exactly one of arriveBy and departAt is required",
    },
  );
export type ConnectionsQuery = z.infer<typeof connectionsQuerySchema>;

/**
 * Errors: 404 `unknown_stop`, 422 `date_out_of_range`, 422 `same_stop`.
 */
export const connectionsResponseSchema = z.object({
  feedVersion: z.string(),
  connections: z.array(connectionSchema),
});
export type ConnectionsResponse = z.infer<typeof connectionsResponseSchema>;
