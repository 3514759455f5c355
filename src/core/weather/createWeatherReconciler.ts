import type { Coordinate, WeatherHour } from "@startklar/api-schema/public";

import type { Occurrence } from "../../models/Occurrence";
import type { ForecastHour } from "../../models/PlanningState";
import { resolveOrNull } from "../api/resolveOrNull";
import { createChangeDetector } from "../planning/createChangeDetector";
import type { AppContext, Reconciler } from "../state/Reconciler";
import { HOUR_MS, MINUTE_MS } from "../time/units";

const FORECAST_RANGE_MS = 96 * HOUR_MS;
const MAX_AGE_MS = 3 * HOUR_MS;
const RETRY_INTERVAL_MS = 30 * MINUTE_MS;

function listOriginsInRange(
  occurrences: Occurrence[],
  nowMs: number,
): Map<string, Coordinate> {
  const origins = new Map<string, Coordinate>();
  for (const { arriveByMs, origin, plan } of occurrences) {
    if (arriveByMs > nowMs + FORECAST_RANGE_MS) {
      break;
    }
    if (plan && arriveByMs > nowMs) {
      origins.set(origin.id, origin);
    }
  }
  return origins;
}

function toForecastHours(hours: WeatherHour[]): ForecastHour[] {
  return hours.flatMap(({ time, temperatureCelsius, ...rest }) =>
    temperatureCelsius === null
      ? []
      : [{ ...rest, temperatureCelsius, atMs: Date.parse(time) }],
  );
}

/** Keeps a forecast for the origin of each upcoming trip. A failed request keeps the cached one. */
export function createWeatherReconciler({
  dependencies,
  dispatcher,
}: AppContext): Reconciler {
  const hasChanged = createChangeDetector();
  const failedAtMsByPlaceId = new Map<string, number>();

  return async (cause) => {
    const { occurrences, planning } = dispatcher.getState();
    const nowMs = dependencies.clock.getNowMs();
    if (cause === "refresh") {
      failedAtMsByPlaceId.clear();
    } else if (!hasChanged([planning, Math.floor(nowMs / MINUTE_MS)])) {
      return;
    }
    for (const [placeId, position] of listOriginsInRange(occurrences, nowMs)) {
      const ageMs = Math.abs(
        nowMs - (planning.forecasts[placeId]?.fetchedAtMs ?? 0),
      );
      const failureAgeMs = Math.abs(
        nowMs - (failedAtMsByPlaceId.get(placeId) ?? 0),
      );
      if (ageMs < MAX_AGE_MS || failureAgeMs < RETRY_INTERVAL_MS) {
        continue;
      }
      const weather = await resolveOrNull(
        dependencies.publicApi.getWeather(position),
      );
      if (weather) {
        await dispatcher.dispatch({
          type: "forecastLoaded",
          placeId,
          hours: toForecastHours(weather.hours),
        });
      } else {
        failedAtMsByPlaceId.set(placeId, nowMs);
      }
    }
  };
}
