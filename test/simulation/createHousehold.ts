import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../dev/region/samplePlaces";
import { addCalendarDays } from "../../src/core/time/calendar";
import {
  buildAppointment,
  buildHome,
  buildRouteStop,
  buildSchool,
  buildTransitRoute,
} from "../fixtures/planningFixtures";
import type { RandomChoices } from "./createRandomChoices";
import { HEADWAY_MIN } from "./expectedDay";

const SCHOOL_TIMES = ["07:30", "07:45", "08:00", "08:50", "09:40"];
/** Their alarms lie before, inside or after the hour that daylight saving skips or repeats. */
const NIGHT_SHIFT_TIMES = ["03:10", "03:45", "04:15"];
/** Shortly before both daylight saving days, the summer holidays and the turn of the year. */
const SPECIAL_START_DATES = [
  "2027-03-20",
  "2027-10-23",
  "2027-07-01",
  "2027-12-18",
];

const MANUAL_RIDES = ["06", "07", "08"].map((hour) => ({
  departAt: `${hour}:35`,
  arriveAt: `${hour}:55`,
}));

function buildRoute(
  random: RandomChoices,
  mode: string,
  originPlaceId: string,
) {
  const endpoints = { mode, originPlaceId, destinationPlaceId: "school" };
  if (mode === "transit") {
    const stop =
      originPlaceId === "home"
        ? SAMPLE_STOPS.lindenplatz
        : SAMPLE_STOPS.rosenweg;
    return buildTransitRoute({
      originPlaceId,
      originStops: [buildRouteStop(stop, random.pickInteger(2, 9))],
    });
  }
  if (mode === "manual") {
    const stopNames = { fromStopName: "Dorf", toStopName: "Schule" };
    return {
      ...endpoints,
      ...stopNames,
      vehicle: "bus",
      routeName: "S1",
      walkToStopMin: 4,
      walkFromStopMin: 2,
      rides: MANUAL_RIDES,
    };
  }
  return { ...endpoints, durationMin: random.pickInteger(10, 35) };
}

/** It starts after the latest school morning has ended, and ends before the evening's edits. */
function buildAfternoonAppointment(random: RandomChoices) {
  return buildAppointment({
    id: "club",
    weekdays: [random.pickInteger(1, 3), random.pickInteger(4, 7)],
    arriveAt: "16:30",
    wakeOffsetMin: 30,
    wakeMode: random.pickItem(["alarm", "notification"]),
    skipSchoolHolidays: false,
    routes: [buildRoute(random, random.pickItem(["transit", "bike"]), "home")],
  });
}

function buildScheduleWithoutEdits(appointment) {
  return {
    appointment,
    edits: {
      skippedDates: new Set<string>(),
      arrivalTimes: new Map<string, string>(),
      pauses: [],
    },
  };
}

/** A random user: places, the appointments with the edits made to each, and the date on which they start. */
export function createHousehold(random: RandomChoices) {
  const isNightShift = random.isChosen(0.2);
  const arrivalTimes = isNightShift ? NIGHT_SHIFT_TIMES : SCHOOL_TIMES;
  const mode = random.pickItem([
    "transit",
    "transit",
    "transit",
    "walk",
    "bike",
    isNightShift ? "transit" : "manual",
  ]);
  const startDate = random.isChosen(isNightShift ? 0.9 : 0.3)
    ? random.pickItem(
        isNightShift ? SPECIAL_START_DATES.slice(0, 2) : SPECIAL_START_DATES,
      )
    : addCalendarDays("2027-01-10", random.pickInteger(0, 300));
  const weekdays = isNightShift ? [1, 2, 3, 4, 5, 6, 7] : [1, 2, 3, 4, 5];

  const appointment = buildAppointment({
    weekdays,
    arriveAt: random.pickItem(arrivalTimes),
    wakeOffsetMin: random.pickInteger(30, 70),
    wakeMode: random.isChosen(0.85) ? "alarm" : "notification",
    skipSchoolHolidays: !isNightShift && random.isChosen(0.7),
    weekdayOverrides: weekdays
      .filter(() => random.isChosen(0.25))
      .map((weekday) => ({
        weekday,
        arriveAt: random.pickItem(arrivalTimes),
        originPlaceId: random.isChosen(0.3) ? "secondHome" : null,
      })),
    alternatingOrigin: random.isChosen(0.3)
      ? { placeId: "secondHome", referenceDate: startDate }
      : null,
    routes: ["home", "secondHome"].map((originPlaceId) =>
      buildRoute(random, mode, originPlaceId),
    ),
    bikeRoutes:
      mode === "transit" && random.isChosen(0.4)
        ? [
            {
              ...buildRoute(random, "bike", "home"),
              weekdays: weekdays.filter(() => random.isChosen(0.4)),
            },
          ]
        : [],
  });
  const hasPlus = random.isChosen(0.3);
  const appointments = hasPlus
    ? [appointment, buildAfternoonAppointment(random)]
    : [appointment];

  return {
    startDate,
    arrivalTimes,
    places: [
      buildHome(),
      buildHome({
        ...SAMPLE_PLACES.secondHome,
        id: "secondHome",
        kind: "home",
      }),
      buildSchool(),
    ],
    timetable: { offsetMin: random.pickInteger(0, HEADWAY_MIN - 1) },
    hasPlus,
    schedules: appointments.map(buildScheduleWithoutEdits),
  };
}

/** An edit of the first appointment, made on the evening of `today`: its event, and its effect on the oracle. */
export function createEdit(
  random: RandomChoices,
  { arrivalTimes, schedules: [{ appointment, edits }] },
  today: string,
) {
  const date = addCalendarDays(today, random.pickInteger(1, 4));
  const arriveAt = random.pickItem(arrivalTimes);
  const pause = {
    startDate: date,
    endDate: addCalendarDays(date, random.pickInteger(0, 4)),
  };
  const dateChange = {
    type: "dateChanged",
    appointmentId: appointment.id,
    date,
  };
  return random.pickItem([
    {
      event: { ...dateChange, changes: { arriveAt } },
      record: () => edits.arrivalTimes.set(date, arriveAt),
    },
    {
      event: { ...dateChange, changes: { ringMode: "skip" } },
      record: () => edits.skippedDates.add(date),
    },
    {
      event: { type: "pauseAdded", appointmentIds: [appointment.id], pause },
      record: () => edits.pauses.push(pause),
    },
  ]);
}
