import { renderApp } from "../../support/renderApp";

async function startOnboarding(audience = "Jugendliche oder Erwachsene") {
  const app = await renderApp({
    settings: { isOnboardingComplete: false },
    permissionStatus: "requestable",
  });
  await app.press("Los geht's");
  await app.press(audience);
  return app;
}

async function acceptPrompts(app, promptCount) {
  for (let index = 0; index < promptCount; index += 1) {
    await app.press("Weiter");
  }
}

function getHeading(app, name) {
  return app.screen.getByRole("heading", { name });
}

test("asks for every permission but the camera, and leads to the places", async () => {
  const app = await startOnboarding();

  await acceptPrompts(app, 5);
  await app.press("Weiter zu deinen Orten");

  expect(app.device.permissions.statuses).toEqual({
    location: "granted",
    backgroundLocation: "granted",
    notifications: "granted",
    alarms: "granted",
    fullScreenAlarms: "granted",
    motion: "granted",
    criticalAlerts: "unavailable",
    camera: "requestable",
  });
  expect(app.getRouteName()).toBe("Places");
  await app.restart();
  expect(app.getRouteName()).toBe("Appointments");
});

test("turns on child mode for a child", async () => {
  const app = await startOnboarding("Ein Kind");

  expect(app.getState().settings.isChildMode).toBe(true);
});

test("discloses the use of location in the background before the prompt", async () => {
  const app = await startOnboarding();

  expect(
    app.screen.getByText(/Standort.*auch wenn die App geschlossen ist/),
  ).toBeOnTheScreen();
  expect(app.device.permissions.statuses.location).toBe("requestable");
});

test.each([
  ["location", 1, /Ich bin unterwegs/],
  ["backgroundLocation", 2, /nur bei geöffneter App/],
  ["notifications", 3, /nur in der App/],
  ["alarms", 4, /mit mehreren Mitteilungen/],
  ["motion", 5, /nur dein Standort/],
])(
  "explains the fallback when %s is refused",
  async (kind, promptCount, expectedText) => {
    const app = await startOnboarding();
    app.device.permissions.refusedKinds.add(kind);

    await acceptPrompts(app, promptCount);

    expect(app.screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("does not ask for background location once location is refused", async () => {
  const app = await startOnboarding();
  app.device.permissions.refusedKinds.add("location");

  await app.press("Weiter");
  await app.press("Trotzdem weiter");

  expect(getHeading(app, "Bescheid, wenn es zählt")).toBeOnTheScreen();
});

test("moves on when a refused permission is granted in the system settings", async () => {
  const app = await startOnboarding();
  app.device.permissions.refusedKinds.add("location");
  await app.press("Weiter");

  await app.press("Einstellungen öffnen");
  app.device.permissions.statuses.location = "granted";
  await app.world.settle(() => app.device.lifecycle.setInForeground(true));

  expect(app.device.systemSettings.openedPages).toEqual(["app"]);
  expect(getHeading(app, "Auch in der Tasche")).toBeOnTheScreen();
});

test.each([
  ["requestable", "requestable"],
  ["unavailable", "granted"],
])(
  "with system alarms %s, critical alerts end up %s",
  async (alarmStatus, expectedStatus) => {
    const app = await startOnboarding();
    Object.assign(app.device.permissions.statuses, {
      alarms: alarmStatus,
      criticalAlerts: "requestable",
    });

    await acceptPrompts(app, 4);

    expect(app.device.permissions.statuses.criticalAlerts).toBe(expectedStatus);
  },
);

test("goes back to a skipped permission, then to the audience", async () => {
  const app = await startOnboarding();
  app.device.permissions.refusedKinds.add("location");
  await app.press("Weiter");
  await app.press("Trotzdem weiter");

  await app.press("Zurück");
  expect(getHeading(app, "Es geht auch ohne Standort")).toBeOnTheScreen();
  await app.press("Zurück");
  expect(getHeading(app, "Wer nutzt dieses Handy?")).toBeOnTheScreen();
});

test("stays on the page and says so when the answer cannot be saved", async () => {
  const app = await renderApp({ settings: { isOnboardingComplete: false } });
  await app.press("Los geht's");
  app.device.storage.rejectsWrites = true;

  await app.press("Ein Kind");

  expect(
    app.screen.getByText(/konnte nicht gespeichert werden/),
  ).toBeOnTheScreen();
  expect(getHeading(app, "Wer nutzt dieses Handy?")).toBeOnTheScreen();
});

test("opens a link that arrived before onboarding was complete", async () => {
  const app = await renderApp({
    settings: { isOnboardingComplete: false },
    initialLink: "startklar://family",
  });

  await app.press("Los geht's");
  await app.press("Ein Kind");
  await app.press("Weiter zu deinen Orten");

  expect(app.getRouteName()).toBe("Family");
});

test("asks again after a refusal that the system does not take as final", async () => {
  const app = await startOnboarding();
  jest
    .spyOn(app.device.permissions, "requestPermission")
    .mockResolvedValueOnce("requestable");
  await app.press("Weiter");

  await app.press("Doch erlauben");

  expect(app.device.permissions.statuses.location).toBe("granted");
});
