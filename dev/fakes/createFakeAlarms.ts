import type { Alarms } from "../../src/core/platform/alarmInterfaces";
import type { Clock } from "../../src/core/platform/systemInterfaces";
import { SECOND_MS } from "../../src/core/time/units";
import type {
  AlarmSchedule,
  AlarmSound,
  ScheduledAlarm,
} from "../../src/models/AlarmSchedule";
import type { FakeEventLog } from "./createFakeEventLog";

/** Executes a schedule as the native modules do, whether or not the app runs. */
export interface FakeAlarms extends Alarms {
  readonly previewedSounds: AlarmSound[];
  getSchedule(): AlarmSchedule | null;
  /** The alarms that sound or vibrate now. */
  getRingingAlarms(): ScheduledAlarm[];
  /** The buttons of the system's alarm notification. */
  snoozeFromNotification(alarmId: string): void;
  dismissFromNotification(alarmId: string): void;
}

/** What native code remembers per alarm ID. */
interface AlarmRecord {
  hasFired: boolean;
  hasEnded: boolean;
  snoozeCount: number;
  snoozedUntilMs: number;
}

export function createFakeAlarms(
  clock: Clock,
  eventLog: FakeEventLog,
): FakeAlarms {
  const previewedSounds: AlarmSound[] = [];
  const records = new Map<string, AlarmRecord>();
  let schedule: AlarmSchedule | null = null;

  function getRecord(alarm: ScheduledAlarm): AlarmRecord {
    const record = records.get(alarm.id) ?? {
      hasFired: false,
      hasEnded: false,
      snoozeCount: 0,
      snoozedUntilMs: 0,
    };
    record.snoozeCount = Math.max(record.snoozeCount, alarm.snoozeCount);
    record.snoozedUntilMs = Math.max(
      record.snoozedUntilMs,
      alarm.snoozedUntilMs,
    );
    records.set(alarm.id, record);
    return record;
  }

  function getStartedAlarms(): ScheduledAlarm[] {
    return (schedule?.alarms ?? []).filter(
      (alarm) =>
        alarm.startAtMs <= clock.getNowMs() && !getRecord(alarm).hasEnded,
    );
  }

  function getRingingAlarms(): ScheduledAlarm[] {
    const nowMs = clock.getNowMs();
    return getStartedAlarms().filter(
      (alarm) =>
        getRecord(alarm).snoozedUntilMs <= nowMs && nowMs < alarm.endAtMs,
    );
  }

  function logDueEvents(): void {
    for (const alarm of getStartedAlarms()) {
      const record = getRecord(alarm);
      if (clock.getNowMs() >= alarm.endAtMs) {
        record.hasEnded = true;
        eventLog.appendEvent({ type: "alarmTimedOut", alarmId: alarm.id });
      } else if (!record.hasFired) {
        record.hasFired = true;
        eventLog.appendEvent({ type: "alarmFired", alarmId: alarm.id });
      }
    }
  }

  clock.onTick(logDueEvents);

  return {
    previewedSounds,
    getSchedule: () => schedule,
    getRingingAlarms,
    async setSchedule(nextSchedule) {
      schedule = nextSchedule;
      logDueEvents();
    },
    async previewSound(sound) {
      previewedSounds.push(sound);
    },
    snoozeFromNotification(alarmId) {
      const alarm = getRingingAlarms().find(({ id }) => id === alarmId);
      if (alarm && getRecord(alarm).snoozeCount < alarm.snoozeLimit) {
        const record = getRecord(alarm);
        record.snoozeCount += 1;
        record.snoozedUntilMs =
          clock.getNowMs() + alarm.snoozeDurationSec * SECOND_MS;
        eventLog.appendEvent({
          type: "alarmSnoozed",
          alarmId,
          snoozeCount: record.snoozeCount,
        });
      }
    },
    dismissFromNotification(alarmId) {
      const alarm = getStartedAlarms().find(({ id }) => id === alarmId);
      if (alarm?.isDismissible) {
        getRecord(alarm).hasEnded = true;
        eventLog.appendEvent({ type: "alarmDismissed", alarmId });
      }
    },
  };
}
