import { formatStopId } from "@startklar/api-schema/public";

import {
  getCoordinate,
  getStopId,
  listStations,
  loadFeed,
} from "../../../../fixtures/gtfsFeed";

/** Serves every platform of `stops`, and lists the stations as "name@stop ID". */
async function groupStops(stops) {
  const platformIds = Object.keys(stops).filter(
    (id) => !stops[id].location_type,
  );
  const timetable = await loadFeed({
    stops: { ...stops, End: 50_000 },
    trips: Object.fromEntries(
      platformIds.map((id, index) => [`T${index}`, `${id} 07:00, End 08:00`]),
    ),
  });
  return listStations(timetable)
    .filter(({ name }) => name !== "End")
    .map((station) => `${station.name}@${formatStopId(station)}`);
}

const named = (name, northMeters, columns = {}) => ({
  stop_name: name,
  northMeters,
  ...columns,
});

describe("a station is", () => {
  it("the parent_station, with its name and coordinate", async () => {
    const stations = await groupStops({
      P: named("Hbf", 10, { location_type: 1 }),
      P1: named("Gleis 1", 0, { parent_station: "P" }),
      P2: named("Gleis 2", 400, { parent_station: "P" }),
      Door: named("Eingang", 0, {
        location_type: 2,
        stop_lat: "",
        stop_lon: "",
      }),
    });

    expect(stations).toEqual([`Hbf@${getStopId(10)}`]);
  });

  it("the centre of the stops that share an undefined parent", async () => {
    const stations = await groupStops({
      P1: named("Markt", 0, { parent_station: "missing" }),
      P2: named("Markt Nord", 400, { parent_station: "missing" }),
    });

    expect(stations).toEqual([`Markt@${getStopId(200)}`]);
  });

  it("the first three parts of a national ID", async () => {
    const stations = await groupStops({
      "de:08311:100:0:1": named("Markt", 0),
      "de:08311:100:1:2": named("Markt Steig 2", 400),
      "de:08311:101:0:1": named("Kirche", 420),
    });

    expect(stations).toEqual([
      `Markt@${getStopId(200)}`,
      `Kirche@${getStopId(420)}`,
    ]);
  });

  it("the stops of one name that are close together", async () => {
    const stations = await groupStops({
      P1: named("Kirche", 0),
      P2: named("Kirche", 200),
      P3: named("Markt", 50),
      P4: named("Kirche", 3000),
    });

    expect(stations).toEqual([
      `Kirche@${getStopId(100)}`,
      `Markt@${getStopId(50)}`,
      `Kirche@${getStopId(3000)}`,
    ]);
  });

  it("everything at one coordinate, since that is its ID", async () => {
    expect(
      await groupStops({ P1: named("ZOB", 0), P2: named("Bahnhof", 0) }),
    ).toHaveLength(1);
  });
});

it("lists only served stations, with their stop time counts", async () => {
  const timetable = await loadFeed({
    trips: { T1: "A 07:00, B 07:10", T2: "B 08:00, C 08:10" },
  });

  expect(
    listStations(timetable).map(({ name, stopTimeCount }) => [
      name,
      stopTimeCount,
    ]),
  ).toEqual([
    ["A", 1],
    ["B", 2],
    ["C", 1],
  ]);
});

it("finds the stations within a radius, nearest first", async () => {
  const timetable = await loadFeed({
    trips: { T1: "A 07:00, B 07:10, C 07:20" },
  });

  const stations = timetable.findStationsWithin(getCoordinate(3500), 1600);

  expect(stations.map((index) => timetable.getStation(index).name)).toEqual([
    "C",
    "B",
  ]);
});

it("refuses thousands of stops in one spot", async () => {
  const stops = Object.fromEntries(
    Array.from({ length: 2001 }, (_, index) => [`P${index}`, index / 100]),
  );

  await expect(groupStops(stops)).rejects.toThrow(
    /stops.txt.*2001 stops lie within 300 m/,
  );
});
