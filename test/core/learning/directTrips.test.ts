import {
  addMeasurements,
  buildSchoolRecords,
} from "../../../dev/examples/historyExample";
import { findSuggestions } from "../../../src/core/learning/findSuggestions";
import { getSuggestionEffect } from "../../../src/core/learning/getSuggestionEffect";
import {
  listMeasurements,
  setTargetDuration,
} from "../../../src/core/learning/learningTargets";
import { buildDirectConnection } from "../../../src/core/planning/localConnections";
import { buildPlan } from "../../../src/core/planning/planFormulas";
import { createMorning, toInstant } from "../../fixtures/morningFixtures";
import {
  buildAppointment,
  buildHome,
  buildPlannedOccurrence,
  buildSchool,
} from "../../fixtures/planningFixtures";

const BIKE_KEY = "bike:home:school";
const BIKE_ROUTE = {
  mode: "bike",
  originPlaceId: "home",
  destinationPlaceId: "school",
  durationMin: 20,
};

/** Takes 25 minutes from 07:00, with one fix a minute. */
function measureRide(getActivity) {
  const [home, school] = [buildHome(), buildSchool()];
  const connection = buildDirectConnection(
    buildPlannedOccurrence(),
    "bike",
    20,
    toInstant("07:25"),
  );
  const morning = createMorning({
    plan: buildPlan(connection, { walkToStopMin: 0, walkFromStopMin: 0 }, 40),
  });
  for (let minute = 1; minute <= 25; minute += 1) {
    const ratio = minute / 25;
    const position = {
      lat: home.lat + (school.lat - home.lat) * ratio,
      lon: home.lon + (school.lon - home.lon) * ratio,
    };
    morning
      .setTime(`07:${String(minute).padStart(2, "0")}`)
      .reportFix(position, getActivity(minute), { speedMetersPerSec: 3 });
  }
  expect(morning.occurrence.status).toBe("arrived");
  return listMeasurements(morning.occurrence);
}

test("a bike ride is measured from door to door", () => {
  const [{ targetKey, durationSec }] = measureRide(() => "cycling");

  expect(targetKey).toBe(BIKE_KEY);
  expect(durationSec / 60).toBeCloseTo(25, 0);
});

test("a lift with a walk at its end is not measured", () => {
  expect(
    measureRide((minute) => (minute < 20 ? "vehicle" : "walking")),
  ).toEqual([]);
});

test.each([
  ["routes", BIKE_ROUTE],
  ["bikeRoutes", { ...BIKE_ROUTE, weekdays: [2] }],
])("five slower rides propose a longer duration in %s", (field, route) => {
  const today = "2027-01-11";
  const appointment = buildAppointment({ [field]: [route] });
  const records = addMeasurements(
    buildSchoolRecords(today, Array(5).fill(7)),
    BIKE_KEY,
    Array(5).fill(25),
  );

  const [suggestion] = findSuggestions(records, [appointment], {}, today);

  expect(getSuggestionEffect(suggestion, appointment, []).wakeShiftMin).toBe(
    -5,
  );
  expect(
    setTargetDuration(appointment, BIKE_KEY, suggestion.proposedMin)[field],
  ).toEqual([{ ...route, durationMin: 25 }]);
});
