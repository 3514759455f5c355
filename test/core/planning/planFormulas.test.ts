import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import {
  buildPlan,
  getBufferLevel,
  getBufferMin,
  getWakeLeadMin,
} from "../../../src/core/planning/planFormulas";
import { estimateTravelMin } from "../../../src/core/planning/travelEstimates";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import {
  buildConnection,
  buildLeg,
  buildStep,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";
import { formatTimes } from "./startPlanning";

test("counts back from the departure through the walk, the margin and the wake lead", () => {
  const connection = buildConnection(
    buildLeg(toBerlinInstant(SCHOOL_DATE, "07:01")),
  );

  const plan = buildPlan(
    connection,
    { walkToStopMin: 6, walkFromStopMin: 4 },
    40,
  );

  expect(formatTimes(plan)).toBe("06:13 06:53 07:01 07:23");
});

test.each([
  [30, 30],
  [10, 25],
])(
  "wakeOffsetMin=%i with 25 minutes of steps gives a lead of %i minutes",
  (wakeOffsetMin, expectedMin) => {
    const steps = [
      buildStep({ durationMin: 10 }),
      buildStep({ durationMin: 15 }),
    ];

    expect(getWakeLeadMin({ wakeOffsetMin, steps })).toBe(expectedMin);
  },
);

test.each([
  [5, "relaxed"],
  [4, "tight"],
  [1, "tight"],
  [0, "hurry"],
  [-3, "hurry"],
])("bufferMin=%i is %s", (bufferMin, expectedLevel) => {
  expect(getBufferLevel(bufferMin)).toBe(expectedLevel);
});

test("rounds the buffer down", () => {
  expect(getBufferMin(299_000, 0)).toBe(4);
  expect(getBufferMin(0, 1000)).toBe(-1);
});

test("estimates a walk at 1.2 m/s on 1.3 times the straight line, rounded up", () => {
  // 305 m * 1.3 / 1.2 m/s = 5.5 min
  expect(
    estimateTravelMin("walk", SAMPLE_PLACES.home, SAMPLE_STOPS.lindenplatz),
  ).toBe(6);
});
