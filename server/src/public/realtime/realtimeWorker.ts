import { parentPort, workerData } from "node:worker_threads";

import { downloadSnapshot } from "./downloadSnapshot";

// A rejection ends the thread and reaches the parent as the worker's `error` event.
void downloadSnapshot(workerData).then((download) => {
  const bytes = download?.snapshot.bytes;
  // A small Buffer is a view of a shared pool, which must be copied rather than transferred.
  const isTransferable = bytes && bytes.byteLength === bytes.buffer.byteLength;
  parentPort?.postMessage(
    download,
    isTransferable ? [bytes.buffer as ArrayBuffer] : [],
  );
});
