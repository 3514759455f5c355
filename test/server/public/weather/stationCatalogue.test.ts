import { parseStationCatalogue } from "../../../../server/src/public/weather/stationCatalogue";
import { STATIONS_CFG } from "../operatorFileFixtures";

test.each(["\n", "\r\n"])(
  "degrees and minutes become decimal degrees, with %j",
  (lineEnd) => {
    expect(
      parseStationCatalogue(STATIONS_CFG.replaceAll("\n", lineEnd)),
    ).toEqual([
      {
        id: "01001",
        lat: expect.closeTo(70.9333, 3),
        lon: expect.closeTo(-8.6667, 3),
      },
      { id: "03772", lat: expect.closeTo(51.4833, 3), lon: -0.45 },
      { id: "E123", lat: expect.closeTo(52.8167, 3), lon: 10.4 },
    ]);
  },
);

test("a line that is no station is named", () => {
  expect(() =>
    parseStationCatalogue(STATIONS_CFG.replace("51.29", "north")),
  ).toThrow("line 4:");
});

test("a web page saved in place of the catalogue is refused", () => {
  expect(() => parseStationCatalogue("<html></html>")).toThrow(
    "lacks the header line",
  );
});
