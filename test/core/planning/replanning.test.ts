import { getReplanInstants } from "../../../src/core/planning/replanSchedule";
import {
  getBerlinTime,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";
import { SCHOOL_DATE } from "../../fixtures/planningFixtures";
import { EARLIER_TIMES, startPlanning, USUAL_TIMES } from "./startPlanning";

async function startWithChangedTimetable() {
  const app = await startPlanning();
  await app.server.setTimetableVariant("earlierBus");
  return app;
}

/** Holds back every request until the returned function is called. */
function holdRequests(app) {
  const { sendRequest } = app;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  app.sendRequest = (request) => released.then(() => sendRequest(request));
  return release;
}

const waitForPendingWork = () => new Promise(setImmediate);

describe("when it replans", () => {
  test("at launch", async () => {
    const app = await startWithChangedTimetable();

    await app.restart();

    expect([app.getTimes(), app.getTimes("2027-01-25")]).toEqual([
      EARLIER_TIMES,
      EARLIER_TIMES,
    ]);
  });

  test("at night, and not before", async () => {
    const app = await startWithChangedTimetable();

    await app.setTime("02:59");
    expect(app.getTimes()).toBe(USUAL_TIMES);
    await app.setTime("04:00");
    expect(app.getTimes()).toBe(EARLIER_TIMES);
  });

  test("90 minutes before leaving", async () => {
    const app = await startPlanning();
    await app.setTime("04:00");
    await app.server.setTimetableVariant("earlierBus");

    await app.setTime("05:22");
    expect(app.getTimes()).toBe(USUAL_TIMES);
    await app.setTime("05:23");
    expect(app.getTimes()).toBe(EARLIER_TIMES);
  });

  test("on request", async () => {
    const app = await startWithChangedTimetable();

    await app.dispatch({
      type: "timetableRefreshRequested",
      appointmentId: "lessons",
    });

    expect(app.getTimes()).toBe(EARLIER_TIMES);
  });

  test("five minutes after the server was unreachable", async () => {
    const app = await startWithChangedTimetable();
    app.device.network.unreachableServers.add("public");
    await app.restart();
    app.device.network.unreachableServers.clear();

    await app.setTime("20:04", "2027-01-11");
    expect(app.getState().planning.timetableStatuses.lessons.problem).toBe(
      "unreachable",
    );
    await app.setTime("20:05", "2027-01-11");
    expect(
      app.getState().planning.timetableStatuses.lessons.problem,
    ).toBeNull();
    expect(app.getTimes()).toBe(EARLIER_TIMES);
  });

  test("the background task is due at night and 90 minutes before leaving", async () => {
    const app = await startPlanning();

    const instants = getReplanInstants(
      app.getState(),
      app.device.clock.getNowMs(),
    );

    expect(instants.slice(0, 3).map(getBerlinTime)).toEqual([
      expect.stringMatching(/^03:/),
      "05:23",
      expect.stringMatching(/^03:/),
    ]);
  });
});

describe("requests", () => {
  test("a return to the foreground sends none within 30 minutes, and then one", async () => {
    const app = await startPlanning();
    const initialCount = app.countRequests();

    await app.setTime("20:29", "2027-01-11");
    await app.runtime.synchronize("refresh");
    expect(app.countRequests()).toBe(initialCount);
    await app.setTime("20:30", "2027-01-11");
    await app.runtime.synchronize("refresh");
    expect(app.countRequests()).toBe(initialCount + 1);
  });

  test("a changed routine needs none", async () => {
    const app = await startPlanning();
    const initialCount = app.countRequests();

    await app.saveAppointment({ wakeOffsetMin: 60 });

    expect([app.getTimes(), app.countRequests()]).toEqual([
      "05:53 06:53 07:01 07:23",
      initialCount,
    ]);
  });

  test("an unchanged timetable leaves the occurrences untouched", async () => {
    const app = await startPlanning();
    await app.restart();
    const { occurrences } = app.getState();

    await app.dispatch({
      type: "timetableRefreshRequested",
      appointmentId: "lessons",
    });

    expect(app.getState().occurrences).toBe(occurrences);
  });
});

describe("during a slow request", () => {
  async function startSlowRefresh() {
    const app = await startWithChangedTimetable();
    const release = holdRequests(app);
    await app.runtime.dispatcher.dispatch({
      type: "timetableRefreshRequested",
      appointmentId: "lessons",
    });
    await waitForPendingWork();
    return { app, release };
  }

  test("an edit applies at once, and survives the answer", async () => {
    const { app, release } = await startSlowRefresh();

    await app.runtime.dispatcher.dispatch({
      type: "dateChanged",
      appointmentId: "lessons",
      date: SCHOOL_DATE,
      changes: { ringMode: "skip" },
    });
    await waitForPendingWork();
    expect(app.getOccurrence().status).toBe("skippedHoliday");
    release();
    await app.settle();

    expect([app.getOccurrence().status, app.getTimes("2027-01-13")]).toEqual([
      "skippedHoliday",
      EARLIER_TIMES,
    ]);
  });

  test("a deleted appointment leaves nothing behind", async () => {
    const { app, release } = await startSlowRefresh();

    await app.runtime.dispatcher.dispatch({
      type: "appointmentDeleted",
      appointmentId: "lessons",
    });
    release();
    await app.settle();

    expect(app.getState().occurrences).toEqual([]);
    expect(
      [...app.device.storage.entries].filter((entry) =>
        entry.join().includes("lessons"),
      ),
    ).toEqual([]);
  });
});

describe("notices", () => {
  const excludeBus = (app, departAt = "07:01") =>
    app.dispatch({
      type: "legExcluded",
      leg: {
        routeName: "62",
        departureAtMs: toBerlinInstant(SCHOOL_DATE, departAt),
        reason: "tripCancelled",
      },
    });

  test("a timetable change is notified once, for all its dates", async () => {
    const app = await startWithChangedTimetable();

    await app.restart();
    await app.restart();

    expect(app.device.notifications.delivered).toMatchObject([
      {
        title: "Schule: 10 Min. früher los",
        body: "Der Fahrplan hat sich geändert. Morgen: Wecken 06:03 statt 06:13, los 06:43 statt 06:53. Auch an 9 weiteren Tagen.",
      },
    ]);
  });

  test("a timetable change moves the alarms later too", async () => {
    const app = await startWithChangedTimetable();
    await app.restart();

    await app.server.setTimetableVariant("regular");
    await app.restart();

    expect([
      app.getTimes(),
      app.device.notifications.delivered.at(-1).title,
    ]).toEqual([USUAL_TIMES, "Schule: 10 Min. später los"]);
  });

  test("those of a timetable change end after the first trip at the new times", async () => {
    const app = await startWithChangedTimetable();
    await app.restart();
    await app.setTime("05:30");
    expect(app.getState().planning.notices).not.toEqual([]);

    await app.setTime("04:00", "2027-01-13");

    expect(app.getState().planning.notices).toEqual([]);
  });

  test("the user's own edit causes none", async () => {
    const app = await startPlanning();

    await app.saveAppointment({ arriveAt: "14:30" });

    expect([app.getTimes(), app.getState().planning.notices]).toEqual([
      "13:13 13:53 14:01 14:23",
      [],
    ]);
  });

  test("a cancelled leg moves that date to the connection before, also offline", async () => {
    const app = await startPlanning();
    await app.setOnline(false);

    await excludeBus(app);

    expect([app.getTimes(), app.getTimes("2027-01-13")]).toEqual([
      "05:53 06:33 06:41 07:03",
      USUAL_TIMES,
    ]);
    expect(app.getState().planning.notices).toMatchObject([
      { date: SCHOOL_DATE, reason: "tripCancelled" },
    ]);
  });

  test("a cancelled leg moves to a late connection once the one before is out of reach", async () => {
    const app = await startPlanning();
    await app.setTime("06:40");

    await excludeBus(app);

    expect(
      getBerlinTime(app.getOccurrence().plan.connection.departureAtMs),
    ).toBe("07:21");
  });

  test("a wake time that moves into the past rings now", async () => {
    const app = await startPlanning();
    await app.setTime("06:00");

    await excludeBus(app);
    await app.setTime("06:00");

    expect(app.device.alarms.getRingingAlarms()).toMatchObject([
      { kind: "wake" },
    ]);
  });

  test("a stop that the server has replaced is named as the reason", async () => {
    const app = await startPlanning();
    const { sendRequest } = app;
    app.sendRequest = async (request) => {
      const response = await sendRequest(request);
      return {
        ...response,
        body: response.body.replaceAll("Lindenplatz", "Ersatzhaltestelle"),
      };
    };

    await app.restart();

    expect(app.device.notifications.delivered).toMatchObject([
      {
        title: "Schule: neue Verbindung",
        body: "Morgen: Deine Fahrt nutzt eine andere Haltestelle.",
      },
    ]);
  });
});
