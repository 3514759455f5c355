import { z } from "zod";

import { monthSchema } from "./HistoryMonth";
import { dateSchema } from "./primitives";

export const badgeCodeSchema = z.enum([
  "firstTrip",
  "fullWeek",
  "trips10",
  "relaxedTrips10",
  "streak10",
  "streak30",
  "trips50",
  "trips100",
]);
export type BadgeCode = z.infer<typeof badgeCodeSchema>;

/** Only what cannot be derived from the history. */
export const progressStateSchema = z.object({
  /** The months that have a history entry, sorted. Every write to the history replaces the array. */
  archivedMonths: z.array(monthSchema),
  celebratedBadgeCodes: z.array(badgeCodeSchema),
  /** The date of the last sample that a dismissed suggestion rested on, by suggestion ID. */
  dismissedSampleDates: z.record(z.string(), dateSchema),
});
export type ProgressState = z.infer<typeof progressStateSchema>;

export const INITIAL_PROGRESS_STATE: ProgressState = {
  archivedMonths: [],
  celebratedBadgeCodes: [],
  dismissedSampleDates: {},
};
