import type { Coordinate, WeatherResponse } from "@startklar/api-schema/public";

export interface WeatherSource {
  /** Resolves to null where there is no forecast, and rejects while the source is unreachable. */
  getForecast(position: Coordinate): Promise<WeatherResponse | null>;
}
