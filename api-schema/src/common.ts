import { z } from "zod";

/** ISO 8601 instant with an offset, such as `2027-01-12T07:30:00+01:00`. */
export const isoInstantSchema = z.iso.datetime({ offset: true });

export const isoDateSchema = z.iso.date();

/** Body of every 4xx and 5xx response of both servers. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
