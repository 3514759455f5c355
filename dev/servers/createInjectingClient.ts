import type { InjectOptions } from "fastify";

import type { ApiServer } from "../../server/src/shared/createBaseServer";
import type { HttpClient } from "../../src/core/api/HttpClient";

/** The app's HTTP client for a server in the same process, without a socket. */
export function createInjectingClient(server: ApiServer): HttpClient {
  return {
    async sendRequest({ method, path, headers, body }) {
      const response = await server.inject({
        method: method as InjectOptions["method"],
        url: path,
        headers,
        body,
      });
      return { status: response.statusCode, body: response.body };
    },
  };
}
