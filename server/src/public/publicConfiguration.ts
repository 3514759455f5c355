import { z } from "zod";

import {
  baseEnvironmentSchema,
  parseEnvironment,
} from "../shared/configuration";
import { plusPublicKeySchema } from "../shared/plusToken";

const httpUrlSchema = z
  .url({
    protocol: /^https?$/,
    error: "must be an http or https URL",
  })
  // fetch refuses these with a message that holds the whole URL, which would reach the log.
  .refine(
    (url) => !/^\w+:\/\/[^/]*@/.test(url),
    "must not hold a user name or password",
  );

const variablesSchema = baseEnvironmentSchema.extend({
  PORT: baseEnvironmentSchema.shape.PORT.default(8080),
  TIMETABLE_DIRECTORY: z.string(),
  // A school of 1,500 phones behind one address, each making 40 requests within five minutes.
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(0).default(12_000),
  PLUS_TOKEN_PUBLIC_KEY: plusPublicKeySchema.optional(),
  REALTIME_URL: httpUrlSchema.optional(),
  REALTIME_CREDIT: z.string().optional(),
  REALTIME_POLL_INTERVAL_SEC: z.coerce.number().min(1).max(120).default(30),
  PHOTON_URL: httpUrlSchema.optional(),
  POSTCODES_PATH: z.string().optional(),
  FEDERAL_STATES_PATH: z.string().optional(),
  SCHOOL_HOLIDAYS_DIRECTORY: z.string().optional(),
  MOSMIX_URL_TEMPLATE: httpUrlSchema
    .includes("{id}", "must contain {id}, which stands for the station ID")
    .optional(),
  MOSMIX_STATIONS_PATH: z.string().optional(),
});

export type PublicConfiguration = z.output<typeof variablesSchema>;

/** The first variable of each pair needs the second. */
const DEPENDENT_VARIABLES = [
  ["REALTIME_URL", "PLUS_TOKEN_PUBLIC_KEY"],
  ["REALTIME_URL", "REALTIME_CREDIT"],
  ["MOSMIX_URL_TEMPLATE", "MOSMIX_STATIONS_PATH"],
  ["MOSMIX_STATIONS_PATH", "MOSMIX_URL_TEMPLATE"],
] as const;

const environmentSchema = variablesSchema.superRefine((variables, context) => {
  for (const [name, requiredName] of DEPENDENT_VARIABLES) {
    if (variables[name] && !variables[requiredName]) {
      const message = `is required with ${name}`;
      context.addIssue({ code: "custom", path: [requiredName], message });
    }
  }
});

export function parsePublicConfiguration(
  environment: NodeJS.ProcessEnv,
): PublicConfiguration {
  return parseEnvironment(environmentSchema, environment);
}
