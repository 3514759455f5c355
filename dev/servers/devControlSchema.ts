import {
  type Coordinate,
  stopIdSchema,
  weatherConditionSchema,
} from "@startklar/api-schema/public";
import { z } from "zod";

// The requests and responses of the dev control server. The preview imports this file.

/** Without `stopId` and `departureTime` a disruption affects every trip. */
const disruptionSchema = z.object({
  /** Only the trips that call at this stop. */
  stopId: stopIdSchema.optional(),
  /** Only the trips that depart at this time in Berlin, `HH:mm`, from `stopId` or else from any stop. */
  departureTime: z.iso.time({ precision: -1 }).optional(),
  delayMin: z.number().optional(),
  isCancelled: z.boolean().optional(),
  /** Moves the trip to platform C, which only the sample region has. */
  isPlatformChanged: z.boolean().optional(),
});
export type Disruption = z.infer<typeof disruptionSchema>;

export const realtimeSettingsSchema = z.object({
  /** False makes every trip's status `unknown`. */
  isAvailable: z.boolean().default(true),
  /** The last one that matches a trip applies. Other trips are on time. */
  disruptions: z.array(disruptionSchema).default([]),
});
export type RealtimeSettings = z.input<typeof realtimeSettingsSchema>;

/** Null makes the source unreachable. */
export const weatherSettingsSchema = z.object({
  weather: z
    .object({
      condition: weatherConditionSchema,
      temperatureCelsius: z.number(),
    })
    .nullable(),
});
export type FakeWeather = z.infer<typeof weatherSettingsSchema>["weather"];

export const timetableSettingsSchema = z.object({
  variant: z.enum(["regular", "earlierBus"]),
});

export const clockSettingsSchema = z.object({ nowMs: z.number() });

export interface DevInfo {
  nowMs: number;
  isSampleRegion: boolean;
  center: Coordinate;
  /** The timetable's validity, as ISO dates. */
  validFrom: string;
  validUntil: string;
  accountStore: string;
}
