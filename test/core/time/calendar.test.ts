import {
  addCalendarDays,
  countDaysBetween,
  getWeekday,
  getWeekStart,
} from "../../../src/core/time/calendar";

test("adds days across a daylight saving change", () => {
  expect(addCalendarDays("2027-03-27", 2)).toBe("2027-03-29");
});

test("counts days backwards as negative", () => {
  expect(countDaysBetween("2027-11-01", "2027-10-30")).toBe(-2);
});

test("numbers Sunday 7", () => {
  expect(getWeekday("2027-01-10")).toBe(7);
});

test("puts 2027-01-01 into the last week of 2026", () => {
  expect(getWeekStart("2027-01-01")).toBe("2026-12-28");
});
