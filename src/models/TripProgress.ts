import { z } from "zod";

import { connectionSchema } from "./Connection";
import { instantSchema } from "./primitives";

const missedConnectionSchema = z.object({
  atMs: instantSchema,
  cause: z.enum(["reported", "detected", "cancelled", "brokenTransfer"]),
  /** The connection that was being followed, and the leg of it that cannot be taken. */
  connection: connectionSchema,
  legIndex: z.number().int(),
  /** When the user can board another vehicle at that leg's first stop. */
  readyAtMs: instantSchema,
  /** `noData` means that there is neither a network nor a cached connection. */
  searchStatus: z.enum(["searching", "found", "noConnection", "noData"]),
});
export type MissedConnection = z.infer<typeof missedConnectionSchema>;

/** What happened between the door and the destination. */
export const tripProgressSchema = z.object({
  /** The last leg at whose first stop a fix has found the user; -1 before the first. */
  reachedLegIndex: z.number().int(),
  /** The latest one. */
  missedConnection: missedConnectionSchema.nullable(),
  missedConnectionCount: z.number().int(),
  /** Takes the place of the plan's connection. It includes the legs already travelled. */
  replacementConnection: connectionSchema.nullable(),
  isDriven: z.boolean(),
  /** The first fix of the walk that is being measured. */
  walkStart: z
    .object({ atMs: instantSchema, remainingMeters: z.number() })
    .nullable(),
  measuredWalkToStopMs: z.number().nullable(),
  measuredWalkFromStopMs: z.number().nullable(),
  /** Door to door, where the whole trip is a walk or a bike ride. */
  measuredDirectTripMs: z.number().nullable().default(null),
});
export type TripProgress = z.infer<typeof tripProgressSchema>;

const legRealtimeSchema = z.object({
  tripId: z.string(),
  /** Also if the vehicle skips the stop to board or to alight at. */
  isCancelled: z.boolean(),
  /** One per entry of the leg's `stopTimes`; 0 where unknown. */
  delaysSec: z.array(z.number()),
  /** At the leg's first stop. */
  platform: z.string().nullable(),
  isPlatformChanged: z.boolean(),
});
export type LegRealtime = z.infer<typeof legRealtimeSchema>;

export const realtimeSchema = z.object({
  fetchedAtMs: instantSchema,
  legs: z.array(legRealtimeSchema),
});
