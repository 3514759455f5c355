import type { PlannedOccurrence } from "../../models/Plan";
import type { ForecastHour, PlanningState } from "../../models/PlanningState";
import { HOUR_MS } from "../time/units";

const LIKELY_RAIN_PERCENT = 50;
const COLD_CELSIUS = 3;
const HOT_CELSIUS = 28;

type WeatherAdvice = "ice" | "snow" | "umbrella" | "raincoat" | "cold" | "heat";

/** The forecast for the origin in the hour of leaving. An entry describes the hour that ends at `atMs`. */
export function findLeaveForecast(
  forecasts: PlanningState["forecasts"],
  { origin, plan }: Pick<PlannedOccurrence, "origin" | "plan">,
): ForecastHour | null {
  if (!plan) {
    return null;
  }
  return (
    forecasts[origin.id]?.hours.find(
      ({ atMs }) => atMs >= plan.leaveAtMs && atMs < plan.leaveAtMs + HOUR_MS,
    ) ?? null
  );
}

export function getWeatherAdvice(
  {
    condition,
    precipitationProbabilityPercent,
    temperatureCelsius,
  }: ForecastHour,
  isByBike = false,
): WeatherAdvice | null {
  if (condition === "freezingRain") {
    return "ice";
  }
  if (condition === "snow") {
    return "snow";
  }
  if (
    condition === "rain" ||
    condition === "thunderstorm" ||
    (precipitationProbabilityPercent ?? 0) >= LIKELY_RAIN_PERCENT
  ) {
    return isByBike ? "raincoat" : "umbrella";
  }
  if (temperatureCelsius <= COLD_CELSIUS) {
    return "cold";
  }
  return temperatureCelsius >= HOT_CELSIUS ? "heat" : null;
}
