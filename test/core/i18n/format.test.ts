import { createI18n } from "../../../src/core/i18n/createI18n";
import {
  formatAge,
  formatBufferMinutes,
  formatDate,
  formatDistance,
  formatDuration,
  formatLine,
  formatMonth,
  formatRelativeDate,
  formatWeekdays,
} from "../../../src/core/i18n/format";

const { t } = createI18n("de");

test("a date follows the language", () => {
  expect(formatDate(t, "2027-01-12")).toBe("Di, 12. Jan.");
  expect(formatDate(createI18n("en").t, "2027-10-03")).toBe("Sun, 3 Oct");
});

test("a month has its year", () => {
  expect(formatMonth(t, "2027-03-31")).toBe("März 2027");
});

test.each([
  ["2026-12-30", "Gestern"],
  ["2026-12-31", "Heute"],
  ["2027-01-01", "Morgen"],
  ["2027-01-02", "Sa, 2. Jan."],
])("on New Year's Eve, %s is %s", (date, expectedText) => {
  expect(formatRelativeDate(t, date, "2026-12-31")).toBe(expectedText);
});

test.each([
  [[1, 2, 3, 4, 5], "Mo–Fr"],
  [[4, 2], "Di, Do"],
  [[6, 7], "Sa, So"],
  [[1, 2, 3, 5, 7], "Mo–Mi, Fr, So"],
  [[1, 2, 3, 4, 5, 6, 7], "Täglich"],
  [[], ""],
])("weekdays %j are %j", (weekdays, expectedText) => {
  expect(formatWeekdays(t, weekdays)).toBe(expectedText);
});

test.each([
  [0, "0 Min."],
  [59, "59 Min."],
  [120, "2 Std."],
  [572, "9 Std. 32 Min."],
])("%i minutes are %s", (durationMin, expectedText) => {
  expect(formatDuration(t, durationMin)).toBe(expectedText);
});

test.each([
  [7, "7 Min. Puffer"],
  [0, "Kein Puffer"],
  [-13, "13 Min. zu spät"],
])("a buffer of %i minutes is %s", (bufferMin, expectedText) => {
  expect(formatBufferMinutes(t, bufferMin)).toBe(expectedText);
});

test.each([
  [-5000, "gerade eben"],
  [10_000, "vor 10 Sek."],
  [119_000, "vor 1 Min."],
  [7_200_000, "vor 2 Std."],
  [86_400_000, "vor 1 Tag"],
  [200_000_000, "vor 2 Tagen"],
])("an age of %i ms is %s", (ageMs, expectedText) => {
  expect(formatAge(t, ageMs)).toBe(expectedText);
});

test.each([
  [347, "350 m"],
  [996, "1,0 km"],
  [12_340, "12,3 km"],
])("%i metres are %s", (distanceMeters, expectedText) => {
  expect(formatDistance(t, distanceMeters)).toBe(expectedText);
});

test.each([
  ["bus", "62", "Bus 62"],
  ["regional", "RE 7", "RE 7"],
  ["walk", "", "Zu Fuß"],
])("%s with route name %j is %s", (mode, routeName, expectedText) => {
  expect(formatLine(t, { mode, routeName })).toBe(expectedText);
});
