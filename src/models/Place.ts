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

/** Public holidays that apply in only some municipalities of a federal state. */
const municipalHolidaySchema = z.enum([
  "FRONLEICHNAM",
  "MARIAHIMMELFAHRT",
  "AUGSBURGER_FRIEDENSFEST",
]);
export type MunicipalHoliday = z.infer<typeof municipalHolidaySchema>;

const schoolGroupSchema = z.enum(["general", "vocational", "islands"]);
export type SchoolGroup = z.infer<typeof schoolGroupSchema>;

export const placeSchema = coordinateSchema.extend({
  id: z.string(),
  name: z.string().min(1),
  kind: placeKindSchema,
  address: z.string(),
  /** Confirmed by the user for a home, where it selects the holidays. */
  federalState: federalStateSchema.nullable(),
  /** The municipal holidays on which alarms stay silent; the others ring. */
  municipalHolidays: z.array(municipalHolidaySchema),
  /** Selects the school holidays in a state that has several calendars. */
  schoolGroup: schoolGroupSchema,
});
export type Place = z.infer<typeof placeSchema>;
