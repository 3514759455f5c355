import closeWithGrace from "close-with-grace";

import { ConfigurationError } from "./configuration";
import type { ApiServer } from "./createBaseServer";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Listens, and on SIGTERM or SIGINT finishes the open requests and runs the `onClose` hooks. */
export async function listenUntilShutdown(
  server: ApiServer,
  address: { host: string; port: number },
): Promise<void> {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) {
      server.log.error({ err }, "shutting down after an uncaught error");
    } else {
      server.log.info({ signal }, "shutting down");
    }
    // `close` ends only the keep-alive connections that are idle when it is called.
    setInterval(
      () => server.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    await server.close();
  });
  await server.listen(address);
}

/** Runs a process's entry function, and exits with status 1 if it rejects. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  });
}
