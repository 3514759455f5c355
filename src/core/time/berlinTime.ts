import { tzOffset } from "@date-fns/tz/tzOffset";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./units";

const TIME_ZONE = "Europe/Berlin";

/** Berlin changes its offset at 01:00 UTC, so the offset is constant for 24 hours from then. */
const TRANSITION_TIME_MS = HOUR_MS;

/** `tzOffset` formats a date through Intl, which is too slow to call for every instant. */
const offsetMsByDayIndex = new Map<number, number>();

export function getBerlinOffsetMs(instantMs: number): number {
  const dayIndex = Math.floor((instantMs - TRANSITION_TIME_MS) / DAY_MS);
  let offsetMs = offsetMsByDayIndex.get(dayIndex);
  if (offsetMs === undefined) {
    offsetMs = tzOffset(TIME_ZONE, new Date(instantMs)) * MINUTE_MS;
    offsetMsByDayIndex.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

function toWallClockIsoString(instantMs: number): string {
  return new Date(instantMs + getBerlinOffsetMs(instantMs)).toISOString();
}

/** `yyyy-MM-dd` */
export function getBerlinDate(instantMs: number): string {
  return toWallClockIsoString(instantMs).slice(0, 10);
}

/** `HH:mm` */
export function getBerlinTime(instantMs: number): string {
  return toWallClockIsoString(instantMs).slice(11, 16);
}

/**
 * The instant of a wall-clock time (`HH:mm`) on a date. A time that a daylight saving change skips
 * or repeats resolves to the earlier reading, since an alarm rings early rather than late.
 */
export function toBerlinInstant(date: string, timeOfDay: string): number {
  const wallClockMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  const summerTimeInstantMs = wallClockMs - 2 * HOUR_MS;
  const winterTimeInstantMs = wallClockMs - HOUR_MS;
  const isWinterTime =
    getBerlinOffsetMs(summerTimeInstantMs) === HOUR_MS &&
    getBerlinOffsetMs(winterTimeInstantMs) === HOUR_MS;
  return isWinterTime ? winterTimeInstantMs : summerTimeInstantMs;
}

/** Throws if the engine's Intl cannot format Berlin's offset, in which case `tzOffset` returns NaN. */
export function assertBerlinOffsets(): void {
  const winterOffsetMs = getBerlinOffsetMs(Date.parse("2027-01-15"));
  const summerOffsetMs = getBerlinOffsetMs(Date.parse("2027-07-15"));
  if (winterOffsetMs !== HOUR_MS || summerOffsetMs !== 2 * HOUR_MS) {
    throw new Error(
      `Invalid offsets for ${TIME_ZONE}: winterOffsetMs=${winterOffsetMs}, summerOffsetMs=${summerOffsetMs}`,
    );
  }
}
