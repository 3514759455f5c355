import {
  canAddAppointment,
  isAppointmentOver,
} from "../../core/planning/freeTier";
import { getBerlinDate } from "../../core/time/berlinTime";
import type { AppState } from "../../models/AppState";

/** Giving a past one-off appointment a new date counts as adding one. */
export function canSaveAppointment(
  state: AppState,
  appointmentId: string,
  nowMs: number,
): boolean {
  const isActive = state.appointments.some(
    (appointment) =>
      appointment.id === appointmentId &&
      !isAppointmentOver(appointment, getBerlinDate(nowMs)),
  );
  return isActive || canAddAppointment(state, nowMs);
}
