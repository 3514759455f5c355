import { SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { toLegRealtime } from "../../../src/core/occurrence/trip/toLegRealtime";
import { toInstant } from "../../fixtures/morningFixtures";
import { buildLeg } from "../../fixtures/planningFixtures";

const { lindenplatz, rathaus, schulzentrum } = SAMPLE_STOPS;
const LEG = buildLeg(toInstant("07:01"), [
  [lindenplatz, 0],
  [rathaus, 9],
  [schulzentrum, 18],
]);

function buildCall(stop, time, overrides = {}) {
  const scheduledAt = new Date(toInstant(time)).toISOString();
  const defaults = {
    arrivalDelaySec: null,
    delaySec: null,
    cancelled: false,
    platform: null,
    platformChanged: false,
  };
  return {
    stopId: stop.id,
    scheduledArrivalAt: scheduledAt,
    scheduledDepartureAt: scheduledAt,
    ...defaults,
    ...overrides,
  };
}

const convert = (...stops) =>
  toLegRealtime(LEG, {
    status: "live",
    updatedAt: null,
    cancelled: false,
    stops,
  });

test("the last stop takes the arrival's delay, and an unknown delay is none", () => {
  const calls = [
    buildCall(lindenplatz, "07:01", { delaySec: 60, arrivalDelaySec: 10 }),
    buildCall(rathaus, "07:10"),
    buildCall(schulzentrum, "07:19", { delaySec: 0, arrivalDelaySec: 120 }),
  ];

  expect(convert(...calls).delaysSec).toEqual([60, 0, 120]);
});

test("of a loop's two calls at a stop, the one at the leg's time counts", () => {
  expect(
    convert(
      buildCall(lindenplatz, "06:30", { platform: "A" }),
      buildCall(lindenplatz, "07:01", { platform: "B" }),
    ).platform,
  ).toBe("B");
});

test.each([
  ["boarding", lindenplatz, "07:01", true],
  ["intermediate", rathaus, "07:10", false],
  ["alighting", schulzentrum, "07:19", true],
])(
  "a skipped %s stop decides whether the leg is cancelled",
  (_, stop, time, isCancelled) => {
    expect(
      convert(buildCall(stop, time, { cancelled: true })).isCancelled,
    ).toBe(isCancelled);
  },
);
