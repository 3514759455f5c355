import {
  coordinateSchema,
  federalStateSchema,
} from "@startklar/api-schema/public";
import { z } from "zod";

export const placeKindSchema = z.enum([
  "home",
  "school",
  "work",
  "training",
  "other",
]);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = coordinateSchema.extend({
  id: z.string(),
  name: z.string().min(1),
  kind: placeKindSchema,
  address: z.string(),
  /** Confirmed by the user for a home, where it selects the holidays. */
  federalState: federalStateSchema.nullable(),
});
export type Place = z.infer<typeof placeSchema>;
