import { createI18n } from "../../../src/core/i18n/createI18n";
import { createOccurrence } from "../../../src/core/occurrence/createOccurrence";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import {
  buildWidgetSnapshot,
  findCurrentEntry,
} from "../../../src/core/widget/buildWidgetSnapshot";
import { INITIAL_APP_STATE } from "../../../src/models/AppState";
import {
  buildAppointment,
  buildHome,
  buildPlannedOccurrence,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";

const EVENING_MS = toBerlinInstant("2027-01-11", "20:00");
const i18n = createI18n("de");

function buildSchoolDay(overrides = {}, date = SCHOOL_DATE) {
  return {
    ...createOccurrence(buildPlannedOccurrence({ date })),
    ...overrides,
  };
}

function buildSnapshot(occurrences, appointments = [buildAppointment()]) {
  return buildWidgetSnapshot(
    { ...INITIAL_APP_STATE, appointments, occurrences },
    i18n,
    EVENING_MS,
  );
}

function getEntryAt(snapshot, time, date = SCHOOL_DATE) {
  return findCurrentEntry(snapshot.entries, toBerlinInstant(date, time));
}

test("shows the leave time, the connection and the buffer during the night", () => {
  expect(getEntryAt(buildSnapshot([buildSchoolDay()]), "03:00")).toMatchObject({
    phase: "planned",
    title: "Di, 12. Jan. · Schule",
    timeText: "06:53",
    bufferText: "7 Min. Puffer",
    detailText: "Bus 62 um 07:01 ab Lindenplatz",
  });
});

test("counts down to leaving and shows the current step from the wake time", () => {
  const occurrence = buildSchoolDay();

  expect(getEntryAt(buildSnapshot([occurrence]), "06:13")).toMatchObject({
    phase: "getReady",
    countdownToMs: occurrence.plan.leaveAtMs,
    detailText: occurrence.steps[0].label,
  });
});

test("turns to hurry when the bus is lost, without the app running", () => {
  const snapshot = buildSnapshot([buildSchoolDay()]);

  expect(
    ["06:54", "06:55"].map((time) => getEntryAt(snapshot, time).bufferLevel),
  ).toEqual(["relaxed", "hurry"]);
});

test("follows a trip from the stop to the destination", () => {
  const snapshot = buildSnapshot([
    buildSchoolDay({
      status: "underway",
      leftAtMs: toBerlinInstant(SCHOOL_DATE, "06:55"),
    }),
  ]);

  const texts = ["06:56", "07:05", "07:20"]
    .map((time) => getEntryAt(snapshot, time))
    .map(({ caption, timeText }) => `${caption} ${timeText}`);

  expect(texts).toEqual([
    "Abfahrt um 07:01",
    "Aussteigen um 07:19",
    "Ankunft um 07:23",
  ]);
});

test("moves on to the next day after the timeout", () => {
  const snapshot = buildSnapshot([
    buildSchoolDay(),
    buildSchoolDay({}, "2027-01-13"),
  ]);

  expect(getEntryAt(snapshot, "07:53").title).toBe("Mi, 13. Jan. · Schule");
});

test("names the holiday", () => {
  const silence = {
    reason: "publicHoliday",
    holidayName: { de: "Neujahr", en: "New Year" },
  };

  expect(
    getEntryAt(
      buildSnapshot([
        buildSchoolDay({ status: "skippedHoliday", plan: null, silence }),
      ]),
      "06:00",
    ),
  ).toMatchObject({ phase: "holiday", detailText: "Kein Wecker: Neujahr" });
});

test("a silent appointment does not hide another that rings on its date", () => {
  const silent = buildSchoolDay({
    status: "skippedHoliday",
    plan: null,
    silence: { reason: "paused", holidayName: null },
  });
  const snapshot = buildSnapshot([silent, buildSchoolDay({ id: "work" })]);

  expect(
    ["03:00", "06:53"].map((time) => getEntryAt(snapshot, time).phase),
  ).toEqual(["planned", "leave"]);
});

test("does not tell someone who is being driven to hurry", () => {
  const occurrence = buildSchoolDay({
    status: "underway",
    leftAtMs: toBerlinInstant(SCHOOL_DATE, "06:55"),
  });
  const snapshot = buildSnapshot([
    { ...occurrence, trip: { ...occurrence.trip, isDriven: true } },
  ]);

  expect(getEntryAt(snapshot, "07:05")).toMatchObject({
    bufferLevel: null,
    bufferText: "",
  });
});

test("is stale after the last planned occurrence", () => {
  expect(
    getEntryAt(buildSnapshot([buildSchoolDay()]), "06:00", "2027-01-13").phase,
  ).toBe("stale");
});

test("is empty without an appointment", () => {
  expect(buildSnapshot([], []).entries.map(({ phase }) => phase)).toEqual([
    "empty",
  ]);
});

test("holds no coordinate", () => {
  expect(JSON.stringify(buildSnapshot([buildSchoolDay()]))).not.toContain(
    buildHome().lat.toFixed(2).slice(0, -1),
  );
});
