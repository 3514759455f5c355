import {
  findLeaveForecast,
  getWeatherAdvice,
} from "../../../src/core/weather/forecast";
import { startPlanning, USUAL_TIMES } from "../planning/startPlanning";

function findForecast(app, date = undefined) {
  return findLeaveForecast(
    app.getState().planning.forecasts,
    app.getOccurrence(date),
  );
}

test("takes the hour of leaving, and none beyond the forecast", async () => {
  const app = await startPlanning();

  expect(findForecast(app)).toMatchObject({
    atMs: Date.parse("2027-01-12T07:00+01:00"),
    condition: "rain",
  });
  expect(findForecast(app, "2027-01-22")).toBeNull();
});

test("leaving at 07:13 takes the hour that ends at 08:00", async () => {
  const app = await startPlanning();

  await app.changeDate({ arriveAt: "07:50" });

  expect(findForecast(app).atMs).toBe(Date.parse("2027-01-12T08:00+01:00"));
});

test("loads the forecast again after three hours", async () => {
  const app = await startPlanning();
  app.server.setWeather({ condition: "snow", temperatureCelsius: -2 });

  await app.setTime("22:59", "2027-01-11");
  expect(findForecast(app).condition).toBe("rain");
  await app.setTime("23:00", "2027-01-11");
  expect(findForecast(app).condition).toBe("snow");
});

test("a failing source keeps the plan and the cached forecast, and is not asked again at once", async () => {
  const app = await startPlanning();
  app.server.setWeather(null);

  await app.setTime("23:00", "2027-01-11");
  await app.setTime("23:20", "2027-01-11");

  expect([
    app.getTimes(),
    findForecast(app).condition,
    app.countRequests("/weather"),
  ]).toEqual([USUAL_TIMES, "rain", 2]);
  expect(app.runtime.reconcileLoop.getFailures()).toEqual({});
});

test.each([
  ["freezingRain", 0, 90, "ice"],
  ["snow", -1, 90, "snow"],
  ["rain", 2, null, "umbrella"],
  ["cloudy", 12, 50, "umbrella"],
  ["clear", 3, 0, "cold"],
  ["clear", 28, 0, "heat"],
  [null, 15, null, null],
])(
  "%s at %i °C and %s%% advises %s",
  (
    condition,
    temperatureCelsius,
    precipitationProbabilityPercent,
    expected,
  ) => {
    expect(
      getWeatherAdvice({
        atMs: 0,
        condition,
        temperatureCelsius,
        precipitationProbabilityPercent,
      }),
    ).toBe(expected);
  },
);
