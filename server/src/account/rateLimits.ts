import { AccountError } from "./AccountError";
import { computeSha256 } from "./hashing";
import type { Database } from "./store/AccountStore";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time";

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

/** The counters live in the store, so the limits hold across replicas. `subject` is stored hashed. */
export async function enforceRateLimit(
  db: Database,
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const key = computeSha256(`${limitName}:${subject}`);
  if ((await db.incrementCounter(key, windowMs)) > maxCount) {
    throw new AccountError(
      "rate_limited",
      `More than ${maxCount} calls in ${windowMs / MINUTE_MS} minutes`,
    );
  }
}
