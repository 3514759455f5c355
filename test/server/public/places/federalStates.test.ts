import { parseFederalStates } from "../../../../server/src/public/places/federalStates";
import { buildSquare, buildStatesGeoJson } from "../operatorFileFixtures";

// Brandenburg has a hole, which Berlin fills; Bremen has two parts.
const findFederalState = parseFederalStates(
  buildStatesGeoJson(
    [
      { AGS: "12" },
      "Polygon",
      [buildSquare(12, 51, 3), buildSquare(13, 52, 1)],
    ],
    [{ ags: "11" }, "Polygon", [buildSquare(13, 52, 1)]],
    [
      { AGS: 4 },
      "MultiPolygon",
      [[buildSquare(8.6, 53, 0.2)], [buildSquare(8.5, 53.5, 0.1)]],
    ],
  ),
);

test.each([
  [51.5, 12.5, "BB"],
  [52.5, 13.4, "BE"],
  [53.55, 8.55, "HB"],
  [48.85, 2.35, null],
])("%d, %d lies in %s", (lat, lon, federalState) => {
  expect(findFederalState({ lat, lon })).toBe(federalState);
});

test.each([
  ["projected coordinates", { AGS: "11" }, 790_000, "EPSG:4326"],
  [
    "no state key",
    { GEN: "Berlin" },
    13,
    'features.0.properties: must have the state key "AGS"',
  ],
  [
    "districts in place of states",
    { AGS: "11000" },
    13,
    "features.0.properties",
  ],
])("a file with %s is refused", (_, properties, west, message) => {
  const text = buildStatesGeoJson([
    properties,
    "Polygon",
    [buildSquare(west, 52, 1)],
  ]);
  expect(() => parseFederalStates(text)).toThrow(message);
});
