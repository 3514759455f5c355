import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import type { Place } from "../../models/Place";
import type { Silence } from "../../models/Plan";
import { findHolidayRegion } from "../holidays/holidayRegion";
import { findPublicHoliday } from "../holidays/publicHolidays";
import { findSchoolHoliday } from "../holidays/schoolHolidays";
import { findPlace } from "../places/placeSelectors";
import {
  getBerlinDate,
  getBerlinTime,
  toBerlinInstant,
} from "../time/berlinTime";
import {
  addCalendarDays,
  countDaysBetween,
  getWeekday,
} from "../time/calendar";
import {
  findDateChange,
  isInAlternatingWeek,
  isInPause,
} from "./appointmentSelectors";
import { getLastUnlockedDate } from "./freeTier";
import { findBikeRoute } from "./routes";

export const PLANNING_WINDOW_DAY_COUNT = 14;
const MIN_RINGING_DAY_COUNT = 10;
/** Ends the search for ringing days behind a pause of years. */
const MAX_SEARCH_DAY_COUNT = 3 * 366;

/** What an appointment's rules say about one date. */
interface DateRules {
  arriveAt: string;
  originPlaceId: string;
  /** The departure of the connection that the user chose. */
  departAt: string | null;
  /** Whether the bike takes the place of the origin's route. */
  isByBike: boolean;
}

/** One date of an appointment, before any connection is known. */
export interface ScheduledDay extends Omit<DateRules, "originPlaceId"> {
  date: string;
  arriveByMs: number;
  origin: Place;
  destination: Place;
  silence: Silence | null;
}

function findAlternatingOriginId(
  { alternatingOrigin }: Appointment,
  date: string,
): string | null {
  return alternatingOrigin &&
    isInAlternatingWeek(alternatingOrigin.referenceDate, date)
    ? alternatingOrigin.placeId
    : null;
}

export function resolveDateRules(
  appointment: Appointment,
  date: string,
): DateRules {
  const weekday = getWeekday(date);
  const change = findDateChange(appointment, date);
  const override = appointment.weekdayOverrides.find(
    (item) => item.weekday === weekday,
  );
  const arriveAt =
    change?.arriveAt ?? override?.arriveAt ?? appointment.arriveAt;
  const originPlaceId =
    change?.originPlaceId ??
    override?.originPlaceId ??
    findAlternatingOriginId(appointment, date) ??
    appointment.originPlaceId;
  const preference = appointment.preferredDepartures.find(
    (item) =>
      item.arriveAt === arriveAt && item.originPlaceId === originPlaceId,
  );
  return {
    arriveAt,
    originPlaceId,
    departAt: change?.departAt ?? preference?.departAt ?? null,
    isByBike:
      change?.isByBike ??
      findBikeRoute(appointment, originPlaceId)?.weekdays.includes(weekday) ??
      false,
  };
}

function findSilence(
  state: AppState,
  appointment: Appointment,
  date: string,
  origin: Place,
): Silence | null {
  const ringMode = findDateChange(appointment, date)?.ringMode;
  if (ringMode === "ring") {
    return null;
  }
  if (ringMode === "skip") {
    return { reason: "skipped", holidayName: null };
  }
  if (appointment.pauses.some((pause) => isInPause(pause, date))) {
    return { reason: "paused", holidayName: null };
  }
  // Whoever picks a single date means that date, holiday or not.
  if (appointment.oneOffDate !== null) {
    return null;
  }
  const region = findHolidayRegion(origin, state.places);
  const publicHoliday = findPublicHoliday(date, region);
  if (publicHoliday) {
    return { reason: "publicHoliday", holidayName: publicHoliday };
  }
  const schoolHoliday =
    appointment.skipSchoolHolidays &&
    findSchoolHoliday(date, region, state.planning.schoolHolidays);
  return schoolHoliday
    ? { reason: "schoolHoliday", holidayName: schoolHoliday }
    : null;
}

/** Null if one of the date's two places does not exist. */
function buildScheduledDay(
  state: AppState,
  appointment: Appointment,
  date: string,
): ScheduledDay | null {
  const { arriveAt, originPlaceId, departAt, isByBike } = resolveDateRules(
    appointment,
    date,
  );
  const origin = findPlace(state.places, originPlaceId);
  const destination = findPlace(state.places, appointment.destinationPlaceId);
  if (!origin || !destination) {
    return null;
  }
  const silence = findSilence(state, appointment, date, origin);
  return {
    date,
    arriveAt,
    arriveByMs: toBerlinInstant(date, arriveAt),
    origin,
    destination,
    departAt,
    isByBike,
    silence,
  };
}

function* iterateDates(
  { oneOffDate, weekdays }: Appointment,
  today: string,
): Generator<string> {
  if (oneOffDate !== null) {
    yield oneOffDate;
    return;
  }
  for (let dayIndex = 0; dayIndex < MAX_SEARCH_DAY_COUNT; dayIndex += 1) {
    const date = addCalendarDays(today, dayIndex);
    if (weekdays.includes(getWeekday(date))) {
      yield date;
    }
  }
}

/**
 * The appointment's days whose arrival time lies ahead: all within the planning window, and beyond
 * it those that ring, until ten after today do.
 */
export function listScheduledDays(
  state: AppState,
  appointment: Appointment,
  nowMs: number,
): ScheduledDay[] {
  const today = getBerlinDate(nowMs);
  const windowEndMs = toBerlinInstant(
    addCalendarDays(today, PLANNING_WINDOW_DAY_COUNT),
    getBerlinTime(nowMs),
  );
  const lastUnlockedDate = getLastUnlockedDate(state, appointment.id, today);
  const days: ScheduledDay[] = [];
  let ringingDayCount = 0;
  for (const date of iterateDates(appointment, today)) {
    const day = buildScheduledDay(state, appointment, date);
    if (!day || day.arriveByMs <= nowMs) {
      continue;
    }
    const isInWindow =
      day.arriveByMs <= windowEndMs || date === appointment.oneOffDate;
    const isLocked = lastUnlockedDate !== null && date > lastUnlockedDate;
    if (!isInWindow && (isLocked || ringingDayCount >= MIN_RINGING_DAY_COUNT)) {
      break;
    }
    const silence: Silence | null = isLocked
      ? { reason: "plusRequired", holidayName: null }
      : day.silence;
    if (isInWindow || !silence) {
      days.push({ ...day, silence });
    }
    if (!silence && date > today) {
      ringingDayCount += 1;
    }
  }
  return days;
}

/** The same weekday within the coming week, which stands in for a day beyond the timetable's end. */
export function getProxyDay(day: ScheduledDay, nowMs: number): ScheduledDay {
  const weekCount = Math.floor(
    (countDaysBetween(getBerlinDate(nowMs), day.date) - 1) / 7,
  );
  const date = addCalendarDays(day.date, -7 * Math.max(0, weekCount));
  return { ...day, date, arriveByMs: toBerlinInstant(date, day.arriveAt) };
}

export function listRingingDays(
  state: AppState,
  appointment: Appointment,
  nowMs: number,
): ScheduledDay[] {
  return listScheduledDays(state, appointment, nowMs).filter(
    ({ silence }) => !silence,
  );
}
