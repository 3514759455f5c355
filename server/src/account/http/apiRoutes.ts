import type {} from "@fastify/swagger";
import {
  type AccountRouteName,
  accountRoutes,
  errorResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
  idempotencyKeySchema,
  type RouteDefinition,
} from "@startklar/api-schema/account";
import type { FastifyRequest, FastifySchema } from "fastify";
import { z } from "zod";

import type { ApiServer } from "../../shared/createBaseServer";
import type { AccountDependencies } from "../AccountDependencies";
import { authenticateToken } from "../auth/sessions";
import { SESSION_ROUTE_RATE_LIMIT } from "../rateLimits";
import type { SessionSummary } from "../store/AccountStore";
import type { RequestContext } from "./Handler";
import { handlers } from "./handlers";

/** Five route envelopes of the largest size fit; every other body has the base server's limit. */
const STATUS_REPORT_BODY_LIMIT_BYTES = 192 * 1024;

const SECURITY_REQUIREMENTS: Record<
  RouteDefinition["authentication"],
  FastifySchema["security"]
> = {
  none: [],
  optional: [{}, { session: [] }],
  session: [{ session: [] }],
};

const headersSchema = z.looseObject({
  [IDEMPOTENCY_KEY_HEADER]: idempotencyKeySchema.optional(),
});

function buildRouteSchema(
  name: AccountRouteName,
  route: RouteDefinition,
): FastifySchema {
  const { summary, params, body, response } = route;
  return {
    operationId: name,
    summary,
    security: SECURITY_REQUIREMENTS[route.authentication],
    ...(route.method !== "GET" && { headers: headersSchema }),
    ...(params && { params }),
    ...(body && { body }),
    // The serializer drops every field that the response schema does not list.
    response: { 200: response, default: errorResponseSchema },
  };
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

function registerApiRoute(
  server: ApiServer,
  dependencies: AccountDependencies,
  routeName: AccountRouteName,
): void {
  const route: RouteDefinition = accountRoutes[routeName];
  // The table's type ties each handler to its route's input and authentication.
  const handle = handlers[routeName] as (
    request: RequestContext<SessionSummary | null>,
    input: unknown,
  ) => Promise<unknown>;

  server.route({
    method: route.method,
    url: route.path,
    schema: buildRouteSchema(routeName, route),
    bodyLimit:
      routeName === "reportStatus" ? STATUS_REPORT_BODY_LIMIT_BYTES : undefined,
    config: {
      rateLimit: route.authentication === "session" && SESSION_ROUTE_RATE_LIMIT,
    },
    // Runs before the rate limit, and before the body is read.
    onRequest: async (request) => {
      const hasCredentials = request.headers.authorization !== undefined;
      if (
        route.authentication === "session" ||
        (route.authentication === "optional" && hasCredentials)
      ) {
        request.setDecorator(
          "session",
          await authenticateToken(dependencies, getBearerToken(request)),
        );
      }
    },
    handler: (request) =>
      handle(
        {
          dependencies,
          routeName,
          now: new Date(dependencies.clock.getNowMs()),
          clientAddress: request.ip,
          idempotencyKey: request.headers[IDEMPOTENCY_KEY_HEADER] as
            string | undefined,
          session: request.getDecorator<SessionSummary | null>("session"),
        },
        { params: request.params, body: request.body },
      ),
  });
}

export function registerApiRoutes(
  server: ApiServer,
  dependencies: AccountDependencies,
): void {
  server.decorateRequest("session", null);
  for (const routeName of Object.keys(accountRoutes) as AccountRouteName[]) {
    registerApiRoute(server, dependencies, routeName);
  }
}
