import fc from "fast-check";

import {
  addMeasurements,
  buildSchoolRecords,
} from "../../../dev/examples/historyExample";
import { findSuggestions } from "../../../src/core/learning/findSuggestions";
import { getSuggestionEffect } from "../../../src/core/learning/getSuggestionEffect";
import {
  listLearningTargets,
  listMeasurements,
  setTargetDuration,
} from "../../../src/core/learning/learningTargets";
import { MINUTE_MS } from "../../../src/core/time/units";
import { createMorning } from "../../fixtures/morningFixtures";
import { buildAppointment } from "../../fixtures/planningFixtures";
import { buildArrival } from "../../fixtures/progressFixtures";
import { startPlanning } from "../planning/startPlanning";

const TODAY = "2027-01-11";
/** Planned with 15 minutes. */
const BREAKFAST_KEY = "step:breakfast";
const APPOINTMENT = buildAppointment();

function getWalkKey(kind) {
  return listLearningTargets(APPOINTMENT).find((target) => target.kind === kind)
    .key;
}

function suggest(
  durationsMin,
  {
    key = BREAKFAST_KEY,
    appointment = APPOINTMENT,
    dismissals = {},
    today = TODAY,
  } = {},
) {
  const records = buildSchoolRecords(TODAY, Array(durationsMin.length).fill(7));
  return findSuggestions(
    addMeasurements(records, key, durationsMin),
    [appointment],
    dismissals,
    today,
  )[0];
}

test.each([
  ["five longer samples", [17, 17, 18, 19, 90], 18],
  ["five shorter samples", [13, 12, 11, 10, 1], 11],
  ["an even count", [17, 17, 17, 21, 21, 21], 19],
  ["a step that takes seconds", Array(5).fill(0.4), 1],
  ["an old habit", [...Array(20).fill(30), ...Array(10).fill(18)], 18],
  ["four samples", [20, 20, 20, 20], undefined],
  ["four deviating samples of five", [20, 20, 20, 20, 15], undefined],
  ["less than 2 minutes", Array(8).fill(16.9), undefined],
  ["both directions", [10, 10, 10, 20, 20, 20, 20], undefined],
])("%s: %j proposes %s", (_name, durationsMin, expectedMin) => {
  expect(suggest(durationsMin)?.proposedMin).toBe(expectedMin);
});

test("samples expire after half a year", () => {
  expect(suggest(Array(5).fill(20), { today: "2027-08-01" })).toBeUndefined();
});

test("a dismissed suggestion returns only after five new samples", () => {
  const suggestAfterDismissal = (date) =>
    suggest(Array(12).fill(20), {
      dismissals: { [`lessons/${BREAKFAST_KEY}`]: date },
    });
  expect(suggestAfterDismissal("2027-01-05")).toBeUndefined();
  expect(suggestAfterDismissal("2027-01-04").samples).toHaveLength(5);
});

test("any suggestion lies within its samples, and accepting it settles it", () => {
  const durations = fc.array(fc.integer({ min: 12, max: 40 }), {
    minLength: 5,
    maxLength: 14,
  });
  fc.assert(
    fc.property(durations, (durationsMin) => {
      const proposedMin = suggest(durationsMin)?.proposedMin;
      fc.pre(proposedMin !== undefined);
      const appointment = setTargetDuration(
        APPOINTMENT,
        BREAKFAST_KEY,
        proposedMin,
      );
      expect(Math.abs(proposedMin - 15)).toBeGreaterThanOrEqual(2);
      expect(proposedMin).toBeGreaterThanOrEqual(Math.min(...durationsMin));
      expect(proposedMin).toBeLessThanOrEqual(Math.max(...durationsMin));
      expect(suggest(durationsMin, { appointment })).toBeUndefined();
    }),
    { seed: 7 },
  );
});

test("steps that were ticked off in one batch are no samples", () => {
  const morning = createMorning().setTime("06:14");
  morning.dispatch({ type: "wakeAlarmDismissed" });
  morning.dispatch({ type: "routineStarted" });
  const times = ["06:26", "06:50:00", "06:50:03", "06:50:05"];
  APPOINTMENT.steps.forEach(({ id }, index) =>
    morning
      .setTime(times[index])
      .dispatch({ type: "stepCompleted", stepId: id }),
  );
  expect(listMeasurements(morning.occurrence)).toEqual([
    { targetKey: "step:shower", durationSec: 12 * 60 },
  ]);
});

test("measured walks belong to the route's stops, unless the clock spoiled them", () => {
  const arrival = buildArrival(TODAY);
  const measure = (measuredWalkToStopMs, measuredWalkFromStopMs) =>
    listMeasurements({
      ...arrival,
      trip: { ...arrival.trip, measuredWalkToStopMs, measuredWalkFromStopMs },
    });
  expect(measure(480_000, 90_000)).toEqual([
    { targetKey: getWalkKey("walkToStop"), durationSec: 480 },
    { targetKey: getWalkKey("walkFromStop"), durationSec: 90 },
  ]);
  expect(measure(-5, 9e9)).toEqual([]);
});

describe("accepting moves the real wake time as announced", () => {
  async function accept(key, durationMin) {
    const app = await startPlanning();
    const suggestion = suggest(Array(5).fill(durationMin), { key });
    const { wakeShiftMin, occurrence } = getSuggestionEffect(
      suggestion,
      APPOINTMENT,
      app.getState().occurrences,
    );
    await app.dispatch({ type: "suggestionAccepted", suggestion });
    const shiftMs =
      app.getOccurrence().plan.wakeAtMs - occurrence.plan.wakeAtMs;
    return [wakeShiftMin, shiftMs / MINUTE_MS];
  }

  test.each([
    ["a longer step", BREAKFAST_KEY, 20, -5],
    ["a shorter step within the wake offset", BREAKFAST_KEY, 10, 0],
    ["a longer walk to the stop", getWalkKey("walkToStop"), 9, -3],
    ["a shorter walk to the stop", getWalkKey("walkToStop"), 4, 2],
    ["a longer last walk within the buffer", getWalkKey("walkFromStop"), 9, 0],
  ])("%s", async (_name, key, durationMin, expectedMin) => {
    expect(await accept(key, durationMin)).toEqual([expectedMin, expectedMin]);
  });

  test("a last walk beyond the buffer needs an earlier connection", async () => {
    const [announcedMin, actualMin] = await accept(
      getWalkKey("walkFromStop"),
      14,
    );
    expect(announcedMin).toBeNull();
    expect(actualMin).toBeLessThan(0);
  });
});
