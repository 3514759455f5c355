import { gzipSync } from "node:zlib";

import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { findNextConnections } from "../../../src/core/planning/nextConnections";
import {
  getBerlinTime,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";
import {
  buildAppointment,
  buildHome,
  buildManualRoute,
  buildSchool,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";
import { startPlanning } from "./startPlanning";

const { lindenplatz, rathaus } = SAMPLE_STOPS;

/** Bus 62 from Lindenplatz at 16:41, then tram 3 from Rathaus at 16:55. */
function startWithTransfer(overrides = {}) {
  const { lat, lon } = SAMPLE_PLACES.sportsGround;
  return startPlanning({
    places: [buildHome(), buildSchool({ lat, lon })],
    appointments: [
      buildAppointment({ arriveAt: "17:10", routes: [], ...overrides }),
    ],
  });
}

async function findNextDeparture(app, from, time) {
  const departAtMs = toBerlinInstant(SCHOOL_DATE, time);
  const { connections, isComplete } = await findNextConnections(
    app.runtime,
    app.getOccurrence(),
    { from, departAtMs },
  );
  return [
    connections[0] && getBerlinTime(connections[0].departureAtMs),
    isComplete,
  ];
}

test("offline, knows the next connection from the first stop and from the transfer stop", async () => {
  const app = await startWithTransfer();
  await app.setOnline(false);
  await app.restart();

  expect(await findNextDeparture(app, lindenplatz, "16:42")).toEqual([
    "17:01",
    true,
  ]);
  expect(await findNextDeparture(app, rathaus, "16:56")).toEqual([
    "17:15",
    true,
  ]);
});

test("asks the server beyond the cache, and says so if it cannot", async () => {
  const app = await startPlanning();

  expect(await findNextDeparture(app, lindenplatz, "15:00")).toEqual([
    "15:01",
    true,
  ]);
  await app.setOnline(false);
  expect(await findNextDeparture(app, lindenplatz, "15:00")).toEqual([
    undefined,
    false,
  ]);
});

test("leaves out a cancelled leg", async () => {
  const app = await startPlanning();
  const leg = {
    routeName: "62",
    departureAtMs: toBerlinInstant(SCHOOL_DATE, "07:21"),
    reason: "tripCancelled",
  };

  await app.dispatch({ type: "legExcluded", leg });

  expect(await findNextDeparture(app, lindenplatz, "07:02")).toEqual([
    "07:41",
    true,
  ]);
});

test("a walk can start at any time", async () => {
  const routes = [
    {
      originPlaceId: "home",
      destinationPlaceId: "school",
      mode: "walk",
      durationMin: 30,
    },
  ];
  const app = await startPlanning({
    appointments: [buildAppointment({ routes })],
  });

  expect(await findNextDeparture(app, { id: "", name: "" }, "07:07")).toEqual([
    "07:07",
    true,
  ]);
});

test("a line typed in by hand offers its next ride", async () => {
  const rides = [
    { departAt: "07:05", arriveAt: "07:25" },
    { departAt: "07:50", arriveAt: "08:10" },
  ];
  const app = await startPlanning({
    appointments: [buildAppointment({ routes: [buildManualRoute({ rides })] })],
  });

  expect(await findNextDeparture(app, { id: "", name: "" }, "07:06")).toEqual([
    "07:50",
    true,
  ]);
});

test("after a new feed, the refresh of a daily trip transfers at most 100 KB and stores at most 500 KB", async () => {
  const app = await startWithTransfer({ weekdays: [1, 2, 3, 4, 5, 6, 7] });
  const { sendRequest } = app;
  const responseSizes = [];
  app.sendRequest = async (request) => {
    const response = await sendRequest(request);
    responseSizes.push(gzipSync(response.body).length);
    return response;
  };

  await app.server.setTimetableVariant("earlierBus");
  await app.setTime("04:00");

  expect(responseSizes.length).toBeGreaterThan(14);
  expect(responseSizes.reduce((sum, size) => sum + size)).toBeLessThan(100_000);
  expect(
    Buffer.byteLength([...app.device.storage.entries.values()].join("")),
  ).toBeLessThan(500_000);
});

test("the cache does not grow from day to day", async () => {
  const app = await startPlanning();
  const getCacheSize = () =>
    app.device.storage.entries.get("connections/lessons").length;
  await app.setTime("20:00", "2027-01-12");
  const initialSize = getCacheSize();

  for (const date of ["2027-01-14", "2027-01-17", "2027-01-19"]) {
    await app.setTime("20:00", date);
  }

  expect(getCacheSize()).toBeLessThan(initialSize * 1.1);
});
