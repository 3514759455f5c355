import { getISOWeek, getISOWeekYear, parseISO } from "date-fns";
import fc from "fast-check";

import {
  buildRecord,
  buildSchoolRecords,
} from "../../../dev/examples/historyExample";
import { deriveStatistics } from "../../../src/core/statistics/deriveStatistics";
import { summarizePeriod } from "../../../src/core/statistics/summarizeRecords";
import { addCalendarDays } from "../../../src/core/time/calendar";
import { buildArrival } from "../../fixtures/progressFixtures";

const FOUR_DAYS = buildSchoolRecords("2026-12-18", [7, 7, 7, 7]);

function getStreak(records, today = records.at(-1).date) {
  return deriveStatistics(records, [], today).streak;
}

function getStreakAfter(resultsByDate, today?) {
  const records = Object.entries(resultsByDate).map(([date, result]) =>
    buildRecord(date, result),
  );
  return getStreak([...FOUR_DAYS, ...records], today);
}

test.each(["missed", -1])("tolerates the first slip of a week (%s)", (slip) => {
  expect(getStreakAfter({ "2026-12-21": slip })).toEqual({
    currentDayCount: 4,
    bestDayCount: 4,
    slipStatus: "used",
  });
});

test("the second slip of a week ends the streak and keeps the best", () => {
  expect(
    getStreakAfter({
      "2026-12-21": "missed",
      "2026-12-22": 3,
      "2026-12-23": -4,
    }),
  ).toEqual({ currentDayCount: 0, bestDayCount: 5, slipStatus: "exceeded" });
});

test("a new Monday brings a new slip", () => {
  expect(
    getStreakAfter({ "2026-12-27": "missed" }, "2026-12-28").slipStatus,
  ).toBe("available");
});

test.each([
  ["2026-12-31", "2027-01-01", 0],
  ["2026-12-28", "2027-01-03", 0],
  ["2027-01-03", "2027-01-04", 4],
  ["2029-12-30", "2029-12-31", 4],
  ["2029-12-31", "2030-01-02", 0],
  ["2027-01-05", "2028-01-04", 4],
])("slips on %s and %s leave %i days", (firstDate, secondDate, expected) => {
  expect(
    getStreakAfter({ [firstDate]: "missed", [secondDate]: "missed" })
      .currentDayCount,
  ).toBe(expected);
});

test.each([
  [[7, 7], 5, "available"],
  [[7, -1], 4, "used"],
  [["missed", "missed"], 4, "used"],
  [[7, "cancelled"], 5, "available"],
  [[7, "unconfirmed"], 5, "available"],
  [["unconfirmed", "cancelled"], 4, "available"],
])("counts a day with the results %j once", (results, dayCount, slipStatus) => {
  const day = results.map((result, index) =>
    buildRecord("2026-12-21", result, { appointmentId: `id-${index}` }),
  );
  expect(getStreak([...FOUR_DAYS, ...day])).toMatchObject({
    currentDayCount: dayCount,
    slipStatus,
  });
});

test.each([
  [0, "onTime"],
  [-1 / 60, "late"],
])("an arrival with %d minutes to spare is %s", (bufferMin, outcome) => {
  const occurrences = [buildArrival("2027-01-12", bufferMin)];
  expect(deriveStatistics([], occurrences, "2027-01-12").days).toMatchObject([
    { outcome },
  ]);
});

test("a holiday does not count, and hides the miss that a wrong clock archived for it", () => {
  const holiday = buildArrival("2026-12-25", 0, { status: "skippedHoliday" });
  const records = [...FOUR_DAYS, buildRecord("2026-12-25", "missed")];
  expect(deriveStatistics(records, [holiday], "2026-12-25").records).toEqual(
    FOUR_DAYS,
  );
});

test("ignores records that lie in the future", () => {
  expect(
    getStreakAfter({ "2027-03-01": "missed", "2027-03-02": -1 }, "2026-12-20")
      .currentDayCount,
  ).toBe(4);
});

test("the on-time rate leaves out cancelled and unconfirmed trips, and rounds down", () => {
  const records = buildSchoolRecords("2027-01-15", [
    7,
    0,
    "missed",
    "cancelled",
    "unconfirmed",
  ]);
  const { days } = deriveStatistics(records, [], "2027-01-15");
  expect(summarizePeriod(days).onTimePercent).toBe(66);
});

describe("for any history around the turn of a year", () => {
  const OPTIONS = { seed: 7, numRuns: 150 };
  const histories = fc
    .tuple(
      fc.integer({ min: 2024, max: 2033 }),
      fc.array(
        fc.constantFrom(7, 7, 7, 0, -2, "missed", "cancelled", "unconfirmed"),
        { minLength: 1, maxLength: 40, size: "max" },
      ),
    )
    .map(([year, results]) =>
      results.map((result, index) =>
        buildRecord(addCalendarDays(`${year}-12-15`, index), result),
      ),
    );

  test("the streak is the on-time days since the last repeated slip of an ISO week", () => {
    const getWeek = ({ date }) =>
      `${getISOWeekYear(parseISO(date))}-${getISOWeek(parseISO(date))}`;
    fc.assert(
      fc.property(histories, (records) => {
        const slips = records.filter(({ outcome }) =>
          ["late", "missed"].includes(outcome),
        );
        const lastBreak = slips.findLast(
          (slip, index) =>
            index > 0 && getWeek(slips[index - 1]) === getWeek(slip),
        );
        const expectedDays = records.filter(
          ({ date, outcome }) =>
            outcome === "onTime" && date > (lastBreak?.date ?? ""),
        );
        expect(getStreak(records).currentDayCount).toBe(expectedDays.length);
      }),
      OPTIONS,
    );
  });

  test("turning a slip into a cancellation never shortens the streak", () => {
    fc.assert(
      fc.property(histories, fc.nat(), (records, choice) => {
        const excused = records.map((record, index) =>
          index === choice % records.length && record.outcome !== "onTime"
            ? buildRecord(record.date, "cancelled")
            : record,
        );
        expect(getStreak(excused).currentDayCount).toBeGreaterThanOrEqual(
          getStreak(records).currentDayCount,
        );
      }),
      OPTIONS,
    );
  });

  test("a further day takes away no badge and does not move its date", () => {
    const listEarned = (records) =>
      deriveStatistics(records, [], "2040-01-01").badges.filter(
        ({ earnedDate }) => earnedDate,
      );
    fc.assert(
      fc.property(histories, (records) => {
        expect(listEarned(records)).toEqual(
          expect.arrayContaining(listEarned(records.slice(0, -1))),
        );
      }),
      OPTIONS,
    );
  });
});
