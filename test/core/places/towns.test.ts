import {
  FEDERAL_STATES,
  getDistanceMeters,
} from "@startklar/api-schema/public";
import fc from "fast-check";

import { decodeTowns, encodeTowns } from "../../../src/core/places/townCodec";
import townList from "../../../src/core/places/townList.json";
import { findNearestTown, searchTowns } from "../../../src/core/places/towns";

const listNames = (text, near = null) =>
  searchTowns(text, near).map(({ name }) => name);

test("the bundled list is ASCII and under 120 KB", () => {
  expect(townList.encodedTowns).toMatch(/^[ -~]{100000,120000}$/);
});

test("encoding keeps a town's name and state, and its position to within 550 m", () => {
  const townArbitrary = fc.record({
    name: fc.stringMatching(/^[A-Za-zÄÖÜäöüß() -]{1,30}$/),
    federalState: fc.constantFrom(...FEDERAL_STATES),
    lat: fc.double({ min: 47.2, max: 55.1, noNaN: true }),
    lon: fc.double({ min: 5.8, max: 15.1, noNaN: true }),
  });
  fc.assert(
    fc.property(townArbitrary, (town) => {
      const [, decoded] = decodeTowns(encodeTowns([town, town]));
      expect(decoded).toMatchObject({
        name: town.name,
        federalState: town.federalState,
      });
      expect(getDistanceMeters(decoded, town)).toBeLessThan(550);
    }),
    { seed: 1 },
  );
});

test.each([
  ["BW", 48.776, 9.183],
  ["BY", 48.137, 11.575],
  ["BE", 52.52, 13.405],
  ["BB", 52.396, 13.059],
  ["HB", 53.076, 8.807],
  ["HH", 53.551, 9.993],
  ["HE", 50.082, 8.241],
  ["MV", 53.629, 11.414],
  ["NI", 52.374, 9.738],
  ["NW", 51.226, 6.773],
  ["RP", 49.993, 8.263],
  ["SL", 49.234, 6.995],
  ["SN", 51.05, 13.737],
  ["ST", 52.126, 11.635],
  ["SH", 54.323, 10.133],
  ["TH", 50.978, 11.029],
])(
  "the town nearest to the capital of %s lies in that state",
  (federalState, lat, lon) => {
    expect(findNearestTown({ lat, lon }).federalState).toBe(federalState);
  },
);

test("a position far outside Germany has no nearest town", () => {
  expect(findNearestTown({ lat: 48.857, lon: 2.352 })).toBeUndefined();
});

test.each([
  "München",
  "muenchen",
  "Munchen",
  "Mu\u0308nchen",
  "MÜNCH",
  "Leopoldstraße 5, 80802 München",
])("%s finds München first", (text) => {
  expect(listNames(text)[0]).toBe("München");
});

test("towns rank by size, or by distance where a position is given", () => {
  expect(listNames("Frankf")[0]).toBe("Frankfurt am Main");
  expect(listNames("Frankf", { lat: 52.5, lon: 13.4 })[0]).toBe(
    "Frankfurt (Oder)",
  );
});

test.each(["", "12345", "(.*"])("%j finds no town", (text) => {
  expect(listNames(text)).toEqual([]);
});
