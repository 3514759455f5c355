import type { AppState } from "../../models/AppState";
import type { ProgressState } from "../../models/ProgressState";
import { setTargetDuration } from "../learning/learningTargets";
import type { AppEvent } from "../state/AppEvent";

function updateProgress(
  state: AppState,
  changes: Partial<ProgressState>,
): AppState {
  return { ...state, progress: { ...state.progress, ...changes } };
}

function mergeSorted<Value extends string>(
  first: Value[],
  second: Value[],
): Value[] {
  return [...new Set([...first, ...second])].sort();
}

export function reduceProgress(state: AppState, event: AppEvent): AppState {
  const { archivedMonths, celebratedBadgeCodes, dismissedSampleDates } =
    state.progress;
  switch (event.type) {
    case "occurrencesArchived": {
      // An occurrence that has changed since it was read stays, and is archived again.
      const archived = new Set(event.occurrences);
      const occurrences = state.occurrences.filter(
        (occurrence) => !archived.has(occurrence),
      );
      return updateProgress(
        { ...state, occurrences },
        { archivedMonths: mergeSorted(archivedMonths, [event.month]) },
      );
    }
    case "badgesCelebrated":
      return updateProgress(state, {
        celebratedBadgeCodes: mergeSorted(celebratedBadgeCodes, event.codes),
      });
    case "suggestionAccepted": {
      const { appointmentId, target, proposedMin } = event.suggestion;
      const appointments = state.appointments.map((appointment) =>
        appointment.id === appointmentId
          ? setTargetDuration(appointment, target.key, proposedMin)
          : appointment,
      );
      return { ...state, appointments };
    }
    case "suggestionDismissed": {
      const { id, lastSampleDate } = event.suggestion;
      return updateProgress(state, {
        dismissedSampleDates: { ...dismissedSampleDates, [id]: lastSampleDate },
      });
    }
    default:
      return state;
  }
}
