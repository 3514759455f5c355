import { createPlaceIndexCache } from "../../server/src/public/places/createPlaceIndexCache";
import { createLogger, type Logger } from "../../server/src/shared/logger";
import { startDevAccountServer } from "../account/startDevAccountServer";
import { createSampleServer } from "../region/createSampleServer";
import { SAMPLE_CENTER } from "../region/sampleGeometry";
import { buildControlServer } from "./buildControlServer";
import { createDevClock } from "./createDevClock";
import { createDevPublicServer } from "./createDevPublicServer";
import type { DevInfo } from "./devControlSchema";
import { importIntoMemory } from "./importIntoMemory";
import { findBusiestStation, findInstantWithinValidity } from "./realFeed";

const FREE_LOOPBACK_ADDRESS = { host: "127.0.0.1", port: 0 };

export interface DevServerOptions {
  /** By default the present, or with `gtfsPath` an instant within the feed's validity. */
  nowMs?: number;
  /** A real feed in place of the sample region. */
  gtfsPath?: string;
  /** PostgreSQL in place of the in-memory store. */
  databaseUrl?: string;
}

interface DevServers {
  urls: { public: string; account: string; dev: string };
  info: DevInfo;
  close(): Promise<void>;
}

async function createRegion(
  { gtfsPath, nowMs }: DevServerOptions,
  logger: Logger,
) {
  if (!gtfsPath) {
    const clock = createDevClock(nowMs ?? Date.now());
    const publicApi = await createSampleServer({ clock, logger });
    return { clock, publicApi, center: SAMPLE_CENTER };
  }
  const timetable = await importIntoMemory(gtfsPath);
  const clock = createDevClock(
    nowMs ?? findInstantWithinValidity(timetable, Date.now()),
  );
  const publicApi = await createDevPublicServer(
    { clock, logger },
    { getPlaceIndex: createPlaceIndexCache([]), getTimetable: () => timetable },
  );
  return { clock, publicApi, center: findBusiestStation(timetable) };
}

/** Starts both APIs, the SMTP inbox and the control server, on free loopback ports and one clock. */
export async function startDevServers(
  options: DevServerOptions,
): Promise<DevServers> {
  const logger = createLogger("warn");
  const { clock, publicApi, center } = await createRegion(options, logger);
  const accountApi = await startDevAccountServer({
    clock,
    databaseUrl: options.databaseUrl,
    logger,
    plusTokenPrivateKey: publicApi.plusTokenKeys.privateKey,
  });
  const getInfo = (): DevInfo => ({
    nowMs: clock.getNowMs(),
    isSampleRegion: !options.gtfsPath,
    center,
    validFrom: publicApi.getTimetable().validFrom,
    validUntil: publicApi.getTimetable().validUntil,
    accountStore: accountApi.storeKind,
  });
  const controlServer = await buildControlServer({
    clock,
    publicApi,
    getInfo,
    listMails: () => accountApi.inbox.mails,
  });

  return {
    urls: {
      public: await publicApi.server.listen(FREE_LOOPBACK_ADDRESS),
      account: accountApi.url,
      dev: await controlServer.listen(FREE_LOOPBACK_ADDRESS),
    },
    info: getInfo(),
    async close() {
      await Promise.all([
        publicApi.server.close(),
        accountApi.close(),
        controlServer.close(),
      ]);
    },
  };
}
