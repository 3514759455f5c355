import type { HttpClient, HttpRequest } from "../../src/core/api/HttpClient";
import type { Network } from "../../src/core/platform/systemInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";

type ServerName = "public" | "account";

export interface FakeNetwork extends Network {
  /** Every attempted request, oldest first. */
  readonly requests: (HttpRequest & { server: ServerName })[];
  /** Requests to these servers fail although the device is online. */
  readonly unreachableServers: Set<ServerName>;
  setOnline(isOnline: boolean): void;
  /** Wraps a client so that its requests pass through this network. */
  connectClient(server: ServerName, client: HttpClient): HttpClient;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter();
  const requests: FakeNetwork["requests"] = [];
  const unreachableServers = new Set<ServerName>();
  let isOnline = true;
  return {
    requests,
    unreachableServers,
    isOnline: () => isOnline,
    onChange: changes.subscribe,
    setOnline(value) {
      isOnline = value;
      changes.emit();
    },
    connectClient: (server, client) => ({
      async sendRequest(request) {
        requests.push({ ...request, server });
        if (!isOnline || unreachableServers.has(server)) {
          throw new Error(`Fake network cannot reach server=${server}`);
        }
        return client.sendRequest(request);
      },
    }),
  };
}
