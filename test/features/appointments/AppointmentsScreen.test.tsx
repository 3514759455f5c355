import {
  saveHomeAndSchool,
  saveSchoolExample,
  saveTrainingExample,
} from "../../../dev/examples/schoolExample";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { buildHome } from "../../fixtures/planningFixtures";
import { renderApp } from "../../support/renderApp";

test("without an appointment, one button leads to the editor", async () => {
  const app = await renderApp({ setUp: saveHomeAndSchool });

  await app.press("Wann musst du wo sein?");

  expect(app.getRouteName()).toBe("AppointmentEditor");
});

test("shows the next plan with its buffer and the weather", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });

  expect(
    app.screen.getByRole("button", { name: /Morgen · Schule um 07:30/ }),
  ).toHaveTextContent(/06:53.*7 Min\. Puffer.*Bus 62/);
  expect(app.screen.getByLabelText("Regen, 4°")).toBeOnTheScreen();
  expect(
    app.screen.getByText(/Quelle: Deutscher Wetterdienst/),
  ).toBeOnTheScreen();
});

test("an appointment saved while the server is unreachable says that no alarm is set, and can be retried", async () => {
  const app = await renderApp();
  app.device.network.unreachableServers.add("public");
  await app.world.settle(() => saveSchoolExample(app.runtime));
  expect(app.screen.getByText("Schule: noch kein Wecker")).toBeOnTheScreen();
  expect(app.screen.queryByText(/Dein Wecker klingelt trotzdem/)).toBeNull();

  app.device.network.unreachableServers.clear();
  await app.press("Noch mal versuchen");

  expect(app.screen.getByText("Morgen · Schule um 07:30")).toBeOnTheScreen();
});

test("an origin without a stop nearby explains what to do", async () => {
  const app = await renderApp();
  await app.dispatch({
    type: "placeSaved",
    place: buildHome({
      ...SAMPLE_PLACES.remoteHome,
      id: "remote",
      kind: "home",
    }),
  });

  await app.world.settle(() =>
    saveSchoolExample(app.runtime, { originPlaceId: "remote" }),
  );

  expect(
    app.screen.getByText(/keine Haltestelle in der Nähe/),
  ).toBeOnTheScreen();
});

test("a locked appointment can take the place of the free one", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });
  await app.world.settle(() => saveTrainingExample(app.runtime));

  await app.press(/Nur mit Plus/);
  await app.press("Stattdessen diesen nutzen");
  await app.goBack();

  expect(app.screen.getByText("Morgen · Training um 17:10")).toBeOnTheScreen();
});

test("a past one-off appointment is marked as over", async () => {
  const app = await renderApp({
    setUp: (runtime) =>
      saveSchoolExample(runtime, { weekdays: [], oneOffDate: "2027-01-08" }),
  });

  expect(app.screen.getByRole("button", { name: /Vorbei/ })).toHaveTextContent(
    /Einmal · Fr, 8\. Jan\./,
  );
});

test("the next day is skipped in two taps, and that can be undone", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });

  await app.press("Diesen Tag ändern");
  await app.press(/Diesen Tag auslassen/);
  expect(app.screen.getByText("Morgen kein Wecker")).toBeOnTheScreen();
  await app.press("Rückgängig");

  expect(app.screen.getByText("Morgen · Schule um 07:30")).toBeOnTheScreen();
});
