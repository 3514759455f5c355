import { MINUTE_MS } from "../time/units";

/** Rounded up, so that a countdown shows 0 only once `untilMs` has come. */
export function countMinutesUntil(untilMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((untilMs - nowMs) / MINUTE_MS));
}
