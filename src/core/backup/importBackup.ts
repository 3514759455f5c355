import { APPOINTMENT_DEFAULTS } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import type { AppContext } from "../state/Reconciler";
import {
  runWithHistoryLock,
  serializeHistory,
} from "../statistics/historyStorage";
import type { Backup } from "./Backup";

function toStateChanges(
  backup: Backup,
  { planning }: AppState,
): Partial<AppState> {
  const timetableStatuses = Object.entries(planning.timetableStatuses).filter(
    ([appointmentId]) =>
      backup.appointments.some(({ id }) => id === appointmentId),
  );
  return {
    settings: { ...backup.settings, isOnboardingComplete: true },
    places: backup.places,
    appointments: backup.appointments.map((appointment) => ({
      ...APPOINTMENT_DEFAULTS,
      ...appointment,
    })),
    // Replanning creates them anew.
    occurrences: [],
    planning: {
      ...planning,
      timetableStatuses: Object.fromEntries(timetableStatuses),
      notices: [],
      forecasts: {},
      freeTier: {
        ...planning.freeTier,
        appointmentId: backup.freeAppointmentId,
      },
    },
    progress: {
      ...backup.progress,
      archivedMonths: Object.keys(backup.history).sort(),
    },
  };
}

/** Replaces the user's data in one write. The account and the device's status stay. */
export function importBackup(
  { dependencies, dispatcher }: AppContext,
  backup: Backup,
): Promise<void> {
  return runWithHistoryLock(dependencies.storage, () => {
    const state = dispatcher.getState();
    const deletedMonths = Object.fromEntries(
      state.progress.archivedMonths.map((month) => [month, null]),
    );
    return dispatcher.dispatch(
      { type: "stateReplaced", changes: toStateChanges(backup, state) },
      serializeHistory({ ...deletedMonths, ...backup.history }),
    );
  });
}
