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
    globalDecompression: false,
  });

  registerTimetableRoutes(server, dependencies);
  registerPlaceRoutes(server, dependencies);
  registerRealtimeRoute(server, dependencies);
  registerWeatherRoute(server, dependencies);
  registerSchoolHolidaysRoute(server, dependencies);
  return server;
}
