import { runSimulation } from "./runSimulation";

/** Three households, which between them have a daylight saving day, bike days and a second appointment. */
const QUICK_RUN = { morningCount: 45, firstSeed: 12 };

/** With it, each fault first violates the invariant that is meant to catch it. */
const FAULT_RUN = { morningCount: 45, firstSeed: 307 };

jest.setTimeout(300_000);

// Jest gives each file a copy of the environment, so zone changes take effect only in main.ts.
test("random school weeks with faults violate no invariant", async () => {
  const counts = await runSimulation(QUICK_RUN);

  const exercisedNames = Object.keys(counts).filter((name) => counts[name] > 0);
  expect(counts.mornings).toBeGreaterThanOrEqual(QUICK_RUN.morningCount);
  expect(exercisedNames).toEqual(
    expect.arrayContaining([
      "arrived",
      "missed",
      "cancelled",
      "daylightSavingDays",
      "bikeDays",
      "secondAppointments",
      "reportedDelays",
      "kills",
      "failedWrites",
      "duplicateEvents",
    ]),
  );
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
    await expect(runSimulation({ ...FAULT_RUN, injectFault })).rejects.toThrow(
      expectedMessage,
    );
  });
});
