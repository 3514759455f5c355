import {
  type Coordinate,
  positionQuerySchema,
  weatherResponseSchema,
} from "@startklar/api-schema/public";

import { ApiError } from "../../shared/ApiError";
import type { ApiServer } from "../../shared/createBaseServer";
import { HOUR_MS } from "../../shared/timeUnits";
import type { PublicServerDependencies } from "../PublicServerDependencies";
import { allowSharedCaching, createUnavailableError } from "./responses";

const FORECAST_RANGE_MS = 96 * HOUR_MS;
const CACHE_MAX_AGE_SEC = 1800;

export function registerWeatherRoute(
  server: ApiServer,
  { clock, weatherSource }: PublicServerDependencies,
): void {
  async function getForecast(position: Coordinate) {
    if (!weatherSource) {
      throw createUnavailableError("The forecast");
    }
    // The source logs its failure once, rather than this route once per request.
    const forecast = await weatherSource.getForecast(position).catch(() => {
      throw createUnavailableError("The forecast");
    });
    if (!forecast) {
      throw new ApiError(404, "no_forecast", "lat, lon: no station is near");
    }
    return forecast;
  }

  server.get(
    "/weather",
    {
      schema: {
        querystring: positionQuerySchema,
        response: { 200: weatherResponseSchema },
      },
    },
    async (request, reply) => {
      const { issuedAt, hours } = await getForecast(request.query);
      const nowMs = clock.getNowMs();
      allowSharedCaching(reply, CACHE_MAX_AGE_SEC);
      return {
        issuedAt,
        hours: hours.filter(({ time }) => {
          const offsetMs = Date.parse(time) - nowMs;
          return offsetMs > -HOUR_MS && offsetMs <= FORECAST_RANGE_MS;
        }),
      };
    },
  );
}
