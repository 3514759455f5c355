import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** Forwards to the database at `databaseUrl`. While offline it cuts every connection, as a restart does. */
export async function startTcpProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isOnline = true;
  const server = createServer((socket) => {
    if (!isOnline) {
      socket.destroy();
      return;
    }
    sockets.add(socket.setNoDelay());
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  function setOnline(value) {
    isOnline = value;
    sockets.forEach((socket) => socket.destroy());
  }
  return {
    databaseUrl: proxyUrl.href,
    setOnline,
    async close() {
      setOnline(false);
      await once(server.close(), "close");
    },
  };
}
