import type { Clock } from "../../src/core/platform/systemInterfaces";
import { createEmitter } from "../../src/core/state/createEmitter";

export interface FakeClock extends Clock {
  /** Jumps in either direction and ticks once. */
  setNowMs(nowMs: number): void;
}

export function createFakeClock(initialNowMs: number): FakeClock {
  const ticks = createEmitter();
  let currentNowMs = initialNowMs;
  return {
    getNowMs: () => currentNowMs,
    onTick: ticks.subscribe,
    setNowMs(nowMs) {
      currentNowMs = nowMs;
      ticks.emit();
    },
  };
}
