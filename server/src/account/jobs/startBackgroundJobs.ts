import { setTimeout } from "node:timers/promises";

import type { ApiServer } from "../../shared/createBaseServer";
import type { AccountDependencies } from "../AccountDependencies";
import { runDueJobs } from "./runDueJobs";

const JOB_INTERVAL_MS = 500;
const RETENTION_INTERVAL_MS = 60_000;

/** Runs jobs and deletes expired records until `server` closes, then closes the store. */
export function startBackgroundJobs(
  server: ApiServer,
  dependencies: AccountDependencies,
): void {
  const { store, logger } = dependencies;
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask(
    task: () => Promise<void>,
    intervalMs: number,
  ): Promise<void> {
    while (!signal.aborted) {
      await task().catch((error) =>
        logger.error({ err: error }, "background task failed"),
      );
      // Rejects on shutdown, which ends the loop.
      await setTimeout(intervalMs, undefined, { signal });
    }
  }

  const loops = Promise.allSettled([
    repeatTask(() => runDueJobs(dependencies, signal), JOB_INTERVAL_MS),
    repeatTask(() => store.deleteExpiredRecords(), RETENTION_INTERVAL_MS),
  ]);
  server.addHook("onClose", async () => {
    controller.abort();
    await loops;
    await store.close();
  });
}
