import fc from "fast-check";

import { createFakeAlarms } from "../../../dev/fakes/createFakeAlarms";
import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createFakeEventLog } from "../../../dev/fakes/createFakeEventLog";
import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/units";
import type {
  AlarmSchedule,
  ScheduledAlarm,
} from "../../../src/models/AlarmSchedule";
import type { DeviceEvent } from "../../../src/models/DeviceEvent";

const VECTOR_COUNT = 200;
const SEED = 1;
const START_MS = Date.parse("2027-01-12T06:00:00+01:00");
/** Instants lie on this grid, so that they often coincide with a start, a snooze end or an end. */
const GRID_MS = 30 * SECOND_MS;
const ALARM_IDS = ["first", "second", "third"];

type Action =
  | { action: "setSchedule"; schedule: AlarmSchedule }
  | { action: "moveClock"; deltaMs: number }
  | { action: "snooze" | "dismiss"; alarmId: string }
  | { action: "restartProcess" };

type VectorStep = Action & {
  nowMs: number;
  expectedRingingIds: string[];
  expectedEvents: DeviceEvent[];
};

function gridDuration(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min, max }).map((count) => count * GRID_MS);
}

function createAlarmArbitrary(id: string): fc.Arbitrary<ScheduledAlarm> {
  return fc
    .record({
      startOffsetMs: gridDuration(-2, 10),
      durationMs: gridDuration(1, 40),
      snoozeCount: fc.constantFrom(0, 0, 0, 1, 3),
      snoozeOffsetMs: fc.option(gridDuration(0, 12), { freq: 2 }),
      isDismissible: fc.boolean(),
    })
    .map(({ startOffsetMs, durationMs, snoozeOffsetMs, ...fields }) => ({
      id,
      occurrenceId: "occurrence",
      kind: fields.isDismissible ? "wake" : "leave",
      startAtMs: START_MS + startOffsetMs,
      endAtMs: START_MS + startOffsetMs + durationMs,
      snoozeLimit: 3,
      snoozeDurationSec: MINUTE_MS / SECOND_MS,
      snoozedUntilMs: snoozeOffsetMs === null ? 0 : START_MS + snoozeOffsetMs,
      volume: "full",
      title: "Jetzt los!",
      body: 'Bus "62" fährt 🚌',
      ...fields,
    }));
}

const setScheduleArbitrary: fc.Arbitrary<Action> = fc
  .tuple(...ALARM_IDS.map((id) => fc.option(createAlarmArbitrary(id))))
  .map((alarms) => ({
    action: "setSchedule",
    schedule: {
      version: 1,
      sound: "chime",
      labels: { snooze: "", dismiss: "", open: "", tracking: "" },
      alarms: alarms
        .filter((alarm) => alarm !== null)
        .sort((a, b) => a.startAtMs - b.startAtMs),
      trackingWindows: [],
      backgroundRunsAtMs: [],
    },
  }));

const actionArbitrary = fc.oneof(
  { weight: 2, arbitrary: setScheduleArbitrary },
  {
    weight: 7,
    arbitrary: fc.record({
      action: fc.constant("moveClock" as const),
      deltaMs: gridDuration(-1, 4),
    }),
  },
  {
    weight: 9,
    arbitrary: fc.record({
      action: fc.constantFrom("snooze", "snooze", "snooze", "dismiss"),
      alarmId: fc.constantFrom(...ALARM_IDS),
    }),
  },
  { weight: 2, arbitrary: fc.constant({ action: "restartProcess" as const }) },
);

async function recordVector(actions: Action[]): Promise<VectorStep[]> {
  const clock = createFakeClock(START_MS);
  const eventLog = createFakeEventLog(clock);
  const alarms = createFakeAlarms(clock, eventLog);
  const steps: VectorStep[] = [];
  for (const step of actions) {
    if (step.action === "setSchedule") {
      await alarms.setSchedule(step.schedule);
    } else if (step.action === "moveClock") {
      clock.setNowMs(clock.getNowMs() + step.deltaMs);
    } else if (step.action === "snooze") {
      alarms.snoozeFromNotification(step.alarmId);
    } else if (step.action === "dismiss") {
      alarms.dismissFromNotification(step.alarmId);
    }
    const expectedEvents = await eventLog.readEvents();
    await eventLog.acknowledgeEvents(expectedEvents.map(({ id }) => id));
    steps.push({
      ...step,
      nowMs: clock.getNowMs(),
      expectedRingingIds: alarms.getRingingAlarms().map(({ id }) => id),
      expectedEvents,
    });
  }
  return steps;
}

/** Seeded action sequences on overlapping alarms, with what the TypeScript fake does at each step. */
export function generateScheduleVectors(): Promise<VectorStep[][]> {
  const sequenceArbitrary = fc
    .tuple(
      setScheduleArbitrary,
      fc.array(actionArbitrary, { minLength: 30, maxLength: 50 }),
    )
    .map(([first, rest]) => [first, ...rest]);
  const sequences = fc.sample(sequenceArbitrary, {
    numRuns: VECTOR_COUNT,
    seed: SEED,
  });
  return Promise.all(sequences.map(recordVector));
}
