import { z } from "zod";

import { accountStateSchema, INITIAL_ACCOUNT_STATE } from "./AccountState";
import { appointmentSchema } from "./Appointment";
import { deviceStatusSchema, INITIAL_DEVICE_STATUS } from "./DeviceStatus";
import { INITIAL_MORNING_STATE, morningStateSchema } from "./MorningState";
import { occurrenceSchema } from "./Occurrence";
import { placeSchema } from "./Place";
import { INITIAL_PLANNING_STATE, planningStateSchema } from "./PlanningState";
import { INITIAL_PROGRESS_STATE, progressStateSchema } from "./ProgressState";
import { INITIAL_SETTINGS, settingsSchema } from "./Settings";

/** Everything that is loaded at start. The history and the connection cache load on demand. */
export const appStateSchema = z.object({
  settings: settingsSchema,
  places: z.array(placeSchema),
  appointments: z.array(appointmentSchema),
  /** Upcoming, running and not yet archived occurrences, sorted by `arriveByMs`. */
  occurrences: z.array(occurrenceSchema),
  planning: planningStateSchema,
  morning: morningStateSchema,
  progress: progressStateSchema,
  account: accountStateSchema,
  device: deviceStatusSchema,
});
export type AppState = z.infer<typeof appStateSchema>;

export const INITIAL_APP_STATE: AppState = {
  settings: INITIAL_SETTINGS,
  places: [],
  appointments: [],
  occurrences: [],
  planning: INITIAL_PLANNING_STATE,
  morning: INITIAL_MORNING_STATE,
  progress: INITIAL_PROGRESS_STATE,
  account: INITIAL_ACCOUNT_STATE,
  device: INITIAL_DEVICE_STATUS,
};
