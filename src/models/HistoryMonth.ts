import { z } from "zod";

import { outcomeSchema } from "./HistoryRecord";
import { cancelReasonSchema } from "./Occurrence";
import { dateSchema, timeOfDaySchema } from "./primitives";

const MAX_DURATION_SEC = 24 * 60 * 60;

/** `yyyy-MM` */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const stringIndexSchema = z.number().int().nonnegative();

/** Date, arrival time, appointment ID, title, outcome, buffer, cancel reason, measurements. */
const rowSchema = z.tuple([
  dateSchema,
  timeOfDaySchema,
  stringIndexSchema,
  stringIndexSchema,
  outcomeSchema,
  z.number().int().nullable(),
  cancelReasonSchema.nullable(),
  z.array(
    z.tuple([stringIndexSchema, z.number().min(0).max(MAX_DURATION_SEC)]),
  ),
]);

/** One month of `HistoryRecord`s as stored. IDs, titles and target keys are indexes into `strings`. */
export const historyMonthSchema = z.object({
  strings: z.array(z.string()),
  rows: z.array(rowSchema),
});
export type HistoryMonth = z.infer<typeof historyMonthSchema>;
