import fc from "fast-check";

import { SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { getLiveBuffer } from "../../../src/core/occurrence/getLiveBuffer";
import { findRecoveryPlan } from "../../../src/core/occurrence/routine/findRecoveryPlan";
import {
  getCurrentStep,
  getMeasuredSteps,
} from "../../../src/core/occurrence/routine/routineSelectors";
import { MINUTE_MS } from "../../../src/core/time/units";
import { createMorning, toInstant } from "../../fixtures/morningFixtures";
import { buildHome, buildStep } from "../../fixtures/planningFixtures";

// The default steps: shower 10 min (optional), dress 10, breakfast 15, teeth 5.

const startRoutine = (time = "06:13", overrides?) =>
  createMorning(overrides).setTime(time).dispatch({ type: "routineStarted" });
const completeStep = (morning, [stepId, time]) =>
  morning.setTime(time).dispatch({ type: "stepCompleted", stepId });

describe("the live buffer", () => {
  test("is the plan's the evening before", () => {
    expect(createMorning().getBuffer()).toMatchObject({
      level: "relaxed",
      bufferMin: 7,
      departureSlackMin: 2,
      nextConnectionLateMin: 13,
    });
  });

  test("stays the same while a step takes its planned time", () => {
    expect(startRoutine().setTime("06:22").getBuffer()).toMatchObject({
      bufferMin: 7,
      departureSlackMin: 2,
    });
  });

  test("loses slack while a step overruns, and drops to the next bus when it is used up", () => {
    const morning = startRoutine();

    expect(morning.setTime("06:25").getBuffer()).toMatchObject({
      level: "relaxed",
      departureSlackMin: 0,
    });
    expect(morning.setTime("06:26").getBuffer()).toMatchObject({
      level: "hurry",
      bufferMin: -13,
      departureSlackMin: -1,
    });
  });

  describe("counts the walk that is done while the leave alarm still rings", () => {
    const home = buildHome();
    const stop = SAMPLE_STOPS.lindenplatz;
    const WALKING = { speedMetersPerSec: 1.3 };
    const getPositionOnWalk = (ratio) => ({
      lat: home.lat + (stop.lat - home.lat) * ratio,
      lon: home.lon + (stop.lon - home.lon) * ratio,
    });

    test("on the way to the stop", () => {
      const morning = createMorning()
        .setTime("06:55")
        .reportFix(getPositionOnWalk(0.3), "walking", WALKING)
        .setTime("06:56");

      expect(morning.occurrence.status).toBe("ringing");
      expect(morning.getBuffer()).toMatchObject({
        level: "relaxed",
        departureSlackMin: 1,
      });
    });

    test("at a stop within 150 m of the door", () => {
      const morning = createMorning({
        origin: { ...home, ...getPositionOnWalk(0.7) },
      })
        .setTime("06:57")
        .reportFix(stop, "walking", WALKING)
        .setTime("07:00");

      expect(morning.occurrence.status).toBe("ringing");
      expect(morning.getBuffer().level).toBe("relaxed");
    });
  });

  test("gains slack from a quick step", () => {
    expect(
      completeStep(startRoutine(), ["shower", "06:18"]).getBuffer()
        .departureSlackMin,
    ).toBe(7);
  });

  test("ignores unticked steps from the leave time on", () => {
    expect(createMorning().setTime("06:53").getBuffer()).toMatchObject({
      level: "relaxed",
      departureSlackMin: 2,
    });
  });

  test("is unknown after the last connection", () => {
    expect(createMorning().setTime("07:40").getBuffer()).toMatchObject({
      level: "hurry",
      bufferMin: null,
    });
  });

  test.each([
    ["07:28", 5, "relaxed"],
    ["07:27", 4, "tight"],
    ["07:24", 1, "tight"],
    ["07:23", 0, "hurry"],
  ])(
    "for an arrival due at %s is %d minutes and %s",
    (time, bufferMin, level) => {
      expect(
        createMorning({ arriveByMs: toInstant(time) }).getBuffer(),
      ).toMatchObject({ bufferMin, level });
    },
  );

  test("never grows while nothing happens before the leave time", () => {
    const { occurrence } = startRoutine();
    const instants = fc.integer({
      min: toInstant("06:13"),
      max: toInstant("06:53") - 1,
    });

    fc.assert(
      fc.property(instants, instants, (firstMs, secondMs) => {
        const [earlier, later] = [
          Math.min(firstMs, secondMs),
          Math.max(firstMs, secondMs),
        ].map((atMs) => getLiveBuffer(occurrence, atMs));
        expect(later.bufferMin).toBeLessThanOrEqual(earlier.bufferMin);
      }),
      { seed: 1 },
    );
  });
});

describe("steps", () => {
  test("can be completed in any order and reopened", () => {
    const morning = [
      ["shower", "06:20"],
      ["breakfast", "06:30"],
    ].reduce(completeStep, startRoutine());

    expect(getCurrentStep(morning.occurrence).id).toBe("dress");
    expect(
      getCurrentStep(
        morning.dispatch({ type: "stepReopened", stepId: "shower" }).occurrence,
      ).id,
    ).toBe("shower");
  });

  test("cannot be skipped unless they are optional", () => {
    expect(
      startRoutine().dispatch({ type: "stepsSkipped", stepIds: ["dress"] })
        .occurrence.stepResults,
    ).toEqual([]);
  });

  test("stay open when a watch command arrives again after an undo", () => {
    const command = {
      id: "command",
      type: "watchStepCompleted",
      occurrenceId: "lessons:2027-01-12",
      stepId: "shower",
    };
    const morning = startRoutine()
      .report(command)
      .dispatch({ type: "stepReopened", stepId: "shower" })
      .report(command);

    expect(morning.occurrence.stepResults).toEqual([]);
  });

  test("are measured from one completion to the next, except in a batch", () => {
    const completions = [
      ["shower", "06:20"],
      ["dress", "06:32"],
      ["breakfast", "06:50"],
      ["teeth", "06:50:02"],
    ];

    expect(
      getMeasuredSteps(
        completions.reduce(completeStep, startRoutine()).occurrence,
      ),
    ).toEqual([
      { stepId: "shower", durationMs: 7 * MINUTE_MS },
      { stepId: "dress", durationMs: 12 * MINUTE_MS },
    ]);
  });
});

describe("a first step that was never started", () => {
  const measureShower = (morning) =>
    getMeasuredSteps(completeStep(morning, ["shower", "06:30"]).occurrence);

  test("is measured from the repeated wake alarm, without the sleep before it", () => {
    const morning = ["06:13", "06:20"].reduce(
      (current, time) =>
        current.setTime(time).dispatch({ type: "wakeAlarmDismissed" }),
      createMorning(),
    );

    expect(measureShower(morning)).toEqual([
      { stepId: "shower", durationMs: 10 * MINUTE_MS },
    ]);
  });

  test("is not measured after a skipped wake alarm", () => {
    expect(
      measureShower(
        createMorning().setTime("05:30").dispatch({ type: "wakeAlarmSkipped" }),
      ),
    ).toEqual([]);
  });

  test("is not measured across a retracted cancellation", () => {
    const morning = createMorning()
      .dispatch({ type: "cantGoReported", reason: "sick", note: "" })
      .setTime("06:25")
      .dispatch({ type: "cancellationRetracted" });

    expect(measureShower(morning)).toEqual([]);
  });
});

describe("the recovery plan", () => {
  const steps = [
    ["dress", 20, false],
    ["shower", 10, true],
    ["hair", 4, true],
    ["pet", 6, true],
  ].map(([id, durationMin, isOptional]) =>
    buildStep({ id, durationMin, isOptional }),
  );

  test.each([
    ["06:15", []],
    ["06:18", ["hair"]],
    ["06:21", ["pet"]],
    ["06:25", ["shower"]],
    ["06:28", ["shower", "hair"]],
    ["06:35", ["shower", "hair", "pet"]],
    ["06:36", []],
  ])("for a start at %s skips %j", (time, expectedStepIds) => {
    expect(
      findRecoveryPlan(
        startRoutine(time, { steps }).occurrence,
        toInstant(time),
      ).map(({ id }) => id),
    ).toEqual(expectedStepIds);
  });

  test("makes the bus reachable again, without restarting the current step", () => {
    const morning = startRoutine("06:18", { steps })
      .setTime("06:30")
      .dispatch({ type: "stepsSkipped", stepIds: ["hair"] });

    expect(morning.getBuffer()).toMatchObject({
      level: "relaxed",
      departureSlackMin: 1,
    });
  });
});
