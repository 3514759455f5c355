import { z } from "zod";

import { isoDateSchema } from "../common";

/** `GET /sources`: the active feed's validity and the credit of each configured source. */
export const sourcesResponseSchema = z.object({
  feedVersion: z.string(),
  validFrom: isoDateSchema,
  validUntil: isoDateSchema,
  credits: z.array(
    z.object({
      kind: z.enum([
        "timetable",
        "realtime",
        "places",
        "federalStates",
        "weather",
        "schoolHolidays",
      ]),
      text: z.string(),
    }),
  ),
});
export type SourcesResponse = z.infer<typeof sourcesResponseSchema>;
