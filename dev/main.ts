import closeWithGrace from "close-with-grace";
import { z } from "zod";

import { FeedError } from "../server/src/public/timetable/gtfs/FeedError";
import {
  baseEnvironmentSchema,
  ConfigurationError,
  parseEnvironment,
} from "../server/src/shared/configuration";
import { runMain } from "../server/src/shared/serverProcess";
import { getBerlinDate, getBerlinTime } from "../src/core/time/berlinTime";
import { SAMPLE_TOWN } from "./region/samplePlaces";
import { startDevEnvironment } from "./servers/startDevEnvironment";

const environmentSchema = z.object({
  PORT: baseEnvironmentSchema.shape.PORT.default(5173),
  GTFS_PATH: z.string().optional(),
  DATABASE_URL: z.string().optional(),
});

function explainFeedError(error: unknown): never {
  throw error instanceof FeedError
    ? new ConfigurationError(`GTFS_PATH: ${error.message}`)
    : error;
}

runMain(async () => {
  const { PORT, GTFS_PATH, DATABASE_URL } = parseEnvironment(
    environmentSchema,
    process.env,
  );
  const region = GTFS_PATH ?? `the sample region ${SAMPLE_TOWN.name}`;
  console.log(`Starting on ${region} ...`);
  const { url, info, close } = await startDevEnvironment({
    port: PORT,
    gtfsPath: GTFS_PATH,
    databaseUrl: DATABASE_URL,
    isWatching: true,
  }).catch(explainFeedError);
  closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await close();
  });

  console.log(`
  Preview        ${url}
  Public API     ${new URL("/api/public", url)}
  Account API    ${new URL("/api/account", url)} (${info.accountStore} store)
  Sign-in mails  ${new URL("/api/dev/inbox", url)}
  Timetable      ${info.validFrom} to ${info.validUntil}
  Clock          ${getBerlinDate(info.nowMs)} ${getBerlinTime(info.nowMs)} (Europe/Berlin)
`);
});
