import { FeedError } from "./FeedError";

export interface FeedLimits {
  /** Size of the zip archive. */
  maxArchiveBytes: number;
  /** Total uncompressed size of the `.txt` files. */
  maxFeedBytes: number;
}

/** Several times the size of the German national feeds. */
export const DEFAULT_FEED_LIMITS: FeedLimits = {
  maxArchiveBytes: 2 * 1024 ** 3,
  maxFeedBytes: 8 * 1024 ** 3,
};

export function checkSize(
  subject: string,
  sizeBytes: number,
  maxBytes: number,
): void {
  if (sizeBytes > maxBytes) {
    throw new FeedError(
      `${subject} has at least ${sizeBytes} bytes; the limit is ${maxBytes}`,
    );
  }
}
