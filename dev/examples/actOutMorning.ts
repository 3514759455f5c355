import { getDueAlarm } from "../../src/core/occurrence/alarms/alarmSelectors";
import type { OccurrenceEvent } from "../../src/core/occurrence/MorningEvent";
import {
  findOccurrence,
  isFinished,
} from "../../src/core/occurrence/occurrenceSelectors";
import {
  getCurrentStep,
  getCurrentStepEndAtMs,
} from "../../src/core/occurrence/routine/routineSelectors";
import { moveConnection } from "../../src/core/planning/connections";
import type { Runtime } from "../../src/core/state/createRuntime";
import { MINUTE_MS } from "../../src/core/time/units";
import type { OccurrenceWithPlan } from "../../src/models/Occurrence";
import type { FakeDevice } from "../fakes/createFakeDevice";
import { getPlannedPosition } from "../preview/phone/getPlannedPosition";

export type MorningScenario = "onTime" | "missBus" | "stayHome";

const WAKE_DELAY_MS = MINUTE_MS;

/** The occurrence with the times that the user keeps to. */
export function applyScenario(
  occurrence: OccurrenceWithPlan,
  scenario: MorningScenario,
): OccurrenceWithPlan {
  const { plan } = occurrence;
  if (scenario === "onTime") {
    return occurrence;
  }
  if (scenario === "stayHome") {
    return { ...occurrence, plan: { ...plan, leaveAtMs: Infinity } };
  }
  const { departureAtMs } = plan.connection;
  const nextDepartureAtMs =
    plan.laterConnections[0]?.departureAtMs ?? departureAtMs + 20 * MINUTE_MS;
  return {
    ...occurrence,
    plan: {
      ...plan,
      leaveAtMs: departureAtMs - MINUTE_MS,
      connection: moveConnection(plan.connection, nextDepartureAtMs),
      arriveEstimateMs:
        plan.arriveEstimateMs + nextDepartureAtMs - departureAtMs,
    },
  };
}

function chooseEvent(
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): OccurrenceEvent | null {
  const step = getCurrentStep(occurrence);
  if (
    occurrence.status !== "waking" ||
    nowMs < occurrence.plan.wakeAtMs + WAKE_DELAY_MS
  ) {
    return null;
  }
  if (getDueAlarm(occurrence, nowMs)) {
    return { type: "wakeAlarmDismissed" };
  }
  if (occurrence.routineStartedAtMs === null) {
    return { type: "routineStarted" };
  }
  return step && nowMs >= getCurrentStepEndAtMs(occurrence, nowMs)
    ? { type: "stepCompleted", stepId: step.id }
    : null;
}

/**
 * Does what a user who keeps to the times of `script` does at the clock's current time: taps and
 * moves. Resolves to whether the occurrence has ended.
 */
export async function actOutMorning(
  runtime: Runtime,
  device: FakeDevice,
  script: OccurrenceWithPlan,
): Promise<boolean> {
  const nowMs = device.clock.getNowMs();
  const occurrence = findOccurrence(
    runtime.dispatcher.getState().occurrences,
    script.id,
  );
  if (!occurrence || isFinished(occurrence)) {
    return true;
  }
  const { position, activity } = getPlannedPosition(script, nowMs);
  device.location.setPosition(position, activity);
  const event = chooseEvent(occurrence, nowMs);
  if (event) {
    await runtime.dispatcher.dispatch({
      ...event,
      occurrenceId: occurrence.id,
    });
  }
  return false;
}
