import {
  AppStoreServerAPIClient,
  type Environment,
} from "@apple/app-store-server-library";

const API_ORIGINS = {
  Production: "https://api.storekit.apple.com",
  Sandbox: "https://api.storekit-sandbox.apple.com",
};
/** Below the app's request timeout of 10 seconds. */
const REQUEST_TIMEOUT_MS = 8_000;

interface AppStoreApiOptions {
  signingKey: string;
  keyId: string;
  issuerId: string;
  bundleId: string;
  environment: keyof typeof API_ORIGINS;
  fetch: typeof fetch;
  timeoutMs?: number;
}

type FetchRequest = AppStoreServerAPIClient["makeFetchRequest"];

/** Apple's client with a timeout, for which it has no option. */
export class AppStoreApiClient extends AppStoreServerAPIClient {
  private readonly options: AppStoreApiOptions;

  constructor(options: AppStoreApiOptions) {
    const { signingKey, keyId, issuerId, bundleId, environment } = options;
    super(signingKey, keyId, issuerId, bundleId, environment as Environment);
    this.options = options;
  }

  protected override makeFetchRequest(
    ...[path, query, method, body, headers]: Parameters<FetchRequest>
  ): ReturnType<FetchRequest> {
    const { environment, fetch, timeoutMs = REQUEST_TIMEOUT_MS } = this.options;
    const url = new URL(path, API_ORIGINS[environment]);
    url.search = query.toString();
    const response = fetch(url.href, {
      method,
      body,
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    });
    // The type is node-fetch's. The client reads only `ok`, `status` and `json`.
    return response as unknown as ReturnType<FetchRequest>;
  }
}
