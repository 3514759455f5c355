import { saveSchoolExample } from "../../dev/examples/schoolExample";
import {
  renderMorning,
  withMorningActions,
} from "../features/morning/renderMorning";
import { westOfHome } from "../fixtures/morningFixtures";
import { renderApp } from "../support/renderApp";

// The app gets positions in two ways: the schedule's tracking windows, and `getCurrentFix`.

async function renderEvening() {
  let getCurrentFix;
  const app = await renderApp({
    setUp(runtime) {
      getCurrentFix = jest.spyOn(
        runtime.dependencies.location,
        "getCurrentFix",
      );
      return saveSchoolExample(runtime);
    },
  });
  return { app: withMorningActions(app), getCurrentFix };
}

test("browsing the tabs, resuming and restarting request no location", async () => {
  const { app, getCurrentFix } = await renderEvening();

  for (const tabName of ["Orte", "Erfolge", "Familie", "Termine"]) {
    await app.openTab(tabName);
  }
  await app.world.settle(() => app.device.lifecycle.setInForeground(true));
  await app.restart();

  expect(getCurrentFix).not.toHaveBeenCalled();
  expect(app.device.location.isTracking()).toBe(false);
});

test("the night requests no location, and tracking starts with the wake alarm", async () => {
  const { app, getCurrentFix } = await renderEvening();

  for (const time of ["00:00", "03:00", "06:12"]) {
    await app.setTime(time);
    expect(app.device.location.isTracking()).toBe(false);
  }
  await app.setTime("06:13");

  expect(app.device.location.isTracking()).toBe(true);
  expect(getCurrentFix).not.toHaveBeenCalled();
});

test("tracking lasts through the trip and ends on arrival", async () => {
  const app = await renderMorning("06:53");
  await app.moveTo(westOfHome(200));
  await app.setTime("07:25");
  expect(app.device.location.isTracking()).toBe(true);

  await app.press("Ich bin da");

  expect(app.device.location.isTracking()).toBe(false);
});

test("tracking ends when the morning is cancelled", async () => {
  const app = await renderMorning("06:53");

  await app.press("Ich kann heute nicht");
  await app.press("Ich bin krank", "radio");
  await app.press("Für heute absagen");

  expect(app.device.location.isTracking()).toBe(false);
});

test("tracking ends when the alarm times out", async () => {
  const app = await renderMorning("06:53");

  await app.setTime("08:00");

  expect(app.getOccurrence().status).toBe("missed");
  expect(app.device.location.isTracking()).toBe(false);
});

test("the place editor requests one fix, and only when the user asks for it", async () => {
  const { app, getCurrentFix } = await renderEvening();
  await app.openTab("Orte");
  await app.press("Ort hinzufügen");
  expect(getCurrentFix).not.toHaveBeenCalled();

  await app.press(/^Mein Standort/);

  expect(getCurrentFix).toHaveBeenCalledTimes(1);
  expect(app.device.location.isTracking()).toBe(false);
});
