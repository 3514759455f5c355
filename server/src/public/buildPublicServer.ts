import { constants } from "node:zlib";

import compress from "@fastify/compress";
import etag from "@fastify/etag";
import rateLimit from "@fastify/rate-limit";

import { type ApiServer, createBaseServer } from "../shared/createBaseServer";
import type { PublicServerDependencies } from "./PublicServerDependencies";
import { registerPlaceRoutes } from "./routes/placeRoutes";
import { registerRealtimeRoute } from "./routes/realtimeRoute";
import { registerSchoolHolidaysRoute } from "./routes/schoolHolidaysRoute";
import { registerTimetableRoutes } from "./routes/timetableRoutes";
import { registerWeatherRoute } from "./routes/weatherRoute";

/** No route takes a body. */
const BODY_LIMIT_BYTES = 1024;
/** Up to this size one synchronous call costs less than a stream, which also waits for the event loop several times. */
const SYNC_COMPRESSION_LIMIT_BYTES = 256 * 1024;
const BROTLI_QUALITY = 2;

export async function buildPublicServer(
  dependencies: PublicServerDependencies,
): Promise<ApiServer> {
  const { logger, trustedProxies, maxRequestsPerMinute } = dependencies;
  const server = await createBaseServer({
    logger,
    trustedProxies,
    bodyLimitBytes: BODY_LIMIT_BYTES,
  });
  if (maxRequestsPerMinute) {
    await server.register(rateLimit, {
      max: maxRequestsPerMinute,
      timeWindow: "1 minute",
    });
  }
  // Weak, because the compressed and the plain body share one tag.
  await server.register(etag, { weak: true });
  await server.register(compress, {
    encodings: ["br", "gzip"],
    brotliOptions: {
      params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
    },
    globalDecompression: false,
    syncThreshold: SYNC_COMPRESSION_LIMIT_BYTES,
  });

  registerTimetableRoutes(server, dependencies);
  registerPlaceRoutes(server, dependencies);
  registerRealtimeRoute(server, dependencies);
  registerWeatherRoute(server, dependencies);
  registerSchoolHolidaysRoute(server, dependencies);
  return server;
}
