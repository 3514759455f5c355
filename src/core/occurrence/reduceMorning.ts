import type { AppState } from "../../models/AppState";
import { hasPlus } from "../account/hasPlus";
import { findAppointment } from "../planning/appointmentSelectors";
import { reducePlanning } from "../planning/reducePlanning";
import type { AppEvent } from "../state/AppEvent";
import { dismissTestAlarm, requestTestAlarm } from "./alarms/testAlarm";
import { applyOccurrenceEvent } from "./applyOccurrenceEvent";
import type { MorningEvent } from "./MorningEvent";
import { findOccurrence, isRunning } from "./occurrenceSelectors";
import { reduceDeviceEvent } from "./reduceDeviceEvent";
import { advanceOccurrence } from "./transitions/advanceOccurrence";
import { updateMorning, updateOccurrences } from "./updateOccurrences";

/** Lets deadlines pass, and deletes realtime data without Plus. */
function advanceOccurrences(state: AppState, nowMs: number): AppState {
  const isRealtimeAllowed = hasPlus(state.account, nowMs);
  return updateOccurrences(state, (occurrence) =>
    advanceOccurrence(
      occurrence.realtime && !isRealtimeAllowed
        ? { ...occurrence, realtime: null }
        : occurrence,
      nowMs,
    ),
  );
}

/** No position is kept outside a morning or a trip. */
function deleteIdleFixes(state: AppState): AppState {
  const { sensors } = state.morning;
  return sensors.latestFix === null || state.occurrences.some(isRunning)
    ? state
    : updateMorning(state, {
        ...state.morning,
        sensors: { ...sensors, latestFix: null, previousFix: null },
      });
}

function applyCantGoAnswer(
  state: AppState,
  event: Extract<MorningEvent, { type: "cantGoAnswered" }>,
  nowMs: number,
): AppState {
  const answered = applyOccurrenceEvent(
    state,
    event.occurrenceId,
    event,
    nowMs,
  );
  const occurrence = answered.occurrences.find(
    ({ id }) => id === event.occurrenceId,
  );
  if (answered === state || !occurrence || event.answer !== "okLater") {
    return answered;
  }
  const { appointmentId, date } = occurrence;
  return reducePlanning(
    answered,
    {
      type: "dateChanged",
      appointmentId,
      date,
      changes: { arriveAt: event.laterTime },
    },
    nowMs,
  );
}

/** Planning leaves a cancelled occurrence alone, so its plan may be outdated or its appointment gone. */
function applyCancellationRetraction(
  state: AppState,
  occurrenceId: string,
  nowMs: number,
): AppState {
  const appointmentId = findOccurrence(
    state.occurrences,
    occurrenceId,
  )?.appointmentId;
  if (!appointmentId || !findAppointment(state.appointments, appointmentId)) {
    return state;
  }
  return reducePlanning(
    applyOccurrenceEvent(
      state,
      occurrenceId,
      { type: "cancellationRetracted" },
      nowMs,
    ),
    { type: "timetableRefreshRequested", appointmentId },
    nowMs,
  );
}

function applyEvent(state: AppState, event: AppEvent, nowMs: number): AppState {
  switch (event.type) {
    case "deviceEventsRead":
      return event.events.reduce(
        (current, deviceEvent) =>
          reduceDeviceEvent(current, deviceEvent, nowMs),
        state,
      );
    case "testAlarmRequested":
      return updateMorning(state, requestTestAlarm(state.morning, nowMs));
    case "testAlarmDismissed":
      return updateMorning(state, dismissTestAlarm(state.morning, nowMs));
    case "cantGoAnswered":
      return applyCantGoAnswer(state, event, nowMs);
    case "cancellationRetracted":
      return applyCancellationRetraction(state, event.occurrenceId, nowMs);
    case "snoozePressed":
    case "wakeAlarmDismissed":
    case "wakeAlarmSkipped":
    case "routineStarted":
    case "stepCompleted":
    case "stepReopened":
    case "stepsSkipped":
    case "cantGoReported":
    case "departureConfirmed":
    case "presenceAtOriginConfirmed":
    case "missedConnectionReported":
    case "missedConnectionRetracted":
    case "onwardConnectionsLoaded":
    case "carRideReported":
    case "carRideRetracted":
    case "earlierConnectionTaken":
    case "realtimeLoaded":
    case "arrivalConfirmed":
    case "outcomeAcknowledged":
      return applyOccurrenceEvent(state, event.occurrenceId, event, nowMs);
    default:
      return state;
  }
}

export function reduceMorning(
  state: AppState,
  event: AppEvent,
  nowMs: number,
): AppState {
  const advanced = advanceOccurrences(state, nowMs);
  const updated = applyEvent(advanced, event, nowMs);
  return deleteIdleFixes(
    updated.occurrences === advanced.occurrences
      ? updated
      : advanceOccurrences(updated, nowMs),
  );
}
