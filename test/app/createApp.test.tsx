import { render, screen } from "@testing-library/react-native";

import { createFakeDevice } from "../../dev/fakes/createFakeDevice";
import { createApp } from "../../src/app/createApp";
import { createTestWorld } from "../support/createTestWorld";
import { createUserActions } from "../support/createUserActions";
import { renderApp } from "../support/renderApp";

async function launchOnStorage(
  storageEntries,
  prepareDevice = (_device) => undefined,
) {
  const world = await createTestWorld();
  const device = createFakeDevice({ clock: world.clock, storageEntries });
  prepareDevice(device);
  const { Root } = createApp(device);
  render(<Root />);
  await world.settle();
  return { device, ...createUserActions(() => screen, world) };
}

describe("with unusable stored data", () => {
  test("asks for an update if the data is newer, and keeps it", async () => {
    const storageEntries = { formatVersion: "999", "state/places": "[]" };
    const { device, press } = await launchOnStorage(storageEntries);

    await press("Noch mal versuchen");

    expect(
      screen.getByRole("heading", { name: "Startklar braucht ein Update" }),
    ).toBeOnTheScreen();
    expect(Object.fromEntries(device.storage.entries)).toEqual(storageEntries);
  });

  test("hands out a copy of damaged data", async () => {
    const storageEntries = { "state/places": "{" };
    const { device, press } = await launchOnStorage(storageEntries);

    await press("Kopie der Daten sichern");

    expect(JSON.parse(device.sharing.sharedFiles[0].json)).toEqual(
      storageEntries,
    );
  });

  test("says so if the copy cannot be shared", async () => {
    const { device, press } = await launchOnStorage({ "state/places": "{" });
    device.sharing.shareJsonFile = () => Promise.reject(new Error("No space"));

    await press("Kopie der Daten sichern");

    expect(screen.getByRole("alert")).toHaveTextContent(/nicht geklappt/);
  });

  test("starts on a retry once storage answers", async () => {
    const { press } = await launchOnStorage({}, ({ storage }) =>
      jest
        .spyOn(storage, "readKeys")
        .mockRejectedValueOnce(new Error("Locked")),
    );
    expect(
      screen.getByRole("heading", { name: "Der Speicher antwortet nicht" }),
    ).toBeOnTheScreen();

    await press("Noch mal versuchen");

    expect(
      screen.getByRole("heading", { name: "Willkommen bei Startklar" }),
    ).toBeOnTheScreen();
  });
});

test("the tab bar switches tabs", async () => {
  const app = await renderApp();

  await app.openTab("Orte");

  expect(app.getRouteName()).toBe("Places");
});

test("a link opens its screen at launch and while the app runs", async () => {
  const app = await renderApp({ initialLink: "startklar://statistics" });
  expect(app.getRouteName()).toBe("Statistics");

  await app.world.settle(() =>
    app.device.links.deliverLink("startklar://places"),
  );

  expect(app.getRouteName()).toBe("Places");
});

test("two apps side by side keep their own language", async () => {
  const german = await renderApp();
  const english = await renderApp({ world: german.world, languageCode: "en" });

  expect(
    german.screen.getByRole("heading", { name: "Termine" }),
  ).toBeOnTheScreen();
  expect(
    english.screen.getByRole("heading", { name: "Plans" }),
  ).toBeOnTheScreen();
});

test("a failed reconcile is shown until a retry succeeds", async () => {
  const app = await renderApp();
  const getStatuses = jest
    .spyOn(app.device.permissions, "getStatuses")
    .mockRejectedValue(new Error("No answer"));
  await app.world.settle(() => app.runtime.synchronize("refresh"));
  expect(app.screen.getByText(/Ein Wecker könnte fehlen/)).toBeOnTheScreen();

  getStatuses.mockRestore();
  await app.press("Noch mal versuchen");

  expect(app.screen.queryByText(/Ein Wecker könnte fehlen/)).toBeNull();
});
