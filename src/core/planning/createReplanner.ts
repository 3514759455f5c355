import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import type { TimetableStatus } from "../../models/PlanningState";
import { createSerializer } from "../state/createSerializer";
import type { AppContext } from "../state/Reconciler";
import { findAppointment } from "./appointmentSelectors";
import type { CachedSearch } from "./CachedSearch";
import { getLastUnlockedDate } from "./freeTier";
import { readSearches, serializeSearches } from "./searchCache";

interface TimetableUpdate {
  searches: CachedSearch[];
  isTimetableUpdate: boolean;
  statusChanges: Partial<TimetableStatus>;
}

/** The reducer does the planning, so an edit or a deletion during a request is never overwritten. */
export interface Replanner {
  replanFromCache(appointmentId: string): Promise<void>;
  /** Stores the searches and the occurrences in one write. */
  replanFromUpdate(
    appointmentId: string,
    update: TimetableUpdate,
  ): Promise<void>;
}

/** Everything besides the cache that an appointment's occurrences depend on. */
export function listPlanInputs(
  state: AppState,
  appointment: Appointment,
  today: string,
): unknown[] {
  const { schoolHolidays, excludedLegs } = state.planning;
  return [
    appointment,
    state.places,
    schoolHolidays,
    excludedLegs,
    today,
    getLastUnlockedDate(state, appointment.id, today),
  ];
}

export function createReplanner({
  dependencies,
  dispatcher,
}: AppContext): Replanner {
  // Keeps a replan that has read the old cache from following one that has written the new.
  const runSerially = createSerializer();

  return {
    replanFromCache: (appointmentId) =>
      runSerially(dispatcher, async () => {
        const searches = await readSearches(
          dependencies.storage,
          appointmentId,
        );
        await dispatcher.dispatch({
          type: "appointmentReplanned",
          appointmentId,
          searches,
          isTimetableUpdate: false,
        });
      }),
    replanFromUpdate: (appointmentId, update) =>
      runSerially(dispatcher, async () => {
        if (
          findAppointment(dispatcher.getState().appointments, appointmentId)
        ) {
          await dispatcher.dispatch(
            { type: "appointmentReplanned", appointmentId, ...update },
            serializeSearches(appointmentId, update.searches),
          );
        }
      }),
  };
}
