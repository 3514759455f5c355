import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../../dev/examples/schoolExample";
import { grantPlus } from "../../../dev/family/sampleFamily";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { RouteSketch } from "../../../src/components/RouteSketch";
import {
  getBerlinTime,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";
import { buildHome } from "../../fixtures/planningFixtures";
import { createFamilyWorld } from "../../support/createFamilyWorld";
import { renderApp } from "../../support/renderApp";

async function openPlan(overrides = {}, options = {}) {
  const app = await renderApp({
    setUp: (runtime) => saveSchoolExample(runtime, overrides),
    ...options,
  });
  await app.press(/ · Schule um /);
  return app;
}

function listLeaveTimes(app) {
  return app
    .getState()
    .occurrences.slice(0, 2)
    .map(({ plan }) => plan && getBerlinTime(plan.leaveAtMs));
}

function saveOtherHome(app, { lat, lon }) {
  return app.dispatch({
    type: "placeSaved",
    place: buildHome({ id: "otherHome", name: "Papa", lat, lon }),
  });
}

describe("timeline", () => {
  test("shows the morning, the fallback connection and the weather", async () => {
    const { screen } = await openPlan();

    for (const text of [
      "5 Schritte · 40 Min.",
      "6 Min. Fußweg + 2 Min. Reserve",
      "Richtung Hauptbahnhof",
      "Ankunft 07:43, 13 Min. zu spät",
      "Regen, 4° · Nimm einen Schirm mit",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("lists a ride's stops on request", async () => {
    const app = await openPlan();
    expect(app.screen.queryByText("Stadtpark")).toBeNull();

    await app.press("8 Halte · 18 Min.");

    expect(app.screen.getByText("Stadtpark")).toBeOnTheScreen();
  });

  test("shows the time for a transfer", async () => {
    const app = await renderApp({ setUp: saveSchoolExample });
    await app.world.settle(() =>
      saveTrainingExample(app.runtime, { id: "lessons" }),
    );

    await app.press(/Morgen · Training/);

    expect(app.screen.getByText("5 Min. zum Umsteigen")).toBeOnTheScreen();
  });

  test("with Plus, shows a delay and the platform, and keeps the leave time", async () => {
    const family = await createFamilyWorld();
    const app = await family.renderApp({ setUp: saveSchoolExample });
    await app.world.settle(() => grantPlus(app.runtime, family.readCode));
    app.world.publicServer.setRealtime({ disruptions: [{ delayMin: 3 }] });
    await app.world.setTime("06:00", "2027-01-12");

    await app.press(/Heute · Schule/);

    expect(app.screen.getByLabelText("3 Min. Verspätung")).toBeOnTheScreen();
    expect(app.screen.getByText("Steig B")).toBeOnTheScreen();
    for (const label of ["07:04, vorher 07:01", "07:26, vorher 07:23"]) {
      expect(app.screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(app.screen.getByText("4 Min. Puffer")).toBeOnTheScreen();
    expect(listLeaveTimes(app)[0]).toBe("06:53");
    const { markers } = app.screen.UNSAFE_getByType(RouteSketch).props;
    expect(markers.map(({ label }) => label)).toEqual(["07:04", "07:22"]);
  });

  test("a cancelled date says so, and has no buffer", async () => {
    const app = await openPlan();

    await app.dispatch({
      type: "cantGoReported",
      occurrenceId: "lessons:2027-01-12",
      reason: "sick",
      note: "",
    });

    expect(app.screen.getByText("Abgesagt")).toBeVisible();
    expect(app.screen.queryByText("7 Min. Puffer")).toBeNull();
  });

  test("a bike ride has no connection to change", async () => {
    const { screen } = await openPlan({
      routes: [
        {
          originPlaceId: "home",
          destinationPlaceId: "school",
          mode: "bike",
          durationMin: 21,
        },
      ],
    });

    expect(
      screen.getByText("21 Min. mit dem Rad + 2 Min. Reserve"),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Andere Verbindung")).toBeNull();
  });

  test("says how late the earliest connection is", async () => {
    const app = await openPlan({ arriveAt: "07:10" });
    await saveOtherHome(app, SAMPLE_PLACES.farmHome);

    await app.world.settle(() =>
      saveSchoolExample(app.runtime, {
        arriveAt: "07:10",
        originPlaceId: "otherHome",
      }),
    );

    expect(app.screen.getByText("Du kommst 10 Min. zu spät")).toBeOnTheScreen();
  });

  test("marks times without timetable data as unconfirmed", async () => {
    const { screen } = await openPlan({
      weekdays: [],
      oneOffDate: "2028-07-04",
    });

    expect(screen.getByText("Zeiten noch nicht bestätigt")).toBeOnTheScreen();
  });

  test("a link to a plan that no longer exists leads back to the appointments", async () => {
    const app = await renderApp({ initialLink: "startklar://plan/unknown" });

    await app.press("Zu deinen Terminen");

    expect(app.getRouteName()).toBe("Appointments");
  });
});

describe("map", () => {
  test("loads only on request, and can show the time at each stop", async () => {
    const MapView = jest.fn(() => null);
    const app = await openPlan({}, { MapView });
    const getLabels = () =>
      MapView.mock.lastCall[0].markers.map(({ label }) => label);
    expect(MapView).not.toHaveBeenCalled();

    await app.press("Karte von Google laden");
    expect(getLabels()).toEqual(["07:01", "07:19"]);
    await app.press("Zeiten an allen Halten");
    expect(getLabels()).toHaveLength(9);
  });

  test("is a stop list without a map key", async () => {
    const app = await openPlan({}, { MapView: null });

    await app.press("Alle Halte");

    expect(app.screen.getByText("Am Mühlbach")).toBeOnTheScreen();
  });
});

describe("changing one date", () => {
  test("a cancelled first lesson takes three taps, and can be undone", async () => {
    const app = await openPlan();
    await app.press("Diesen Tag ändern");
    await app.press(/Die erste Stunde fällt aus/);
    expect(listLeaveTimes(app)).toEqual(["07:33", "06:53"]);
    expect(
      app.screen.getByText("Start: Zuhause. Um 08:15 da sein."),
    ).toBeOnTheScreen();

    await app.press("Diesen Tag ändern");
    await app.press("Wieder wie immer");

    expect(listLeaveTimes(app)).toEqual(["06:53", "06:53"]);
  });

  test("a new time can be taken back from its message", async () => {
    const app = await openPlan();
    await app.press("Diesen Tag ändern");
    await app.press(/^Um 08:15/);

    await app.press("Rückgängig");

    expect(app.getState().appointments[0].dateChanges).toEqual([]);
  });

  test("one day goes by bike, and back by bus without a network", async () => {
    const app = await openPlan();

    await app.press("Diesen Tag ändern");
    await app.press(/^Mit dem Rad/);
    expect(listLeaveTimes(app)).toEqual(["07:02", "06:53"]);
    expect(app.screen.getByText(/Regenjacke/)).toBeVisible();

    await app.world.settle(() => app.device.network.setOnline(false));
    await app.press("Diesen Tag ändern");
    await app.press(/^Ohne Rad/);
    expect(listLeaveTimes(app)).toEqual(["06:53", "06:53"]);
  });

  test("any other time can be picked", async () => {
    const app = await openPlan();
    await app.press("Diesen Tag ändern");
    await app.press("Andere Zeit");

    await app.pickTime("10:30");

    expect(listLeaveTimes(app)).toEqual(["09:53", "06:53"]);
  });

  test("a time that has passed is refused", async () => {
    const app = await openPlan(
      {},
      { nowMs: toBerlinInstant("2027-01-12", "05:00") },
    );
    await app.press("Diesen Tag ändern");
    await app.press("Andere Zeit");

    await app.pickTime("04:30");

    expect(
      app.screen.getByText("04:30 ist heute schon vorbei."),
    ).toBeOnTheScreen();
    expect(listLeaveTimes(app)).toEqual(["06:53", "06:53"]);
  });

  test("the day can start at another home", async () => {
    const app = await openPlan();
    await saveOtherHome(app, SAMPLE_PLACES.secondHome);

    await app.press("Diesen Tag ändern");
    await app.press("Start: Papa");

    expect(app.screen.getByText("Rosenweg")).toBeOnTheScreen();
  });

  test("a skipped day is silent until ring anyway", async () => {
    const app = await openPlan();
    await app.press("Diesen Tag ändern");

    await app.press(/Diesen Tag auslassen/);
    expect(listLeaveTimes(app)).toEqual([null, "06:53"]);
    await app.press("Trotzdem wecken");
    expect(listLeaveTimes(app)).toEqual(["06:53", "06:53"]);
  });
});

describe("another connection", () => {
  test.each([
    ["one date", false, ["06:33", "06:53"]],
    ["every date", true, ["06:33", "06:33"]],
  ])(
    "can be chosen for %s, and given up",
    async (_, isForEveryDate, expectedTimes) => {
      const app = await openPlan();
      await app.press(/Andere Verbindung/);
      if (isForEveryDate) {
        await app.press(/Auch an den anderen Tagen/, "switch");
      }

      await app.press(/06:41 · Bus 62/, "radio");
      expect(listLeaveTimes(app)).toEqual(expectedTimes);
      await app.press(/Andere Verbindung/);
      await app.press("Wieder den Vorschlag nehmen");
      expect(listLeaveTimes(app)).toEqual(["06:53", "06:53"]);
    },
  );
});

test("the switch for the other days applies to a connection that is already chosen", async () => {
  const app = await openPlan();
  await app.press(/Andere Verbindung/);
  await app.press(/06:41 · Bus\s62/, "radio");
  await app.press(/Andere Verbindung/);

  await app.press(/Auch an den anderen Tagen/, "switch");
  expect(listLeaveTimes(app)).toEqual(["06:33", "06:33"]);
  await app.press(/Auch an den anderen Tagen/, "switch");
  expect(listLeaveTimes(app)).toEqual(["06:33", "06:53"]);
});

describe("quick stop", () => {
  async function openQuickStop() {
    const app = await openPlan();
    await app.dispatch({
      type: "placeSaved",
      place: buildHome({
        ...SAMPLE_PLACES.bakery,
        id: "bakery",
        kind: "other",
      }),
    });
    await app.press("Passt noch ein Zwischenstopp?");
    return app;
  }

  test("at a saved place before the ride names the earlier leave time", async () => {
    const app = await openQuickStop();

    await app.press("Bäckerei Brandt", "radio");

    expect(
      app.screen.getByText("Passt, wenn du um 06:46 losgehst"),
    ).toBeOnTheScreen();
    expect(app.screen.getByText(/2 Min\. Umweg/)).toBeOnTheScreen();
  });

  test("after the ride fits as long as the buffer lasts", async () => {
    const app = await openQuickStop();
    await app.press("Auf dem Weg zum Ziel", "radio");
    expect(app.screen.getByText("Danach: 2 Min. Puffer.")).toBeOnTheScreen();

    for (let pressCount = 0; pressCount < 3; pressCount += 1) {
      await app.press("Wie lange?: mehr");
    }

    expect(
      app.screen.getByText("Passt nicht: 1 Min. zu lang"),
    ).toBeOnTheScreen();
  });
});
