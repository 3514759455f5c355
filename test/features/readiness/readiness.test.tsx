import { act } from "@testing-library/react-native";

import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { toBerlinInstant } from "../../../src/core/time/berlinTime";
import { renderApp } from "../../support/renderApp";

const AFTERNOON_MS = toBerlinInstant("2027-01-11", "17:00");

function renderSchoolWeek(options) {
  return renderApp({ setUp: saveSchoolExample, ...options });
}

function returnToApp(app, changeDevice) {
  changeDevice(app.device);
  return app.world.settle(() => app.device.lifecycle.setInForeground(true));
}

function findEveningNotification({ device }) {
  return device.notifications
    .getScheduled()
    .find(({ id }) => id === "readiness/2027-01-12");
}

test("the main screen says when the ready alarm rings", async () => {
  const app = await renderSchoolWeek();

  expect(
    app.screen.getByText("Klingelt in 10 Std. 13 Min., auch bei lautlos"),
  ).toBeOnTheScreen();
});

test("the main screen names only the worst problem", async () => {
  const app = await renderSchoolWeek();

  await returnToApp(app, ({ systemSettings }) =>
    Object.assign(systemSettings.condition, {
      alarmVolumePercent: 0,
      areAlarmsMuted: true,
    }),
  );

  expect(
    app.screen.getByText("„Nicht stören“ schaltet Wecker stumm"),
  ).toBeOnTheScreen();
  expect(app.screen.queryByText("Dein Wecker ist sehr leise")).toBeNull();
});

test("the button opens the setting that fixes the problem", async () => {
  const app = await renderSchoolWeek();
  await returnToApp(
    app,
    ({ systemSettings }) => (systemSettings.condition.alarmVolumePercent = 10),
  );

  await app.press("Einstellung öffnen");

  expect(app.device.systemSettings.openedPages).toEqual(["sound"]);
});

test("the button shows the system's prompt where there still is one", async () => {
  const app = await renderSchoolWeek();
  await returnToApp(
    app,
    ({ permissions }) => (permissions.statuses.notifications = "requestable"),
  );

  await app.press("Einstellung öffnen");

  expect(app.screen.getByText("Dein Wecker ist bereit")).toBeOnTheScreen();
  expect(app.device.systemSettings.openedPages).toEqual([]);
});

test("the button opens the setting when the request turns out to be blocked", async () => {
  const app = await renderSchoolWeek();
  await returnToApp(
    app,
    ({ permissions }) => (permissions.statuses.notifications = "requestable"),
  );
  jest
    .spyOn(app.device.permissions, "requestPermission")
    .mockResolvedValue("blocked");

  await app.press("Einstellung öffnen");

  expect(app.device.systemSettings.openedPages).toEqual(["notifications"]);
});

test("a plan that could not be refreshed for days is reported", async () => {
  const app = await renderSchoolWeek();
  await app.world.settle(() => app.device.network.setOnline(false));

  await app.world.setTime("21:00", "2027-01-16");

  expect(
    app.screen.getByText("Dein Fahrplan ist mehrere Tage alt", {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

test("the evening notification gives tomorrow's times", async () => {
  const app = await renderSchoolWeek({ nowMs: AFTERNOON_MS });

  expect(findEveningNotification(app)).toMatchObject({
    atMs: toBerlinInstant("2027-01-11", "19:30"),
    title: "Dein Wecker ist bereit",
    body: "Morgen Schule: Wecken um 06:13, losgehen um 06:53.",
  });
});

test("the evening notification can be switched off", async () => {
  const app = await renderSchoolWeek({ nowMs: AFTERNOON_MS });
  await app.navigate("Readiness");

  await app.press(/Abends erinnern/, "switch");

  expect(findEveningNotification(app)).toBeUndefined();
});

test("a low battery is reported in the evening although the notification is switched off", async () => {
  const app = await renderSchoolWeek({ nowMs: AFTERNOON_MS });
  await app.dispatch({
    type: "readinessAnnouncementToggled",
    isEnabled: false,
  });

  await returnToApp(
    app,
    ({ systemSettings }) => (systemSettings.condition.batteryPercent = 12),
  );

  expect(findEveningNotification(app).title).toBe("Dein Akku ist fast leer");
});

test("without an appointment the check calls the phone ready, not an alarm", async () => {
  const app = await renderApp();

  await app.navigate("Readiness");

  expect(app.screen.getByText("Dein Handy ist bereit")).toBeOnTheScreen();
});

test("the test alarm rings after 10 seconds", async () => {
  const app = await renderSchoolWeek();
  await app.navigate("Readiness");

  await app.press("Wecker testen");
  await app.world.advanceSeconds(10);

  expect(app.device.alarms.getRingingAlarms()).toMatchObject([
    { kind: "test" },
  ]);
});

describe("at the next launch", () => {
  async function launchAfterMorning(whileClosed) {
    const app = await renderSchoolWeek();
    await app.restart(async () => {
      await whileClosed(app.device);
      ["06:13", "06:53", "12:00"].forEach((time) =>
        app.world.clock.setNowMs(toBerlinInstant("2027-01-12", time)),
      );
    });
    return app.screen.queryByText("Ein Wecker hat nicht geklingelt", {
      includeHiddenElements: true,
    });
  }

  test("an alarm that the system dropped is reported", async () => {
    expect(
      await launchAfterMorning(({ alarms }) =>
        alarms.setSchedule({ ...alarms.getSchedule(), alarms: [] }),
      ),
    ).toBeOnTheScreen();
  });

  test("an alarm that rang unanswered is not reported", async () => {
    expect(await launchAfterMorning(() => {})).toBeNull();
  });
});

test("an alarm that rang is not reported as lost while the event log is still unread", async () => {
  const app = await renderSchoolWeek();
  jest
    .spyOn(app.device.deviceEvents, "readEvents")
    .mockReturnValue(new Promise(() => {}));

  await act(async () => {
    app.world.clock.setNowMs(toBerlinInstant("2027-01-12", "06:13"));
    app.world.clock.setNowMs(toBerlinInstant("2027-01-12", "06:20"));
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(
    app.screen.queryByText("Ein Wecker hat nicht geklingelt", {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});
