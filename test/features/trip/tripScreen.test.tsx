import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { toInstant, westOfHome } from "../../fixtures/morningFixtures";
import { buildSchool } from "../../fixtures/planningFixtures";
import { renderMorning } from "../morning/renderMorning";

const MISSED_LABEL = "Verpasst? Nächste Verbindung";

/** Afterwards the phone has no signal, so only the clock and the buttons move the trip. */
async function renderTrip(time: string, options = {}) {
  const app = await renderMorning("06:55", options);
  await app.moveTo(westOfHome(200));
  await app.moveTo(null);
  await app.setTime(time);
  return app;
}

test("the trip counts down to the departure, to the stop, and to the arrival", async () => {
  const app = await renderTrip("06:57");
  const getCountdown = () => app.screen.getByRole("timer");
  expect(getCountdown()).toHaveTextContent("Abfahrt in4Min.");

  await app.setTime("07:12");
  expect(getCountdown()).toHaveTextContent("Aussteigen in7Min.");
  expect(app.screen.getByText("Stadtpark")).toBeVisible();
  expect(app.screen.queryByText("Goethestraße")).toBeNull();

  await app.setTime("07:20");
  expect(getCountdown()).toHaveTextContent("Ankunft in3Min.");
});

describe("a missed bus", () => {
  test("shows the next one at once, also offline, and can be taken back", async () => {
    const app = await renderTrip("07:02");
    await app.world.settle(() => app.device.network.setOnline(false));

    await app.press(MISSED_LABEL);
    expect(
      app.screen.getByText("Nimm Bus 62 um 07:21. Ankunft: 07:43"),
    ).toBeVisible();
    expect(app.screen.getByText("Keine Live-Daten")).toBeVisible();

    await app.press("Doch erwischt");
    expect(
      app.screen.getByLabelText("Entspannt · 7 Min. Puffer"),
    ).toBeVisible();
  });

  test("without network and cache is replaced once the network is back", async () => {
    const app = await renderTrip("07:02");
    await app.world.settle(() => app.device.network.setOnline(false));
    await app.dispatch({
      type: "appointmentDeleted",
      appointmentId: "lessons",
    });

    await app.press(MISSED_LABEL);
    expect(
      app.screen.getByRole("heading", { name: "Gerade kein Netz" }),
    ).toBeVisible();

    await app.world.settle(() => app.device.network.setOnline(true));
    expect(
      app.screen.getByText("Nimm Bus 62 um 07:21. Ankunft: 07:43"),
    ).toBeVisible();
  });

  test("that was the last one offers a ride by car", async () => {
    const route = {
      mode: "manual",
      originPlaceId: "home",
      destinationPlaceId: "school",
      vehicle: "bus",
      routeName: "Schulbus",
      fromStopName: "Dorfplatz",
      toStopName: "Schule",
      walkToStopMin: 6,
      walkFromStopMin: 4,
      rides: [{ departAt: "07:01", arriveAt: "07:19" }],
    };
    const app = await renderTrip("07:02", {
      setUp: (runtime) => saveSchoolExample(runtime, { routes: [route] }),
    });

    await app.press(MISSED_LABEL);
    expect(
      app.screen.getByRole("heading", { name: "Keine weitere Verbindung" }),
    ).toBeVisible();
    await app.press("Jemand fährt mich");
    await app.setTime("07:25");
    await app.press("Ich bin da");

    expect(
      app.screen.getByRole("heading", { name: "Pünktlich da!" }),
    ).toBeVisible();
  });
});

describe("the arrival", () => {
  test("is detected, and says how late it is", async () => {
    const app = await renderTrip("07:35");

    await app.moveTo(buildSchool());

    expect(
      app.screen.getByRole("heading", { name: "Angekommen" }),
    ).toBeVisible();
    expect(app.screen.getByText("5 Min. zu spät")).toBeVisible();
  });

  test("that is reported after the due time asks whether it was on time", async () => {
    const app = await renderTrip("07:45");

    await app.press("Ich bin da");
    await app.press("Ja, pünktlich");

    expect(app.getOccurrence().arrivedAtMs).toBe(toInstant("07:23"));
  });

  test.each([
    ["Ja, pünktlich", toInstant("07:23")],
    ["Nein, zu spät", toInstant("07:31")],
    ["Frage ausblenden", null],
  ])(
    "that went unnoticed is asked about on the main screen: %s",
    async (label, expectedArrivalMs) => {
      const app = await renderTrip("14:00");
      expect(app.getRouteName()).toBe("Appointments");

      await app.press(label);

      expect(app.getOccurrence().arrivedAtMs).toBe(expectedArrivalMs);
      expect(app.screen.queryByText("Warst du pünktlich?")).toBeNull();
    },
  );
});
