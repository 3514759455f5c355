import type { Clock } from "../shared/Clock";
import { ConfigurationError } from "../shared/configuration";
import type { ApiServer } from "../shared/createBaseServer";
import type { Logger } from "../shared/logger";
import { buildPublicServer } from "./buildPublicServer";
import { loadSources } from "./loadSources";
import type { GetPlaceIndex } from "./places/createPlaceIndexCache";
import type { PublicConfiguration } from "./publicConfiguration";
import { downloadSnapshotInWorker } from "./realtime/downloadSnapshotInWorker";
import { RealtimePoller } from "./realtime/RealtimePoller";
import { watchTimetable } from "./timetable/watchTimetable";

async function openTimetable(
  directory: string,
  getPlaceIndex: GetPlaceIndex,
  logger: Logger,
) {
  try {
    return await watchTimetable(directory, {
      async onChange(timetable) {
        await getPlaceIndex(timetable);
        const { feedVersion, validUntil } = timetable;
        logger.info({ feedVersion, validUntil }, "switching timetable");
      },
      onError: (err) => logger.error({ err }, "keeping the active timetable"),
    });
  } catch (error) {
    throw new ConfigurationError(
      `TIMETABLE_DIRECTORY: ${(error as Error).message}`,
    );
  }
}

/** Builds the server on the configured files and addresses. Closing it stops all background work. */
export async function assemblePublicServer(
  configuration: PublicConfiguration,
  clock: Clock,
  logger: Logger,
): Promise<ApiServer> {
  const sources = await loadSources(configuration, clock, logger);
  const watcher = await openTimetable(
    configuration.TIMETABLE_DIRECTORY,
    sources.getPlaceIndex,
    logger,
  );
  const getTimetable = () => watcher.getTimetable();
  const url = configuration.REALTIME_URL;
  const poller = url
    ? new RealtimePoller({
        url,
        download: downloadSnapshotInWorker,
        getTimetable,
        logger,
      })
    : undefined;

  const server = await buildPublicServer({
    ...sources,
    clock,
    getTimetable,
    logger,
    maxRequestsPerMinute: configuration.RATE_LIMIT_PER_MINUTE,
    plusTokenPublicKey: configuration.PLUS_TOKEN_PUBLIC_KEY,
    realtimeSource: poller,
    trustedProxies: configuration.TRUSTED_PROXIES,
  });
  server.addHook("onListen", async () => {
    poller?.start(configuration.REALTIME_POLL_INTERVAL_SEC * 1000);
    const { feedVersion, validUntil } = getTimetable();
    // Connections are served while the index is built; a search waits for it.
    await sources.getPlaceIndex(getTimetable());
    logger.info({ feedVersion, validUntil }, "place index ready");
  });
  server.addHook("onClose", async () => {
    poller?.stop();
    watcher.close();
  });
  return server;
}
