import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";

import type { SnapshotDownload, SnapshotRequest } from "./downloadSnapshot";

/** The production build emits the worker beside the server's bundle, as JavaScript. */
const WORKER_PATH = path.join(
  __dirname,
  `realtimeWorker${path.extname(__filename)}`,
);

/** Runs `downloadSnapshot` in a thread of its own, whose memory is released when it ends. */
export async function downloadSnapshotInWorker(
  request: SnapshotRequest,
): Promise<SnapshotDownload | null> {
  const worker = new Worker(WORKER_PATH, { workerData: request });
  try {
    const [download] = await once(worker, "message");
    return download;
  } finally {
    await worker.terminate();
  }
}
