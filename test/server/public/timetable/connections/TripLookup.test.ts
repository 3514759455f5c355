import {
  DATE,
  findConnections,
  getStopId,
  loadFeed,
} from "../../../../fixtures/gtfsFeed";

const FEED = {
  stops: {
    A: { northMeters: 0, platform_code: "3" },
    B: 2000,
    Unserved: { northMeters: 9000, platform_code: "7a" },
  },
  trips: {
    T1: "A 24:10:30, B 24:20-24:21",
    Copy: { calls: "A 24:10:30, B 24:20-24:21", route_short_name: "T1" },
    Call: { calls: "A 09:00, B 09:10", route_type: 715 },
  },
};

function findTripId(timetable, arriveBy = "01:00") {
  return findConnections(timetable, "A", "B", { arriveBy })[0].legs[0].tripId;
}

it("resolves a trip ID to the feed's IDs, service date and exact times", async () => {
  const timetable = await loadFeed(FEED);
  const toMs = (time) => Date.parse(`${DATE}T${time}+01:00`);

  expect(timetable.getTrip(findTripId(timetable))).toEqual({
    feedTripIds: ["T1", "Copy"],
    serviceDate: "2027-01-11",
    serviceDayStartMs: Date.parse("2027-01-11T00:00:00+01:00"),
    stopTimes: [
      {
        feedStopId: "A",
        stopSequence: 10,
        stopId: getStopId(0),
        arrivalAtMs: toMs("00:10:30"),
        departureAtMs: toMs("00:10:30"),
        platform: "3",
      },
      {
        feedStopId: "B",
        stopSequence: 20,
        stopId: getStopId(2000),
        arrivalAtMs: toMs("00:20:00"),
        departureAtMs: toMs("00:21:00"),
        platform: null,
      },
    ],
  });
});

it("knows no trip ID of another feed version", async () => {
  const tripId = findTripId(await loadFeed(FEED));

  expect((await loadFeed()).getTrip(tripId)).toBeNull();
});

it("knows no malformed or made-up trip ID", async () => {
  const timetable = await loadFeed(FEED);
  const { feedVersion } = timetable;

  for (const tripId of [
    "",
    "T1",
    `${feedVersion}-20830-99`,
    `${feedVersion}-9999999-0`,
  ]) {
    expect(timetable.getTrip(tripId)).toBeNull();
  }
});

it("gives the stops of a planned feed trip", async () => {
  const timetable = await loadFeed(FEED);

  expect(
    ["T1", "Call", "T9"].map((id) => timetable.getFeedStopIds(id)),
  ).toEqual([["A", "B"], null, null]);
});

it("gives the platform of any feed stop", async () => {
  const timetable = await loadFeed(FEED);

  expect(
    ["A", "B", "Unserved", "Z"].map((id) => timetable.getPlatform(id)),
  ).toEqual(["3", null, "7a", null]);
});
