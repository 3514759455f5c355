import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import { hasPlus } from "../account/hasPlus";
import { getBerlinDate } from "../time/berlinTime";
import { HOUR_MS } from "../time/units";

const GRACE_PERIOD_MS = 48 * HOUR_MS;

export function isAppointmentOver(
  { oneOffDate }: Appointment,
  today: string,
): boolean {
  return oneOffDate !== null && oneOffDate < today;
}

export function canAddAppointment(state: AppState, nowMs: number): boolean {
  const today = getBerlinDate(nowMs);
  return (
    hasPlus(state.account, nowMs) ||
    state.appointments.every((appointment) =>
      isAppointmentOver(appointment, today),
    )
  );
}

/** The appointment that rings without Plus: the user's choice, else the most frequent, else the oldest. */
export function getFreeAppointmentId(
  { appointments, planning }: AppState,
  today: string,
): string | null {
  const candidates = appointments.filter(
    (appointment) => !isAppointmentOver(appointment, today),
  );
  const freeAppointment =
    candidates.find(({ id }) => id === planning.freeTier.appointmentId) ??
    candidates.sort(
      (first, second) =>
        second.weekdays.length - first.weekdays.length ||
        first.createdAtMs - second.createdAtMs,
    )[0];
  return freeAppointment?.id ?? null;
}

/**
 * The last date on which the appointment rings without Plus; null if nothing limits it. While Plus
 * is active nothing does, since a subscription renews without the app being opened.
 */
export function getLastUnlockedDate(
  state: AppState,
  appointmentId: string,
  today: string,
): string | null {
  const { hadPlus, graceEndDate } = state.planning.freeTier;
  if (hadPlus || appointmentId === getFreeAppointmentId(state, today)) {
    return null;
  }
  return graceEndDate ?? "1970-01-01";
}

/** Starts the grace period when the end of Plus is first noticed, however late that is. */
export function trackPlusStatus(state: AppState, nowMs: number): AppState {
  const { freeTier } = state.planning;
  const isPlusActive = hasPlus(state.account, nowMs);
  if (isPlusActive === freeTier.hadPlus) {
    return state;
  }
  const graceEndDate = isPlusActive
    ? null
    : getBerlinDate(nowMs + GRACE_PERIOD_MS);
  return {
    ...state,
    planning: {
      ...state.planning,
      freeTier: { ...freeTier, hadPlus: isPlusActive, graceEndDate },
    },
  };
}
