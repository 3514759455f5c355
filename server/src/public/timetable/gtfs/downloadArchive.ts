import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";

import { HOUR_MS } from "../../../shared/timeUnits";
import { FeedError } from "./FeedError";
import { checkSize } from "./feedLimits";

const DOWNLOAD_TIMEOUT_MS = HOUR_MS;

interface DownloadOptions {
  url: string;
  targetPath: string;
  maxArchiveBytes: number;
  onProgress: (ratio: number) => void;
}

async function writeResponse(options: DownloadOptions): Promise<void> {
  const { url, targetPath, maxArchiveBytes, onProgress } = options;
  const { body, headers, ok, status } = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  const declaredBytes = Number(headers.get("content-length"));
  if (!ok || !body || declaredBytes > maxArchiveBytes) {
    await body?.cancel();
    checkSize("the archive", declaredBytes, maxArchiveBytes);
    throw new FeedError(`the download failed with HTTP status ${status}`);
  }
  async function* countBytes(chunks: AsyncIterable<Uint8Array>) {
    let receivedBytes = 0;
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      checkSize("the archive", receivedBytes, maxArchiveBytes);
      onProgress(declaredBytes && Math.min(receivedBytes / declaredBytes, 1));
      yield chunk;
    }
  }
  await pipeline(countBytes(body), createWriteStream(targetPath));
}

export async function downloadArchive(options: DownloadOptions): Promise<void> {
  try {
    await writeResponse(options);
  } catch (error) {
    if (error instanceof FeedError) {
      throw error;
    }
    const { cause, message } = error as Error & { cause?: Error };
    throw new FeedError(`the download failed: ${cause?.message || message}`);
  }
}
