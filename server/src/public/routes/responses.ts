import type { FastifyReply } from "fastify";

import { ApiError } from "../../shared/ApiError";

/** Lets the operator's cache keep the response, while phones always revalidate by ETag. */
export function allowSharedCaching(
  reply: FastifyReply,
  maxAgeSec: number,
): void {
  reply.header("cache-control", `public, max-age=0, s-maxage=${maxAgeSec}`);
}

export function forbidCaching(reply: FastifyReply): void {
  reply.header("cache-control", "no-store");
}

export function createUnavailableError(sourceName: string): ApiError {
  return new ApiError(
    503,
    "source_unavailable",
    `${sourceName} is unavailable`,
  );
}
