import {
  actOutMorning,
  applyScenario,
} from "../../../dev/examples/actOutMorning";
import { snoozeAlarm } from "../../../src/core/occurrence/alarms/alarmService";
import { createRuntime } from "../../../src/core/state/createRuntime";
import { getBerlinTime } from "../../../src/core/time/berlinTime";
import { HOUR_MS, SECOND_MS } from "../../../src/core/time/units";
import {
  toInstant,
  westOfHome,
  WITH_PLUS,
} from "../../fixtures/morningFixtures";
import {
  buildAppointment,
  buildHome,
  buildSchool,
} from "../../fixtures/planningFixtures";
import { startPlanning } from "../planning/startPlanning";

const OCCURRENCE_ID = "lessons:2027-01-12";

const listRinging = ({ device }) =>
  device.alarms
    .getRingingAlarms()
    .map(({ kind, occurrenceId }) => `${kind} ${occurrenceId}`);

/** Moves the clock while no JavaScript runs. */
function setTimeWhileClosed(app, time: string, date?: string) {
  app.runtime.stop();
  app.device.clock.setNowMs(toInstant(time, date));
}

async function playMorning(app, scenario) {
  const script = applyScenario(app.getOccurrence(), scenario);
  await app.setTime("06:13");
  while (!(await actOutMorning(app.runtime, app.device, script))) {
    app.device.clock.setNowMs(app.device.clock.getNowMs() + 30 * SECOND_MS);
    await app.settle();
  }
}

describe("a whole morning", () => {
  test("on time reminds the user to alight, and measures the walk", async () => {
    const app = await startPlanning();

    await playMorning(app, "onTime");

    expect(app.getOccurrence()).toMatchObject({
      status: "arrived",
      stepResults: { length: 3 },
      trip: { missedConnectionCount: 0 },
    });
    expect(app.getOccurrence().trip.measuredWalkToStopMs).toBeCloseTo(
      360_000,
      -4,
    );
    expect(
      app.device.notifications.delivered.filter(
        ({ channel }) => channel === "reminder",
      ),
    ).toMatchObject([{ body: "Schulzentrum um 07:19" }]);
    expect(app.device.location.isTracking()).toBe(false);
  });

  test("with a missed bus continues on the next one from the cache when offline", async () => {
    const app = await startPlanning();
    await app.setOnline(false);

    await playMorning(app, "missBus");

    const { trip, arrivedAtMs } = app.getOccurrence();
    expect(trip.missedConnectionCount).toBe(1);
    expect(
      [trip.replacementConnection.departureAtMs, arrivedAtMs].map(
        getBerlinTime,
      ),
    ).toEqual(["07:21", "07:40"]);
  });

  test("sends no exact position in any request", async () => {
    const app = await startPlanning({
      appointments: [buildAppointment({ routes: [] })],
    });
    await playMorning(app, "missBus");

    const requestTexts = app.device.network.requests.map(
      ({ path, headers, body }) =>
        decodeURIComponent(JSON.stringify([path, headers, body])),
    );
    // A stop's ID is its public coordinate.
    const textsWithoutStopIds = requestTexts.map((text) =>
      text.replace(/(from|to)=\d+\.\d{5},\d+\.\d{5}/g, ""),
    );
    const stopIds = requestTexts.flatMap(
      (text) => text.match(/\d+\.\d{5},\d+\.\d{5}/g) ?? [],
    );
    const publicStops = await Promise.all(
      [buildHome(), buildSchool()].map(app.device.publicApi.findNearbyStops),
    );

    expect(requestTexts.filter((text) => text.includes("lat="))).not.toEqual(
      [],
    );
    expect(
      textsWithoutStopIds.filter((text) => /(?<![\d:])\d+\.\d{3}/.test(text)),
    ).toEqual([]);
    expect(publicStops.flat().map(({ id }) => id)).toEqual(
      expect.arrayContaining([...new Set(stopIds)]),
    );
    expect(
      app.device.network.requests.filter(({ server }) => server === "account"),
    ).toEqual([]);
  });
});

describe("the event log", () => {
  test("keeps an entry until its effect is stored", async () => {
    const app = await startPlanning();
    await app.setTime("06:53");
    app.device.storage.rejectsWrites = true;

    app.device.location.setPosition(westOfHome(200), "walking");
    await app.settle();
    expect(await app.device.deviceEvents.readEvents()).not.toEqual([]);

    app.device.storage.rejectsWrites = false;
    await app.settle();
    expect([
      app.getOccurrence().status,
      await app.device.deviceEvents.readEvents(),
    ]).toEqual(["underway", []]);
  });

  test("does not keep the schedule from being set when it is unreadable", async () => {
    const app = await startPlanning();
    app.device.deviceEvents.readEvents = () =>
      Promise.reject(new Error("Unreadable log"));

    await app.changeDate({ arriveAt: "08:30" });

    expect(app.device.alarms.getSchedule().alarms[0].startAtMs).toBe(
      toInstant("07:13"),
    );
    expect(Object.keys(app.runtime.reconcileLoop.getFailures())).toEqual([
      "alarms",
    ]);
  });

  test("is read before a snooze, so three from the notification allow no fourth in the app", async () => {
    const app = await startPlanning();
    for (const time of ["06:53", "06:54", "06:55"]) {
      setTimeWhileClosed(app, time);
      app.device.alarms.snoozeFromNotification(`${OCCURRENCE_ID}/leave/0`);
    }
    setTimeWhileClosed(app, "06:56");

    app.runtime = await createRuntime(app.device);
    await snoozeAlarm(app.runtime, OCCURRENCE_ID);
    await app.settle();

    expect(listRinging(app)).toEqual([`leave ${OCCURRENCE_ID}`]);
  });
});

describe("after a restart", () => {
  test("inside the 60 minutes the alarm rings on with its snooze count", async () => {
    const app = await startPlanning();
    await app.setTime("06:53");
    await snoozeAlarm(app.runtime, OCCURRENCE_ID);
    setTimeWhileClosed(app, "07:30");

    await app.restart();

    expect(app.device.alarms.getRingingAlarms()).toMatchObject([
      { kind: "leave", snoozeCount: 1 },
    ]);
  });

  test("after them the occurrence is missed in silence", async () => {
    const app = await startPlanning();
    setTimeWhileClosed(app, "07:54");

    await app.restart();

    expect([app.getOccurrence().status, listRinging(app)]).toEqual([
      "missed",
      [],
    ]);
  });

  test("a schedule that the system lost is set again", async () => {
    const app = await startPlanning();
    const schedule = app.device.alarms.getSchedule();
    await app.device.alarms.setSchedule({ ...schedule, alarms: [] });

    await app.restart();

    expect(app.device.alarms.getSchedule()).toEqual(schedule);
  });
});

describe("without the app", () => {
  test("the next day rings although nobody answered today's alarm", async () => {
    const app = await startPlanning();

    setTimeWhileClosed(app, "06:13", "2027-01-13");

    expect(listRinging(app)).toEqual(["wake lessons:2027-01-13"]);
  });

  test("the first school day rings after six weeks of holidays", async () => {
    const app = await startPlanning({ appointments: [] });
    app.server.setSchoolHolidays([
      {
        startDate: "2027-01-12",
        endDate: "2027-02-22",
        name: { de: "Ferien", en: "Holidays" },
        schoolGroups: [],
      },
    ]);
    await app.saveAppointment({ skipSchoolHolidays: true });

    setTimeWhileClosed(app, "06:13", "2027-02-22");
    expect(listRinging(app)).toEqual([]);
    setTimeWhileClosed(app, "06:13", "2027-02-23");

    expect(listRinging(app)).toEqual(["wake lessons:2027-02-23"]);
  });
});

test.each([
  ["2027-03-28", "07:30", "2027-03-28T05:30:00Z"],
  ["2027-03-28", "02:30", "2027-03-28T00:30:00Z"],
  ["2027-10-31", "07:30", "2027-10-31T06:30:00Z"],
  ["2027-10-31", "02:30", "2027-10-31T00:30:00Z"],
])(
  "on the daylight saving day %s an appointment at %s rings once, counted back from %s",
  async (date, arriveAt, expectedArrival) => {
    const route = {
      mode: "walk",
      originPlaceId: "home",
      destinationPlaceId: "school",
      durationMin: 53,
    };
    const appointment = buildAppointment({
      arriveAt,
      weekdays: [],
      oneOffDate: date,
      routes: [route],
    });

    const { device } = await startPlanning({
      nowMs: Date.parse(date) - 12 * HOUR_MS,
      appointments: [appointment],
    });

    expect(device.alarms.getSchedule().alarms).toMatchObject([
      { kind: "wake" },
      { kind: "leave", startAtMs: Date.parse(expectedArrival) - HOUR_MS },
    ]);
  },
);

test("school holidays that were loaded while the clock was ahead still silence their dates", async () => {
  const app = await startPlanning({ appointments: [] });
  app.server.setSchoolHolidays([
    {
      startDate: "2027-01-12",
      endDate: "2027-01-12",
      name: { de: "Ferien", en: "Holidays" },
      schoolGroups: [],
    },
  ]);
  await app.setTime("20:00", "2027-01-14");
  await app.saveAppointment({ skipSchoolHolidays: true });

  await app.setTime("20:00", "2027-01-11");

  expect(app.getOccurrence().status).toBe("skippedHoliday");
});

test("alarms do not depend on the notification permission", async () => {
  const app = await startPlanning();
  app.device.permissions.statuses.notifications = "blocked";
  await app.restart();

  await app.setTime("06:13");

  expect(listRinging(app)).toEqual([`wake ${OCCURRENCE_ID}`]);
});

test("stand-in notifications leave room for the next ten days within the limit of 50", async () => {
  const app = await startPlanning();
  app.device.permissions.statuses.alarms = "blocked";

  await app.restart();

  const alarmIds = app.device.notifications
    .getScheduled()
    .flatMap(({ id, channel }) => (channel === "alarm" ? [id] : []));
  expect(alarmIds.filter((id) => id.endsWith("/leave/0/0"))).toHaveLength(10);
});

describe("two appointments on one day", () => {
  async function startWithSecondAppointment(arriveAt: string) {
    const app = await startPlanning();
    await app.dispatch({ type: "stateReplaced", changes: WITH_PLUS });
    await app.saveAppointment({ id: "choir", arriveAt });
    return app;
  }

  test("ring each at its own time", async () => {
    const app = await startWithSecondAppointment("16:30");
    await playMorning(app, "onTime");
    app.device.location.setPosition(buildHome());

    await app.setTime("15:53");

    expect(listRinging(app)).toEqual(["leave choir:2027-01-12"]);
  });

  test("that overlap have their own snoozes, and both end with the departure", async () => {
    const app = await startWithSecondAppointment("07:50");
    await app.setTime("07:13");

    await snoozeAlarm(app.runtime, OCCURRENCE_ID);
    await app.settle();
    expect(listRinging(app)).toEqual(["leave choir:2027-01-12"]);

    app.device.location.setPosition(westOfHome(200), "walking");
    await app.setTime("07:15");
    expect(listRinging(app)).toEqual([]);
  });
});
