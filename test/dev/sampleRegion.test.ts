import { getDistanceMeters } from "@startklar/api-schema/public";

import { createSampleServer } from "../../dev/region/createSampleServer";
import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../dev/region/samplePlaces";
import { createPublicApi } from "../../src/core/api/createPublicApi";
import { getBerlinTime, toBerlinInstant } from "../../src/core/time/berlinTime";

const {
  lindenplatz,
  schulzentrum,
  sportpark,
  wiesenau,
  hauptbahnhof,
  hannover,
} = SAMPLE_STOPS;

function createServer(date = "2027-01-11") {
  return createSampleServer({
    clock: { getNowMs: () => toBerlinInstant(date, "20:00") },
  });
}

/** The latest on-time connection, as "<departure> <lines> <arrival>". */
async function describeTrip(server, from, to, date, time, localOnly = false) {
  const arriveByMs = toBerlinInstant(date, time);
  const { connections } = await createPublicApi(
    server.httpClient,
  ).findConnections(from, to, { arriveByMs, localOnly });
  const trip = connections.findLast(
    ({ arrivalAtMs }) => arrivalAtMs <= arriveByMs,
  );
  const lines = trip?.legs.map(({ routeName }) => routeName);
  return (
    trip &&
    `${getBerlinTime(trip.departureAtMs)} ${lines} ${getBerlinTime(trip.arrivalAtMs)}`
  );
}

test.each(["2027-01-12", "2031-07-01"])(
  "bus 62 reaches the school in time in a region made on %s",
  async (date) => {
    const server = await createServer(date);
    expect(
      await describeTrip(server, lindenplatz, schulzentrum, date, "07:26"),
    ).toBe("07:01 62 07:19");
  },
);

test("in the changed timetable bus 62 runs ten minutes earlier", async () => {
  const server = await createServer();
  await server.setTimetableVariant("earlierBus");
  expect(
    await describeTrip(
      server,
      lindenplatz,
      schulzentrum,
      "2027-01-12",
      "07:26",
    ),
  ).toBe("06:51 62 07:09");
});

test("the way to the sports ground has a transfer", async () => {
  expect(
    await describeTrip(
      await createServer(),
      lindenplatz,
      sportpark,
      "2027-01-12",
      "16:55",
    ),
  ).toBe("16:21 62,3 16:43");
});

test("bus 711 runs on school days only", async () => {
  const server = await createServer();
  expect(
    await describeTrip(server, wiesenau, schulzentrum, "2027-01-29", "07:26"),
  ).toBe("06:56 711 07:16");
  expect(
    await describeTrip(server, wiesenau, schulzentrum, "2027-02-01", "07:26"),
  ).toBeUndefined();
});

test("localOnly takes the regional train in place of the ICE", async () => {
  const server = await createServer();
  expect(
    await describeTrip(server, hauptbahnhof, hannover, "2027-01-12", "09:30"),
  ).toBe("08:50 ICE 583 09:22");
  expect(
    await describeTrip(
      server,
      hauptbahnhof,
      hannover,
      "2027-01-12",
      "09:30",
      true,
    ),
  ).toBe("08:30 RE 2 09:19");
});

test("home is 6 minutes from its stop and the school 4", () => {
  const getWalkMin = (from, to) =>
    Math.ceil((1.3 * getDistanceMeters(from, to)) / 1.2 / 60);
  expect(getWalkMin(SAMPLE_PLACES.home, lindenplatz)).toBe(6);
  expect(getWalkMin(SAMPLE_PLACES.school, schulzentrum)).toBe(4);
});

test.each(Object.values(SAMPLE_PLACES))(
  "a search finds $name",
  async ({ name, lat, lon }) => {
    const results = await createPublicApi(
      (await createServer()).httpClient,
    ).searchPlaces(name, null);
    expect(results).toContainEqual(expect.objectContaining({ name, lat, lon }));
  },
);
