import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { getBoardingStop } from "../../../src/core/planning/connections";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import {
  buildAppointment,
  buildHome,
  buildManualRoute,
  buildRouteStop,
  buildSchool,
  buildTransitRoute,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";
import { startPlanning, USUAL_TIMES } from "./startPlanning";

const ROUTE_ENDS = { originPlaceId: "home", destinationPlaceId: "school" };
const SECOND_HOME = buildHome({
  ...SAMPLE_PLACES.secondHome,
  kind: "home",
  id: "secondHome",
});
const LONG_HOLIDAYS = {
  startDate: "2027-01-13",
  endDate: "2027-02-26",
  name: { de: "Ferien", en: "Holidays" },
  schoolGroups: [],
};

function startWith(overrides, options = {}) {
  return startPlanning({
    appointments: [buildAppointment(overrides)],
    ...options,
  });
}

/** Answers connection requests whose path matches with `response`. */
function overrideAnswers(app, isAffected, response) {
  const { sendRequest } = app;
  app.sendRequest = (request) =>
    request.path.startsWith("/connections") && isAffected(request.path)
      ? Promise.resolve(response)
      : sendRequest(request);
}

const NO_CONNECTIONS = {
  status: 200,
  body: JSON.stringify({ feedVersion: "other", connections: [] }),
};
const OUT_OF_RANGE = {
  status: 422,
  body: JSON.stringify({
    code: "date_out_of_range",
    message: "arriveBy: outside the feed",
  }),
};

describe("ways to travel", () => {
  test("a bike ride needs no request and arrives with a relaxed buffer", async () => {
    const app = await startWith({
      routes: [{ ...ROUTE_ENDS, mode: "bike", durationMin: 20 }],
    });

    expect([app.getTimes(), app.countRequests()]).toEqual([
      "06:23 07:03 07:05 07:25",
      0,
    ]);
  });

  test("of the rides typed in by hand, each day takes the last that is on time", async () => {
    const rides = [
      { departAt: "07:50", arriveAt: "08:10" },
      { departAt: "07:05", arriveAt: "07:25" },
    ];
    const route = buildManualRoute({ rides });

    const app = await startWith({
      routes: [route],
      weekdayOverrides: [
        { weekday: 3, arriveAt: "08:15", originPlaceId: null },
      ],
    });

    expect([app.getTimes(), app.getTimes("2027-01-13")]).toEqual([
      "06:20 07:00 07:05 07:26",
      "07:05 07:45 07:50 08:11",
    ]);
  });

  test("a ride across midnight wakes on the day before", async () => {
    const route = buildManualRoute({
      rides: [{ departAt: "23:50", arriveAt: "00:10" }],
    });
    const app = await startWith({ routes: [route], arriveAt: "00:20" });

    await app.setTime("23:05", "2027-01-11");

    expect(app.device.alarms.getRingingAlarms()).toMatchObject([
      { kind: "wake", occurrenceId: `lessons:${SCHOOL_DATE}` },
    ]);
  });

  test("a late ride that wakes after the arrival time survives a replan", async () => {
    const route = buildManualRoute({
      rides: [{ departAt: "09:00", arriveAt: "09:20" }],
    });
    const app = await startWith({ routes: [route] });
    await app.setTime("07:45");

    await app.restart();

    expect(app.getTimes()).toBe("08:15 08:55 09:00 09:21");
  });

  test("a second home gets its own stops", async () => {
    const weekdayOverrides = [
      { weekday: 3, arriveAt: null, originPlaceId: "secondHome" },
    ];

    const app = await startWith(
      { weekdayOverrides },
      { places: [buildHome(), buildSchool(), SECOND_HOME] },
    );

    const stopNames = [SCHOOL_DATE, "2027-01-13"].map(
      (date) =>
        getBoardingStop(app.getOccurrence(date).plan.connection).stopName,
    );
    expect(stopNames).toEqual(["Lindenplatz", "Rosenweg"]);
  });

  test("another stop pair serves a date on which the chosen one has no connection", async () => {
    const originStops = [
      buildRouteStop(SAMPLE_STOPS.eichenrode, 3),
      buildRouteStop(SAMPLE_STOPS.lindenplatz, 6),
    ];

    const app = await startWith({
      weekdays: [5, 6],
      routes: [buildTransitRoute({ originStops })],
    });

    expect([app.getTimes("2027-01-15"), app.getTimes("2027-01-16")]).toEqual([
      "06:03 06:43 06:48 07:14",
      USUAL_TIMES,
    ]);
  });

  test("local transport only is passed to the server", async () => {
    const app = await startWith({ localOnly: true });

    const paths = app.device.network.requests
      .map(({ path }) => path)
      .filter((path) => path.startsWith("/connections"));
    expect(paths).toEqual(
      Array(10).fill(expect.stringContaining("localOnly=true")),
    );
  });

  test("a preferred departure holds on every date with that arrival time", async () => {
    const app = await startWith({
      weekdayOverrides: [
        { weekday: 3, arriveAt: "08:30", originPlaceId: null },
      ],
    });

    await app.dispatch({
      type: "departurePreferred",
      appointmentId: "lessons",
      date: SCHOOL_DATE,
      departAt: "06:41",
    });

    expect([app.getTimes("2027-01-14"), app.getTimes("2027-01-13")]).toEqual([
      "05:53 06:33 06:41 07:03",
      "07:13 07:53 08:01 08:23",
    ]);
  });
});

describe("a new appointment", () => {
  test.each([
    ["06:52", SCHOOL_DATE],
    ["06:54", "2027-01-13"],
  ])("saved at %s starts on %s", async (time, expectedDate) => {
    const app = await startPlanning({
      nowMs: toBerlinInstant(SCHOOL_DATE, time),
    });

    expect(app.getState().occurrences[0].date).toBe(expectedDate);
  });

  test("saved offline is planned when the network returns", async () => {
    const app = await startPlanning({ appointments: [] });
    await app.setOnline(false);
    await app.saveAppointment({ routes: [] });
    expect(app.getOccurrence().plan).toBeNull();

    await app.setOnline(true);

    expect(app.getTimes()).toBe(USUAL_TIMES);
  });
});

describe("missing data", () => {
  test("a date without connections keeps its times, unconfirmed", async () => {
    const app = await startPlanning();
    overrideAnswers(app, () => true, NO_CONNECTIONS);

    await app.restart();

    expect([app.getTimes(), app.getOccurrence().plan.isConfirmed]).toEqual([
      USUAL_TIMES,
      false,
    ]);
  });

  test("offline, a new date takes its weekday's wall-clock times across a daylight saving change", async () => {
    const weekdayOverrides = [
      { weekday: 3, arriveAt: "08:30", originPlaceId: null },
    ];
    const app = await startWith(
      { weekdayOverrides },
      { nowMs: toBerlinInstant("2027-03-10", "20:00") },
    );
    await app.setOnline(false);

    await app.setTime("20:00", "2027-03-19");

    expect([app.getTimes("2027-03-30"), app.getTimes("2027-03-31")]).toEqual([
      USUAL_TIMES,
      "07:13 07:53 08:01 08:23",
    ]);
    expect(app.getOccurrence("2027-03-31").plan.isConfirmed).toBe(false);
  });

  test.each([
    [
      "within the cached connections is confirmed",
      "08:15",
      "06:53 07:33 07:41 08:03",
      true,
    ],
    [
      "before them moves the alarms ahead",
      "05:30",
      "04:13 04:53 05:01 05:23",
      false,
    ],
    ["after them leaves the alarms early", "16:00", USUAL_TIMES, false],
  ])(
    "offline, an arrival time %s",
    async (_, arriveAt, expectedTimes, isConfirmed) => {
      const app = await startPlanning();
      await app.setOnline(false);

      await app.changeDate({ arriveAt });

      expect([app.getTimes(), app.getOccurrence().plan.isConfirmed]).toEqual([
        expectedTimes,
        isConfirmed,
      ]);
    },
  );

  test.each([
    "{",
    '{"version":0}',
    '{"version":1,"templates":[],"searches":[{"connections":[[0,0,[]]]}]}',
  ])("the unusable cache %s removes no alarm", async (json) => {
    const app = await startPlanning();
    await app.setOnline(false);
    app.device.storage.entries.set("connections/lessons", json);

    await app.restart();

    expect([app.getTimes(), app.runtime.reconcileLoop.getFailures()]).toEqual([
      USUAL_TIMES,
      {},
    ]);
  });

  test("after six weeks of holidays with the app unopened, the first school day rings", async () => {
    const app = await startPlanning({
      nowMs: toBerlinInstant(SCHOOL_DATE, "20:00"),
      appointments: [],
    });
    app.server.setSchoolHolidays([LONG_HOLIDAYS]);
    // The feed is valid for 30 days, as the national one is.
    overrideAnswers(
      app,
      (path) => path.split("arriveBy=")[1] > "2027-02-11",
      OUT_OF_RANGE,
    );
    await app.saveAppointment({ routes: [], skipSchoolHolidays: true });
    app.runtime.stop();

    const alarmStartsMs = app.device.alarms
      .getSchedule()
      .alarms.map(({ startAtMs }) => startAtMs);
    app.device.clock.setNowMs(toBerlinInstant("2027-03-01", "06:13"));

    expect(Math.min(...alarmStartsMs)).toBe(
      toBerlinInstant("2027-03-01", "06:13"),
    );
    expect(app.device.alarms.getRingingAlarms()).toMatchObject([
      { kind: "wake" },
    ]);
  });
});

describe("places", () => {
  test("moving a place chooses its stops again", async () => {
    const app = await startPlanning();

    await app.dispatch({
      type: "placeSaved",
      place: { ...SECOND_HOME, id: "home" },
    });

    expect(getBoardingStop(app.getOccurrence().plan.connection).stopName).toBe(
      "Rosenweg",
    );
  });

  test("moving a place estimates a bike ride again", async () => {
    const app = await startWith({
      routes: [{ ...ROUTE_ENDS, mode: "bike", durationMin: 20 }],
    });

    await app.dispatch({
      type: "placeSaved",
      place: { ...SECOND_HOME, id: "home" },
    });

    expect(app.getState().appointments[0].routes).toMatchObject([
      { mode: "bike", durationMin: 14 },
    ]);
  });

  test("moving a place keeps the user's choice to walk", async () => {
    const app = await startWith({
      routes: [
        { ...ROUTE_ENDS, mode: "walk", durationMin: 70, isProposed: false },
      ],
    });

    await app.dispatch({
      type: "placeSaved",
      place: { ...SECOND_HOME, id: "home" },
    });

    expect(app.getState().appointments[0].routes).toMatchObject([
      { mode: "walk", durationMin: 49 },
    ]);
  });

  test("correcting a pin by 20 m keeps the route", async () => {
    const app = await startPlanning();

    await app.dispatch({
      type: "placeSaved",
      place: buildHome({ lat: SAMPLE_PLACES.home.lat + 0.00018 }),
    });

    expect(app.getState().appointments[0].routes).toEqual([
      buildTransitRoute(),
    ]);
  });

  test("no request holds a position of a place with more than two decimals", async () => {
    const app = await startWith({ routes: [] });

    const degrees = app.device.network.requests.flatMap(
      ({ path }) => path.match(/(?<=[?&](lat|lon)=)[^&]+/g) ?? [],
    );
    expect(degrees).toEqual(
      Array(6).fill(expect.stringMatching(/^\d+(\.\d\d?)?$/)),
    );
  });

  test("renaming a place keeps the route", async () => {
    const app = await startPlanning();

    await app.dispatch({
      type: "placeSaved",
      place: buildSchool({ name: "Gymnasium" }),
    });

    expect(app.getState().appointments[0].routes).toEqual([
      buildTransitRoute(),
    ]);
    expect(app.getOccurrence().destination.name).toBe("Gymnasium");
  });

  test("deleting the destination deletes the appointment and its alarms", async () => {
    const app = await startPlanning();

    await app.dispatch({ type: "placeDeleted", placeId: "school" });

    expect([
      app.getState().appointments,
      app.device.alarms.getSchedule().alarms,
    ]).toEqual([[], []]);
  });

  test("deleting a second home moves its days to the main origin", async () => {
    const app = await startWith(
      {
        alternatingOrigin: {
          placeId: "secondHome",
          referenceDate: SCHOOL_DATE,
        },
        weekdayOverrides: [
          { weekday: 2, arriveAt: null, originPlaceId: "secondHome" },
        ],
      },
      { places: [buildHome(), buildSchool(), SECOND_HOME] },
    );

    await app.dispatch({ type: "placeDeleted", placeId: "secondHome" });

    expect([app.getTimes(), app.getTimes("2027-01-13")]).toEqual([
      USUAL_TIMES,
      USUAL_TIMES,
    ]);
  });
});
