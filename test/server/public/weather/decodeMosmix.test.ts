import { decodeMosmix } from "../../../../server/src/public/weather/decodeMosmix";
import { buildKmz } from "./buildKmz";

test("kelvin becomes Celsius, and a missing value or element null", async () => {
  const kmz = await buildKmz({ TTT: ["277.25", "-"], R101: ["0.00", "75.00"] });
  expect(await decodeMosmix(kmz)).toEqual({
    issuedAt: "2027-01-12T03:00:00.000Z",
    hours: [
      {
        time: "2027-01-12T04:00:00.000Z",
        temperatureCelsius: 4.1,
        precipitationProbabilityPercent: 0,
        condition: null,
      },
      {
        time: "2027-01-12T05:00:00.000Z",
        temperatureCelsius: null,
        precipitationProbabilityPercent: 75,
        condition: null,
      },
    ],
  });
});

test.each([
  ["0.00", "clear"],
  ["2.00", "partlyCloudy"],
  ["3.00", "cloudy"],
  ["49.00", "fog"],
  ["51.00", "rain"],
  ["57.00", "freezingRain"],
  ["61.00", "rain"],
  ["66.00", "freezingRain"],
  ["73.00", "snow"],
  ["81.00", "rain"],
  ["85.00", "snow"],
  ["95.00", "thunderstorm"],
])("the weather code %s means %s", async (code, condition) => {
  const { hours } = await decodeMosmix(await buildKmz({ ww: [code] }));
  expect(hours[0].condition).toBe(condition);
});

test("an archive that expands beyond the limit is refused", async () => {
  const kmz = await buildKmz({ ww: [" ".repeat(5_000_000)] });
  await expect(decodeMosmix(kmz)).rejects.toThrow("exceeds the limit");
});
