import { z } from "zod";

import { isoInstantSchema } from "../common";
import { stopIdSchema } from "./stops";

/** `GET /realtime`, with the Plus token as bearer token. */
export const realtimeQuerySchema = z.object({
  tripId: z.string().min(1).max(200),
});

/** The scheduled times tell apart two calls of a loop at one stop. A null delay is unknown. */
const realtimeStopSchema = z.object({
  stopId: stopIdSchema,
  scheduledArrivalAt: isoInstantSchema,
  scheduledDepartureAt: isoInstantSchema,
  arrivalDelaySec: z.number().int().nullable(),
  /** Delay of the departure. */
  delaySec: z.number().int().nullable(),
  cancelled: z.boolean(),
  platform: z.string().nullable(),
  platformChanged: z.boolean(),
});
export type RealtimeStop = z.infer<typeof realtimeStopSchema>;

/**
 * With status `unknown` the trip is neither on time nor cancelled: `stops` holds the scheduled
 * platforms and no delays. Errors: 401 `invalid_plus_token`, 410 `trip_outdated`.
 */
export const realtimeResponseSchema = z.object({
  status: z.enum(["live", "unknown"]),
  updatedAt: isoInstantSchema.nullable(),
  cancelled: z.boolean(),
  stops: z.array(realtimeStopSchema),
});
export type RealtimeResponse = z.infer<typeof realtimeResponseSchema>;
