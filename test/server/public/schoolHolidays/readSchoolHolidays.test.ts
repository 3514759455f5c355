import { parseSchoolHolidays } from "../../../../server/src/public/schoolHolidays/readSchoolHolidays";
import { HOLIDAYS_CSV } from "../operatorFileFixtures";

const EXPECTED_HOLIDAYS = [
  {
    startDate: "2027-03-22",
    endDate: "2027-04-03",
    name: { de: "Osterferien", en: "Easter Holidays" },
    schoolGroups: [],
  },
  {
    startDate: "2027-05-07",
    endDate: "2027-05-07",
    name: { de: "Brückentag", en: "Bridge Day" },
    schoolGroups: [],
  },
];

const getSchoolGroups = (text) =>
  parseSchoolHolidays(text).map(({ schoolGroups }) => schoolGroups);

test.each([
  ["as published", HOLIDAYS_CSV],
  ["with CRLF", HOLIDAYS_CSV.replaceAll("\n", "\r\n")],
  ["with tabs", HOLIDAYS_CSV.replaceAll(";", "\t")],
  ["with every field quoted", HOLIDAYS_CSV.replace(/[^;\n]+/g, '"$&"')],
  ["with empty rows", `\n${HOLIDAYS_CSV};;;;;\n\n`],
  ["with spaces around fields", HOLIDAYS_CSV.replaceAll(";", " ; ")],
])("a file %s is read", (_, text) => {
  expect(parseSchoolHolidays(text)).toEqual(EXPECTED_HOLIDAYS);
});

test("a name without an English text falls back to the German one", () => {
  const [{ name }] = parseSchoolHolidays(
    "StartDate;EndDate;Name\n2027-05-07;;DE Frei%2C endlich",
  );
  expect(name).toEqual({ de: "Frei, endlich", en: "Frei, endlich" });
});

test("Mecklenburg-Vorpommern's rows keep their school types", () => {
  expect(
    getSchoolGroups(`StartDate;EndDate;Name;Groups
2027-02-08;2027-02-13;DE Winterferien;MV-BBS
2027-11-25;;DE Ferientag;MV-ABS,MV-BBS`),
  ).toEqual([["vocational"], ["general", "vocational"]]);
});

test("an island exception replaces only its own holiday of its own year", () => {
  expect(
    getSchoolGroups(`StartDate;EndDate;Name;Tags
2027-10-04;2027-10-23;DE Herbstferien;Exception
2027-10-11;2027-10-23;DE Herbstferien;
2027-12-23;2028-01-08;DE Weihnachtsferien;
2028-10-16;2028-10-30;DE Herbstferien;`),
  ).toEqual([["islands"], ["general"], [], []]);
});

test.each([
  [
    "2027-03-22",
    "22.03.2027",
    'line 2, column startdate: must be a date as YYYY-MM-DD, found "22.03.2027"',
  ],
  [
    "2027-04-03",
    "2027-03-01",
    "line 2, column enddate: must not be before startdate",
  ],
  [
    /^/g,
    "Ferien 2027\n",
    'the first line must be the header, found "Ferien 2027"',
  ],
  ["EndDate", "Until", "line 2, column enddate: is missing"],
  [/\n.*/gs, "", "has no data rows"],
])("replacing %s by %j is refused", (pattern, replacement, message) => {
  expect(() =>
    parseSchoolHolidays(HOLIDAYS_CSV.replace(pattern, replacement)),
  ).toThrow(message);
});
