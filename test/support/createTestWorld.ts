import { act } from "@testing-library/react-native";

import { EXAMPLE_START_MS } from "../../dev/examples/exampleTime";
import { createFakeClock } from "../../dev/fakes/createFakeClock";
import { createRequestTracker } from "../../dev/fakes/createRequestTracker";
import { createSampleServer } from "../../dev/region/createSampleServer";
import type { Runtime } from "../../src/core/state/createRuntime";
import { getBerlinDate, toBerlinInstant } from "../../src/core/time/berlinTime";
import { SECOND_MS } from "../../src/core/time/units";

/** Longer than any animation or input debounce, and far shorter than a snackbar stays. */
const TIMER_STEP_MS = 400;

export type TestWorld = Awaited<ReturnType<typeof createTestWorld>>;

/** The clock and the public server that the apps of one test share. */
export async function createTestWorld({
  nowMs = EXAMPLE_START_MS,
  plusTokenKeys = undefined,
} = {}) {
  const clock = createFakeClock(nowMs);
  const publicServer = await createSampleServer({ clock, plusTokenKeys });
  const runtimes = new Set<Runtime>();
  const { trackRequests, waitForRequests, hasPendingRequests } =
    createRequestTracker();

  async function waitUntilIdle() {
    do {
      await waitForRequests();
      for (const runtime of runtimes) {
        await runtime.reconcileLoop.waitUntilIdle();
      }
      await new Promise(setImmediate);
    } while (hasPendingRequests());
  }

  /** Runs `action`, then lets reconcilers, requests, renders and animations finish. */
  async function settle(action?: () => unknown) {
    await act(async () => {
      await action?.();
      await waitUntilIdle();
    });
    // The second round finishes what the effects and timers of the first one started.
    for (let round = 0; round < 2; round += 1) {
      await act(async () => {
        jest.advanceTimersByTime(TIMER_STEP_MS);
        await waitUntilIdle();
      });
    }
  }

  return {
    clock,
    publicServer,
    runtimes,
    trackRequests,
    settle,
    /** Jumps to a Berlin time, by default on the clock's current date. */
    setTime: (timeOfDay: string, date = getBerlinDate(clock.getNowMs())) =>
      settle(() => clock.setNowMs(toBerlinInstant(date, timeOfDay))),
    advanceSeconds: (durationSec: number) =>
      settle(() => clock.setNowMs(clock.getNowMs() + durationSec * SECOND_MS)),
  };
}
