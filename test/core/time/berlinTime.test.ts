import fc from "fast-check";

import {
  getBerlinDate,
  getBerlinTime,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";

const instantArbitrary = fc
  .integer({
    min: Date.parse("2020-01-01") / 60_000,
    max: Date.parse("2035-01-01") / 60_000,
  })
  .map((minute) => minute * 60_000);

test.each([
  ["a winter morning", "2027-01-12", "07:30", "2027-01-12T07:30:00+01:00"],
  ["a summer morning", "2027-07-12", "07:30", "2027-07-12T07:30:00+02:00"],
  [
    "the morning on which summer time starts",
    "2027-03-28",
    "07:30",
    "2027-03-28T07:30:00+02:00",
  ],
  [
    "the morning on which summer time ends",
    "2027-10-31",
    "07:30",
    "2027-10-31T07:30:00+01:00",
  ],
  [
    "the minute before the skipped hour",
    "2027-03-28",
    "01:59",
    "2027-03-28T01:59:00+01:00",
  ],
  [
    "the minute after the skipped hour",
    "2027-03-28",
    "03:00",
    "2027-03-28T03:00:00+02:00",
  ],
  ["a skipped time, early", "2027-03-28", "02:30", "2027-03-28T01:30:00+01:00"],
  [
    "a repeated time, at its first reading",
    "2027-10-31",
    "02:30",
    "2027-10-31T02:30:00+02:00",
  ],
  [
    "the minute after the repeated hour",
    "2027-10-31",
    "03:00",
    "2027-10-31T03:00:00+01:00",
  ],
])("resolves %s", (_description, date, time, expectedInstant) => {
  expect(toBerlinInstant(date, time)).toBe(Date.parse(expectedInstant));
});

test("formats every instant as Intl does", () => {
  const format = new Intl.DateTimeFormat("sv-SE", {
    timeZone: "Europe/Berlin",
    dateStyle: "short",
    timeStyle: "short",
  });
  fc.assert(
    fc.property(instantArbitrary, (instantMs) => {
      expect(`${getBerlinDate(instantMs)} ${getBerlinTime(instantMs)}`).toBe(
        format.format(instantMs),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("changes the offset exactly at the transition", () => {
  const transitionMs = Date.parse("2027-03-28T01:00:00Z");

  expect([
    getBerlinTime(transitionMs - 1),
    getBerlinTime(transitionMs),
  ]).toEqual(["01:59", "03:00"]);
});
