import fc from "fast-check";

import { changeDate } from "../../../src/core/planning/appointmentEdits";
import { listScheduledDays } from "../../../src/core/planning/scheduledDays";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import { addCalendarDays } from "../../../src/core/time/calendar";
import { INITIAL_APP_STATE } from "../../../src/models/AppState";
import {
  buildAppointment,
  buildHome,
  buildSchool,
} from "../../fixtures/planningFixtures";

const PLACES = [
  buildHome(),
  buildSchool(),
  buildHome({ id: "secondHome", federalState: "BY" }),
];

function listDays(appointment, today = "2027-01-11", time = "20:00") {
  const state = {
    ...INITIAL_APP_STATE,
    places: PLACES,
    appointments: [appointment],
  };
  return listScheduledDays(state, appointment, toBerlinInstant(today, time));
}

function findDay(appointment, date, today = addCalendarDays(date, -1)) {
  return listDays(appointment, today).find((day) => day.date === date);
}

test("lists the appointment's weekdays of the next 14 days", () => {
  const days = listDays(buildAppointment({ weekdays: [1, 2, 3, 4, 5, 6] }));

  expect(days.map(({ date }) => Number(date.slice(8)))).toEqual([
    12, 13, 14, 15, 16, 18, 19, 20, 21, 22, 23, 25,
  ]);
});

test("includes today until its arrival time", () => {
  expect(listDays(buildAppointment(), "2027-01-11", "07:29")[0].date).toBe(
    "2027-01-11",
  );
  expect(listDays(buildAppointment(), "2027-01-11", "07:30")[0].date).toBe(
    "2027-01-12",
  );
});

test("at least ten days ring, whatever the weekdays and the pause", () => {
  fc.assert(
    fc.property(
      fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      fc.nat(30),
      fc.nat(400),
      (weekdays, startIndex, dayCount) => {
        const startDate = addCalendarDays("2027-01-11", startIndex);
        const endDate = addCalendarDays(startDate, dayCount);

        const ringingDays = listDays(
          buildAppointment({ weekdays, pauses: [{ startDate, endDate }] }),
        ).filter(({ silence }) => !silence);

        return (
          ringingDays.length >= 10 &&
          ringingDays.every(({ date }) => date < startDate || date > endDate)
        );
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test("a date change beats the weekday's arrival time, which beats the appointment's", () => {
  const weekdayOverrides = [
    { weekday: 2, arriveAt: "08:15", originPlaceId: null },
  ];
  const appointment = changeDate(
    buildAppointment({ weekdayOverrides }),
    "2027-01-19",
    { arriveAt: "09:00" },
  );

  const times = ["2027-01-12", "2027-01-13", "2027-01-19"].map(
    (date) => findDay(appointment, date).arriveAt,
  );

  expect(times).toEqual(["08:15", "07:30", "09:00"]);
});

test("origins keep alternating across a year with 53 ISO weeks", () => {
  const appointment = buildAppointment({
    alternatingOrigin: { placeId: "secondHome", referenceDate: "2026-12-30" },
  });

  const originIds = [
    "2026-12-14",
    "2026-12-21",
    "2026-12-28",
    "2027-01-04",
    "2027-01-11",
  ].map((date) => findDay(appointment, date).origin.id);

  expect(originIds).toEqual([
    "secondHome",
    "home",
    "secondHome",
    "home",
    "secondHome",
  ]);
});

test("holidays follow the federal state of the day's origin", () => {
  const fromBavaria = buildAppointment({
    weekdayOverrides: [
      { weekday: 3, arriveAt: null, originPlaceId: "secondHome" },
    ],
  });

  expect(findDay(fromBavaria, "2027-01-06").silence.holidayName.de).toBe(
    "Heilige Drei Könige",
  );
  expect(findDay(buildAppointment(), "2027-01-06").silence).toBeNull();
});

test("ring anyway overrides a pause for that date only", () => {
  const paused = buildAppointment({
    pauses: [{ startDate: "2027-01-12", endDate: "2027-01-13" }],
  });
  const appointment = changeDate(paused, "2027-01-12", { ringMode: "ring" });

  expect(
    listDays(appointment)
      .slice(0, 3)
      .map(({ silence }) => silence?.reason),
  ).toEqual([undefined, "paused", undefined]);
});

test("a one-off appointment rings on its date, however distant, even on a holiday", () => {
  const days = listDays(
    buildAppointment({ weekdays: [], oneOffDate: "2027-12-25" }),
  );

  expect(days).toMatchObject([{ date: "2027-12-25", silence: null }]);
});
