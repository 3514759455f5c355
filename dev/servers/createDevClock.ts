import type { Clock } from "../../server/src/shared/Clock";

export interface DevClock extends Clock {
  /** The clock runs on from `nowMs`. */
  setNowMs(nowMs: number): void;
}

export function createDevClock(initialNowMs: number): DevClock {
  let offsetMs = initialNowMs - Date.now();
  return {
    getNowMs: () => Date.now() + offsetMs,
    setNowMs(nowMs) {
      offsetMs = nowMs - Date.now();
    },
  };
}
