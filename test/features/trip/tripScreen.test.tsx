import { saveSchoolBusExample } from "../../../dev/examples/schoolBusExample";
import { SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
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

test("an arrival that is overdue moves with the clock, like the buffer", async () => {
  const app = await renderTrip("07:27");

  expect(app.screen.getByLabelText("07:27, vorher 07:23")).toBeVisible();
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

  test("can still be reported after its arrival time", async () => {
    const app = await renderTrip("07:20");

    await app.press(MISSED_LABEL);

    expect(
      app.screen.getByText("Nimm Bus 62 um 07:21. Ankunft: 07:43"),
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
});

describe("a missed bus that was the last one", () => {
  async function acceptLift() {
    const app = await renderTrip("07:02", { setUp: saveSchoolBusExample });
    await app.press(MISSED_LABEL);
    await app.press("Jemand fährt mich");
    return app;
  }

  test("offers a lift, which ends with the arrival", async () => {
    const app = await acceptLift();

    await app.setTime("07:25");
    await app.press("Ich bin da");

    expect(
      app.screen.getByRole("heading", { name: "Pünktlich da!" }),
    ).toBeVisible();
  });

  test("says so again when the lift is taken back", async () => {
    const app = await acceptLift();

    await app.press("Doch nicht");

    expect(
      app.screen.getByRole("heading", { name: "Keine weitere Verbindung" }),
    ).toBeVisible();
  });
});

describe("someone who leaves early", () => {
  const OFFER_TEXT = "Bus 62 fährt schon um 06:41. Ankunft: 07:03";

  async function leaveAt(time: string) {
    const app = await renderMorning(time);
    await app.moveTo(westOfHome(200));
    return app;
  }

  async function rideOffAt(app, time: string) {
    await app.setTime(time);
    await app.moveTo(SAMPLE_STOPS.rathaus, "vehicle");
    return app.device.notifications
      .getScheduled()
      .filter(({ title }) => title === "Gleich aussteigen")
      .map(({ body }) => body);
  }

  test("is offered the bus before, and can take it", async () => {
    const app = await leaveAt("06:35");
    expect(app.screen.getByText(OFFER_TEXT)).toBeVisible();

    await app.press("Die Fahrt nehme ich");

    expect(app.screen.getByLabelText("07:03, vorher 07:23")).toBeVisible();
    expect(app.screen.queryByText(OFFER_TEXT)).toBeNull();
  });

  test("is offered no bus that they cannot reach", async () => {
    const app = await leaveAt("06:39");

    expect(app.screen.queryByText("Du bist früh dran")).toBeNull();
  });

  test.each([
    ["06:43", "Schulzentrum um 06:59"],
    ["07:00", "Schulzentrum um 07:19"],
  ])(
    "and rides off from the stop at %s is reminded of %s",
    async (time, expectedText) => {
      const app = await leaveAt("06:35");
      await app.moveTo(SAMPLE_STOPS.lindenplatz);

      expect(await rideOffAt(app, time)).toEqual([expectedText]);
    },
  );

  test("keeps the planned bus when driving without having been at the stop", async () => {
    expect(await rideOffAt(await leaveAt("06:35"), "06:43")).toEqual([
      "Schulzentrum um 07:19",
    ]);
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
