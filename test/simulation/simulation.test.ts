import { runSimulation } from "./runSimulation";

const MORNING_COUNT = 90;

// Jest gives each file a copy of the environment, so zone changes take effect only in main.ts.
test("random school weeks with faults violate no invariant", async () => {
  const counts = await runSimulation({ morningCount: MORNING_COUNT });

  expect(counts.mornings).toBe(MORNING_COUNT);
  expect(Object.keys(counts).filter((name) => counts[name] === 0)).toEqual([]);
});

describe("a fault injected on purpose is caught", () => {
  function changeAlarms(changeAlarm) {
    return (dependencies) => ({
      ...dependencies,
      alarms: {
        setSchedule: (schedule) =>
          dependencies.alarms.setSchedule({
            ...schedule,
            alarms: schedule.alarms.map(changeAlarm),
          }),
      },
    });
  }

  function acknowledgeOnRead(dependencies) {
    const { deviceEvents } = dependencies;
    async function readEvents() {
      const events = await deviceEvents.readEvents();
      if (events.length > 0) {
        await deviceEvents.acknowledgeEvents(events.map(({ id }) => id));
      }
      return events;
    }
    return { ...dependencies, deviceEvents: { ...deviceEvents, readEvents } };
  }

  test.each([
    [
      "events are acknowledged before they are stored",
      acknowledgeOnRead,
      /is lost/,
    ],
    [
      "alarms start a minute late",
      changeAlarms((alarm) => ({
        ...alarm,
        startAtMs: alarm.startAtMs + 60_000,
      })),
      /due alarm is silent/,
    ],
    [
      "native code gets a higher snooze limit",
      changeAlarms((alarm) => ({ ...alarm, snoozeLimit: 4 })),
      /fourth snooze|schedule differs/,
    ],
  ])("%s", async (_, injectFault, expectedMessage) => {
    await expect(
      runSimulation({ morningCount: MORNING_COUNT, injectFault }),
    ).rejects.toThrow(expectedMessage);
  });
});
