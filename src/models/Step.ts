import { z } from "zod";

import { durationMinSchema } from "./primitives";

export const stepKindSchema = z.enum([
  "wash",
  "shower",
  "dress",
  "breakfast",
  "teeth",
  "hair",
  "medicine",
  "pet",
  "lunchbox",
  "bag",
  "sportsGear",
  "shoes",
  "other",
]);
export type StepKind = z.infer<typeof stepKindSchema>;

/** One item of the morning routine. Its index in the appointment's list is its sort index. */
export const stepSchema = z.object({
  id: z.string(),
  label: z.string().min(1),
  /** Selects the picture. */
  kind: stepKindSchema,
  durationMin: durationMinSchema,
  /** The recovery plan may propose to skip it. */
  isOptional: z.boolean(),
});
export type Step = z.infer<typeof stepSchema>;
