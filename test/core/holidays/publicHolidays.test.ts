import { findPublicHoliday } from "../../../src/core/holidays/publicHolidays";

function findName(date, federalState, municipalHolidays = []) {
  return findPublicHoliday(date, {
    federalState,
    municipalHolidays,
    schoolGroup: "general",
  })?.de;
}

test.each([
  ["2027-03-26", null, "Karfreitag"],
  ["2027-01-06", null, undefined],
  ["2027-01-06", "BW", "Heilige Drei Könige"],
  ["2027-01-06", "NI", undefined],
  ["2027-11-17", "SN", "Buß- und Bettag"],
  ["2028-08-15", "SL", "Mariä Himmelfahrt"],
  ["2028-06-17", "BE", "Jahrestag des Volksaufstands"],
])("%s in federalState=%s is %s", (date, federalState, expectedName) => {
  expect(findName(date, federalState)).toBe(expectedName);
});

test.each([
  ["2028-08-15", "BY", "MARIAHIMMELFAHRT"],
  ["2028-08-08", "BY", "AUGSBURGER_FRIEDENSFEST"],
  ["2027-05-27", "SN", "FRONLEICHNAM"],
  ["2027-05-27", "TH", "FRONLEICHNAM"],
])(
  "%s in %s counts only if the user has chosen %s",
  (date, federalState, holiday) => {
    expect(findName(date, federalState)).toBeUndefined();
    expect(findName(date, federalState, [holiday])).toEqual(expect.any(String));
  },
);

test("a municipal holiday of another state does not count", () => {
  expect(findName("2027-05-27", "NI", ["FRONLEICHNAM"])).toBeUndefined();
});
