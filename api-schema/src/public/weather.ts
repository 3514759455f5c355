import { z } from "zod";

import { isoInstantSchema } from "../common";

export const weatherConditionSchema = z.enum([
  "clear",
  "partlyCloudy",
  "cloudy",
  "fog",
  "rain",
  "freezingRain",
  "snow",
  "thunderstorm",
]);
export type WeatherCondition = z.infer<typeof weatherConditionSchema>;

/** The probability is that of the hour before `time`. A value that the forecast lacks is null. */
const weatherHourSchema = z.object({
  time: isoInstantSchema,
  temperatureCelsius: z.number().nullable(),
  precipitationProbabilityPercent: z.number().nullable(),
  condition: weatherConditionSchema.nullable(),
});
export type WeatherHour = z.infer<typeof weatherHourSchema>;

/** `GET /weather?lat=&lon=`: the hourly forecast for the next 96 hours. */
export const weatherResponseSchema = z.object({
  issuedAt: isoInstantSchema,
  hours: z.array(weatherHourSchema),
});
export type WeatherResponse = z.infer<typeof weatherResponseSchema>;
