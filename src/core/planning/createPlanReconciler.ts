import type { AppContext, Reconciler } from "../state/Reconciler";
import { getBerlinDate } from "../time/berlinTime";
import {
  areInputsIdentical,
  createChangeDetector,
} from "./createChangeDetector";
import { listPlanInputs, type Replanner } from "./createReplanner";
import { deleteOrphanedSearches } from "./searchCache";

/** Replans from the cache at launch, after an edit and on a new day. It never waits for the network. */
export function createPlanReconciler(
  { dependencies, dispatcher }: AppContext,
  replanner: Replanner,
): Reconciler {
  const hasChanged = createChangeDetector();
  const haveAppointmentsChanged = createChangeDetector();
  const plannedInputs = new Map<string, unknown[]>();

  return async (cause) => {
    const state = dispatcher.getState();
    const today = getBerlinDate(dependencies.clock.getNowMs());
    if (
      !hasChanged([state.appointments, state.places, state.planning, today]) &&
      cause === "update"
    ) {
      return;
    }
    for (const appointment of state.appointments) {
      const inputs = listPlanInputs(state, appointment, today);
      if (!areInputsIdentical(plannedInputs.get(appointment.id), inputs)) {
        await replanner.replanFromCache(appointment.id);
        plannedInputs.set(appointment.id, inputs);
      }
    }
    const { appointments } = dispatcher.getState();
    if (haveAppointmentsChanged([appointments])) {
      await deleteOrphanedSearches(
        dependencies.storage,
        appointments.map(({ id }) => id),
      );
    }
  };
}
