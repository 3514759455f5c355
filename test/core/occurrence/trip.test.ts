import { SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import {
  getEstimatedArrivalMs,
  getTripPhase,
} from "../../../src/core/occurrence/trip/tripSelectors";
import { buildDirectConnection } from "../../../src/core/planning/localConnections";
import { buildPlan } from "../../../src/core/planning/planFormulas";
import { getBerlinTime } from "../../../src/core/time/berlinTime";
import { MINUTE_MS } from "../../../src/core/time/units";
import {
  buildRealtimeEvent,
  buildTransferPlan,
  createMorning,
  moveWest,
  toInstant,
  WITH_PLUS,
} from "../../fixtures/morningFixtures";
import {
  buildConnection,
  buildHome,
  buildLeg,
  buildPlannedOccurrence,
  buildSchool,
} from "../../fixtures/planningFixtures";

const { lindenplatz, rathaus, schulzentrum } = SAMPLE_STOPS;
const BUS_ID = buildLeg(toInstant("07:01")).tripId;

const startTransferTrip = () =>
  createMorning({ plan: buildTransferPlan() }, WITH_PLUS).depart();
const getArrivalTime = ({ occurrence }) =>
  getBerlinTime(getEstimatedArrivalMs(occurrence));
const listReminders = (morning) =>
  morning
    .getNotifications()
    .map(({ atMs, title, body }) => `${getBerlinTime(atMs)} ${title}: ${body}`);
const offerBuses = (morning, ...times) =>
  morning.dispatch({
    type: "onwardConnectionsLoaded",
    connections: times.map((time) =>
      buildConnection(buildLeg(toInstant(time))),
    ),
  });
const interpolate = (from, to, ratio) => ({
  lat: from.lat + (to.lat - from.lat) * ratio,
  lon: from.lon + (to.lon - from.lon) * ratio,
});

test.each([
  ["06:56", "toStop", "07:01"],
  ["07:05", "riding", "07:10"],
  ["07:11", "toStop", "07:15"],
  ["07:15", "riding", "07:21"],
  ["07:21", "toDestination", "07:25"],
])("at %s the phase is %s until %s", (time, kind, untilTime) => {
  expect(
    getTripPhase(startTransferTrip().occurrence, toInstant(time)),
  ).toMatchObject({ kind, untilMs: toInstant(untilTime) });
});

test("a walk's arrival follows the actual departure", () => {
  const connection = buildDirectConnection(
    buildPlannedOccurrence(),
    "walk",
    30,
    toInstant("07:25"),
  );
  const plan = buildPlan(
    connection,
    { walkToStopMin: 0, walkFromStopMin: 0 },
    40,
  );

  expect(getArrivalTime(createMorning({ plan }).depart("07:02"))).toBe("07:32");
});

describe("alight reminders", () => {
  test("fire 2 minutes before each transfer and before the last stop", () => {
    expect(listReminders(startTransferTrip())).toEqual([
      "07:08 Gleich umsteigen: Rathaus: weiter mit Tram 3 um 07:15",
      "07:19 Gleich aussteigen: Schulzentrum um 07:21",
    ]);
  });

  test("are ordinary reminders, never alarms", () => {
    expect(createMorning().depart().getNotifications()).toMatchObject([
      { channel: "reminder" },
    ]);
  });

  test("follow a delay", () => {
    const morning = createMorning({}, WITH_PLUS)
      .depart()
      .dispatch(buildRealtimeEvent([BUS_ID, 3]));

    expect(listReminders(morning)).toEqual([
      "07:20 Gleich aussteigen: Schulzentrum um 07:22",
    ]);
  });

  test("do not fire for someone who stayed at home", () => {
    expect(listReminders(createMorning().setTime("07:10"))).toEqual([]);
  });
});

describe("a reported missed connection", () => {
  const missBus = () =>
    createMorning()
      .depart()
      .setTime("07:02")
      .dispatch({ type: "missedConnectionReported" });

  test("is replaced by the next one, with its arrival and its reminder", () => {
    const morning = offerBuses(missBus(), "07:01", "07:21", "07:41");

    expect(morning.getBuffer()).toMatchObject({
      level: "hurry",
      bufferMin: -13,
    });
    expect(listReminders(morning)).toEqual([
      "07:37 Gleich aussteigen: Schulzentrum um 07:39",
    ]);
  });

  test("skips a connection that leaves before the user can reach the stop", () => {
    expect(
      getArrivalTime(
        offerBuses(createMorning().depart("07:18"), "07:21", "07:41"),
      ),
    ).toBe("08:03");
  });

  test("at a transfer keeps the legs already travelled", () => {
    const nextTram = buildLeg(toInstant("07:25"), [
      [rathaus, 0],
      [schulzentrum, 6],
    ]);
    const morning = startTransferTrip()
      .setTime("07:16")
      .dispatch({ type: "missedConnectionReported" });

    morning.dispatch({
      type: "onwardConnectionsLoaded",
      connections: [buildConnection(nextTram)],
    });

    expect(
      morning.occurrence.trip.replacementConnection.legs.map(
        ({ tripId }) => tripId,
      ),
    ).toEqual(["bus", nextTram.tripId]);
  });

  test("can be taken back", () => {
    expect(
      getArrivalTime(
        offerBuses(missBus(), "07:21").dispatch({
          type: "missedConnectionRetracted",
        }),
      ),
    ).toBe("07:23");
  });

  test.each([
    [[], "noConnection"],
    [null, "noData"],
  ])(
    "with the connections %j has the status %s, no buffer and no reminder",
    (connections, expectedStatus) => {
      const morning = missBus().dispatch({
        type: "onwardConnectionsLoaded",
        connections,
      });

      expect(morning.occurrence.trip.missedConnection.searchStatus).toBe(
        expectedStatus,
      );
      expect([morning.getBuffer().bufferMin, listReminders(morning)]).toEqual([
        null,
        [],
      ]);
    },
  );

  test("still ends with a detected arrival when someone drives the user", () => {
    const morning = offerBuses(missBus())
      .dispatch({ type: "carRideReported" })
      .setTime("07:25")
      .reportFix(buildSchool(), "vehicle");

    expect(morning.occurrence.arrivedAtMs).toBe(toInstant("07:25"));
  });
});

describe("a missed connection is detected", () => {
  const playFixes = (morning, fixes) =>
    fixes.reduce(
      (current, [time, position, activity]) =>
        current.setTime(time).reportFix(position, activity),
      morning,
    );
  const getMissed = ({ occurrence }) => occurrence.trip.missedConnection;

  test("when the user leaves on foot after the departure", () => {
    expect(getMissed(createMorning().depart("07:03"))).toMatchObject({
      cause: "detected",
      legIndex: 0,
    });
  });

  test.each([
    ["07:09:30", true],
    ["06:54", false],
  ])(
    "for a vehicle at 07:10 after a fix at the door at %s: %s",
    (time, isMissed) => {
      const morning = playFixes(createMorning(), [
        [time, buildHome(), "still"],
        ["07:10", moveWest(buildHome(), 300), "vehicle"],
      ]);

      expect([morning.occurrence.status, getMissed(morning) !== null]).toEqual([
        "underway",
        isMissed,
      ]);
    },
  );

  test("when the user is still walking to the stop after the departure", () => {
    const morning = playFixes(createMorning().depart("07:00"), [
      ["07:01", moveWest(lindenplatz, 140)],
      ["07:01:30", moveWest(lindenplatz, 100)],
    ]);

    expect(getMissed(morning)).toMatchObject({
      cause: "detected",
      legIndex: 0,
    });
  });

  test("when the bus reaches the transfer after the tram has left", () => {
    const morning = playFixes(startTransferTrip(), [
      ["07:00", lindenplatz],
      ["07:15:30", moveWest(rathaus, 400), "vehicle"],
      ["07:16", moveWest(rathaus, 150), "vehicle"],
    ]);

    expect(getMissed(morning)).toMatchObject({
      cause: "detected",
      legIndex: 1,
    });
  });

  test("only after 10 minutes for someone who was at the stop in time", () => {
    const morning = playFixes(createMorning().depart(), [
      ["06:59", lindenplatz],
      ["07:10", lindenplatz, "still"],
    ]);

    expect(getMissed(morning)).toBeNull();
    expect(
      getMissed(playFixes(morning, [["07:11", lindenplatz, "still"]])),
    ).not.toBeNull();
  });

  test("not again after the user has objected", () => {
    const morning = playFixes(createMorning().depart(), [
      ["06:59", lindenplatz],
      ["07:11", lindenplatz, "still"],
    ]);

    expect(
      getMissed(
        playFixes(morning.dispatch({ type: "missedConnectionRetracted" }), [
          ["07:12", lindenplatz, "still"],
        ]),
      ),
    ).toBeNull();
  });

  test("not while a known delay keeps the bus reachable", () => {
    const morning = createMorning({}, WITH_PLUS)
      .setTime("07:00")
      .dispatch(buildRealtimeEvent([BUS_ID, 10]));

    expect(getMissed(morning.depart("07:03"))).toBeNull();
  });

  test("not on the bus, even without a fix at the stop", () => {
    const morning = playFixes(createMorning().depart(), [
      ["07:02", moveWest(lindenplatz, 500), "vehicle"],
      ["07:03", moveWest(lindenplatz, 300), "vehicle"],
    ]);

    expect(getMissed(morning)).toBeNull();
  });
});

describe("realtime data", () => {
  test("never moves an alarm later", () => {
    const morning = createMorning({}, WITH_PLUS).setTime("06:00");
    const { alarms } = morning.getSchedule();

    expect(
      morning.dispatch(buildRealtimeEvent([BUS_ID, 15])).getSchedule().alarms,
    ).toEqual(alarms);
  });

  test("reduces the buffer but adds no time to reach the stop", () => {
    const morning = createMorning({}, WITH_PLUS)
      .setTime("06:53")
      .dispatch(buildRealtimeEvent([BUS_ID, 3]));

    expect(morning.getBuffer()).toMatchObject({
      level: "tight",
      bufferMin: 4,
      departureSlackMin: 2,
    });
  });

  test.each([
    ["a cancelled leg", [["tram", 0, { isCancelled: true }]], "cancelled"],
    ["a delay beyond the transfer time", [["bus", 6]], "brokenTransfer"],
    ["a delay within the transfer time", [["bus", 5]], undefined],
    [
      "the same delay on both legs",
      [
        ["bus", 8],
        ["tram", 8],
      ],
      undefined,
    ],
  ])("handles %s", (_, legs, expectedCause) => {
    const { occurrence } = startTransferTrip()
      .setTime("07:05")
      .dispatch(buildRealtimeEvent(...legs));

    expect(occurrence.trip.missedConnection?.cause).toBe(expectedCause);
  });

  test("is deleted when Plus ends", () => {
    const account = { ...WITH_PLUS.account, plusUntilMs: toInstant("07:00") };
    const morning = createMorning({}, { account })
      .depart()
      .dispatch(buildRealtimeEvent([BUS_ID, 3]));

    expect(getArrivalTime(morning)).toBe("07:26");
    expect(getArrivalTime(morning.setTime("07:00"))).toBe("07:23");
  });
});

describe("the arrival", () => {
  const arriveAt = (distanceMeters, overrides?) =>
    createMorning()
      .depart()
      .setTime("07:22")
      .reportFix(moveWest(buildSchool(), distanceMeters), "walking", overrides)
      .occurrence.status;

  test("is an accurate fix within 150 m of the destination", () => {
    expect([
      arriveAt(140),
      arriveAt(160),
      arriveAt(0, { accuracyMeters: 500 }),
    ]).toEqual(["arrived", "underway", "underway"]);
  });

  test("can be reported by the user", () => {
    expect(
      createMorning()
        .depart()
        .setTime("07:24")
        .dispatch({ type: "arrivalConfirmed" }).occurrence.arrivedAtMs,
    ).toBe(toInstant("07:24"));
  });

  test("cannot be reported to end the leave alarm", () => {
    expect(
      createMorning().setTime("06:54").dispatch({ type: "arrivalConfirmed" })
        .occurrence.status,
    ).toBe("ringing");
  });

  test("is unconfirmed 30 minutes after the estimate", () => {
    const morning = createMorning().depart();

    expect(morning.setTime("07:52:59").occurrence.status).toBe("underway");
    expect(morning.setTime("07:53").occurrence).toMatchObject({
      status: "arrived",
      arrivedAtMs: null,
    });
  });

  test.each([
    [true, "07:23"],
    [false, "07:31"],
  ])(
    "confirmed later with wasOnTime=%s is recorded at %s",
    (wasOnTime, expectedTime) => {
      const { occurrence } = createMorning()
        .depart()
        .setTime("14:00")
        .dispatch({ type: "arrivalConfirmed", wasOnTime });

      expect(occurrence.arrivedAtMs).toBe(toInstant(expectedTime));
    },
  );
});

describe("walk durations", () => {
  const walk = (
    morning,
    from,
    to,
    startTime,
    durationMin,
    activity = "walking",
  ) => {
    for (
      let halfMinutes = 0;
      halfMinutes <= 2 * durationMin;
      halfMinutes += 1
    ) {
      const time = new Date(
        Date.parse(`1970-01-01T${startTime}Z`) + halfMinutes * 30_000,
      )
        .toISOString()
        .slice(11, 19);
      morning
        .setTime(time)
        .reportFix(
          interpolate(from, to, halfMinutes / (2 * durationMin)),
          activity,
        );
    }
    return morning;
  };

  test("are extrapolated from the part that the fixes cover", () => {
    const destination = { ...buildSchool(), ...moveWest(schulzentrum, 400) };
    const morning = walk(
      walk(
        createMorning({ destination }),
        buildHome(),
        lindenplatz,
        "06:50",
        8,
      ),
      schulzentrum,
      destination,
      "07:19",
      6,
    );
    const { measuredWalkToStopMs, measuredWalkFromStopMs } =
      morning.occurrence.trip;

    expect(measuredWalkToStopMs / MINUTE_MS).toBeCloseTo(8, 1);
    expect(measuredWalkFromStopMs / MINUTE_MS).toBeCloseTo(6, 1);
  });

  test("are not measured in a car", () => {
    expect(
      walk(createMorning(), buildHome(), lindenplatz, "06:53", 4, "vehicle")
        .occurrence.trip.measuredWalkToStopMs,
    ).toBeNull();
  });
});
