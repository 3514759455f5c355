import type { FastifyRequest } from "fastify";

import { AccountError } from "../AccountError";

/** A 503 is the operator's to fix: its cause names the missing variable or the failed service. */
export function logServiceError(request: FastifyRequest, error: unknown): void {
  if (error instanceof AccountError && error.statusCode === 503) {
    request.log.error({ err: error }, "service unavailable");
  }
}
