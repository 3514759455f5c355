import { connectionsResponseSchema } from "@startklar/api-schema/public";
import fc from "fast-check";

import {
  getTransferSec,
  listRides,
  searchArrivingBy,
  searchDepartingAt,
} from "../../../../fixtures/gtfsBruteForce";
import { DATE, findConnections, loadFeed } from "../../../../fixtures/gtfsFeed";

const MIDNIGHT_MS = Date.parse(`${DATE}T00:00:00+01:00`);
/** Some are within walking distance of each other, but not transitively. */
const STATIONS_METERS = [0, 250, 500, 3000, 3200, 6000, 9000, 12_000, 15_000];
const STOPS = STATIONS_METERS.flatMap((_, station) => [
  { station, offsetMeters: 0 },
  { station, offsetMeters: station % 2 ? 173 : 11 },
]);

const stopArbitrary = fc.nat(STOPS.length - 1);
const mostlyTrue = fc.nat(7).map((value) => value !== 3);
const halfMinutes = (max) => fc.nat(max).map((count) => count * 30);

/** Trips of a line share their stops but not their speed, so they overtake each other. */
const lineArbitrary = fc
  .record({
    calls: fc.array(
      fc.record({
        stop: stopArbitrary,
        canBoard: mostlyTrue,
        canAlight: mostlyTrue,
      }),
      { minLength: 2, maxLength: 4 },
    ),
    departures: fc.array(
      fc.record({
        startSec: fc.oneof(halfMinutes(240), halfMinutes(1400)),
        isListedOnPreviousDay: fc.boolean(),
        drivingSec: fc.array(halfMinutes(30), { minLength: 4, maxLength: 4 }),
        dwellSec: halfMinutes(4),
        service: fc.constantFrom("daily", "weekdays", "mondays"),
        isLocal: mostlyTrue,
      }),
      { minLength: 1, maxLength: 8 },
    ),
  })
  .map(({ calls, departures }) =>
    departures.map((departure) => {
      let timeSec =
        departure.startSec + (departure.isListedOnPreviousDay ? 86_400 : 0);
      return {
        service: departure.service,
        isLongDistance: !departure.isLocal,
        calls: calls.map((call, position) => {
          const arrivalSec = timeSec + departure.drivingSec[position];
          timeSec = arrivalSec + departure.dwellSec;
          return { ...call, arrivalSec, departureSec: timeSec };
        }),
      };
    }),
  );

const networkArbitrary = fc.record({
  stationsMeters: fc.constant(STATIONS_METERS),
  stops: fc.constant(STOPS),
  trips: fc
    .array(lineArbitrary, { minLength: 5, maxLength: 12 })
    .map((lines) => lines.flat()),
  rules: fc.array(
    fc.record({
      from: stopArbitrary,
      to: stopArbitrary,
      minSec: fc.constantFrom(0, 300, 900, Infinity),
    }),
  ),
});

function formatTime(timeSec) {
  return [timeSec / 3600, (timeSec / 60) % 60, timeSec % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":");
}

function formatCall({ arrivalSec, canAlight, canBoard, departureSec, stop }) {
  return `P${stop} ${formatTime(arrivalSec)}-${formatTime(departureSec)} pickup_type=${Number(!canBoard)} drop_off_type=${Number(!canAlight)}`;
}

function loadNetwork({ rules, trips }) {
  return loadFeed({
    stops: Object.fromEntries([
      ...STATIONS_METERS.map((northMeters, station) => [
        `S${station}`,
        { northMeters, location_type: 1 },
      ]),
      ...STOPS.map(({ offsetMeters, station }, stop) => [
        `P${stop}`,
        {
          northMeters: STATIONS_METERS[station] + offsetMeters,
          parent_station: `S${station}`,
        },
      ]),
    ]),
    trips: Object.fromEntries(
      trips.map(({ calls, isLongDistance, service }, index) => [
        `T${index}`,
        {
          calls: calls.map(formatCall).join(", "),
          route_type: isLongDistance ? 101 : 3,
          service_id: service,
        },
      ]),
    ),
    "transfers.txt": rules.map(({ from, minSec, to }) => ({
      from_stop_id: `P${from}`,
      to_stop_id: `P${to}`,
      transfer_type: minSec === Infinity ? 3 : 2,
      min_transfer_time: minSec === Infinity ? "" : minSec,
    })),
  });
}

function toSec(instant) {
  return (Date.parse(instant) - MIDNIGHT_MS) / 1000;
}

function getRideLegs({ legs }) {
  return legs.filter(({ mode }) => mode !== "walk");
}

function summarizeConnection(connection) {
  return {
    departureSec: toSec(connection.departureAt),
    arrivalSec: toSec(connection.arrivalAt),
    rideCount: getRideLegs(connection).length,
  };
}

/** Whether the legs are real rides with valid transfers between them. */
function isFeasible(network, connection) {
  const rides = listRides(network, false);
  let previousRides = null;
  for (const { arrivalAt, departureAt, routeName, stopTimes } of getRideLegs(
    connection,
  )) {
    const candidates = rides.filter(
      (ride) =>
        `T${ride.tripIndex}` === routeName &&
        `S${STOPS[ride.fromStop].station}` === stopTimes[0].stopName &&
        `S${STOPS[ride.toStop].station}` === stopTimes.at(-1).stopName &&
        Math.floor(ride.departureSec / 60) * 60 === toSec(departureAt) &&
        Math.ceil(ride.arrivalSec / 60) * 60 === toSec(arrivalAt),
    );
    previousRides = candidates.filter(
      (ride) =>
        previousRides?.some(
          ({ arrivalSec, toStop }) =>
            arrivalSec + getTransferSec(network, toStop, ride.fromStop) <=
            ride.departureSec,
        ) ?? true,
    );
  }
  return previousRides.length > 0;
}

/** Queries from one station to every other on the same timetable, which reuses the router's memory. */
async function assertForRandomQueries(timeParameter, checkAnswer) {
  const queryArbitrary = fc.record({
    originIndex: fc.nat(),
    timeSec: fc.oneof(fc.nat(120), fc.nat(600)).map((minutes) => minutes * 60),
    localOnly: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      networkArbitrary,
      queryArbitrary,
      async (network, { localOnly, originIndex, timeSec }) => {
        const timetable = await loadNetwork(network);
        const stations = [
          ...new Set(
            network.trips.flatMap(({ calls }) =>
              calls.map(({ stop }) => STOPS[stop].station),
            ),
          ),
        ];
        const [origin] = stations.splice(originIndex % stations.length, 1);
        for (const destination of stations) {
          const connections = findConnections(
            timetable,
            `S${origin}`,
            `S${destination}`,
            {
              [timeParameter]: formatTime(timeSec),
              localOnly,
            },
          );
          checkAnswer(connections, network, {
            origin,
            destination,
            timeSec,
            localOnly,
          });
        }
      },
    ),
    { seed: 20_270_112, numRuns: 60 },
  );
}

describe("on random networks", () => {
  it("answers arriveBy like an exhaustive search", async () => {
    const rideCounts = new Set();
    await assertForRandomQueries("arriveBy", (connections, network, query) => {
      const journeys = searchArrivingBy(network, query);
      journeys.forEach(({ rideCount }) => rideCounts.add(rideCount));
      expect(connections.map(summarizeConnection)).toEqual(journeys);
    });
    expect(rideCounts).toEqual(new Set([1, 2, 3, 4]));
  });

  it("answers departAt like an exhaustive search", async () => {
    await assertForRandomQueries("departAt", (connections, network, query) => {
      expect(connections.map(summarizeConnection)).toEqual(
        searchDepartingAt(network, query),
      );
    });
  });

  it("returns well-formed legs that can be ridden", async () => {
    await assertForRandomQueries("arriveBy", (connections, network) => {
      connectionsResponseSchema.parse({ feedVersion: "", connections });
      for (const connection of connections) {
        const times = connection.legs.flatMap(({ stopTimes }) =>
          stopTimes.map(({ time }) => time),
        );
        expect(times).toEqual(times.toSorted());
        expect(isFeasible(network, connection)).toBe(true);
      }
    });
  });
});
