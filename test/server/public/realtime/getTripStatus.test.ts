import { getTripStatus } from "../../../../server/src/public/realtime/getTripStatus";
import {
  findTripUpdates,
  indexRealtimeFeed,
} from "../../../../server/src/public/realtime/realtimeSnapshot";
import {
  buildTrip,
  buildTripUpdate,
  encodeFeed,
  NOW_MS,
} from "./realtimeFixtures";

const timetable = {
  getPlatform: (feedStopId) => ({ b2: "2" })[feedStopId] ?? null,
};
const LATE_FROM_START = [{ stopSequence: 0, departure: { delay: 120 } }];
const UNKNOWN = { status: "unknown", updatedAt: null, cancelled: false };

/** Goes through the wire format, in which an absent field and a zero differ. */
function getStatus(tripUpdates, { trip = buildTrip(), nowMs = NOW_MS } = {}) {
  const snapshot = indexRealtimeFeed(encodeFeed(tripUpdates));
  const report = {
    createdAtMs: snapshot.createdAtMs,
    tripUpdates: trip.feedTripIds.flatMap((tripId) =>
      findTripUpdates(snapshot, tripId),
    ),
  };
  return getTripStatus(trip, report, timetable, nowMs);
}

function getDelays(stopTimeUpdates, options) {
  const { stops } = getStatus([buildTripUpdate(stopTimeUpdates)], options);
  return stops.map(({ delaySec }) => delaySec);
}

describe("delays", () => {
  test("hold for the following stops, not for the earlier ones", () => {
    expect(
      getDelays([
        { stopSequence: 1, departure: { delay: 180 } },
        { stopSequence: 3, arrival: { delay: 0 } },
      ]),
    ).toEqual([null, 180, 180, 0]);
  });

  test("are computed from absolute times, which take precedence", () => {
    const timeSec = Date.parse("2027-01-12T07:20:00+01:00") / 1000;
    const update = {
      stopId: "b",
      arrival: { time: timeSec + 90 },
      departure: { time: timeSec + 60, delay: 999 },
    };
    const { stops } = getStatus([buildTripUpdate([update])]);
    expect(stops[1]).toMatchObject({ arrivalDelaySec: 90, delaySec: 60 });
  });

  test("end at a stop without data", () => {
    expect(
      getDelays([
        ...LATE_FROM_START,
        { stopSequence: 2, scheduleRelationship: "NO_DATA" },
      ]),
    ).toEqual([120, 120, null, null]);
  });

  test("of the whole trip apply until the first stop update", () => {
    const update = {
      ...buildTripUpdate([{ stopSequence: 2, departure: { delay: 30 } }]),
      delay: 60,
    };
    expect(getStatus([update]).stops.map(({ delaySec }) => delaySec)).toEqual([
      60, 60, 30, 30,
    ]);
  });

  test("reach the right call of a loop", () => {
    const trip = buildTrip("2027-01-12", ["a", "b", "a", "c"]);
    const departure = { delay: 60 };
    expect(
      getDelays([{ stopId: "a", stopSequence: 2, departure }], { trip }),
    ).toEqual([null, null, 60, 60]);
    expect(
      getDelays(
        [
          { stopId: "b", departure: { delay: 0 } },
          { stopId: "a", departure },
        ],
        { trip },
      ),
    ).toEqual([null, 0, 60, 60]);
  });

  test("follow the stop ID if the feed numbers the stops differently", () => {
    expect(
      getDelays([{ stopId: "c", stopSequence: 3, departure: { delay: 60 } }]),
    ).toEqual([null, null, 60, 60]);
  });

  test.each([-3000, 86_400])("of %d seconds are ignored", (delay) => {
    expect(
      getStatus([buildTripUpdate([{ stopSequence: 0, departure: { delay } }])]),
    ).toMatchObject(UNKNOWN);
  });
});

describe("cancellations", () => {
  const skipStop = (stopSequence) => ({
    stopSequence,
    scheduleRelationship: "SKIPPED",
  });

  test("a cancelled trip has only cancelled stops", () => {
    const status = getStatus([
      buildTripUpdate([], { scheduleRelationship: "CANCELED" }),
    ]);
    expect(status).toMatchObject({ status: "live", cancelled: true });
    expect(status.stops.map(({ cancelled }) => cancelled)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  test("a trip whose stops are all skipped is cancelled", () => {
    expect(
      getStatus([buildTripUpdate([0, 1, 2, 3].map(skipStop))]).cancelled,
    ).toBe(true);
  });

  test("a skipped stop neither cancels the trip nor interrupts its delay", () => {
    const status = getStatus([
      buildTripUpdate([...LATE_FROM_START, skipStop(1)]),
    ]);
    expect(status.cancelled).toBe(false);
    expect(status.stops[1].cancelled).toBe(true);
    expect(status.stops[2]).toMatchObject({ cancelled: false, delaySec: 120 });
  });

  test("a trip runs while one of its duplicates does", () => {
    const updates = [
      buildTripUpdate([], { scheduleRelationship: "CANCELED" }),
      buildTripUpdate(LATE_FROM_START, { tripId: "2" }),
    ];
    const trip = { ...buildTrip(), feedTripIds: ["1", "2"] };
    expect(getStatus(updates, { trip })).toMatchObject({
      status: "live",
      cancelled: false,
    });
  });
});

test("an assigned stop changes the platform of that call only", () => {
  const update = {
    stopSequence: 1,
    stopId: "b2",
    stopTimeProperties: { assignedStopId: "b2" },
  };
  const { stops } = getStatus([buildTripUpdate([update])]);
  expect(stops[1]).toMatchObject({ platform: "2", platformChanged: true });
  expect(stops[2]).toMatchObject({ platform: "1", platformChanged: false });
});

describe("service dates", () => {
  const getStatuses = (descriptor) =>
    ["2027-01-11", "2027-01-12", "2027-01-13"].map(
      (date) =>
        getStatus([buildTripUpdate(LATE_FROM_START, descriptor)], {
          trip: buildTrip(date),
        }).status,
    );

  test("an update applies to its start date", () => {
    expect(getStatuses({ startDate: "20270113" })).toEqual([
      "unknown",
      "unknown",
      "live",
    ]);
  });

  test("an update whose times lie a day after its start date applies to neither day", () => {
    const time = Date.parse("2027-01-12T07:12:00+01:00") / 1000;
    const updates = [
      buildTripUpdate([{ stopId: "a", departure: { time } }], {
        startDate: "20270111",
      }),
    ];
    expect(getStatus(updates, { trip: buildTrip("2027-01-11") })).toMatchObject(
      UNKNOWN,
    );
    expect(getStatus(updates)).toMatchObject(UNKNOWN);
  });

  test("an update whose times lie a day after its start date cancels no stop", () => {
    const time = Date.parse("2027-01-13T07:10:00+01:00") / 1000;
    const update = buildTripUpdate([
      { stopId: "a", departure: { time } },
      { stopId: "b", scheduleRelationship: "SKIPPED" },
    ]);
    expect(getStatus([update])).toMatchObject(UNKNOWN);
  });

  test.each([
    ["07:00:00", false],
    ["07:10:00", true],
    ["7:10:30", true],
    ["07:11:00", false],
  ])(
    "the cancellation of the run that starts at %s applies to the 07:10: %s",
    (startTime, cancelled) => {
      const descriptor = { startTime, scheduleRelationship: "CANCELED" };
      expect(getStatus([buildTripUpdate([], descriptor)])).toMatchObject({
        cancelled,
      });
    },
  );

  test("an update without a start date applies to the nearest one", () => {
    expect(getStatuses({ startDate: null })).toEqual([
      "unknown",
      "live",
      "unknown",
    ]);
  });
});

describe("the status is unknown", () => {
  test("for a trip that is missing from the feed, which keeps its scheduled platforms", () => {
    const status = getStatus([
      buildTripUpdate(LATE_FROM_START, { tripId: "11" }),
    ]);
    expect(status).toMatchObject(UNKNOWN);
    expect(status.stops[0]).toMatchObject({
      delaySec: null,
      cancelled: false,
      platform: "1",
    });
  });

  test("once the feed is more than five minutes old", () => {
    const updates = [buildTripUpdate(LATE_FROM_START)];
    expect(getStatus(updates, { nowMs: NOW_MS + 300_000 }).status).toBe("live");
    expect(getStatus(updates, { nowMs: NOW_MS + 301_000 })).toMatchObject(
      UNKNOWN,
    );
  });

  test("for an update of another trip with the same ID", () => {
    const update = { stopSequence: 0, stopId: "x", departure: { delay: 60 } };
    expect(getStatus([buildTripUpdate([update])])).toMatchObject(UNKNOWN);
  });

  test.each(["ADDED", "DUPLICATED", "REPLACEMENT"])(
    "for an update that describes another run as %s",
    (scheduleRelationship) => {
      const update = buildTripUpdate(LATE_FROM_START, { scheduleRelationship });
      expect(getStatus([update])).toMatchObject(UNKNOWN);
    },
  );
});
