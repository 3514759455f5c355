import {
  describeConnections,
  findConnections,
  loadFeed,
} from "../../../../fixtures/gtfsFeed";

/**
 * A ── In ──> X   (arrives 07:10)
 *             Y ── Out ──> C   (departs every minute, takes 10)
 * Returns the minutes between arriving at X and departing from Y, or null.
 */
async function measureTransferMin({ x, y, rules = [] }) {
  const timetable = await loadFeed({
    stops: {
      A: -5000,
      C: 5000,
      Hub: { northMeters: 0, location_type: 1 },
      X: x,
      Y: y ?? x,
    },
    trips: {
      In: "A 07:00, X 07:10",
      Out: `${y === undefined ? "X" : "Y"} 00:00, C 00:10`,
    },
    "frequencies.txt": [
      {
        trip_id: "Out",
        start_time: "07:10:00",
        end_time: "08:00:00",
        headway_secs: 60,
      },
    ],
    "transfers.txt": rules.map((rule) => ({
      from_stop_id: "X",
      to_stop_id: "Y",
      transfer_type: 2,
      ...rule,
    })),
  });
  const [connection] = findConnections(timetable, "A", "C");
  return connection
    ? Number(connection.legs.at(-1).departureAt.slice(14, 16)) - 10
    : null;
}

const atHub = (northMeters) => ({ northMeters, parent_station: "Hub" });
const PLATFORMS = { x: atHub(0), y: atHub(20) };
const HUB_RULE = { from_stop_id: "Hub", to_stop_id: "Hub" };

describe("a transfer takes", () => {
  it.each([
    ["2 minutes at one stop", { x: 0 }, 2],
    ["2 minutes between near platforms", PLATFORMS, 2],
    ["the walk between far platforms", { x: atHub(0), y: atHub(280) }, 4],
    ["the walk and a minute between stations", { x: 0, y: 280 }, 5],
    [
      "the feed's minimum",
      { ...PLATFORMS, rules: [{ min_transfer_time: 420 }] },
      7,
    ],
    [
      "2 minutes even if the feed asks for less",
      { ...PLATFORMS, rules: [{ min_transfer_time: 0 }] },
      2,
    ],
    [
      "the walk if the feed claims 3 minutes for a kilometre",
      { x: 0, y: 1000, rules: [{ min_transfer_time: 180 }] },
      15,
    ],
    [
      "the minimum of the station",
      { ...PLATFORMS, rules: [{ ...HUB_RULE, min_transfer_time: 360 }] },
      6,
    ],
    [
      "a platform's minimum over its station's",
      {
        ...PLATFORMS,
        rules: [
          { ...HUB_RULE, min_transfer_time: 600 },
          { min_transfer_time: 180 },
        ],
      },
      3,
    ],
    [
      "the minimum for its routes",
      {
        ...PLATFORMS,
        rules: [
          { from_route_id: "In", to_route_id: "Out", min_transfer_time: 300 },
        ],
      },
      5,
    ],
    [
      "the minimum for its trip",
      {
        ...PLATFORMS,
        rules: [{ ...HUB_RULE, from_trip_id: "In", min_transfer_time: 300 }],
      },
      5,
    ],
    [
      "no minimum of other routes",
      {
        ...PLATFORMS,
        rules: [{ from_route_id: "Out", min_transfer_time: 300 }],
      },
      2,
    ],
    [
      "no minimum of the opposite direction",
      {
        ...PLATFORMS,
        rules: [{ from_stop_id: "Y", to_stop_id: "X", min_transfer_time: 300 }],
      },
      2,
    ],
    [
      "2 minutes despite an in-seat rule",
      {
        ...PLATFORMS,
        rules: [{ from_stop_id: "", to_stop_id: "", transfer_type: 4 }],
      },
      2,
    ],
  ])("%s", async (_, network, expectedMin) => {
    expect(await measureTransferMin(network)).toBe(expectedMin);
  });
});

describe("there is no transfer", () => {
  it.each([
    ["between stations more than 300 m apart", { x: 0, y: 305 }],
    [
      "where the feed forbids it",
      { ...PLATFORMS, rules: [{ transfer_type: 3 }] },
    ],
    [
      "at a stop where the feed forbids it",
      { x: 0, rules: [{ to_stop_id: "X", transfer_type: 3 }] },
    ],
  ])("%s", async (_, network) => {
    expect(await measureTransferMin(network)).toBeNull();
  });
});

it("forbids a transfer between two trips, and not between the others of their routes", async () => {
  const timetable = await loadFeed({
    trips: {
      In: "A 07:00, B 07:10",
      Out: "B 07:15, C 07:25",
      Later: { calls: "B 07:30, C 07:40", route_id: "Out" },
    },
    "transfers.txt": [
      {
        from_stop_id: "B",
        to_stop_id: "B",
        from_trip_id: "In",
        to_trip_id: "Out",
        transfer_type: 3,
      },
    ],
  });

  expect(describeConnections(timetable, "A", "C")).toEqual([
    "07:00-07:40 In Out",
  ]);
  expect(describeConnections(timetable, "B", "C")).toHaveLength(2);
});

it("allows 3 transfers and no more", async () => {
  const timetable = await loadFeed({
    trips: {
      T1: "A 07:00, B 07:05",
      T2: "B 07:10, C 07:15",
      T3: "C 07:20, D 07:25",
      T4: "D 07:30, E 07:35",
      T5: "E 07:40, F 07:45",
    },
  });

  expect(describeConnections(timetable, "A", "E")).toEqual([
    "07:00-07:35 T1 T2 T3 T4",
  ]);
  expect(describeConnections(timetable, "A", "F")).toEqual([]);
});

it.each([
  [
    "without riding back",
    "A 07:00, B 07:05, C 07:08",
    "C 07:10, B 07:13, D 07:20",
  ],
  [
    "before the second trip catches up",
    "A 07:00, B 07:05, C 07:15",
    "B 07:12, C 07:17, D 07:20",
  ],
])("changes where there is the most time, %s", async (_, T1, T2) => {
  const timetable = await loadFeed({ trips: { T1, T2 } });

  const [{ legs }] = findConnections(timetable, "A", "D");

  expect(legs.map(({ stopTimes }) => stopTimes[0].stopName)).toEqual([
    "A",
    "B",
  ]);
});

it("does not start or end a connection on foot", async () => {
  const timetable = await loadFeed({
    stops: { A: 0, B: 2000, NearA: 200, NearB: 2200 },
    trips: { T1: "A 07:00, B 07:10", T2: "NearA 07:20, NearB 07:30" },
  });

  expect(describeConnections(timetable, "A", "NearB")).toEqual([]);
});
