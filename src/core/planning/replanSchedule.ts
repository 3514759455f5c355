import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import { getBerlinDate, toBerlinInstant } from "../time/berlinTime";
import { addCalendarDays } from "../time/calendar";
import { DAY_MS, MINUTE_MS } from "../time/units";

const NIGHTLY_REPLAN_TIME = "03:00";
/** Spreads the phones' nightly requests over an hour. */
const NIGHTLY_SPREAD_MIN = 60;
const FINAL_REPLAN_LEAD_MS = 90 * MINUTE_MS;
/** Each run schedules the next ones, so a few days bridge the runs that the system drops. */
const SCHEDULED_DAY_COUNT = 3;

/** The same for all appointments of a phone, so that one background run serves them all. */
function getNightlyReplanMs({ appointments }: AppState, date: string): number {
  const offsetMin =
    Math.floor(appointments[0]?.createdAtMs ?? 0) % NIGHTLY_SPREAD_MIN;
  return toBerlinInstant(date, NIGHTLY_REPLAN_TIME) + offsetMin * MINUTE_MS;
}

export function getLastNightlyReplanMs(state: AppState, nowMs: number): number {
  const today = getBerlinDate(nowMs);
  const todayReplanMs = getNightlyReplanMs(state, today);
  return todayReplanMs <= nowMs
    ? todayReplanMs
    : getNightlyReplanMs(state, addCalendarDays(today, -1));
}

/** The latest instant up to `nowMs` at which the appointment had to be replanned. */
export function getLastDueReplanMs(
  state: AppState,
  appointment: Appointment,
  nowMs: number,
): number {
  const finalReplansMs = state.occurrences.flatMap(({ appointmentId, plan }) =>
    plan && appointmentId === appointment.id
      ? [plan.leaveAtMs - FINAL_REPLAN_LEAD_MS]
      : [],
  );
  return Math.max(
    getLastNightlyReplanMs(state, nowMs),
    ...finalReplansMs.filter((atMs) => atMs <= nowMs),
  );
}

/** The sorted instants at which the background task must run. They change only as each one passes, and at midnight. */
export function getReplanInstants(state: AppState, nowMs: number): number[] {
  if (state.appointments.length === 0) {
    return [];
  }
  const today = getBerlinDate(nowMs);
  const instants = new Set<number>();
  for (let dayIndex = 0; dayIndex <= SCHEDULED_DAY_COUNT; dayIndex += 1) {
    instants.add(getNightlyReplanMs(state, addCalendarDays(today, dayIndex)));
  }
  const endMs =
    toBerlinInstant(today, "00:00") + (SCHEDULED_DAY_COUNT + 1) * DAY_MS;
  for (const { arriveByMs, plan, status } of state.occurrences) {
    if (arriveByMs > endMs) {
      break;
    }
    if (plan && status === "planned") {
      instants.add(plan.leaveAtMs - FINAL_REPLAN_LEAD_MS);
    }
  }
  return [...instants]
    .filter((atMs) => atMs > nowMs)
    .sort((first, second) => first - second);
}
