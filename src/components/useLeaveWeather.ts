import type { WeatherCondition } from "@startklar/api-schema/public";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { forecastsAtom } from "../atoms/planningAtoms";
import { findLeaveForecast, getWeatherAdvice } from "../core/weather/forecast";
import type { PlannedOccurrence } from "../models/Plan";
import type { IconName } from "./Icon";

const WEATHER_ICONS: Record<WeatherCondition | "unknown", IconName> = {
  clear: "weather-sunny",
  partlyCloudy: "weather-partly-cloudy",
  cloudy: "weather-cloudy",
  fog: "weather-fog",
  rain: "weather-rainy",
  freezingRain: "weather-snowy-rainy",
  snow: "weather-snowy",
  thunderstorm: "weather-lightning-rainy",
  unknown: "thermometer",
};

interface LeaveWeather {
  icon: IconName;
  temperatureCelsius: number;
  /** "Regen, 4°" */
  summary: string;
  advice: string | null;
}

/** The weather when the occurrence leaves; null without a forecast for then. */
export function useLeaveWeather(
  occurrence: Pick<PlannedOccurrence, "origin" | "plan">,
): LeaveWeather | null {
  const { t } = useTranslation();
  const forecast = findLeaveForecast(useAtomValue(forecastsAtom), occurrence);
  if (!forecast) {
    return null;
  }
  const condition = forecast.condition ?? "unknown";
  const temperatureCelsius = Math.round(forecast.temperatureCelsius);
  const advice = getWeatherAdvice(
    forecast,
    occurrence.plan?.connection.legs[0].mode === "bike",
  );
  return {
    icon: WEATHER_ICONS[condition],
    temperatureCelsius,
    summary: t("weather.summary", {
      condition: t(`weather.condition.${condition}`),
      temperature: temperatureCelsius,
    }),
    advice: advice && t(`weather.advice.${advice}`),
  };
}
