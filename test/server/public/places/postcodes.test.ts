import { parsePostcodes } from "../../../../server/src/public/places/postcodes";
import { POSTCODES_CSV } from "../operatorFileFixtures";

test.each([
  ["as published", POSTCODES_CSV],
  [
    "saved by a German spreadsheet",
    POSTCODES_CSV.replaceAll(",", ";")
      .replaceAll(".", ",")
      .replace("01067", "1067")
      .replaceAll(";00;", ";0;"),
  ],
])("a file %s is read", (_, text) => {
  expect(parsePostcodes(text)[0]).toEqual({
    postcode: "01067",
    townName: "Dresden",
    districtName: "Kreisfreie Stadt Dresden",
    lat: 51.06,
    lon: 13.72,
  });
});

test.each([
  ["decomposed umlauts", (text) => text.normalize("NFD")],
  ["no-break spaces", (text) => text.replaceAll(" ", "\u00A0")],
  [
    "a header in words",
    (text) => text.replace("province_code", "Province Code"),
  ],
])("a file with %s gives the same towns", (_, rewrite) => {
  const text = `zipcode,place,province_code,community,latitude,longitude
80331,München,091,Kreisfreie Stadt München,48.1,11.6
10875,Nordlicht,,Berlin,52.5,13.4`;
  expect(parsePostcodes(rewrite(text))).toMatchObject([
    { townName: "München", districtName: "Kreisfreie Stadt München" },
  ]);
});

test("the postcodes of organisations are left out, and towns with similar names are kept", () => {
  const areas = parsePostcodes(`zipcode,place,province_code,latitude,longitude
10875,Nordlicht,,52.5,13.4
70001,"Beispiel GmbH & Co. KG",081,48.7,9.1
70001,Zweitmarke,081,48.7,9.1
70002,Finanzamt Stuttgart,081,48.7,9.1
96222,Muster Versand,094,50.1,11.2
36338,Meier & Sohn,065,50.7,9.4
67487,Maikammer,00,49.3,8.1
79348,Freiamt,083,48.1,7.9`);
  expect(areas.map(({ townName }) => townName)).toEqual([
    "Maikammer",
    "Freiamt",
  ]);
});

test("an independent city has only its own quarters, each named once", () => {
  const areas =
    parsePostcodes(`zipcode,place,province_code,community,latitude,longitude
70173,Stuttgart Stuttgart-Mitte,081,Stadtkreis Stuttgart,48.7,9.1
70199,Stuttgart Heslach,081,Stadtkreis Stuttgart,48.7,9.1
70500,Stuttgarter Brezel,081,Stadtkreis Stuttgart,48.7,9.1
55252,Mainz-Kastel,064,Kreisfreie Stadt Wiesbaden,50.0,8.3`);
  expect(areas.map(({ townName }) => townName)).toEqual([
    "Stuttgart-Mitte",
    "Stuttgart Heslach",
    "Mainz-Kastel",
  ]);
});

test("a row without a province code belongs to the nearby town that it names", () => {
  const areas =
    parsePostcodes(`zipcode,place,province_code,community,latitude,longitude
99084,Erfurt,00,"Erfurt, Stadt",50.97,11.03
99095,Erfurt,,Kreisfreie Stadt Erfurt,51.05,11.05
12154,Erfurt,,"Berlin, Stadt",52.5,13.4`);
  expect(areas).toMatchObject([
    { postcode: "99084" },
    { postcode: "99095", districtName: "Erfurt, Stadt" },
  ]);
});

test("a bad coordinate is named by line and column", () => {
  expect(() =>
    parsePostcodes(POSTCODES_CSV.replace("52.82", "52°49'")),
  ).toThrow("line 3, column latitude: must be decimal degrees");
});
