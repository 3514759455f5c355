import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createServer, type ProxyOptions } from "vite";

import { createViteConfig } from "./createViteConfig";

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  proxy: Record<string, string | ProxyOptions>;
  /** Reloads the page when a source file changes. */
  isWatching?: boolean;
}

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

export async function startPreviewServer({
  port,
  proxy,
  isWatching = false,
}: PreviewServerOptions): Promise<PreviewServer> {
  // Vite replaces its dependency cache while it runs, so parallel servers cannot share one.
  const temporaryCacheDirectory = isWatching
    ? undefined
    : await mkdtemp(path.join(tmpdir(), "startklar-vite-"));
  const server = await createServer({
    ...createViteConfig(),
    cacheDir: temporaryCacheDirectory,
    server: {
      host: "127.0.0.1",
      port,
      strictPort: true,
      proxy,
      ...(!isWatching && { hmr: false, ws: false, watch: null }),
    },
  });
  await server.listen();
  const address = server.httpServer?.address();
  if (!address || typeof address === "string") {
    throw new Error(`The preview server does not listen on port=${port}`);
  }

  return {
    url: `http://localhost:${address.port}`,
    async close() {
      await server.close();
      if (temporaryCacheDirectory) {
        await rm(temporaryCacheDirectory, { recursive: true, force: true });
      }
    },
  };
}
