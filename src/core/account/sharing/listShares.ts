import type { AppState } from "../../../models/AppState";
import { hasPlan } from "../../occurrence/occurrenceSelectors";
import { getBerlinDate } from "../../time/berlinTime";
import { addCalendarDays } from "../../time/calendar";
import { getShareRecipients } from "../accountSelectors";
import type { Share } from "./buildShareCalls";

/** The server can report a phone's silence only for the deadlines that it has received. */
const REGISTRATION_LEAD_DAY_COUNT = 14;
/** For an appointment's next trip, so that a phone that stays off through the holidays is noticed. */
const NEXT_TRIP_LEAD_DAY_COUNT = 90;

/** The past and near occurrences, and the next trip, of the appointments that have recipients. */
export function listShares(state: AppState, nowMs: number): Share[] {
  const sharingByAppointmentId = new Map<string, Omit<Share, "occurrence">>();
  for (const appointment of state.appointments) {
    const recipients = getShareRecipients(state.account, appointment, nowMs);
    if (recipients.length > 0) {
      const { id, shareMode } = appointment;
      sharingByAppointmentId.set(id, { recipients, shareMode });
    }
  }
  if (sharingByAppointmentId.size === 0) {
    return [];
  }

  const today = getBerlinDate(nowMs);
  const lastDate = addCalendarDays(today, REGISTRATION_LEAD_DAY_COUNT);
  const lastNextTripDate = addCalendarDays(today, NEXT_TRIP_LEAD_DAY_COUNT);
  const appointmentIdsWithNextTrip = new Set<string>();
  const shares: Share[] = [];
  for (const occurrence of state.occurrences) {
    const { appointmentId, date } = occurrence;
    const sharing = sharingByAppointmentId.get(appointmentId);
    const isInRange =
      date <=
      (appointmentIdsWithNextTrip.has(appointmentId)
        ? lastDate
        : lastNextTripDate);
    if (sharing && isInRange && hasPlan(occurrence)) {
      shares.push({ ...sharing, occurrence });
      if (occurrence.status === "planned") {
        appointmentIdsWithNextTrip.add(appointmentId);
      }
    }
  }
  return shares;
}
