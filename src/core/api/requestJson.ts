import { errorResponseSchema } from "@startklar/api-schema/public";
import type { z } from "zod";

import { SECOND_MS } from "../time/units";
import type { HttpClient, HttpResponse } from "./HttpClient";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The server understood the request and refused it (4xx); sending it again will not help. */
export class RequestRefusedError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = "RequestRefusedError";
  }
}

/** No usable answer: offline, timeout, rate limit, 5xx, or a body that is not ours. Worth a retry. */
export class ServerUnavailableError extends Error {
  /** `code` is the server's error code, if it sent one. */
  constructor(
    message: string,
    readonly code: string | null = null,
  ) {
    super(message);
    this.name = "ServerUnavailableError";
  }
}

interface JsonRequest {
  method?: string;
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
}

function formatQuery(query: JsonRequest["query"] = {}): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return parameters.length === 0 ? "" : `?${parameters.join("&")}`;
}

function parseBody<Body>(
  response: HttpResponse,
  schema: z.ZodType<Body>,
): Body {
  try {
    return schema.parse(
      response.body === "" ? undefined : JSON.parse(response.body),
    );
  } catch (error) {
    throw new ServerUnavailableError(
      `Unexpected body with status=${response.status}: ${error}`,
    );
  }
}

/** Rejects with `RequestRefusedError` or `ServerUnavailableError`. */
export async function requestJson<Body>(
  client: HttpClient,
  { method = "GET", path, query, headers = {}, body }: JsonRequest,
  responseSchema: z.ZodType<Body>,
): Promise<Body> {
  const hasBody = body !== undefined;
  const response = await client
    .sendRequest({
      method,
      path: path + formatQuery(query),
      headers: hasBody
        ? { ...headers, "content-type": "application/json" }
        : headers,
      body: hasBody ? JSON.stringify(body) : undefined,
      timeoutMs: REQUEST_TIMEOUT_MS,
    })
    .catch((error: unknown) => {
      throw new ServerUnavailableError(`${method} ${path} failed: ${error}`);
    });
  if (response.status < 400) {
    return parseBody(response, responseSchema);
  }
  const { code, message } = parseBody(response, errorResponseSchema);
  if (response.status === 429 || response.status >= 500) {
    throw new ServerUnavailableError(message, code);
  }
  throw new RequestRefusedError(response.status, code, message);
}
