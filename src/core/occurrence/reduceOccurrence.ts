import type { OccurrenceWithPlan } from "../../models/Occurrence";
import {
  dismissDueAlarm,
  skipWakeAlarm,
  snoozeDueAlarm,
} from "./alarms/alarmTransitions";
import {
  canConfirmDeparture,
  type DetectionStatus,
} from "./detection/manualDeparture";
import type { OccurrenceEvent } from "./MorningEvent";
import { isFinished } from "./occurrenceSelectors";
import {
  closeSteps,
  reopenStep,
  startRoutine,
} from "./routine/routineTransitions";
import {
  answerCantGoRequest,
  cancelOccurrence,
  requestCancellation,
  retractCancellation,
} from "./transitions/cantGoTransitions";
import {
  applyOnwardConnections,
  applyRealtime,
  confirmArrival,
  reportMissedConnection,
  retractMissedConnection,
  setIsDriven,
  startTrip,
  takeEarlierConnection,
} from "./trip/tripTransitions";

/** What the rules need to know beyond the occurrence. */
interface OccurrenceContext {
  /** When the event happened. */
  atMs: number;
  detectionStatus: DetectionStatus;
  mustAskAdminToCancel: boolean;
}

/**
 * The state machine for commands. The clock's part is `advanceOccurrence`, the sensors' part
 * `observeOccurrence`. Returns `occurrence` itself if its status does not allow the event.
 */
export function reduceOccurrence(
  occurrence: OccurrenceWithPlan,
  event: OccurrenceEvent,
  { atMs, detectionStatus, mustAskAdminToCancel }: OccurrenceContext,
): OccurrenceWithPlan {
  switch (event.type) {
    case "snoozePressed":
      return snoozeDueAlarm(occurrence, atMs);
    case "wakeAlarmDismissed":
      return dismissDueAlarm(occurrence, atMs);
    case "wakeAlarmSkipped":
      return skipWakeAlarm(occurrence, atMs);
    case "routineStarted":
      return startRoutine(occurrence, atMs);
    case "stepCompleted":
      return closeSteps(occurrence, [event.stepId], "completed", atMs);
    case "stepsSkipped":
      return closeSteps(occurrence, event.stepIds, "skipped", atMs);
    case "stepReopened":
      return reopenStep(occurrence, event.stepId);
    case "cantGoReported":
      return mustAskAdminToCancel
        ? requestCancellation(occurrence, event, atMs)
        : cancelOccurrence(occurrence, event, atMs);
    case "cantGoAnswered":
      return answerCantGoRequest(occurrence, event);
    case "cancellationRetracted":
      return retractCancellation(occurrence, atMs);
    case "departureConfirmed":
      return canConfirmDeparture(occurrence, detectionStatus)
        ? startTrip(occurrence, atMs, occurrence.originProximity === "far")
        : occurrence;
    case "presenceAtOriginConfirmed":
      return occurrence.originProximity === "far"
        ? { ...occurrence, originProximity: "confirmedNear" }
        : occurrence;
    case "missedConnectionReported":
      return reportMissedConnection(occurrence, atMs);
    case "missedConnectionRetracted":
      return retractMissedConnection(occurrence);
    case "onwardConnectionsLoaded":
      return applyOnwardConnections(occurrence, event.connections, atMs);
    case "carRideReported":
      return setIsDriven(occurrence, true);
    case "carRideRetracted":
      return setIsDriven(occurrence, false);
    case "earlierConnectionTaken":
      return takeEarlierConnection(occurrence, event.connection);
    case "realtimeLoaded":
      return applyRealtime(occurrence, event.legs, atMs);
    case "arrivalConfirmed":
      return confirmArrival(occurrence, event.wasOnTime, atMs);
    case "outcomeAcknowledged":
      return isFinished(occurrence) && !occurrence.isOutcomeAcknowledged
        ? { ...occurrence, isOutcomeAcknowledged: true }
        : occurrence;
  }
}
