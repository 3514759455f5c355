import type { HttpClient } from "../../src/core/api/HttpClient";

/** Lets a test or a screenshot wait for requests that a screen started. */
interface RequestTracker {
  trackRequests(client: HttpClient): HttpClient;
  hasPendingRequests(): boolean;
  waitForRequests(): Promise<unknown>;
}

export function createRequestTracker(): RequestTracker {
  const pendingRequests = new Set<Promise<unknown>>();
  return {
    trackRequests: (client) => ({
      sendRequest(request) {
        const response = client.sendRequest(request);
        const completion: Promise<unknown> = Promise.allSettled([
          response,
        ]).then(() => pendingRequests.delete(completion));
        pendingRequests.add(completion);
        return response;
      },
    }),
    hasPendingRequests: () => pendingRequests.size > 0,
    waitForRequests: () => Promise.all(pendingRequests),
  };
}
