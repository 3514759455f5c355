import { z } from "zod";

import { isoDateSchema } from "../common";
import { federalStateSchema } from "./geography";

/** `GET /school-holidays` */
export const schoolHolidaysQuerySchema = z.object({
  federalState: federalStateSchema,
});

/** Both dates are inclusive. */
export const schoolHolidaySchema = z.object({
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  name: z.object({ de: z.string(), en: z.string() }),
  /**
   * The groups of schools that the period applies to; empty means all. Mecklenburg-Vorpommern
   * has `general` and `vocational`, Schleswig-Holstein `general` and `islands`.
   */
  schoolGroups: z.array(z.enum(["general", "vocational", "islands"])),
});
export type SchoolHoliday = z.infer<typeof schoolHolidaySchema>;

export const schoolHolidaysResponseSchema = z.object({
  holidays: z.array(schoolHolidaySchema),
});
export type SchoolHolidaysResponse = z.infer<
  typeof schoolHolidaysResponseSchema
>;
