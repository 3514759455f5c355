import type { WeatherResponse } from "@startklar/api-schema/public";

import type { Clock } from "../../shared/Clock";
import type { Logger } from "../../shared/logger";
import { HOUR_MS, MINUTE_MS } from "../../shared/timeUnits";
import { createRadiusSearch } from "../createRadiusSearch";
import { readResponseBody } from "../io/readResponseBody";
import { decodeMosmix } from "./decodeMosmix";
import type { WeatherStation } from "./stationCatalogue";
import type { WeatherSource } from "./WeatherSource";

const MAX_STATION_DISTANCE_METERS = 50_000;
const MAX_STATION_ATTEMPTS = 3;
const MAX_KMZ_BYTES = 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 5_000;
const REFRESH_INTERVAL_MS = 3 * HOUR_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

interface MosmixOptions {
  /** The URL of one station's KMZ file, with `{id}` for the station ID. */
  urlTemplate: string;
  stations: WeatherStation[];
  clock: Clock;
  logger: Logger;
}

interface StationState {
  /** The last good forecast, which outlives a failed refresh. */
  forecast: WeatherResponse | null;
  hasFailed: boolean;
  expiresAtMs: number;
}

/** Resolves to null for a station of the catalogue that DWD publishes no file for. */
async function downloadForecast(url: string): Promise<WeatherResponse | null> {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await fetch(url, { signal });
  if (response.status === 404) {
    await response.body?.cancel();
    return null;
  }
  return decodeMosmix(await readResponseBody(response, MAX_KMZ_BYTES));
}

/** Downloads a station's forecast on demand. The cache is bounded by the size of the catalogue. */
export function createMosmixSource(options: MosmixOptions): WeatherSource {
  const { urlTemplate, stations, clock, logger } = options;
  const findStations = createRadiusSearch(stations);
  const states = new Map<string, StationState>();
  const pendingRefreshes = new Map<string, Promise<StationState>>();

  async function refreshState(stationId: string): Promise<StationState> {
    let state: StationState;
    try {
      const url = urlTemplate.replaceAll("{id}", stationId);
      const forecast = await downloadForecast(url);
      const expiresAtMs = clock.getNowMs() + REFRESH_INTERVAL_MS;
      state = { forecast, hasFailed: false, expiresAtMs };
    } catch (error) {
      logger.warn({ err: error }, "MOSMIX download failed");
      const forecast = states.get(stationId)?.forecast ?? null;
      const expiresAtMs = clock.getNowMs() + RETRY_INTERVAL_MS;
      state = { forecast, hasFailed: true, expiresAtMs };
    }
    states.set(stationId, state);
    pendingRefreshes.delete(stationId);
    return state;
  }

  async function getState(stationId: string): Promise<StationState> {
    const state = states.get(stationId);
    if (state && state.expiresAtMs > clock.getNowMs()) {
      return state;
    }
    const refresh = pendingRefreshes.get(stationId) ?? refreshState(stationId);
    pendingRefreshes.set(stationId, refresh);
    return refresh;
  }

  return {
    async getForecast(position) {
      const nearestStations = findStations(
        position,
        MAX_STATION_DISTANCE_METERS,
      ).slice(0, MAX_STATION_ATTEMPTS);
      for (const station of nearestStations) {
        const { forecast, hasFailed } = await getState(station.id);
        if (forecast) {
          return forecast;
        }
        if (hasFailed) {
          throw new Error("the last MOSMIX download failed");
        }
      }
      return null;
    },
  };
}
