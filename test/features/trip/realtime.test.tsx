import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../../dev/examples/schoolExample";
import { grantPlus } from "../../../dev/family/sampleFamily";
import { SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { toInstant, westOfHome } from "../../fixtures/morningFixtures";
import { createFamilyWorld } from "../../support/createFamilyWorld";
import { withMorningActions } from "../morning/renderMorning";

async function renderWithRealtime({
  hasPlus = true,
  saveExample = saveSchoolExample,
} = {}) {
  const { world, renderApp, readCode } = await createFamilyWorld();
  const app = await renderApp({
    async setUp(runtime) {
      await (hasPlus && grantPlus(runtime, readCode));
      await saveExample(runtime);
    },
  });
  return Object.assign(withMorningActions(app), {
    disruptBus: (disruption, departureTime = "07:01") =>
      world.publicServer.setRealtime({
        disruptions: [
          { stopId: SAMPLE_STOPS.lindenplatz.id, departureTime, ...disruption },
        ],
      }),
    async leaveAt(time: string) {
      await app.setTime(time);
      await app.moveTo(westOfHome(200));
      await app.moveTo(null);
    },
  });
}

test("Plus shows the delay, the changed platform and the later arrival", async () => {
  const app = await renderWithRealtime();
  app.disruptBus({ delayMin: 3, isPlatformChanged: true });

  await app.leaveAt("06:55");

  expect(app.screen.getByLabelText("3 Min. Verspätung")).toBeVisible();
  expect(app.screen.getByText("Neu: Steig C")).toBeVisible();
  expect(app.screen.getByLabelText("07:26, vorher 07:23")).toBeVisible();
});

test("the free tier asks for no realtime data and shows none", async () => {
  const app = await renderWithRealtime({ hasPlus: false });
  app.disruptBus({ delayMin: 3, isPlatformChanged: true });

  await app.leaveAt("06:55");

  expect(app.screen.queryByText(/Steig|\+3/)).toBeNull();
  expect(
    app.device.network.requests.filter(({ path }) =>
      path.startsWith("/realtime"),
    ),
  ).toEqual([]);
});

test("a cancellation before the wake time moves the alarms to the bus before", async () => {
  const app = await renderWithRealtime();
  app.disruptBus({ isCancelled: true });

  await app.setTime("05:30");

  expect(app.device.alarms.getSchedule().alarms.slice(0, 2)).toMatchObject([
    { startAtMs: toInstant("05:53") },
    { startAtMs: toInstant("06:33") },
  ]);
});

test("a cancellation on the way to the stop shows the next bus", async () => {
  const app = await renderWithRealtime();
  await app.leaveAt("06:55");

  app.disruptBus({ isCancelled: true });
  await app.setTime("06:56");

  expect(app.screen.getByText("Bus 62 um 07:01 fällt aus")).toBeVisible();
  expect(
    app.screen.getByText("Nimm Bus 62 um 07:21. Ankunft: 07:43"),
  ).toBeVisible();
});

test("a delay that breaks the transfer shows a later tram", async () => {
  const saveExample = (runtime) =>
    saveSchoolExample(runtime, { weekdays: [3] }).then(() =>
      saveTrainingExample(runtime),
    );
  const app = await renderWithRealtime({ saveExample });
  await app.leaveAt("16:35");

  app.disruptBus({ delayMin: 7 }, "16:41");
  await app.setTime("16:50");

  expect(
    app.screen.getByText("Der Umstieg in Tram 3 klappt nicht"),
  ).toBeVisible();
  expect(app.screen.getByText(/^Nimm Tram 3 um 17:/)).toBeVisible();
});

test("a bus that makes up its delay does not lose the alight reminder", async () => {
  const app = await renderWithRealtime();
  app.disruptBus({ delayMin: 5 });
  await app.leaveAt("06:55");

  app.disruptBus({ delayMin: 0 });
  await app.setTime("07:18");

  expect(
    app.device.notifications.delivered.filter(
      ({ title }) => title === "Gleich aussteigen",
    ),
  ).toHaveLength(1);
});

test("when the server stops answering, the last delay stays and shows its age", async () => {
  const app = await renderWithRealtime();
  app.disruptBus({ delayMin: 3 });
  await app.leaveAt("06:55");

  app.device.network.unreachableServers.add("public");
  await app.setTime("07:00");

  expect(app.screen.getByLabelText("3 Min. Verspätung")).toBeVisible();
  expect(app.screen.getByText("Letzter Stand: vor 5 Min.")).toBeVisible();
});

test("a new release of the timetable is loaded when it outdates the trip", async () => {
  const app = await renderWithRealtime();
  await app.setTime("05:30");

  await app.world.publicServer.setTimetableVariant("earlierBus");
  await app.setTime("05:40");

  expect(app.getOccurrence().plan.leaveAtMs).toBe(toInstant("06:43"));
});
