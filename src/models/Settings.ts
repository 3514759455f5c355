import { z } from "zod";

import { alarmSoundSchema } from "./AlarmSchedule";

export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean(),
  isChildMode: z.boolean(),
  readsStepsAloud: z.boolean(),
  alarmSound: alarmSoundSchema,
  theme: z.enum(["system", "light", "dark"]),
  language: z.enum(["system", "de", "en"]),
  /** The map loads from Google, so it opens on request until the user chooses this. */
  loadsMapsAutomatically: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const INITIAL_SETTINGS: Settings = {
  isOnboardingComplete: false,
  isChildMode: false,
  readsStepsAloud: false,
  alarmSound: "sunrise",
  theme: "system",
  language: "system",
  loadsMapsAutomatically: false,
};
