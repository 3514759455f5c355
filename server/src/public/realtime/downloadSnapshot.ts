import { readResponseBody } from "../io/readResponseBody";
import { indexRealtimeFeed, type RealtimeSnapshot } from "./realtimeSnapshot";

const MAX_FEED_BYTES = 200 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface SnapshotRequest {
  url: string;
  /** The ETag of the previous download. */
  etag: string | null;
}

export interface SnapshotDownload {
  snapshot: RealtimeSnapshot;
  etag: string | null;
}

/** Resolves to null if the feed is unchanged. */
export async function downloadSnapshot({
  url,
  etag,
}: SnapshotRequest): Promise<SnapshotDownload | null> {
  const response = await fetch(url, {
    headers: etag ? { "if-none-match": etag } : {},
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (response.status === 304) {
    return null;
  }
  const body = await readResponseBody(response, MAX_FEED_BYTES);
  return {
    snapshot: indexRealtimeFeed(body),
    etag: response.headers.get("etag"),
  };
}
