import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import type { Occurrence } from "../../models/Occurrence";
import { isBeforeDeparture } from "../occurrence/occurrenceSelectors";
import { toBerlinInstant } from "../time/berlinTime";

/** The date's occurrence if it was left for, missed or cancelled. Replanning no longer changes it. */
export function findClosedOccurrence(
  { occurrences }: AppState,
  appointmentId: string,
  date: string,
): Occurrence | undefined {
  return occurrences.find(
    (occurrence) =>
      occurrence.appointmentId === appointmentId &&
      occurrence.date === date &&
      !occurrence.silence &&
      !isBeforeDeparture(occurrence),
  );
}

/** An appointment has one occurrence per date, so a one-off that moves within a closed date is a new appointment. */
export function needsNewAppointmentId(
  state: AppState,
  { id, oneOffDate, arriveAt }: Appointment,
): boolean {
  const closed =
    oneOffDate === null
      ? undefined
      : findClosedOccurrence(state, id, oneOffDate);
  return (
    closed !== undefined &&
    closed.arriveByMs !== toBerlinInstant(closed.date, arriveAt)
  );
}
