import type { AppState } from "../../models/AppState";
import type { DeviceEvent } from "../../models/DeviceEvent";
import { alarmNameSchema } from "../../models/Occurrence";
import { getAlarmId } from "./alarms/alarmSelectors";
import {
  applyNativeAlarmEvent,
  type NativeAlarmEvent,
} from "./alarms/alarmTransitions";
import { applyNativeTestAlarmEvent } from "./alarms/testAlarm";
import { applyOccurrenceEvent } from "./applyOccurrenceEvent";
import { observeOccurrence } from "./detection/observeOccurrence";
import { reduceSensors, type SensorEvent } from "./detection/reduceSensors";
import type { OccurrenceEvent } from "./MorningEvent";
import {
  CLOCK_ERROR_THRESHOLD_MS,
  restartOccurrence,
} from "./transitions/advanceOccurrence";
import { updateMorning, updateOccurrences } from "./updateOccurrences";

const MAX_APPLIED_COMMAND_COUNT = 50;

function applyAlarmEvent(
  state: AppState,
  event: NativeAlarmEvent,
  nowMs: number,
): AppState {
  const updated = updateOccurrences(state, (occurrence) => {
    const name =
      event.alarmId.startsWith(occurrence.id) &&
      alarmNameSchema.options.find(
        (option) => getAlarmId(occurrence, option) === event.alarmId,
      );
    if (!name) {
      return occurrence;
    }
    // Native code has used up this ID while the clock was ahead.
    const isFromWrongClock =
      occurrence.status === "planned" &&
      event.atMs > nowMs + CLOCK_ERROR_THRESHOLD_MS;
    return isFromWrongClock
      ? restartOccurrence(occurrence)
      : applyNativeAlarmEvent(occurrence, name, event);
  });
  return updateMorning(
    updated,
    applyNativeTestAlarmEvent(updated.morning, event),
  );
}

function applySensorEvent(
  state: AppState,
  event: SensorEvent,
  nowMs: number,
): AppState {
  const sensors = reduceSensors(state.morning.sensors, event, nowMs);
  if (sensors === state.morning.sensors) {
    return state;
  }
  const updated = updateMorning(state, { ...state.morning, sensors });
  if (!sensors.latestFix) {
    return updated;
  }
  const observation = { ...sensors, latestFix: sensors.latestFix };
  return updateOccurrences(updated, (occurrence) =>
    observeOccurrence(occurrence, observation, nowMs),
  );
}

function applyWatchCommand(
  state: AppState,
  { id, occurrenceId, atMs }: Extract<DeviceEvent, { occurrenceId: string }>,
  event: OccurrenceEvent,
): AppState {
  if (state.morning.appliedCommandIds.includes(id)) {
    return state;
  }
  const appliedCommandIds = [...state.morning.appliedCommandIds, id].slice(
    -MAX_APPLIED_COMMAND_COUNT,
  );
  return applyOccurrenceEvent(
    updateMorning(state, { ...state.morning, appliedCommandIds }),
    occurrenceId,
    event,
    atMs,
  );
}

/** Applies one entry of the native log, which may be late or a duplicate. */
export function reduceDeviceEvent(
  state: AppState,
  event: DeviceEvent,
  nowMs: number,
): AppState {
  switch (event.type) {
    case "locationMeasured":
    case "activityDetected":
    case "watchStepsCounted":
      return applySensorEvent(state, event, nowMs);
    case "watchStepCompleted":
      return applyWatchCommand(state, event, {
        type: "stepCompleted",
        stepId: event.stepId,
      });
    case "watchTripCancelled":
      return applyWatchCommand(state, event, {
        type: "cantGoReported",
        reason: event.reason,
        note: "",
      });
    default:
      return applyAlarmEvent(state, event, nowMs);
  }
}
