import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

export interface ServerProcess {
  url: string;
  /** Resolves to the exit code, which is null after SIGKILL. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs a server's entry file on a free loopback port, and waits for Fastify's "listening" line. */
export async function spawnServer(
  entryPath: string,
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", entryPath], {
    env: { HOST: "127.0.0.1", PORT: "0", ...variables },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  for await (const line of createInterface({ input: child.stdout })) {
    const url = line.match(/listening at (http:[^"]+)/)?.[1];
    if (url) {
      // Discards the rest of the log, which would otherwise fill the pipe.
      setImmediate(() => child.stdout.resume());
      return {
        url,
        async stop(signal) {
          child.kill(signal);
          return (await exit)[0];
        },
      };
    }
  }
  throw new Error(
    `${entryPath} exited with code ${(await exit)[0]} before listening`,
  );
}
