import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { buildDirectConnection } from "../../../src/core/planning/localConnections";
import { checkQuickStop } from "../../../src/core/planning/quickStop";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import {
  buildPlannedOccurrence,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";

// The buffer is 7 minutes, and the leave time 06:53.
const trip = buildPlannedOccurrence();
const toMs = (time) => toBerlinInstant(SCHOOL_DATE, time);

test.each([
  [7, true, 0],
  [8, false, -1],
])(
  "a stop of %i minutes after the ride: fits=%s",
  (durationMin, fits, remainingBufferMin) => {
    const answer = checkQuickStop(
      trip,
      { durationMin, location: "afterRide" },
      toMs("06:00"),
    );

    expect(answer).toEqual({
      fits,
      remainingBufferMin,
      detourMin: 0,
      leaveAtMs: null,
    });
  },
);

test("a place before the ride moves the leave time by the stop and its detour", () => {
  const answer = checkQuickStop(
    trip,
    { durationMin: 4, location: SAMPLE_PLACES.bakery },
    toMs("06:00"),
  );

  expect(answer).toEqual({
    fits: true,
    detourMin: 2,
    remainingBufferMin: 1,
    leaveAtMs: toMs("06:47"),
  });
});

test("a stop before the ride does not fit once its leave time has passed", () => {
  expect(
    checkQuickStop(
      trip,
      { durationMin: 5, location: "beforeRide" },
      toMs("06:50"),
    ).fits,
  ).toBe(false);
});

test("on a bike there is no connection to catch", () => {
  const connection = buildDirectConnection(
    trip,
    "bike",
    20,
    trip.plan.arriveEstimateMs,
  );

  const answer = checkQuickStop(
    { ...trip, plan: { ...trip.plan, connection } },
    { durationMin: 3, location: SAMPLE_PLACES.bakery },
    toMs("06:52"),
  );

  expect(answer).toMatchObject({ fits: true, leaveAtMs: null });
});
