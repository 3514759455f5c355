import helmet from "@fastify/helmet";
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import { z } from "zod";

import { ApiError } from "./ApiError";
import { handleError } from "./errorHandler";

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface BaseServerOptions {
  /** Without a logger the server is silent. */
  logger?: FastifyBaseLogger;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  bodyLimitBytes?: number;
  /** `GET /health` answers 503 while this rejects. */
  checkHealth?: () => Promise<unknown>;
}

function registerHealthRoute(
  server: ApiServer,
  checkHealth: BaseServerOptions["checkHealth"],
): void {
  const response = { 200: z.object({ status: z.literal("ok") }) };
  server.get("/health", { schema: { response } }, async (request, reply) => {
    try {
      await checkHealth?.();
    } catch (error) {
      request.log.error({ err: error }, "health check failed");
      throw new ApiError(503, "unhealthy", "A dependency is unavailable");
    }
    reply.header("cache-control", "no-store");
    return { status: "ok" as const };
  });
}

/** The Fastify instance that both APIs add their routes to. */
export async function createBaseServer(
  options: BaseServerOptions = {},
): Promise<ApiServer> {
  const server = fastify({
    loggerInstance: options.logger,
    // Fastify's own request log holds the URL and the client address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: options.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError(404, "not_found", "No such route");
  });
  server.addHook("onResponse", async (request, reply) => {
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    request.log.info(entry, "request completed");
  });
  await server.register(helmet);
  registerHealthRoute(server, options.checkHealth);
  return server;
}
