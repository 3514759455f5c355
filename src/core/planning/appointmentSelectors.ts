import type { Appointment, DateChange, Pause } from "../../models/Appointment";
import { countDaysBetween, getWeekStart } from "../time/calendar";

export function findAppointment(
  appointments: Appointment[],
  appointmentId: string | undefined,
): Appointment | undefined {
  return appointments.find(({ id }) => id === appointmentId);
}

export function findDateChange(
  { dateChanges }: Appointment,
  date: string,
): DateChange | undefined {
  return dateChanges.find((change) => change.date === date);
}

export function isInPause(
  { startDate, endDate }: Pause,
  date: string,
): boolean {
  return startDate <= date && date <= endDate;
}

/** Whether `date` lies an even number of ISO weeks from `referenceDate`. */
export function isInAlternatingWeek(
  referenceDate: string,
  date: string,
): boolean {
  return (
    countDaysBetween(getWeekStart(referenceDate), getWeekStart(date)) % 14 === 0
  );
}
