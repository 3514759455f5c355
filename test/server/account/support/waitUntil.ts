import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 40_000;

export async function waitUntil(isSatisfied) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `Condition not met within ${TIMEOUT_MS} ms: ${isSatisfied}`,
      );
    }
    await setTimeout(25);
  }
}
