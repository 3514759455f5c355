import { z } from "zod";

import {
  coordinateSchema,
  federalStateSchema,
  positionQuerySchema,
} from "./geography";

export const MAX_SEARCH_TEXT_LENGTH = 100;

/** `GET /places/search`; the optional position ranks near results first. */
export const placeSearchQuerySchema = positionQuerySchema.partial().extend({
  text: z.string().trim().min(1).max(MAX_SEARCH_TEXT_LENGTH),
});

const placeSearchResultSchema = coordinateSchema.extend({
  kind: z.enum([
    "stop",
    "town",
    "postcode",
    "street",
    "address",
    "school",
    "poi",
  ]),
  name: z.string(),
  /** Second line, such as postcode and town; may be empty. */
  detail: z.string(),
  federalState: federalStateSchema.nullable(),
});
export type PlaceSearchResult = z.infer<typeof placeSearchResultSchema>;

export const placeSearchResponseSchema = z.object({
  results: z.array(placeSearchResultSchema),
});
export type PlaceSearchResponse = z.infer<typeof placeSearchResponseSchema>;
