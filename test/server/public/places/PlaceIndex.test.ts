import fc from "fast-check";

import { PlaceIndex } from "../../../../server/src/public/places/PlaceIndex";

const FREIBURG = { lat: 48, lon: 7.85 };
const MUNICH = { lat: 48.14, lon: 11.56 };

function buildIndex(stations, postcodeAreas = []) {
  const getStation = (index) => ({ stopTimeCount: 100, ...stations[index] });
  return PlaceIndex.build(
    { stationCount: stations.length, getStation },
    postcodeAreas,
  );
}

const STATIONS = [
  { name: "München Hauptbahnhof", ...MUNICH, stopTimeCount: 50_000 },
  { name: "München Ost", ...MUNICH },
  { name: "Goethestraße, München", ...MUNICH },
  { name: "Freiburg (Breisgau) Hbf", ...FREIBURG, stopTimeCount: 9_000 },
  { name: "Goethe-Str.", ...FREIBURG },
  { name: "Bertoldsbrunnen", ...FREIBURG },
  { name: "Münchener Straße", ...FREIBURG },
  { name: "St. Georgen Kirche", ...FREIBURG },
];
const AREAS = [
  {
    postcode: "79098",
    townName: "Freiburg im Breisgau",
    districtName: "Freiburg",
    ...FREIBURG,
  },
  {
    postcode: "80331",
    townName: "München",
    districtName: "München",
    lat: 48.13,
    lon: 11.55,
  },
  {
    postcode: "80333",
    townName: "München",
    districtName: "München",
    lat: 48.15,
    lon: 11.57,
  },
];

async function findPlaces(text, position = FREIBURG) {
  return (await buildIndex(STATIONS, AREAS)).findPlaces({ text, position });
}

async function findNames(text, stations) {
  const places = (await buildIndex(stations)).findPlaces({
    text,
    position: FREIBURG,
  });
  return places.map(({ name }) => name);
}

test.each([
  ["muenchen hbf", "München Hauptbahnhof"],
  ["MUNCHEN Hauptbahnhof", "München Hauptbahnhof"],
  ["Mu\u0308nchen Ost", "München Ost"],
  ["hauptbahnhof freiburg", "Freiburg (Breisgau) Hbf"],
  ["Bahnhof München", "München Hauptbahnhof"],
  ["Goethestr.", "Goethe-Str."],
  ["goethestrasse", "Goethe-Str."],
  ["Goethe Straße München", "Goethestraße, München"],
  ["Goethestr. 12a", "Goethe-Str."],
  ["Goethestr. 12, 80331", "Goethestraße, München"],
  ["sankt georgen", "St. Georgen Kirche"],
  ["bert", "Bertoldsbrunnen"],
  ["Freiburg Bertoldsbrunnen", "Bertoldsbrunnen"],
  ["Freiburg im Breisgau Bertoldsbrunnen", "Bertoldsbrunnen"],
  ["Goethestr. 12, 79098 Freiburg im Breisgau", "Goethe-Str."],
  ["Bertolds Brunnen", "Bertoldsbrunnen"],
  ["München Hauptbhf", "München Hauptbahnhof"],
  ["80333 München", "80333 München"],
  ["Goethestrasse12", "Goethe-Str."],
  ["Goethestr.12-14 b", "Goethe-Str."],
  ["Goethestraße Nr. 12, 80331München, Deutschland", "Goethestraße, München"],
  ["D-79098 Freiburg", "79098 Freiburg im Breisgau"],
  ["Haltestelle Bertoldsbrunnen", "Bertoldsbrunnen"],
  ["U-Bahn München Ost", "München Ost"],
  ["Goethestraße in 80331 München", "Goethestraße, München"],
  ["Goethestraße in München", "Goethestraße, München"],
  ["münchenhbf", "München Hauptbahnhof"],
  ["12 Goethestraße", "Goethe-Str."],
  ["Munich Ost", "München Ost"],
  ["Bertoldsbrunen", "Bertoldsbrunnen"],
  ["Bretoldsbrunnen", "Bertoldsbrunnen"],
  ["Bertoltsbr", "Bertoldsbrunnen"],
  ["Berttoldsbrunnen", "Bertoldsbrunnen"],
  ["7909", "79098 Freiburg im Breisgau"],
  ["Unbekannter Weg 3, 79098", "79098 Freiburg im Breisgau"],
])("%j finds %s first", async (text, name) => {
  expect((await findPlaces(text))[0].name).toBe(name);
});

test.each([
  "Zugspitze",
  "?!",
  "79099",
  "München Bertoldsbrunnen",
  "Bertoldsbrunnen in München",
])("%j finds nothing", async (text) => {
  expect(await findPlaces(text)).toEqual([]);
});

describe("a town's qualifier", () => {
  const SPELLINGS = [
    "Frankfurt an der Oder",
    "Frankfurt a. d. Oder",
    "Frankfurt (Oder)",
    "Frankfurt/Oder",
  ];

  test.each(SPELLINGS)("in %j is found in every spelling", async (town) => {
    const index = await buildIndex([
      { name: "An der Bahnhofstraße, Frankfurt (Oder)", ...MUNICH },
      { name: `${town} Bahnhof`, ...MUNICH },
    ]);
    for (const spelling of SPELLINGS) {
      const [place] = index.findPlaces({
        text: `${spelling} Bahnhof`,
        position: null,
      });
      expect(place.name).toBe(`${town} Bahnhof`);
    }
  });

  test.each([
    ["Halle in Westfalen", "Halle (Westf)"],
    ["Weiden i.d.OPf.", "Weiden in der Oberpfalz"],
    ["Frankfurt am Main Hauptwache", "Hauptwache, Frankfurt a.M."],
    ["Kempten im Allgäu ZOB", "Kempten Busbahnhof"],
  ])("in %j may be abbreviated or absent in %j", async (text, name) => {
    expect(await findNames(text, [{ name, ...MUNICH }])).toEqual([name]);
  });
});

test("a near street ranks above a distant stop with the same house number", async () => {
  const stations = [
    { name: "Hauptstraße 12", ...MUNICH },
    { name: "Hauptstraße", ...FREIBURG },
  ];
  expect(await findNames("Hauptstraße 12", stations)).toEqual([
    "Hauptstraße",
    "Hauptstraße 12",
  ]);
});

test.each([
  ["Werk Tor 3", "Werk Tor 1", "Werk Tor 3"],
  ["Erfurt Am Markt", "Erfurt Markt", "Erfurt Am Markt"],
])("%j ranks %j below %j", async (text, otherName, name) => {
  const stations = [
    { name: otherName, ...FREIBURG },
    { name, ...FREIBURG },
  ];
  expect(await findNames(text, stations)).toEqual([name, otherName]);
});

test.each([
  ["Am Steig", "Am Steig", "Am Markt"],
  ["Am Steig 3", "Am Steig", "Am Markt"],
  ["Alte Steig", "Alte Steige", "Alte Post"],
  ["Berlin Gleis", "Gleisdreieck, Berlin", "Berlin Hbf"],
  ["Berlin Ot", "Ottostraße, Berlin", "Berlin Hbf"],
  ["Haltestelle 1", "Haltestelle 1, Wittenhagen", "Haltestelle 2, Au"],
  ["Nesow B104", "Nesow B104, Rehna", "Nesow"],
  ["Celle Hbf Gleis 3", "Celle Hbf", "Celle Markt"],
  ["Celle Hbf Steig 3", "Celle Hbf", "Celle Markt"],
])("%j finds %j and not %j", async (text, name, otherName) => {
  const stations = [
    { name: otherName, ...FREIBURG },
    { name, ...FREIBURG },
  ];
  expect(await findNames(text, stations)).toEqual([name]);
});

test("a road's number is required, with or without a space", async () => {
  const stations = ["Abzw. B27", "Abzw. B 27", "Abzw. B 3"].map((name) => ({
    name,
    ...FREIBURG,
  }));
  expect(await findNames("B 27", stations)).toEqual([
    "Abzw. B27",
    "Abzw. B 27",
  ]);
});

test.each(["Bahnhofstraße", "Bahnhofsstr."])(
  "%j finds the street with and without a linking s",
  async (text) => {
    const stations = ["Bahnhofstr.", "Bahnhofsstraße"].map((name) => ({
      name,
      ...FREIBURG,
    }));
    expect(await findNames(text, stations)).toHaveLength(2);
  },
);

test("the nearer of two stops ranks first", async () => {
  expect((await findPlaces("Goethestraße", MUNICH))[0].name).toBe(
    "Goethestraße, München",
  );
});

test("without a position the busier stop ranks first", async () => {
  expect((await findPlaces("hbf", null))[0].name).toBe("München Hauptbahnhof");
});

test("a town is listed once, at the centre of its postcodes", async () => {
  const towns = (await findPlaces("München", null)).filter(
    ({ kind }) => kind === "town",
  );
  expect(towns).toEqual([
    { kind: "town", name: "München", detail: "München", ...MUNICH },
  ]);
});

test("a stop gets the nearest town as its detail unless its name holds one", async () => {
  expect(
    (await findPlaces("Goethestraße")).map(({ detail }) => detail),
  ).toEqual(["Freiburg im Breisgau", ""]);
});

test("the ten nearest of many matches are returned, nearest first", async () => {
  const stations = Array.from({ length: 2500 }, (_, index) => ({
    name: "Kirche",
    lat: 53 - index / 500,
    lon: FREIBURG.lon,
  }));
  const places = (await buildIndex(stations)).findPlaces({
    text: "ki",
    position: FREIBURG,
  });
  expect(places.map(({ lat }) => lat)).toEqual(
    stations
      .slice(-10)
      .reverse()
      .map(({ lat }) => lat),
  );
});

test("a stop is found by every prefix of its name", async () => {
  const word = fc.constantFrom(
    "Goethe",
    "straße",
    "Str.",
    "Aue",
    "Mühl",
    "St",
    "Hbf",
    "s",
    "an",
    "7",
    "-",
    " ",
    ", ",
  );
  const name = fc
    .array(word, { maxLength: 7 })
    .map((words) => `A${words.join("")}`);
  await fc.assert(
    fc.asyncProperty(name, fc.nat(), async (stopName, length) => {
      const index = await buildIndex([{ name: stopName, ...FREIBURG }]);
      const text = stopName.slice(0, 1 + (length % stopName.length));
      expect(index.findPlaces({ text, position: null })).toHaveLength(1);
    }),
    { seed: 1, numRuns: 300 },
  );
});
