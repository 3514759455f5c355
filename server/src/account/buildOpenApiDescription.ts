import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import { createBaseServer } from "../shared/createBaseServer";
import type { AccountDependencies } from "./AccountDependencies";
import { registerApiRoutes } from "./http/apiRoutes";
import { registerStoreNotificationRoutes } from "./http/storeNotificationRoutes";

/** Describes the JSON routes from the schemas that the server registers. No handler runs. */
export async function buildOpenApiDescription(
  dependencies: AccountDependencies,
): Promise<object> {
  const server = await createBaseServer();
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Startklar account API", version: "1" },
      components: {
        securitySchemes: { session: { type: "http", scheme: "bearer" } },
      },
    },
    transform: jsonSchemaTransform,
  });
  registerApiRoutes(server, dependencies);
  registerStoreNotificationRoutes(server, dependencies);
  await server.ready();
  return server.swagger();
}
