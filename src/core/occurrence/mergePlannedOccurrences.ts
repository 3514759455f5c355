import type { AppState } from "../../models/AppState";
import type { Occurrence } from "../../models/Occurrence";
import type { PlannedOccurrence } from "../../models/Plan";
import { findAppointment } from "../planning/appointmentSelectors";
import { compareOccurrences } from "../storage/stateStorage";
import { hasPlan, isAtOrigin } from "./occurrenceSelectors";
import { advanceOccurrence } from "./transitions/advanceOccurrence";
import { mergePlannedOccurrence } from "./transitions/mergePlannedOccurrence";

/** Whether an occurrence stays although planning no longer lists its date. */
function isKeptWithoutPlanning(
  occurrence: Occurrence,
  isAppointmentDeleted: boolean,
  nowMs: number,
): boolean {
  if (occurrence.status === "skippedHoliday") {
    return occurrence.arriveByMs <= nowMs;
  }
  // Planning lists no date whose arrival time has passed. Any other was removed by an edit.
  return isAtOrigin(occurrence)
    ? !isAppointmentDeleted && occurrence.arriveByMs <= nowMs
    : occurrence.status !== "planned";
}

/** Makes `planned` the appointment's upcoming occurrences, and keeps what has happened on each. */
export function mergePlannedOccurrences(
  state: AppState,
  appointmentId: string,
  planned: PlannedOccurrence[],
  nowMs: number,
): AppState {
  const occurrences: Occurrence[] = [];
  const existingById = new Map<string, Occurrence>();
  for (const occurrence of state.occurrences) {
    if (occurrence.appointmentId === appointmentId) {
      // Native code may have rung it while the app was not running.
      existingById.set(
        occurrence.id,
        hasPlan(occurrence) ? advanceOccurrence(occurrence, nowMs) : occurrence,
      );
    } else {
      occurrences.push(occurrence);
    }
  }
  for (const plannedOccurrence of planned) {
    const merged = mergePlannedOccurrence(
      existingById.get(plannedOccurrence.id),
      plannedOccurrence,
      nowMs,
    );
    existingById.delete(plannedOccurrence.id);
    if (merged) {
      occurrences.push(merged);
    }
  }
  const isAppointmentDeleted = !findAppointment(
    state.appointments,
    appointmentId,
  );
  for (const occurrence of existingById.values()) {
    if (isKeptWithoutPlanning(occurrence, isAppointmentDeleted, nowMs)) {
      occurrences.push(occurrence);
    }
  }
  occurrences.sort(compareOccurrences);
  const isUnchanged =
    occurrences.length === state.occurrences.length &&
    occurrences.every(
      (occurrence, index) => occurrence === state.occurrences[index],
    );
  return isUnchanged ? state : { ...state, occurrences };
}
