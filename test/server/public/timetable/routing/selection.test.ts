import {
  DATE,
  describeConnections,
  findConnections,
  getStopId,
  loadFeed,
} from "../../../../fixtures/gtfsFeed";

const EVERY_TEN_MINUTES = {
  trips: { T1: "A 00:00, B 00:15" },
  "frequencies.txt": [
    {
      trip_id: "T1",
      start_time: "05:00:00",
      end_time: "20:00:00",
      headway_secs: 600,
    },
  ],
};

describe("arriveBy", () => {
  it("gives the latest on-time connection, 3 before it and 12 after it", async () => {
    const connections = describeConnections(
      await loadFeed(EVERY_TEN_MINUTES),
      "A",
      "B",
      { arriveBy: "07:35" },
    );

    expect(connections).toHaveLength(16);
    expect(connections[0]).toBe("06:50-07:05 T1");
    expect(connections[3]).toBe("07:20-07:35 T1");
    expect(connections[15]).toBe("09:20-09:35 T1");
  });

  it("gives only later connections if none is on time", async () => {
    const connections = describeConnections(
      await loadFeed(EVERY_TEN_MINUTES),
      "A",
      "B",
      { arriveBy: "02:00" },
    );

    expect(connections).toHaveLength(12);
    expect(connections[0]).toBe("05:00-05:15 T1");
  });

  it("stays within 6 hours either side", async () => {
    const timetable = await loadFeed({
      trips: {
        T1: "A 05:59, B 06:05",
        T2: "A 06:00, B 06:10",
        T3: "A 17:50, B 18:00",
        T4: "A 17:55, B 18:01",
      },
    });

    expect(
      describeConnections(timetable, "A", "B", { arriveBy: "12:00" }),
    ).toEqual(["06:00-06:10 T2", "17:50-18:00 T3"]);
  });

  it("reads the instant in any UTC offset", async () => {
    const timetable = await loadFeed(EVERY_TEN_MINUTES);

    expect(
      findConnections(timetable, "A", "B", {
        arriveBy: "2027-01-11T22:30:00-08:00",
      }),
    ).toEqual(findConnections(timetable, "A", "B", { arriveBy: "07:30" }));
  });

  it("finds an arrival at 07:21 for every later deadline", async () => {
    const timetable = await loadFeed({
      trips: {
        T1: "A 06:50, B 07:00",
        T2: "B 07:05, C 07:21",
        T3: "B 07:25, C 07:44",
      },
    });

    for (let minute = 21; minute <= 59; minute++) {
      expect(
        describeConnections(timetable, "A", "C", { arriveBy: `07:${minute}` }),
      ).toEqual(["06:50-07:21 T1 T2"]);
    }
  });
});

describe("a journey of more than 6 hours", () => {
  const LONG_TRIPS = {
    trips: {
      T1: "A 01:30, B 09:30",
      T2: "A 02:00, B 10:00",
      T3: "A 07:30, B 15:30",
      T4: "A 14:00, B 22:00",
      T5: "A 14:30, B 22:30",
    },
  };

  it("is offered if it arrives within 6 hours of arriveBy", async () => {
    expect(
      describeConnections(await loadFeed(LONG_TRIPS), "A", "B", {
        arriveBy: "16:00",
      }),
    ).toEqual(["02:00-10:00 T2", "07:30-15:30 T3", "14:00-22:00 T4"]);
  });

  it("is offered if it departs within 6 hours after departAt", async () => {
    expect(
      describeConnections(await loadFeed(LONG_TRIPS), "A", "B", {
        departAt: "02:00",
      }),
    ).toEqual(["02:00-10:00 T2", "07:30-15:30 T3"]);
  });

  it("is not offered as on time if it is a short one with a night's wait", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 00:30, B 00:45", T2: "B 07:00, C 07:15" },
    });

    expect(
      describeConnections(timetable, "A", "C", { arriveBy: "07:30" }),
    ).toEqual([]);
  });
});

describe("departAt", () => {
  it("gives the next 12 connections", async () => {
    const connections = describeConnections(
      await loadFeed(EVERY_TEN_MINUTES),
      "A",
      "B",
      { departAt: "07:00" },
    );

    expect(connections).toHaveLength(12);
    expect(connections[0]).toBe("07:00-07:15 T1");
  });

  it("leaves out a departure that passed seconds ago", async () => {
    const [first] = describeConnections(
      await loadFeed(EVERY_TEN_MINUTES),
      "A",
      "B",
      { departAt: "07:00:01" },
    );

    expect(first).toBe("07:10-07:25 T1");
  });
});

describe("the choice between connections", () => {
  const DIRECT_OR_FASTER = {
    trips: { Slow: "A 07:00, B 07:10, C 07:40", Fast: "B 07:15, C 07:25" },
  };

  it("drops a trip that a later one overtakes", async () => {
    const timetable = await loadFeed({
      trips: {
        Slow: "A 07:00, B 07:20, C 07:50",
        Fast: "A 07:10, B 07:25, C 07:35",
      },
    });

    expect(describeConnections(timetable, "A", "C")).toEqual([
      "07:10-07:35 Fast",
    ]);
    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:20 Slow",
      "07:10-07:25 Fast",
    ]);
  });

  it("prefers fewer transfers at the same departure", async () => {
    expect(
      describeConnections(await loadFeed(DIRECT_OR_FASTER), "A", "C"),
    ).toEqual(["07:00-07:40 Slow"]);
  });

  it("accepts a transfer if only that is on time", async () => {
    expect(
      describeConnections(await loadFeed(DIRECT_OR_FASTER), "A", "C", {
        arriveBy: "07:30",
      }),
    ).toEqual(["07:00-07:25 Slow Fast"]);
  });

  it("prefers the earlier arrival at the same departure and transfer count", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 07:00:40, B 07:30", T2: "A 07:00:10, B 07:20" },
    });

    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:20 T2",
    ]);
  });

  it("offers a duplicated trip on duplicated stops once", async () => {
    const timetable = await loadFeed({
      stops: {
        A: 0,
        B: 2000,
        A2: { northMeters: 5, stop_name: "A" },
        B2: { northMeters: 2000, stop_name: "B" },
      },
      trips: {
        T1: "A 07:00, B 07:10",
        T2: "A 07:00, B 07:10",
        T3: "A2 07:00, B2 07:10",
      },
    });

    expect(timetable.stationCount).toBe(2);
    expect(findConnections(timetable, "A", "B")).toHaveLength(1);
  });

  it("leaves out long-distance trains with localOnly", async () => {
    const timetable = await loadFeed({
      trips: {
        ICE: { calls: "A 07:10, B 07:20", route_type: 2 },
        RE: { calls: "A 07:00, B 07:30", route_type: 2 },
      },
    });

    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:10-07:20 ICE",
    ]);
    expect(
      describeConnections(timetable, "A", "B", { localOnly: true }),
    ).toEqual(["07:00-07:30 RE"]);
  });

  it("finds nothing between unconnected stations", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 07:00, B 07:10", T2: "C 07:20, D 07:30" },
    });

    expect(findConnections(timetable, "A", "D")).toEqual([]);
  });
});

describe("the query's stops and date", () => {
  const TWO_ORIGINS = {
    stops: { Markt: 0, Kirche: 100, Schule: 2000 },
    trips: {
      T1: "Markt 07:00, Schule 07:10",
      T2: "Kirche 07:20, Schule 07:30",
    },
  };

  it.each([
    ["the nearest station without a name", undefined, 0],
    ["the station of that name, though another is nearer", "Kirche", 100],
    ["a name in another case", "KIRCHE", 100],
    ["the nearest station if no name matches", "Rathaus", 0],
  ])("resolves to %s", async (_, fromName, expectedMeters) => {
    const timetable = await loadFeed(TWO_ORIGINS);

    const [connection] = findConnections(timetable, "Markt", "Schule", {
      from: getStopId(30),
      fromName,
    });

    expect(connection.fromStopId).toBe(getStopId(expectedMeters));
  });

  it.each([
    [{ from: getStopId(-151) }, 404, "unknown_stop", "from"],
    [{ to: "99.00000,999.00000" }, 404, "unknown_stop", "to"],
    [{ to: getStopId(10) }, 422, "same_stop", "from and to"],
    [
      { arriveBy: "2026-12-31T23:59:00+01:00" },
      422,
      "date_out_of_range",
      "arriveBy",
    ],
    [
      { departAt: "2027-12-31T23:00:00Z" },
      422,
      "date_out_of_range",
      "departAt",
    ],
    [
      { arriveBy: `9999${DATE.slice(4)}T07:00:00Z` },
      422,
      "date_out_of_range",
      "2027-01-01 to 2027-12-31",
    ],
  ])("refuses %j with %i %s", async (query, statusCode, code, message) => {
    const timetable = await loadFeed(TWO_ORIGINS);

    expect(() => findConnections(timetable, "Markt", "Schule", query)).toThrow(
      expect.objectContaining({
        statusCode,
        code,
        message: expect.stringContaining(message),
      }),
    );
  });
});
