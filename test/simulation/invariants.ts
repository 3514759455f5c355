import assert from "node:assert";

import isEqual from "fast-deep-equal";

import { buildAlarmSchedule } from "../../src/core/occurrence/alarms/buildAlarmSchedule";
import { loadState } from "../../src/core/storage/stateStorage";
import type { SimulatedPhone } from "./createSimulatedPhone";

const SNOOZE_MS = 60_000;

/** Checks what rings against what the user has done. `history` is the user's own account of the day. */
export function checkRinging(
  { device }: SimulatedPhone,
  day,
  history,
  isRecovered: boolean,
) {
  const nowMs = device.clock.getNowMs();
  const alarms = device.alarms.getRingingAlarms();
  const isLeaveTime = day.leaveAtMs <= nowMs && nowMs < day.timeoutAtMs;
  const isWakeTime =
    day.hasWakeAlarm && day.wakeAtMs <= nowMs && nowMs < day.leaveAtMs;

  for (const { id, kind, occurrenceId } of alarms) {
    assert(
      occurrenceId === day.occurrenceId &&
        (kind === "leave" ? isLeaveTime : isWakeTime),
      `Alarm id=${id} rings outside its time`,
    );
    assert(
      !history.hasEnded || !(isRecovered || history.wasSilenced),
      `Alarm id=${id} rings after departure or cancellation`,
    );
    assert(
      !history.dismissedAlarmIds.has(id),
      `Alarm id=${id} rings after its dismissal`,
    );
    history.rungAlarmIds[kind].add(id);
  }
  history.wasSilenced ||= history.hasEnded && isRecovered;
  assert(
    history.rungAlarmIds.leave.size <= 1 && history.rungAlarmIds.wake.size <= 2,
    "An alarm rang a second time",
  );
  assert(
    Math.max(history.snoozeCounts.wake, history.snoozeCounts.leave) <= 3,
    "A fourth snooze silenced the alarm",
  );

  const isExcused =
    history.mayHaveEnded ||
    nowMs < history.snoozedAtMs + SNOOZE_MS ||
    (history.hasLeftEarly && !isRecovered);
  const isDue =
    isLeaveTime ||
    (isWakeTime && !history.mayBeAwake && nowMs < day.wakeAtMs + 60 * 60_000);
  assert(!isDue || isExcused || alarms.length === 1, "A due alarm is silent");
}

/** After a recovery: the native side equals the stored state, which holds everything acknowledged. */
export async function checkStoredState(
  phone: SimulatedPhone,
  occurrenceId: string,
  confirmedStepIds: string[] = [],
) {
  const { device, acknowledgedEvents } = phone;
  const state = await loadState(device.storage);
  const schedule = buildAlarmSchedule(
    state,
    phone.getRuntime().i18n,
    device.clock.getNowMs(),
  );
  assert(
    isEqual(device.alarms.getSchedule(), schedule),
    "The native schedule differs from the stored state",
  );
  assert(
    (await device.deviceEvents.readEvents()).length === 0,
    "The event log is not drained",
  );

  const occurrence = state.occurrences.find(({ id }) => id === occurrenceId);
  for (const event of acknowledgedEvents.filter(({ alarmId }) =>
    alarmId?.startsWith(occurrenceId),
  )) {
    const alarm = occurrence.alarms[event.alarmId.split("/")[1]];
    const isStored = {
      alarmFired: alarm.firedAtMs !== null,
      alarmSnoozed: alarm.snoozeCount >= event.snoozeCount,
      alarmDismissed: alarm.dismissedAtMs !== null,
      alarmTimedOut: true,
    }[event.type];
    assert(
      isStored,
      `Acknowledged event type=${event.type} of alarmId=${event.alarmId} is lost`,
    );
  }
  for (const stepId of confirmedStepIds) {
    assert(
      occurrence.stepResults.some((result) => result.stepId === stepId),
      `Confirmed stepId=${stepId} is lost`,
    );
  }
  return occurrence;
}
