import type { Coordinate } from "@startklar/api-schema/public";

import type {
  Clock,
  LocationProvider,
} from "../../src/core/platform/systemInterfaces";
import { SECOND_MS } from "../../src/core/time/units";
import type { LocationFix, MotionActivity } from "../../src/models/DeviceEvent";
import type { FakeAlarms } from "./createFakeAlarms";
import type { FakeEventLog } from "./createFakeEventLog";
import type { FakePermissions } from "./createFakePermissions";

const FIX_INTERVAL_MS = 30 * SECOND_MS;
const DEFAULT_ACCURACY_METERS = 10;
const SPEED_METERS_PER_SEC: Record<MotionActivity, number> = {
  still: 0,
  walking: 1.3,
  cycling: 4.5,
  vehicle: 9,
  unknown: -1,
};

/** Reports fixes and activity only inside the schedule's tracking windows, as the native modules do. */
export interface FakeLocation extends LocationProvider {
  getPosition(): Coordinate | null;
  /** A null position means no signal. */
  setPosition(
    position: Coordinate | null,
    activity?: MotionActivity,
    accuracyMeters?: number,
  ): void;
  isTracking(): boolean;
}

interface FakeLocationOptions {
  clock: Clock;
  eventLog: FakeEventLog;
  alarms: FakeAlarms;
  permissions: FakePermissions;
  initialPosition: Coordinate | null;
}

export function createFakeLocation({
  clock,
  eventLog,
  alarms,
  permissions,
  initialPosition,
}: FakeLocationOptions): FakeLocation {
  let current = {
    position: initialPosition,
    activity: "still" as MotionActivity,
    accuracyMeters: DEFAULT_ACCURACY_METERS,
  };
  let reportedAtMs = -Infinity;

  function measureFix(): LocationFix | null {
    const { position, activity, accuracyMeters } = current;
    if (!position || permissions.statuses.location !== "granted") {
      return null;
    }
    return {
      lat: position.lat,
      lon: position.lon,
      accuracyMeters,
      speedMetersPerSec: SPEED_METERS_PER_SEC[activity],
      atMs: clock.getNowMs(),
    };
  }

  function isTracking(): boolean {
    const nowMs = clock.getNowMs();
    const windows = alarms.getSchedule()?.trackingWindows ?? [];
    return windows.some(
      ({ startAtMs, endAtMs }) => startAtMs <= nowMs && nowMs < endAtMs,
    );
  }

  function reportPosition(): void {
    if (!isTracking()) {
      return;
    }
    reportedAtMs = clock.getNowMs();
    if (permissions.statuses.motion === "granted") {
      eventLog.appendEvent({
        type: "activityDetected",
        activity: current.activity,
      });
    }
    const fix = measureFix();
    if (fix) {
      eventLog.appendEvent({ type: "locationMeasured", ...fix });
    }
  }

  clock.onTick(() => {
    if (Math.abs(clock.getNowMs() - reportedAtMs) >= FIX_INTERVAL_MS) {
      reportPosition();
    }
  });

  return {
    isTracking,
    getPosition: () => current.position,
    setPosition(
      position,
      activity = "still",
      accuracyMeters = DEFAULT_ACCURACY_METERS,
    ) {
      current = { position, activity, accuracyMeters };
      reportPosition();
    },
    async getCurrentFix() {
      const fix = measureFix();
      if (!fix) {
        throw new Error("No position, or no location permission");
      }
      return fix;
    },
  };
}
