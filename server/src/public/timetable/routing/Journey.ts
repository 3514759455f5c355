import type { ServiceDay } from "./ServiceCalendar";

/** A service day within a search, whose times count seconds from the start of its window. */
export interface SearchDay extends ServiceDay {
  /** The search time at which the day starts. */
  offsetSec: number;
}

/** A part of a trip, linked to the ride before it. */
export interface Ride {
  trip: number;
  day: SearchDay;
  boardingCall: number;
  alightingCall: number;
  previous: Ride | null;
}

/** Times are search times, with the departure rounded down and the arrival up to the minute. */
export interface Journey {
  departureSec: number;
  arrivalSec: number;
  lastRide: Ride;
}

export function floorToMinute(timeSec: number): number {
  return Math.floor(timeSec / 60) * 60;
}

export function ceilToMinute(timeSec: number): number {
  return Math.ceil(timeSec / 60) * 60;
}
