import { z } from "zod";

import type { RouteDefinition } from "./RouteDefinition";
import { accountRoutes } from "./routes";

/** A repeated call with the same key is applied once and gets the first response. */
export const IDEMPOTENCY_KEY_HEADER = "idempotency-key";
export const idempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,200}$/);
export const IDEMPOTENCY_KEY_LIFETIME_MS = 7 * 24 * 60 * 60_000;

export type AccountRoutes = typeof accountRoutes;
export type AccountRouteName = keyof AccountRoutes;

/** `{ params, body }`, each present only if the route has it. */
export type AccountRouteInput<Name extends AccountRouteName> = {
  -readonly [Part in keyof AccountRoutes[Name] & ("params" | "body")]: z.input<
    AccountRoutes[Name][Part]
  >;
};

export type AccountRouteResponse<Name extends AccountRouteName> = z.output<
  AccountRoutes[Name]["response"]
>;

export interface AccountHttpRequest {
  method: RouteDefinition["method"];
  url: string;
  headers: Record<string, string>;
  body?: string;
}

/** Builds the HTTP request for a route, with `url` relative to the API's base address. */
export function buildAccountRequest<Name extends AccountRouteName>(
  name: Name,
  input: AccountRouteInput<Name>,
  options: { token?: string | null; idempotencyKey?: string } = {},
): AccountHttpRequest {
  const { method, path } = accountRoutes[name];
  const { params = {}, body } = input as {
    params?: Record<string, string>;
    body?: unknown;
  };
  const headers: Record<string, string> = {};
  if (options.token) {
    headers.authorization = `Bearer ${options.token}`;
  }
  if (options.idempotencyKey) {
    headers[IDEMPOTENCY_KEY_HEADER] = options.idempotencyKey;
  }
  if (body !== undefined) {
    headers["content-type"] = "application/json";
  }
  const url = path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(params[key] ?? ""),
  );
  return { method, url, headers, body: JSON.stringify(body) };
}
