import { readLimitedStream } from "./readLimitedStream";

/** Rejects unless the status is 200. The message omits the URL, which can hold a search text or a key. */
export async function readResponseBody(
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  if (response.status !== 200 || !response.body) {
    await response.body?.cancel();
    throw new Error(`upstream answered with status ${response.status}`);
  }
  return readLimitedStream(response.body, maxBytes);
}
