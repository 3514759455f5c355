import rateLimit from "@fastify/rate-limit";

import { type ApiServer, createBaseServer } from "../shared/createBaseServer";
import type { AccountDependencies } from "./AccountDependencies";
import { registerApiRoutes } from "./http/apiRoutes";
import { registerDeletionRoutes } from "./http/deletionRoutes";
import { logServiceError } from "./http/logServiceError";
import { registerStoreNotificationRoutes } from "./http/storeNotificationRoutes";

/** Builds the server without listening or running jobs. */
export async function buildAccountServer(
  dependencies: AccountDependencies,
): Promise<ApiServer> {
  const server = await createBaseServer({
    logger: dependencies.logger,
    trustedProxies: dependencies.trustedProxies,
    checkHealth: () => dependencies.store.checkHealth(),
  });
  server.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  server.addHook("onError", async (request, _reply, error) =>
    logServiceError(request, error),
  );
  await server.register(rateLimit, { global: false });

  registerApiRoutes(server, dependencies);
  registerStoreNotificationRoutes(server, dependencies);
  await server.register(registerDeletionRoutes, { dependencies });
  return server;
}
