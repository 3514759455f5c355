import type { AppState } from "../../../models/AppState";
import { hasPlan } from "../../occurrence/occurrenceSelectors";
import { getBerlinDate } from "../../time/berlinTime";
import { addCalendarDays } from "../../time/calendar";
import { getShareRecipients } from "../accountSelectors";
import type { Share } from "./buildShareCalls";

/** Deadlines are registered this far ahead, which covers a phone that is off over a weekend. */
const REGISTRATION_LEAD_DAY_COUNT = 3;

/** The past and near occurrences of the appointments that have recipients. */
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

  const lastDate = addCalendarDays(
    getBerlinDate(nowMs),
    REGISTRATION_LEAD_DAY_COUNT,
  );
  const shares: Share[] = [];
  for (const occurrence of state.occurrences) {
    if (occurrence.date > lastDate) {
      break;
    }
    const sharing = sharingByAppointmentId.get(occurrence.appointmentId);
    if (sharing && hasPlan(occurrence)) {
      shares.push({ ...sharing, occurrence });
    }
  }
  return shares;
}
