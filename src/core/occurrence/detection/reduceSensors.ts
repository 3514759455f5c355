import isEqual from "fast-deep-equal";

import type { DeviceEvent, LocationFix } from "../../../models/DeviceEvent";
import type { Sensors } from "../../../models/MorningState";

/** Fewer steps in one report are an arm's movement rather than a walk. */
const MIN_WATCH_STEP_COUNT = 10;

export type SensorEvent = Extract<
  DeviceEvent,
  { type: "locationMeasured" | "activityDetected" | "watchStepsCounted" }
>;

/** A stored reading from the future dates from a wrong clock and outdates nothing. */
function isOutdated(
  atMs: number,
  storedAtMs: number | null,
  nowMs: number,
): boolean {
  return storedAtMs !== null && atMs < storedAtMs && storedAtMs <= nowMs;
}

function addFix(sensors: Sensors, fix: LocationFix, nowMs: number): Sensors {
  const { latestFix } = sensors;
  const isIgnored =
    fix.accuracyMeters <= 0 ||
    isOutdated(fix.atMs, sensors.latestFixAtMs, nowMs) ||
    isEqual(fix, latestFix);
  return isIgnored
    ? sensors
    : {
        ...sensors,
        latestFix: fix,
        previousFix: latestFix,
        latestFixAtMs: fix.atMs,
      };
}

function addMovement(sensors: Sensors, atMs: number, nowMs: number): Sensors {
  return isOutdated(atMs, sensors.movedAtMs, nowMs)
    ? sensors
    : { ...sensors, movedAtMs: atMs };
}

/** Ignores an invalid fix, and a reading that is older than the stored one. */
export function reduceSensors(
  sensors: Sensors,
  event: SensorEvent,
  nowMs: number,
): Sensors {
  const { atMs } = event;
  switch (event.type) {
    case "locationMeasured": {
      const { lat, lon, accuracyMeters, speedMetersPerSec } = event;
      return addFix(
        sensors,
        { lat, lon, accuracyMeters, speedMetersPerSec, atMs },
        nowMs,
      );
    }
    case "activityDetected": {
      const { activity } = event;
      if (isOutdated(atMs, sensors.motion?.atMs ?? null, nowMs)) {
        return sensors;
      }
      const updated = { ...sensors, motion: { activity, atMs } };
      return activity === "still" || activity === "unknown"
        ? updated
        : addMovement(updated, atMs, nowMs);
    }
    case "watchStepsCounted":
      return event.stepCount < MIN_WATCH_STEP_COUNT
        ? sensors
        : addMovement(sensors, atMs, nowMs);
  }
}
