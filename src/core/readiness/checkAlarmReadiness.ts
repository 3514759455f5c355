import type { AppState } from "../../models/AppState";
import type { DeviceStatus, PermissionStatus } from "../../models/DeviceStatus";
import type { OccurrenceWithPlan } from "../../models/Occurrence";
import { DAY_MS, HOUR_MS } from "../time/units";

const MIN_ALARM_VOLUME_PERCENT = 30;
const MIN_BATTERY_PERCENT = 25;
/** An older reading says nothing about the battery. */
const BATTERY_READING_MAX_AGE_MS = 3 * HOUR_MS;
const PLAN_MAX_AGE_MS = 3 * DAY_MS;

/** In the order in which they are to be fixed: first what keeps an alarm from ringing. */
export const READINESS_CHECKS = [
  "alarms",
  "doNotDisturb",
  "notifications",
  "battery",
  "backgroundActivity",
  "volume",
  "fullScreenAlarms",
  "planAge",
  "location",
  "backgroundLocation",
  "motion",
] as const;
export type ReadinessCheck = (typeof READINESS_CHECKS)[number];

/** Null where a check does not apply to this device or plan. */
export type ReadinessResults = Record<
  ReadinessCheck,
  "passed" | "failed" | null
>;

/** The alarm rings without these; only detecting the departure has a fallback. */
const DEPARTURE_CHECKS: ReadinessCheck[] = [
  "location",
  "backgroundLocation",
  "motion",
];

function toResult(
  hasPassed: boolean | undefined,
): ReadinessResults[ReadinessCheck] {
  if (hasPassed === undefined) {
    return null;
  }
  return hasPassed ? "passed" : "failed";
}

function checkPermission(
  status: PermissionStatus | undefined,
): ReadinessResults[ReadinessCheck] {
  return status === undefined || status === "unavailable"
    ? null
    : toResult(status === "granted");
}

function isBatterySufficient(
  { condition }: DeviceStatus,
  atMs: number,
): boolean | undefined {
  if (
    !condition ||
    condition.batteryPercent === null ||
    atMs - condition.readAtMs > BATTERY_READING_MAX_AGE_MS
  ) {
    return undefined;
  }
  return (
    condition.isCharging || condition.batteryPercent >= MIN_BATTERY_PERCENT
  );
}

/** A walk, a bike ride and a connection typed in by hand do not age. */
function isPlanCurrent(
  { planning }: AppState,
  occurrence: OccurrenceWithPlan | null,
  atMs: number,
): boolean | undefined {
  if (!occurrence?.plan.connection.legs.some(({ tripId }) => tripId !== "")) {
    return undefined;
  }
  const refreshedAtMs =
    planning.timetableStatuses[occurrence.appointmentId]?.refreshedAtMs ?? 0;
  return atMs - refreshedAtMs <= PLAN_MAX_AGE_MS;
}

/** Judges, from the latest readings, whether the alarms of `occurrence` will be heard. */
export function checkAlarmReadiness(
  state: AppState,
  occurrence: OccurrenceWithPlan | null,
  atMs: number,
): ReadinessResults {
  const { condition, permissions } = state.device;
  const volumePercent = condition?.alarmVolumePercent ?? undefined;
  const ringsInSilentMode =
    permissions?.alarms === "granted" ||
    permissions?.criticalAlerts === "granted";
  return {
    alarms: toResult(permissions ? ringsInSilentMode : undefined),
    doNotDisturb: condition?.areAlarmsMuted ? "failed" : null,
    notifications: checkPermission(permissions?.notifications),
    battery: toResult(isBatterySufficient(state.device, atMs)),
    backgroundActivity: toResult(
      condition ? !condition.isBackgroundRestricted : undefined,
    ),
    volume: toResult(
      volumePercent === undefined
        ? undefined
        : volumePercent >= MIN_ALARM_VOLUME_PERCENT,
    ),
    fullScreenAlarms: checkPermission(permissions?.fullScreenAlarms),
    planAge: toResult(isPlanCurrent(state, occurrence, atMs)),
    location: checkPermission(permissions?.location),
    backgroundLocation:
      permissions?.location === "granted"
        ? checkPermission(permissions.backgroundLocation)
        : null,
    motion: checkPermission(permissions?.motion),
  };
}

/** The one thing to fix so that the alarm rings, or null if it is ready. */
export function findRingingProblem(
  results: ReadinessResults,
): ReadinessCheck | null {
  return (
    READINESS_CHECKS.find(
      (check) =>
        results[check] === "failed" && !DEPARTURE_CHECKS.includes(check),
    ) ?? null
  );
}
