import { createFakeClock, type FakeClock } from "../../fakes/createFakeClock";
import { sendControl } from "../controlApi";
import type { Phone } from "../phone/Phone";

const TICK_INTERVAL_MS = 500;

/** What the phones of the preview share. */
export interface Workbench {
  readonly clock: Pick<FakeClock, "getNowMs" | "onTick">;
  /** Moves the phones and the servers. */
  setNowMs(nowMs: number): Promise<void>;
  getSpeed(): number;
  /** A multiple of real time; 0 stops the clock. */
  setSpeed(speed: number): void;
  getPhones(): Phone[];
}

declare global {
  interface Window {
    workbench: Workbench;
  }
}

export function createWorkbench(initialNowMs: number): Workbench {
  const clock = createFakeClock(initialNowMs);
  let speed = 1;
  let tickedAtMs = performance.now();

  function setNowMs(nowMs: number): Promise<void> {
    const serverUpdate = sendControl("/clock", { nowMs });
    clock.setNowMs(nowMs);
    return serverUpdate;
  }

  setInterval(() => {
    const elapsedMs = performance.now() - tickedAtMs;
    tickedAtMs += elapsedMs;
    const nowMs = Math.round(clock.getNowMs() + elapsedMs * speed);
    // The servers' clock runs in real time by itself.
    if (speed === 1) {
      clock.setNowMs(nowMs);
    } else {
      void setNowMs(nowMs);
    }
  }, TICK_INTERVAL_MS);

  return {
    clock,
    setNowMs,
    getSpeed: () => speed,
    setSpeed(value) {
      speed = value;
    },
    getPhones: () =>
      [...document.querySelectorAll("iframe")].flatMap(
        (frame) => frame.contentWindow?.phone ?? [],
      ),
  };
}
