import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";

import type { SnapshotDownload, SnapshotRequest } from "./downloadSnapshot";

/** `.ts` under `npm run start:public`; the production build emits the worker beside the server's bundle. */
const FILE_EXTENSION = path.extname(__filename);
const WORKER_PATH = path.join(__dirname, `realtimeWorker${FILE_EXTENSION}`);
/** On Node.js 20 a worker does not inherit the TypeScript loader. */
const WORKER_FLAGS = FILE_EXTENSION === ".ts" ? ["--require", "tsx/cjs"] : [];

/** Runs `downloadSnapshot` in a thread of its own, whose memory is released when it ends. */
export async function downloadSnapshotInWorker(
  request: SnapshotRequest,
): Promise<SnapshotDownload | null> {
  const worker = new Worker(WORKER_PATH, {
    execArgv: WORKER_FLAGS,
    workerData: request,
  });
  try {
    const [download] = await once(worker, "message");
    return download;
  } finally {
    await worker.terminate();
  }
}
