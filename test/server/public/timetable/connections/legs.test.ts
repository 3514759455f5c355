import { decode } from "@googlemaps/polyline-codec";

import {
  DATE,
  findConnections,
  getCoordinate,
  getStopId,
  loadFeed,
} from "../../../../fixtures/gtfsFeed";

const toInstant = (time) => `${DATE}T${time}:00+01:00`;

async function findFirstLeg(definition, from = "A", to = "B") {
  return findConnections(await loadFeed(definition), from, to)[0].legs[0];
}

describe("a leg", () => {
  it("lists its stops, with departures rounded down and the arrival up", async () => {
    const leg = await findFirstLeg(
      {
        trips: {
          T1: {
            calls: "A 06:57:30, B 07:04-07:05:59, C 07:10:01-07:15, D 07:20",
            route_color: "00ff7f",
          },
        },
      },
      "A",
      "C",
    );

    expect(leg).toEqual({
      mode: "bus",
      tripId: expect.any(String),
      routeName: "T1",
      headsign: "D",
      color: "#00FF7F",
      departureAt: toInstant("06:57"),
      arrivalAt: toInstant("07:11"),
      stopTimes: [
        {
          stopId: getStopId(0),
          stopName: "A",
          time: toInstant("06:57"),
          lat: 48,
          lon: 8,
        },
        {
          stopId: getStopId(2000),
          stopName: "B",
          time: toInstant("07:05"),
          lat: 48.01799,
          lon: 8,
        },
        {
          stopId: getStopId(4000),
          stopName: "C",
          time: toInstant("07:11"),
          lat: 48.03597,
          lon: 8,
        },
      ],
    });
  });

  it("shows the stop's headsign, else the trip's", async () => {
    const trips = {
      T1: {
        calls: "A 07:00 stop_headsign=Ring, B 07:10, C 07:20",
        trip_headsign: "Zentrum",
      },
    };

    expect((await findFirstLeg({ trips })).headsign).toBe("Ring");
    expect((await findFirstLeg({ trips }, "B", "C")).headsign).toBe("Zentrum");
  });

  it("falls back to the route's long name", async () => {
    const trips = {
      T1: {
        calls: "A 07:00, B 07:10",
        route_short_name: "",
        route_long_name: "Schulbus",
      },
    };

    expect((await findFirstLeg({ trips })).routeName).toBe("Schulbus");
  });

  it.each([
    [0, "1", "tram"],
    [2, "RE 7", "regional"],
    [2, "S1", "suburban"],
    [2, "ICE 42", "longDistance"],
    [2, "ECX", "regional"],
    [102, "17", "longDistance"],
    [109, "1", "suburban"],
    [400, "U2", "subway"],
    [704, "IC", "bus"],
    [1000, "F10", "ferry"],
  ])(
    "of route_type %i named %s has the mode %s",
    async (routeType, name, expectedMode) => {
      const trips = {
        T1: {
          calls: "A 07:00, B 07:10",
          route_type: routeType,
          route_short_name: name,
        },
      };

      expect((await findFirstLeg({ trips })).mode).toBe(expectedMode);
    },
  );

  it("is a walk between two stations", async () => {
    const timetable = await loadFeed({
      stops: { A: 0, B: 2000, C: 2200, D: 5000 },
      trips: { T1: "A 07:00, B 07:10", T2: "C 07:20, D 07:30" },
    });

    const [{ legs }] = findConnections(timetable, "A", "D");

    expect(legs).toHaveLength(3);
    expect(legs[1]).toMatchObject({
      mode: "walk",
      tripId: "",
      departureAt: toInstant("07:10"),
      arrivalAt: toInstant("07:14"),
      stopTimes: [{ stopName: "B" }, { stopName: "C" }],
    });
  });
});

describe("the polyline", () => {
  /** `points` are meters north, or `[meters north, longitude]`. */
  async function findPath(calls, points, from, to) {
    const shapeRows = points.map((point, index) => {
      const [northMeters, lon = 8] = [point].flat();
      return {
        shape_id: "S",
        shape_pt_lat: getCoordinate(northMeters).lat,
        shape_pt_lon: lon,
        shape_pt_sequence: index,
      };
    });
    const { polyline } = await findFirstLeg(
      {
        trips: { T1: { calls, shape_id: "S" } },
        "shapes.txt": shapeRows.reverse(),
      },
      from,
      to,
    );
    return (
      polyline &&
      decode(polyline).map(([lat, lon]) => [
        Math.round((lat - 48) * 1112) * 100,
        lon,
      ])
    );
  }

  it("is the part of the shape between the leg's stops", async () => {
    const path = await findPath(
      "A 07:00, B 07:10, C 07:20, D 07:30",
      [0, 2500, [3000, 8.01], 3500, 6000],
      "B",
      "C",
    );

    expect(path).toEqual([
      [2000, 8],
      [2500, 8],
      [3000, 8.01],
      [3500, 8],
      [4000, 8],
    ]);
  });

  it("follows the right pass of a loop", async () => {
    const points = [
      0,
      2000,
      4000,
      [3000, 8.01],
      [2000, 8.0001],
      [1000, 8.01],
      0,
    ];

    const path = await findPath(
      "A 07:00, C 07:20, B 07:30, A 07:40",
      points,
      "B",
      "A",
    );

    expect(path).toEqual([
      [2000, 8.0001],
      [1000, 8.01],
      [0, 8],
    ]);
  });

  it.each([
    ["undefined", []],
    [
      "far from the stops",
      [
        [0, 8.5],
        [2000, 8.5],
      ],
    ],
    ["drawn backwards", [2000, 0]],
  ])("is absent if the shape is %s", async (_, points) => {
    expect(
      await findPath("A 07:00, B 07:10", points, "A", "B"),
    ).toBeUndefined();
  });
});
