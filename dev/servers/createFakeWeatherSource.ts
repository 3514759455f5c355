import type { WeatherSource } from "../../server/src/public/weather/WeatherSource";
import type { Clock } from "../../server/src/shared/Clock";
import { HOUR_MS } from "../../src/core/time/units";
import type { FakeWeather } from "./devControlSchema";

const FORECAST_HOUR_COUNT = 240;
const DRY_CONDITIONS = ["clear", "partlyCloudy", "cloudy", "fog"];

/** Forecasts the same weather for every hour. */
export function createFakeWeatherSource(
  clock: Clock,
  getWeather: () => FakeWeather,
): WeatherSource {
  return {
    async getForecast() {
      const weather = getWeather();
      if (!weather) {
        throw new Error("The fake weather source is switched off");
      }
      const issuedAtMs = Math.floor(clock.getNowMs() / HOUR_MS) * HOUR_MS;
      const isDry = DRY_CONDITIONS.includes(weather.condition);
      return {
        issuedAt: new Date(issuedAtMs).toISOString(),
        hours: Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) => ({
          ...weather,
          time: new Date(issuedAtMs + hourIndex * HOUR_MS).toISOString(),
          precipitationProbabilityPercent: isDry ? 5 : 80,
        })),
      };
    },
  };
}
