import type { AppState } from "../../models/AppState";
import type { MorningState } from "../../models/MorningState";
import type { OccurrenceWithPlan } from "../../models/Occurrence";
import { hasPlan } from "./occurrenceSelectors";

/** Applies `update` to each occurrence that has a plan. Whatever does not change keeps its identity. */
export function updateOccurrences(
  state: AppState,
  update: (occurrence: OccurrenceWithPlan) => OccurrenceWithPlan,
): AppState {
  let { occurrences } = state;
  state.occurrences.forEach((occurrence, index) => {
    const updated = hasPlan(occurrence) ? update(occurrence) : occurrence;
    if (updated !== occurrence) {
      occurrences =
        occurrences === state.occurrences ? [...occurrences] : occurrences;
      occurrences[index] = updated;
    }
  });
  return occurrences === state.occurrences ? state : { ...state, occurrences };
}

export function updateOccurrence(
  state: AppState,
  occurrenceId: string,
  update: (occurrence: OccurrenceWithPlan) => OccurrenceWithPlan,
): AppState {
  return updateOccurrences(state, (occurrence) =>
    occurrence.id === occurrenceId ? update(occurrence) : occurrence,
  );
}

export function updateMorning(
  state: AppState,
  morning: MorningState,
): AppState {
  return morning === state.morning ? state : { ...state, morning };
}
