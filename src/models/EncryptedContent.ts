import { hex32BytesSchema } from "@startklar/api-schema/account";
import { coordinateSchema } from "@startklar/api-schema/public";
import { z } from "zod";

import { appointmentSchema } from "./Appointment";
import { connectionSchema } from "./Connection";
import { placeSchema } from "./Place";
import { instantSchema } from "./primitives";

// What family members send each other inside envelopes. The server sees none of it.

export const sharedPositionSchema = coordinateSchema.extend({
  atMs: instantSchema,
});

export const sharedRouteSchema = z.object({
  origin: coordinateSchema,
  destination: coordinateSchema,
  connection: connectionSchema,
});
export type SharedRoute = z.infer<typeof sharedRouteSchema>;

/** The recipient's device adds the origin, the steps and the connection. */
export const appointmentDraftSchema = appointmentSchema
  .pick({ title: true, arriveAt: true, weekdays: true, oneOffDate: true })
  .extend({
    destination: placeSchema.pick({
      name: true,
      kind: true,
      address: true,
      lat: true,
      lon: true,
    }),
  });
export type AppointmentDraft = z.infer<typeof appointmentDraftSchema>;

/** Public keys by member ID. */
export const introducedKeysSchema = z.record(z.string(), hex32BytesSchema);
