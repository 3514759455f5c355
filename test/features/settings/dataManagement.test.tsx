import {
  buildSchoolRecords,
  saveHistory,
} from "../../../dev/examples/historyExample";
import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { foundFamily } from "../../../dev/family/sampleFamily";
import { buildPickedFile } from "../../fixtures/progressFixtures";
import { createFamilyWorld } from "../../support/createFamilyWorld";
import { renderApp } from "../../support/renderApp";

async function saveData(runtime) {
  await saveSchoolExample(runtime);
  await saveHistory(runtime, buildSchoolRecords("2027-01-11", [7, 7, 7]));
}

async function pickFile(app, file) {
  await app.navigate("Settings");
  await app.press("Sichern und umziehen");
  app.device.sharing.fileToPick = file;
  await app.press("Aus Datei laden");
}

async function exportFile() {
  const app = await renderApp({ setUp: saveData });
  await app.navigate("Transfer");
  await app.press("Als Datei sichern");
  return app.device.sharing.sharedFiles[0];
}

describe("moving to a new phone", () => {
  test("asks first, and then shows the appointment and the streak", async () => {
    const { fileName, json } = await exportFile();
    const app = await renderApp();
    await app.openTab("Erfolge");

    await pickFile(app, buildPickedFile(json));
    expect(fileName).toBe("startklar-2027-01-11.json");
    expect(
      app.screen.getByText(/2 Orte, 1 Termin und 3 Fahrten/),
    ).toBeVisible();
    expect(app.getState().appointments).toEqual([]);
    await app.pressInDialog("Ersetzen");

    expect(app.getRouteName()).toBe("Appointments");
    expect(app.screen.getAllByText("06:53")[0]).toBeVisible();
    await app.openTab("Erfolge");
    expect(
      app.screen.getByLabelText("3 Tage in Folge pünktlich"),
    ).toBeVisible();
  });

  test("cancelling the question changes nothing", async () => {
    const { json } = await exportFile();
    const app = await renderApp();
    await pickFile(app, buildPickedFile(json));

    await app.pressInDialog("Abbrechen");

    expect(app.getState().places).toEqual([]);
  });

  test.each([
    [/keine Sicherung/, buildPickedFile("name;time")],
    [/beschädigt/, buildPickedFile('{"format":"startklar-backup","formatV')],
    [
      /neueren Version/,
      buildPickedFile('{"format":"startklar-backup","formatVersion":2}'),
    ],
    [/bis zu 10 MB/, buildPickedFile("", 2e9)],
    [
      /nicht öffnen/,
      { sizeBytes: 9, readText: () => Promise.reject(new Error("No copy")) },
    ],
  ])("a refused file says %s and changes nothing", async (message, file) => {
    const app = await renderApp({ setUp: saveData });
    const entries = new Map(app.device.storage.entries);

    await pickFile(app, file);

    expect(app.screen.getByText(message)).toBeVisible();
    expect(app.device.storage.entries).toEqual(entries);
  });

  test("an export names the month that it had to leave out", async () => {
    const app = await renderApp({ setUp: saveData });
    app.device.storage.entries.set("history/2027-01", "{");
    await app.navigate("Transfer");

    await app.press("Als Datei sichern");

    expect(app.screen.getByText(/in der Datei: Januar 2027/)).toBeOnTheScreen();
  });
});

describe("deleting all data", () => {
  async function renderFamilyAdmin() {
    const family = await createFamilyWorld();
    return family.renderApp({
      async setUp(runtime) {
        await saveData(runtime);
        await foundFamily(runtime, family.readCode);
      },
    });
  }

  async function deleteAll(app) {
    await app.navigate("Settings");
    await app.press("Alle Daten löschen");
    await app.pressInDialog("Alles löschen");
  }

  test("signs out and leaves no data, secret, alarm or notification", async () => {
    const app = await renderFamilyAdmin();
    const { alarms, keychain, network, notifications, storage, widgets } =
      app.device;
    await app.world.setTime("19:30", "2027-01-12");
    expect(notifications.delivered).not.toEqual([]);

    await deleteAll(app);

    expect(app.getRouteName()).toBe("Onboarding");
    expect(network.requests.map(({ path }) => path)).toContain("/auth/session");
    expect(keychain.secrets.size).toBe(0);
    expect(alarms.getSchedule().alarms).toEqual([]);
    expect([
      ...notifications.delivered,
      ...notifications.getScheduled(),
    ]).toEqual([]);
    expect(
      JSON.stringify([...storage.entries, widgets.getSnapshot()]),
    ).not.toMatch(/lessons|Schule|Zuhause|Mama|history\//);
  });

  test("deletes nothing while the sign-out cannot reach the server", async () => {
    const app = await renderFamilyAdmin();
    await app.world.settle(() => app.device.network.setOnline(false));

    await deleteAll(app);

    expect(app.screen.getByText(/Nichts wurde gelöscht/)).toBeOnTheScreen();
    expect(app.getState().appointments).toHaveLength(1);
    expect(app.device.keychain.secrets.size).toBe(2);
  });

  test("needs no network without an account, and lasts over a restart", async () => {
    const app = await renderApp({ setUp: saveData });
    await app.world.settle(() => app.device.network.setOnline(false));

    await deleteAll(app);
    await app.restart();

    expect(app.getRouteName()).toBe("Onboarding");
    expect(app.getState().places).toEqual([]);
  });
});
