import { getBerlinTime, toBerlinInstant } from "../../core/time/berlinTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../core/time/units";
import type { Appointment } from "../../models/Appointment";
import type { ManualRoute, Route } from "../../models/Route";

/** Any date without a daylight saving change. */
const REFERENCE_DATE = "2000-01-15";
const MAX_RIDE_DURATION_MS = 6 * HOUR_MS;
const DEFAULT_WALK_MIN = 5;
const NEXT_RIDE_OFFSET_MIN = 60;

export type ManualRide = ManualRoute["rides"][number];

function shiftTime(timeOfDay: string, offsetMin: number): string {
  return getBerlinTime(
    toBerlinInstant(REFERENCE_DATE, timeOfDay) + offsetMin * MINUTE_MS,
  );
}

/** A ride may pass midnight, so swapped times give almost a day. */
function getRideDurationMs({ departAt, arriveAt }: ManualRide): number {
  const differenceMs =
    toBerlinInstant(REFERENCE_DATE, arriveAt) -
    toBerlinInstant(REFERENCE_DATE, departAt);
  return (differenceMs + DAY_MS) % DAY_MS;
}

function isPlausibleRide(ride: ManualRide): boolean {
  const durationMs = getRideDurationMs(ride);
  return durationMs > 0 && durationMs <= MAX_RIDE_DURATION_MS;
}

/** The arrival moves along only if it no longer fits `departAt`. */
export function changeRideDeparture(
  ride: ManualRide,
  departAt: string,
): ManualRide {
  const changedRide = { ...ride, departAt };
  return isPlausibleRide(ride) && !isPlausibleRide(changedRide)
    ? {
        departAt,
        arriveAt: shiftTime(departAt, getRideDurationMs(ride) / MINUTE_MS),
      }
    : changedRide;
}

export function hasImplausibleRide(route: Route): boolean {
  return route.mode === "manual" && !route.rides.every(isPlausibleRide);
}

/** The starting point for typing in a line: one ride of 20 minutes that is on time. */
export function buildManualRoute({
  originPlaceId,
  destinationPlaceId,
  arriveAt,
}: Appointment): ManualRoute {
  return {
    mode: "manual",
    originPlaceId,
    destinationPlaceId,
    vehicle: "bus",
    routeName: "",
    fromStopName: "",
    toStopName: "",
    walkToStopMin: DEFAULT_WALK_MIN,
    walkFromStopMin: DEFAULT_WALK_MIN,
    rides: [
      {
        departAt: shiftTime(arriveAt, -30),
        arriveAt: shiftTime(arriveAt, -10),
      },
    ],
  };
}

export function buildNextRide({ rides }: ManualRoute): ManualRide {
  const { departAt, arriveAt } = rides.at(-1) ?? rides[0];
  return {
    departAt: shiftTime(departAt, NEXT_RIDE_OFFSET_MIN),
    arriveAt: shiftTime(arriveAt, NEXT_RIDE_OFFSET_MIN),
  };
}
