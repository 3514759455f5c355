import {
  buildRecord,
  buildSchoolRecords,
} from "../../../dev/examples/historyExample";
import { deriveStatistics } from "../../../src/core/statistics/deriveStatistics";
import { buildArrival } from "../../fixtures/progressFixtures";

const FRIDAY = "2027-01-15";

function getBadge(code, records, today = FRIDAY, occurrences = []) {
  return deriveStatistics(records, occurrences, today).badges.find(
    (badge) => badge.code === code,
  );
}

test.each([
  ["firstTrip", 1],
  ["fullWeek", 5],
  ["trips10", 10],
  ["relaxedTrips10", 10],
  ["streak10", 10],
  ["streak30", 30],
  ["trips50", 50],
  ["trips100", 100],
])("%s is earned with on-time day %i", (code, dayCount) => {
  const records = buildSchoolRecords(FRIDAY, Array(dayCount).fill(5));
  expect(getBadge(code, records.slice(0, -1))).toMatchObject({
    earnedDate: null,
    progress: dayCount - 1,
  });
  expect(getBadge(code, records).earnedDate).toBe(FRIDAY);
});

test("late and unconfirmed trips are trips, and only 5 spare minutes are relaxed", () => {
  const results = [5, 4, -1, "unconfirmed", "missed", "cancelled"];
  const records = buildSchoolRecords(FRIDAY, results);
  expect(getBadge("trips10", records).progress).toBe(4);
  expect(getBadge("relaxedTrips10", records).progress).toBe(1);
});

test("a full week can span the turn of the year, but not a weekend", () => {
  const fiveDays = Array(5).fill(7);
  expect(
    getBadge("fullWeek", buildSchoolRecords("2027-01-01", fiveDays)).earnedDate,
  ).toBe("2027-01-01");
  expect(
    getBadge("fullWeek", buildSchoolRecords("2027-01-04", fiveDays)),
  ).toMatchObject({ earnedDate: null, progress: 0 });
});

test("a badge for days waits for the last trip of the day", () => {
  const records = buildSchoolRecords("2027-01-14", [7, 7, 7, 7]);
  records.push(buildRecord(FRIDAY, 7, { appointmentId: "swimming" }));
  const pending = buildArrival(FRIDAY, 0, { status: "planned" });
  expect(
    getBadge("fullWeek", records, FRIDAY, [pending]).earnedDate,
  ).toBeNull();
  expect(
    getBadge("fullWeek", records, FRIDAY, [buildArrival(FRIDAY)]).earnedDate,
  ).toBe(FRIDAY);
});
