import type { MorningState, TestAlarm } from "../../../models/MorningState";
import { SECOND_MS } from "../../time/units";
import type { NativeAlarmEvent } from "./alarmTransitions";

const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;
const TEST_ALARM_DURATION_MS = 60 * SECOND_MS;

export function getTestAlarmId({ startAtMs }: TestAlarm): string {
  return `test/${startAtMs}`;
}

export function getTestAlarmEndAtMs({
  startAtMs,
  dismissedAtMs,
}: TestAlarm): number {
  return dismissedAtMs ?? startAtMs + TEST_ALARM_DURATION_MS;
}

export function isTestAlarmDue(
  testAlarm: TestAlarm | null,
  atMs: number,
): boolean {
  return (
    testAlarm !== null &&
    testAlarm.startAtMs <= atMs &&
    atMs < getTestAlarmEndAtMs(testAlarm)
  );
}

export function requestTestAlarm(
  morning: MorningState,
  nowMs: number,
): MorningState {
  return {
    ...morning,
    testAlarm: {
      startAtMs: nowMs + TEST_ALARM_DELAY_MS,
      firedAtMs: null,
      dismissedAtMs: null,
    },
  };
}

export function dismissTestAlarm(
  morning: MorningState,
  atMs: number,
): MorningState {
  const { testAlarm } = morning;
  return testAlarm?.dismissedAtMs === null
    ? { ...morning, testAlarm: { ...testAlarm, dismissedAtMs: atMs } }
    : morning;
}

export function applyNativeTestAlarmEvent(
  morning: MorningState,
  { type, alarmId, atMs }: NativeAlarmEvent,
): MorningState {
  const { testAlarm } = morning;
  if (!testAlarm || alarmId !== getTestAlarmId(testAlarm)) {
    return morning;
  }
  if (type === "alarmFired" && testAlarm.firedAtMs === null) {
    return { ...morning, testAlarm: { ...testAlarm, firedAtMs: atMs } };
  }
  return type === "alarmDismissed" ? dismissTestAlarm(morning, atMs) : morning;
}
