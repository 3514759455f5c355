import { TZDate } from "@date-fns/tz";

// The oracle. It restates the rules from the user's point of view and shares no code with the app.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export const HEADWAY_MIN = 20;
export const RIDE_MIN = 18;

/** Lower Saxony. */
const PUBLIC_HOLIDAYS = [
  ...[
    "01-01",
    "03-26",
    "03-29",
    "05-01",
    "05-06",
    "05-17",
    "10-03",
    "10-31",
    "12-25",
    "12-26",
  ].map((day) => `2027-${day}`),
  "2028-01-01",
];

export const SCHOOL_HOLIDAYS = [
  ["2027-02-01", "2027-02-02"],
  ["2027-03-30", "2027-04-03"],
  ["2027-07-08", "2027-08-18"],
  ["2027-10-16", "2027-10-27"],
  ["2027-12-23", "2028-01-08"],
].map(([startDate, endDate]) => ({
  startDate,
  endDate,
  name: { de: "Ferien", en: "Holidays" },
  schoolGroups: [],
}));

export function getLastDepartureMs({ offsetMin }, untilMs: number): number {
  const runIndex = Math.floor((untilMs / MINUTE_MS - offsetMin) / HEADWAY_MIN);
  return (runIndex * HEADWAY_MIN + offsetMin) * MINUTE_MS;
}

export function toInstant(date: string, timeOfDay: string): number {
  const [year, month, day] = date.split("-").map(Number);
  const [hours, minutes] = timeOfDay.split(":").map(Number);
  return new TZDate(
    year,
    month - 1,
    day,
    hours,
    minutes,
    "Europe/Berlin",
  ).getTime();
}

function getWeekIndex(date: string): number {
  return Math.floor((Date.parse(date) / DAY_MS + 3) / 7);
}

function isInPeriod(periods, date: string): boolean {
  return periods.some(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
}

function getLeaveAtMs(
  route,
  timetable,
  date: string,
  arriveByMs: number,
): number {
  const subtractWalk = (departureMs: number, walkMin: number) =>
    departureMs - (walkMin + 2) * MINUTE_MS;
  if (route.mode === "transit") {
    const latestDepartureMs =
      arriveByMs - (route.destinationStops[0].walkMin + RIDE_MIN) * MINUTE_MS;
    return subtractWalk(
      getLastDepartureMs(timetable, latestDepartureMs),
      route.originStops[0].walkMin,
    );
  }
  if (route.mode === "manual") {
    const ride = route.rides.findLast(
      ({ arriveAt }) =>
        toInstant(date, arriveAt) + route.walkFromStopMin * MINUTE_MS <=
        arriveByMs,
    );
    return subtractWalk(toInstant(date, ride.departAt), route.walkToStopMin);
  }
  return subtractWalk(arriveByMs - (5 + route.durationMin) * MINUTE_MS, 0);
}

/** The times of a date, or null if it must stay silent. */
export function getExpectedDay(
  { appointment, edits },
  timetable,
  date: string,
) {
  const weekday = new Date(date).getUTCDay() || 7;
  const isHoliday =
    PUBLIC_HOLIDAYS.includes(date) ||
    (appointment.skipSchoolHolidays && isInPeriod(SCHOOL_HOLIDAYS, date));
  if (
    !appointment.weekdays.includes(weekday) ||
    isHoliday ||
    edits.skippedDates.has(date) ||
    isInPeriod(edits.pauses, date)
  ) {
    return null;
  }
  const override = appointment.weekdayOverrides.find(
    (item) => item.weekday === weekday,
  );
  const { alternatingOrigin } = appointment;
  const isAlternateWeek =
    alternatingOrigin &&
    (getWeekIndex(date) - getWeekIndex(alternatingOrigin.referenceDate)) % 2 ===
      0;
  const originPlaceId =
    override?.originPlaceId ??
    (isAlternateWeek ? alternatingOrigin.placeId : appointment.originPlaceId);
  const arriveByMs = toInstant(
    date,
    edits.arrivalTimes.get(date) ?? override?.arriveAt ?? appointment.arriveAt,
  );
  const bikeRoutes = appointment.bikeRoutes.filter(({ weekdays }) =>
    weekdays.includes(weekday),
  );
  const route = [...bikeRoutes, ...appointment.routes].find(
    (item) => item.originPlaceId === originPlaceId,
  );
  const leaveAtMs = getLeaveAtMs(route, timetable, date, arriveByMs);
  const stepsMin = appointment.steps.reduce(
    (sumMin, { durationMin }) => sumMin + durationMin,
    0,
  );
  return {
    occurrenceId: `${appointment.id}:${date}`,
    originPlaceId,
    isBikeDay: bikeRoutes.includes(route),
    steps: appointment.steps,
    hasWakeAlarm: appointment.wakeMode === "alarm",
    wakeAtMs:
      leaveAtMs - Math.max(appointment.wakeOffsetMin, stepsMin) * MINUTE_MS,
    leaveAtMs,
    timeoutAtMs: leaveAtMs + 60 * MINUTE_MS,
  };
}
