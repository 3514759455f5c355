import {
  buildFeed,
  describeConnections,
  findConnections,
  importFiles,
  loadFeed,
} from "../../../../fixtures/gtfsFeed";

describe("boarding rules", () => {
  it.each([
    ["pickup_type=0", 1, 1],
    ["pickup_type=1", 0, 1],
    ["pickup_type=2", 0, 1],
    ["pickup_type=3", 1, 1],
    ["drop_off_type=1", 1, 0],
    ["drop_off_type=2", 1, 0],
  ])(
    "%s allows %i departures and %i arrivals",
    async (option, departureCount, arrivalCount) => {
      const timetable = await loadFeed({
        trips: { T1: `A 07:00, B 07:10 ${option}, C 07:20` },
      });

      expect(findConnections(timetable, "B", "C")).toHaveLength(departureCount);
      expect(findConnections(timetable, "A", "B")).toHaveLength(arrivalCount);
    },
  );

  it("does not plan on an on-demand route", async () => {
    const timetable = await loadFeed({
      trips: {
        Bus: "A 07:00, B 07:10",
        Call: { calls: "A 07:30, B 07:40", route_type: 715 },
      },
    });

    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:10 Bus",
    ]);
  });

  it("ignores the rows of an on-demand area", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 07:00, B 07:10, X 07:20 stop_id= location_id=zone" },
    });

    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:10 T1",
    ]);
  });

  describe("a stop that is served on demand within a time window", () => {
    const WINDOW =
      "07:15 arrival_time= departure_time= start_pickup_drop_off_window=07:00:00 end_pickup_drop_off_window=09:00:00 pickup_type=2 drop_off_type=3";

    it("gets no interpolated arrival", async () => {
      const timetable = await loadFeed({
        trips: {
          T1: `A 07:00, B ${WINDOW}, C 07:20`,
          T2: "A 07:30, B 07:40",
        },
      });

      expect(describeConnections(timetable, "A", "B")).toEqual([
        "07:30-07:40 T2",
      ]);
    });

    it("leaves the scheduled part of its trip usable", async () => {
      const timetable = await loadFeed({
        trips: { T1: `A 07:00, B 07:10, C ${WINDOW}` },
      });

      expect(describeConnections(timetable, "A", "B")).toEqual([
        "07:00-07:10 T1",
      ]);
    });
  });
});

describe("valid but unusual trips", () => {
  it("repeats a frequency trip up to end_time, exclusive", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 11:58-12:00, B 12:10" },
      "frequencies.txt": [
        {
          trip_id: "T1",
          start_time: "07:00:00",
          end_time: "07:40:00",
          headway_secs: 1200,
        },
        {
          trip_id: "T1",
          start_time: "09:00:00",
          end_time: "09:01:00",
          headway_secs: 3600,
        },
      ],
    });

    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:10 T1",
      "07:20-07:30 T1",
      "09:00-09:10 T1",
    ]);
  });

  it("interpolates empty times by distance", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 07:00, B, D, E 07:40" },
    });

    expect(describeConnections(timetable, "B", "D")).toEqual([
      "07:10-07:30 T1",
    ]);
  });

  it("takes the one given time for both arrival and departure", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 07:00 arrival_time=, B 07:10 departure_time=" },
    });

    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:10 T1",
    ]);
  });

  it("reads one-digit hours", async () => {
    const timetable = await loadFeed({ trips: { T1: "A 7:00:00, B 7:10:00" } });

    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:10 T1",
    ]);
  });

  it("sorts rows by stop_sequence and drops repeated ones", async () => {
    const files = buildFeed({
      trips: { T1: "A 07:00, B 07:10, C 07:20", T2: "C 08:00, A 08:20" },
    });
    const [header, ...rows] = files["stop_times.txt"].trim().split("\n");
    const shuffled = [
      header,
      ...[2, 4, 0, 3, 1, 0].map((index) => rows[index]),
    ].join("\n");

    const { summary } = await importFiles({
      ...files,
      "stop_times.txt": shuffled,
    });

    expect(summary).toEqual((await importFiles(files)).summary);
  });

  it("boards a loop at its last pass", async () => {
    const timetable = await loadFeed({
      trips: { T1: "A 07:00, B 07:10, A 07:20, C 07:30" },
    });

    expect(describeConnections(timetable, "A", "C")).toEqual([
      "07:20-07:30 T1",
    ]);
    expect(describeConnections(timetable, "B", "A")).toEqual([
      "07:10-07:20 T1",
    ]);
  });

  it("keeps rows apart beyond one storage chunk", async () => {
    const trips = Object.fromEntries(
      Array.from({ length: 9000 }, (_, index) => [
        `T${index}`,
        "A 05:00, B 05:10, C 05:20, D 05:30",
      ]),
    );

    const timetable = await loadFeed({
      trips: { ...trips, Last: "A 07:00, D 07:10" },
    });

    expect(describeConnections(timetable, "A", "D")).toEqual([
      expect.stringContaining("05:00-05:30"),
      "07:00-07:10 Last",
    ]);
  });
});

describe("skipped rows", () => {
  it("skips and counts a row with an undefined stop_id", async () => {
    const { summary, timetable } = await importFiles(
      buildFeed({
        trips: {
          T1: "A 07:00, Nowhere 07:05, B 07:10, Elsewhere 07:15, C 07:20",
        },
      }),
    );

    expect(describeConnections(timetable, "A", "C")).toEqual([
      "07:00-07:20 T1",
    ]);
    expect(summary.skippedRows).toEqual([
      {
        reason: "undefined ID",
        rowCount: 2,
        firstLocation: {
          fileName: "stop_times.txt",
          lineNumber: 3,
          columnName: "stop_id",
        },
      },
    ]);
  });

  it.each([
    ["decrease", "A 07:30, B 07:20"],
    ["decrease", "A 07:30, B 07:45-07:40"],
    ["has no time", "A 07:30, B"],
    ["fewer than 2", "A 07:30"],
    ["undefined ID", { calls: "A 07:30, B 07:40", service_id: "unknown" }],
  ])("skips and counts a trip (%s: %j)", async (reason, trip) => {
    const { summary, timetable } = await importFiles(
      buildFeed({ trips: { T1: "A 07:00, B 07:10", T2: trip } }),
    );

    expect(describeConnections(timetable, "A", "B")).toEqual([
      "07:00-07:10 T1",
    ]);
    expect(summary.skippedRows).toMatchObject([
      {
        reason: expect.stringContaining(reason),
        rowCount: 1,
        firstLocation: { fileName: "trips.txt", lineNumber: 3 },
      },
    ]);
  });

  it("keeps the first of two stops with one ID", async () => {
    const files = buildFeed();

    const { summary, timetable } = await importFiles({
      ...files,
      "stops.txt": `${files["stops.txt"]}A,Other,50,9\n`,
    });

    expect(describeConnections(timetable, "A", "B")).toHaveLength(1);
    expect(summary.skippedRows).toMatchObject([{ reason: "duplicate ID" }]);
  });

  it.each([
    ["placeholder coordinate 0,0", { stop_lat: 0, stop_lon: 0 }],
    ["missing name", { stop_name: "" }],
  ])("skips a stop with a %s", async (reason, columns) => {
    const { summary } = await importFiles(
      buildFeed({
        stops: {
          A: 0,
          B: { northMeters: 2000, ...columns },
          C: 4000,
        },
        trips: { T1: "A 07:00, B 07:10, C 07:20" },
      }),
    );

    expect(summary.stationCount).toBe(2);
    expect(summary.skippedRows[0].reason).toBe(reason);
  });
});
