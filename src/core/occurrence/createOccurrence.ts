import type { AlarmProgress, Occurrence } from "../../models/Occurrence";
import type { PlannedOccurrence } from "../../models/Plan";
import type { TripProgress } from "../../models/TripProgress";

export const INITIAL_ALARM_PROGRESS: AlarmProgress = {
  snoozeCount: 0,
  snoozedUntilMs: 0,
  firedAtMs: null,
  hasFailed: false,
  dismissedAtMs: null,
};

export const INITIAL_TRIP_PROGRESS: TripProgress = {
  reachedLegIndex: -1,
  missedConnection: null,
  missedConnectionCount: 0,
  replacementConnection: null,
  isDriven: false,
  walkStart: null,
  measuredWalkToStopMs: null,
  measuredWalkFromStopMs: null,
  measuredDirectTripMs: null,
};

/** An occurrence on which nothing has happened yet. An `Occurrence` as `planned` loses its progress. */
export function createOccurrence<Planned extends PlannedOccurrence>(
  planned: Planned,
  attemptIndex = 0,
): Occurrence & Pick<Planned, "plan"> {
  return {
    ...planned,
    status: planned.silence ? "skippedHoliday" : "planned",
    attemptIndex,
    alarms: {
      wake: INITIAL_ALARM_PROGRESS,
      wakeRepeat: INITIAL_ALARM_PROGRESS,
      leave: INITIAL_ALARM_PROGRESS,
    },
    routineStartedAtMs: null,
    stepResults: [],
    originProximity: "near",
    cantGoRequest: null,
    cancellation: null,
    leftAtMs: null,
    trip: INITIAL_TRIP_PROGRESS,
    realtime: null,
    arrivedAtMs: null,
    isOutcomeAcknowledged: false,
  };
}
