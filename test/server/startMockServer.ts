import { once } from "node:events";
import { createServer } from "node:http";

const openServers = new Set();

afterEach(() => {
  for (const server of openServers) {
    server.closeAllConnections();
    server.close();
  }
  openServers.clear();
});

/** Serves `handleRequest` on a free loopback port until the test ends. */
export async function startMockServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  openServers.add(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
