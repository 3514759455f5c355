import type { ProxyOptions } from "vite";

import { startPreviewServer } from "../preview/startPreviewServer";
import type { DevInfo } from "./devControlSchema";
import { type DevServerOptions, startDevServers } from "./startDevServers";

interface DevEnvironmentOptions extends DevServerOptions {
  /** The preview's port; by default a free one. */
  port?: number;
  /** Reloads the preview when a source file changes. */
  isWatching?: boolean;
}

export interface DevEnvironment {
  /** The preview, which also serves `/api/public`, `/api/account` and `/api/dev`. */
  url: string;
  info: DevInfo;
  close(): Promise<void>;
}

function buildProxy(
  urls: Record<string, string>,
): Record<string, ProxyOptions> {
  return Object.fromEntries(
    Object.entries(urls).map(([name, target]) => {
      const prefix = `/api/${name}`;
      const rewrite = (path: string) => path.slice(prefix.length);
      return [prefix, { target, rewrite }];
    }),
  );
}

export async function startDevEnvironment(
  options: DevEnvironmentOptions = {},
): Promise<DevEnvironment> {
  const { port = 0, isWatching = false } = options;
  const servers = await startDevServers(options);
  try {
    const proxy = buildProxy(servers.urls);
    const preview = await startPreviewServer({ port, proxy, isWatching });
    return {
      url: preview.url,
      info: servers.info,
      async close() {
        await preview.close();
        await servers.close();
      },
    };
  } catch (error) {
    await servers.close();
    throw error;
  }
}
