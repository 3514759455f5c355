import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/** A loopback server that records each request and answers with `respond`'s `[status, JSON body]`. */
export async function startMockServer(
  respond,
  createHttpServer = createServer,
) {
  const requests = [];
  const sockets = new Set();
  const server = createHttpServer(async (incoming, response) => {
    const request = {
      method: incoming.method,
      url: incoming.url,
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    const [status, body] = await respond(request);
    response.writeHead(status, { "content-type": "application/json" });
    response.end(JSON.stringify(body));
  });
  server.on("connection", (socket) => sockets.add(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${server.address().port}`;
  const cutConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    origin,
    requests,
    cutConnections,
    getConnectionCount: () => sockets.size,
    /** Sends `https://host/path` to this server as `/host/path`. */
    fetch: (url, init) =>
      fetch(`${origin}/${String(url).replace("https://", "")}`, init),
    async close() {
      cutConnections();
      server.close();
      await once(server, "close");
    },
  };
}
