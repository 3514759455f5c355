import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import manifest from "../../../package.json";
import notices from "../../../src/generated/notices.json";
import { renderApp } from "../../support/renderApp";

async function openSettings(options = { setUp: saveSchoolExample }) {
  const app = await renderApp(options);
  await app.openTab("Erfolge");
  await app.press("Einstellungen");
  return app;
}

test("reading aloud can be switched on once child mode is", async () => {
  const app = await openSettings();
  expect(app.screen.getByRole("switch", { name: /^Vorlesen/ })).toBeDisabled();

  await app.press(/^Kindermodus/, "switch");
  await app.press(/^Vorlesen/, "switch");

  expect(app.getState().settings).toMatchObject({
    isChildMode: true,
    readsStepsAloud: true,
  });
});

test("the hub shows the app's version", async () => {
  const app = await openSettings();

  expect(app.screen.getByText(manifest.version)).toBeVisible();
});

test("choosing a sound plays it and gives it to the alarms", async () => {
  const app = await openSettings();
  await app.press(/^Weckton/);

  await app.press(/^Glockenspiel/, "radio");

  expect(app.device.alarms.previewedSounds).toEqual(["chime"]);
  expect(JSON.stringify(app.device.alarms.getSchedule())).toContain('"chime"');
});

test("the system's keyboard and bars follow the chosen theme", async () => {
  const app = await openSettings();
  await app.press(/^Aussehen/);

  await app.press("Dunkel", "radio");

  expect(app.device.systemSettings.getTheme()).toBe("dark");
});

test("the hub shows the chosen theme and language at once", async () => {
  const app = await openSettings();
  await app.press(/^Aussehen/);
  await app.press("Dunkel", "radio");
  await app.goBack();
  await app.press(/^Sprache/);
  await app.press("English", "radio");
  await app.goBack();

  expect(app.screen.getByRole("button", { name: "Dark" })).toBeVisible();
});

test.each([
  [/^Konto und Plus/, "Account"],
  [/^Wecker-Check/, "Readiness"],
])("%s opens the route %s", async (name, routeName) => {
  const app = await openSettings();
  await app.press(name);
  expect(app.getRouteName()).toBe(routeName);
});

test("holidays are set per home and per appointment", async () => {
  const app = await openSettings();
  await app.press("Ferien und Feiertage");

  await app.press(/^Schule/, "switch");
  await app.press(/^Bundesland/);
  await app.press("Hessen", "radio");

  const { appointments, places } = app.getState();
  expect(appointments[0].skipSchoolHolidays).toBe(false);
  expect(places[0].federalState).toBe("HE");
});

test("without a home the holidays lead to its editor", async () => {
  const app = await openSettings({});
  await app.press("Ferien und Feiertage");
  await app.press("Zuhause hinzufügen");
  expect(app.getRouteName()).toBe("PlaceEditor");
});

test("maps load automatically only after the switch", async () => {
  const app = await openSettings();
  await app.press(/^Datenschutz/);
  expect(app.getState().settings.loadsMapsAutomatically).toBe(false);

  await app.press(/^Karten automatisch laden/, "switch");

  expect(app.getState().settings.loadsMapsAutomatically).toBe(true);
});

test("offline the credits name what the phone holds, and the server's follow once online", async () => {
  const app = await openSettings();
  await app.world.settle(() => app.device.network.setOnline(false));
  await app.press("Datenquellen");
  expect(app.screen.getByText(/GeoNames/)).toBeVisible();
  expect(app.screen.getByText(/Deutscher Wetterdienst/)).toBeVisible();

  await app.world.settle(() => app.device.network.setOnline(true));

  expect(app.screen.getByText(/Der Fahrplan gilt vom/)).toBeVisible();
});

test("a retry loads the credits that the server failed to send", async () => {
  const app = await openSettings();
  jest
    .spyOn(app.runtime.dependencies.publicApi, "getSources")
    .mockRejectedValueOnce(new Error("status=503"));
  await app.press("Datenquellen");

  await app.press("Noch mal versuchen");

  expect(app.screen.getByText(/Der Fahrplan gilt vom/)).toBeVisible();
});

test("a licence opens with its copyright and its text", async () => {
  const app = await openSettings();
  await app.press("Lizenzen");

  await app.press(/^@date-fns\/tz/);

  expect(app.screen.getByText(/Copyright.*Sasha Koss/)).toBeVisible();
  expect(app.screen.getByText(/^Permission is hereby granted/)).toBeVisible();
});

test("every dependency has a notice (else run `npm run licenses`)", () => {
  const names = notices.packages.map(({ name }) => name);
  expect(
    Object.keys(manifest.dependencies).filter((name) => !names.includes(name)),
  ).toEqual(["@startklar/api-schema"]);
});
