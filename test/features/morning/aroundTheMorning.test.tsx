import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { westOfHome } from "../../fixtures/morningFixtures";
import { renderMorning } from "./renderMorning";

const SKIP_LABEL = "Ich bin schon wach";

describe("someone who is up before the wake alarm", () => {
  test("can skip it, and still gets the steps and the leave alarm", async () => {
    const app = await renderMorning("05:50");

    await app.press(SKIP_LABEL);

    await app.setTime("06:20");
    expect(app.isRinging()).toBe(false);
    expect(app.screen.getByText("Waschen")).toBeVisible();
    await app.setTime("06:53");
    expect(app.isRinging()).toBe(true);
  });

  test("can start the steps at once", async () => {
    const app = await renderMorning("05:50");

    await app.press(SKIP_LABEL);
    await app.press("Waschen: Los geht's");
    await app.restart();

    expect(app.screen.getByText("bis 06:00")).toBeVisible();
    expect(
      app.screen.getByRole("timer", { name: "Losgehen in 63 Minuten" }),
    ).toBeVisible();
  });

  test("gets no leave alarm after leaving before the planned wake time", async () => {
    const app = await renderMorning("05:50");
    await app.press(SKIP_LABEL);

    await app.setTime("06:05");
    await app.moveTo(westOfHome(200));
    await app.moveTo(null);
    await app.setTime("06:53");

    expect(app.getOccurrence().status).toBe("underway");
    expect(app.isRinging()).toBe(false);
  });

  test("cannot skip it more than an hour ahead", async () => {
    const app = await renderMorning("05:12");

    await app.dispatch({
      type: "wakeAlarmSkipped",
      occurrenceId: app.getOccurrence().id,
    });

    expect(app.screen.queryByText(SKIP_LABEL)).toBeNull();
    await app.setTime("06:13");
    expect(app.isRinging()).toBe(true);
  });
});

test("a weekday that is removed during its morning rings no leave alarm", async () => {
  const app = await renderMorning("06:20");

  await app.dispatch({
    type: "appointmentSaved",
    appointment: { ...app.getState().appointments[0], weekdays: [1, 3] },
  });
  await app.setTime("06:53");

  expect(app.isRinging()).toBe(false);
});

test("the leave alarm says that the bus has left", async () => {
  const app = await renderMorning("07:05");

  expect(app.screen.getByText(/^Bus 62 um 07:01 ist weg\./)).toBeVisible();
});

describe("in child mode", () => {
  const options = { settings: { isChildMode: true } };

  test("working from home is not a reason to cancel", async () => {
    const app = await renderMorning("06:13", options);

    await app.press("Ich kann heute nicht");

    expect(app.screen.getByText("Ich bin krank")).toBeVisible();
    expect(app.screen.queryByText("Ich arbeite zu Hause")).toBeNull();
  });

  test("the weather follows the last step", async () => {
    const app = await renderMorning("06:13", options);

    await app.press("Ich bin wach");
    await app.press("Los geht's!");
    for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) {
      await app.press("Fertig!");
    }

    expect(app.screen.getByText(/Nimm einen Schirm mit/)).toBeVisible();
  });
});

test("a badge that was shown on arrival is not celebrated again", async () => {
  const app = await renderMorning("06:50");
  await app.moveTo(SAMPLE_PLACES.school);
  expect(app.screen.getByText("Neues Abzeichen!")).toBeVisible();

  await app.press("Alles klar");
  await app.openTab("Erfolge");

  expect(app.screen.queryByText("Neues Abzeichen!")).toBeNull();
});

test("the next plan labels its times when the phone is in another time zone", async () => {
  const app = await renderMorning("04:00");

  app.device.systemSettings.setUtcOffsetMs(0);
  await app.setTime("04:01");

  expect(app.screen.getByText("Alle Zeiten sind deutsche Zeit.")).toBeVisible();
});

test("a cancellation that is retracted offline applies the edits made meanwhile", async () => {
  const app = await renderMorning("04:00");
  await app.dispatch({
    type: "cantGoReported",
    occurrenceId: app.getOccurrence().id,
    reason: "sick",
    note: "",
  });
  await app.dispatch({
    type: "appointmentSaved",
    appointment: { ...app.getState().appointments[0], wakeOffsetMin: 60 },
  });
  await app.world.settle(() => app.device.network.setOnline(false));

  await app.press("Doch gehen");
  await app.setTime("05:53");

  expect(app.isRinging()).toBe(true);
});
