import { JWT } from "google-auth-library";
import { z } from "zod";

const REQUEST_TIMEOUT_MS = 8_000;

/** The fields of a service account's JSON key file that are used. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

export interface GoogleApiOptions {
  serviceAccount: z.infer<typeof serviceAccountSchema>;
  fetch: typeof fetch;
}

type GoogleApi = (
  method: "GET" | "POST",
  url: string,
  data?: object,
) => Promise<{ status: number; data: unknown }>;

/** Gets and caches the access token. A call resolves for every HTTP status. */
export function createGoogleApi(
  { serviceAccount, fetch }: GoogleApiOptions,
  scope: string,
): GoogleApi {
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [scope],
    transporterOptions: {
      fetchImplementation: fetch,
      timeout: REQUEST_TIMEOUT_MS,
    },
  });
  return (method, url, data) =>
    client.request({ method, url, data, validateStatus: () => true });
}
