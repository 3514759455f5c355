import fc from "fast-check";

import { SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { compactConnection } from "../../../src/core/planning/connections";
import {
  buildCandidates,
  findChosenCandidate,
  selectCandidate,
} from "../../../src/core/planning/selectConnection";
import {
  getBerlinTime,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";
import { MINUTE_MS } from "../../../src/core/time/units";
import {
  buildConnection,
  buildLeg,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";

const { lindenplatz, rathaus, schulzentrum } = SAMPLE_STOPS;
const toMs = (time) => toBerlinInstant(SCHOOL_DATE, time);
const ARRIVE_BY_MS = toMs("07:30");

function buildRide(departureAtMs, durationMin = 18) {
  return buildConnection(
    buildLeg(departureAtMs, [
      [lindenplatz, 0],
      [schulzentrum, durationMin],
    ]),
  );
}

function toCandidates(...connections) {
  return buildCandidates(connections.map(compactConnection), {
    walkToStopMin: 6,
    walkFromStopMin: 4,
  });
}

test("an arrival exactly at the arrival time is on time", () => {
  const candidates = toCandidates(
    ...["07:07", "07:08", "07:09"].map((time) => buildRide(toMs(time))),
  );

  expect(selectCandidate(candidates, ARRIVE_BY_MS)).toBe(candidates[1]);
});

test("at the same departure fewer transfers win, then the earlier arrival", () => {
  const withTransfer = buildConnection(
    buildLeg(toMs("07:01"), [
      [lindenplatz, 0],
      [rathaus, 4],
    ]),
    buildLeg(toMs("07:07"), [
      [rathaus, 0],
      [schulzentrum, 4],
    ]),
  );
  const candidates = toCandidates(
    withTransfer,
    buildRide(toMs("07:01"), 20),
    buildRide(toMs("07:01"), 18),
  );

  expect(selectCandidate(candidates, ARRIVE_BY_MS)).toBe(candidates[2]);
});

test("no on-time candidate leaves later than the selected one, and no late one arrives earlier", () => {
  const rides = fc.array(
    fc.tuple(
      fc.integer({ min: -90, max: 30 }),
      fc.integer({ min: 1, max: 60 }),
    ),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(rides, (times) => {
      const candidates = toCandidates(
        ...times.map(([offsetMin, durationMin]) =>
          buildRide(ARRIVE_BY_MS + offsetMin * MINUTE_MS, durationMin),
        ),
      );
      const onTime = candidates.filter(
        ({ arriveEstimateMs }) => arriveEstimateMs <= ARRIVE_BY_MS,
      );

      const selected = selectCandidate(candidates, ARRIVE_BY_MS);

      return onTime.length > 0
        ? onTime.includes(selected) &&
            onTime.every(({ leaveAtMs }) => leaveAtMs <= selected.leaveAtMs)
        : candidates.every(
            ({ arriveEstimateMs }) =>
              arriveEstimateMs >= selected.arriveEstimateMs,
          );
    }),
    { seed: 1 },
  );
});

test.each([
  ["follows a small timetable change", "06:41", "06:44"],
  ["is dropped after a large one", "06:20", undefined],
  ["may be late if it matches exactly", "07:21", "07:21"],
  ["does not slip onto a late connection", "07:18", undefined],
])("a chosen departure %s", (_, departAt, expectedTime) => {
  const candidates = toCandidates(
    ...["06:44", "07:01", "07:21"].map((time) => buildRide(toMs(time))),
  );

  const chosen = findChosenCandidate(candidates, departAt, ARRIVE_BY_MS);

  expect(chosen && getBerlinTime(chosen.connection.departureAtMs)).toBe(
    expectedTime,
  );
});
