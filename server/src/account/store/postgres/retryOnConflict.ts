import { setTimeout } from "node:timers/promises";

import { DatabaseError } from "pg";

const MAX_ATTEMPT_COUNT = 8;
const RETRY_DELAY_STEP_MS = 20;
/** serialization_failure and deadlock_detected. */
const CONFLICT_CODES = ["40001", "40P01"];

/** Repeats a transaction that lost against a concurrent one, after a growing random delay. */
export async function retryOnConflict<Result>(
  runAttempt: (attemptCount: number) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runAttempt(attemptCount);
    } catch (error) {
      const isConflict =
        error instanceof DatabaseError &&
        CONFLICT_CODES.includes(error.code ?? "");
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await setTimeout(Math.random() * RETRY_DELAY_STEP_MS * attemptCount);
    }
  }
}
