import type { RateLimitOptions } from "@fastify/rate-limit";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../shared/timeUnits";
import { AccountError } from "./AccountError";
import { computeSha256 } from "./hashing";
import type { Database, SessionSummary } from "./store/AccountStore";

const RATE_LIMITS = {
  codesPerAddressAndHour: { maxCount: 5, windowMs: HOUR_MS },
  codesPerAddressAndDay: { maxCount: 10, windowMs: DAY_MS },
  codesPerClient: { maxCount: 30, windowMs: HOUR_MS },
  verificationsPerClient: { maxCount: 100, windowMs: HOUR_MS },
  joinsPerClient: { maxCount: 60, windowMs: HOUR_MS },
  changesPerAccount: { maxCount: 1_000, windowMs: 10 * MINUTE_MS },
  receiptsPerAccount: { maxCount: 30, windowMs: HOUR_MS },
  nudgesPerPair: { maxCount: 3, windowMs: 5 * MINUTE_MS },
  cantGoRequestsPerChild: { maxCount: 10, windowMs: HOUR_MS },
  proposalsPerMember: { maxCount: 30, windowMs: DAY_MS },
};

function buildRateLimitError(maxCount: number, windowMs: number): AccountError {
  return new AccountError(
    "rate_limited",
    `More than ${maxCount} calls in ${windowMs / MINUTE_MS} minutes`,
  );
}

/**
 * For each route with a session. It counts in the replica's memory, since a counter in the store
 * would double the cost of a read or a location upload.
 */
export const SESSION_ROUTE_RATE_LIMIT: RateLimitOptions = {
  max: 600,
  timeWindow: MINUTE_MS,
  keyGenerator: (request) =>
    request.getDecorator<SessionSummary>("session").accountId,
  errorResponseBuilder: (_request, { max }) =>
    buildRateLimitError(max, MINUTE_MS),
};

/** The counters live in the store, so the limits hold across replicas. `subject` is stored hashed. */
export async function enforceRateLimit(
  db: Database,
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const key = computeSha256(`${limitName}:${subject}`);
  if ((await db.incrementCounter(key, windowMs)) > maxCount) {
    throw buildRateLimitError(maxCount, windowMs);
  }
}
