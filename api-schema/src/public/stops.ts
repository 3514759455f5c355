import { z } from "zod";

import {
  type Coordinate,
  coordinateSchema,
  federalStateSchema,
} from "./geography";

/** A station's coordinate, `"<lat>,<lon>"` with five decimals. Feed IDs change between releases. */
export const stopIdSchema = z
  .string()
  .regex(
    /^-?\d{1,2}\.\d{5},-?\d{1,3}\.\d{5}$/,
    'must be "<lat>,<lon>" with five decimals',
  );

export function formatStopId({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export function parseStopId(stopId: string): Coordinate {
  const [lat, lon] = stopId.split(",");
  return { lat: Number(lat), lon: Number(lon) };
}

export const stopSchema = coordinateSchema.extend({
  id: stopIdSchema,
  name: z.string(),
  federalState: federalStateSchema.nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

/**
 * `GET /stops/nearby?lat=&lon=`: the served stations that can be among the nearest of any
 * position that rounds to the given one. The client ranks them by its exact position.
 */
export const nearbyStopsResponseSchema = z.object({
  stops: z.array(stopSchema),
});
export type NearbyStopsResponse = z.infer<typeof nearbyStopsResponseSchema>;
