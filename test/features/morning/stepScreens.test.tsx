import { within } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";

import { renderMorning } from "./renderMorning";

async function wakeUp(settings = {}) {
  const app = await renderMorning("06:13", { settings });
  await app.press("Ich bin wach");
  return app;
}

describe("the checklist", () => {
  test("leads through the steps with their end times and the slack", async () => {
    const app = await wakeUp();
    await app.press("Waschen: Los geht's");
    await app.setTime("06:20");

    await app.press("Waschen: Fertig");

    expect(app.screen.getByRole("checkbox", { name: /Waschen/ })).toBeChecked();
    expect(app.screen.getByText("bis 06:28")).toBeVisible();
    expect(
      app.screen.getByRole("timer", { name: "Losgehen in 33 Minuten" }),
    ).toBeVisible();
    expect(
      app.screen.getByText(
        "Noch 5 Min. Luft für Bus 62. Mit der nächsten Fahrt wärst du 13 Min. zu spät.",
      ),
    ).toBeVisible();
  });

  test("ticks a step off out of order, and takes that back", async () => {
    const app = await wakeUp();

    await app.press(/Zähne putzen/, "checkbox");
    expect(
      app.screen.getByRole("checkbox", { name: /Zähne putzen/ }),
    ).toBeChecked();
    await app.press(/Zähne putzen/, "checkbox");
    expect(
      app.screen.getByRole("checkbox", { name: /Zähne putzen/ }),
    ).not.toBeChecked();
  });

  test("proposes what to skip when the bus is about to be lost", async () => {
    const app = await wakeUp();
    await app.press("Waschen: Los geht's");
    await app.setTime("06:28");
    expect(
      app.screen.getByText(
        "Lass „Frühstücken“ weg, dann schaffst du Bus 62 um 07:01.",
      ),
    ).toBeVisible();

    await app.press("Weglassen");

    expect(
      app.screen.getByLabelText("Entspannt · 7 Min. Puffer"),
    ).toBeVisible();
    expect(app.screen.getByText("ausgelassen")).toBeVisible();
  });

  test("lets an early leaver say so when location is denied", async () => {
    const app = await wakeUp();
    await app.blockPermission("location");

    await app.press("Ich bin unterwegs");
    await app.setTime("06:53");

    expect(app.isRinging()).toBe(false);
  });
});

describe("a minimised morning", () => {
  async function minimise() {
    const app = await wakeUp();
    await app.press("Waschen: Los geht's");
    await app.press("Verkleinern");
    await app.setTime("06:20");
    expect(app.getRouteName()).toBe("Appointments");
    return app;
  }

  test.each([
    ["from its card", (app) => app.press(/Zurück zu deinen Schritten/)],
    [
      "from a notification",
      (app) =>
        app.world.settle(() =>
          app.device.links.deliverLink("startklar://morning"),
        ),
    ],
    ["for the leave alarm", (app) => app.setTime("06:53")],
  ])("opens again %s", async (_, reopen) => {
    const app = await minimise();

    await reopen(app);

    expect(app.getRouteName()).toBe("Morning");
  });
});

test("the link to a morning that is over leads to the appointments", async () => {
  const app = await renderMorning("05:00", {
    initialLink: "startklar://morning",
  });

  expect(app.getRouteName()).toBe("Appointments");
});

describe("child mode", () => {
  test("shows one step at a time, and goes back by one", async () => {
    const app = await wakeUp({ isChildMode: true });
    await app.press("Los geht's!");
    expect(app.screen.queryByText("Anziehen")).toBeNull();

    await app.press("Fertig!");
    expect(app.screen.getByRole("heading", { name: "Anziehen" })).toBeVisible();
    expect(
      app.screen.getByLabelText("1 von 5 Schritten geschafft"),
    ).toBeVisible();

    await app.press("Einen Schritt zurück");
    expect(app.screen.getByRole("heading", { name: "Waschen" })).toBeVisible();
  });

  test("promises a child who overslept no more time than is left", async () => {
    const app = await renderMorning("06:50", {
      settings: { isChildMode: true },
    });

    await app.press("Ich bin wach");

    expect(app.screen.getByText("Losgehen in 3 Minuten")).toBeVisible();
  });

  test("reads a step aloud on request only", async () => {
    const app = await wakeUp({ isChildMode: true });
    expect(app.device.speech.spokenTexts).toEqual([]);

    await app.press("Vorlesen");

    expect(app.device.speech.spokenTexts).toEqual([
      "Waschen – Noch 10 Minuten",
    ]);
  });

  test("with the setting on, reads each step once, and then the time until leaving", async () => {
    const app = await wakeUp({ isChildMode: true, readsStepsAloud: true });
    await app.press("Los geht's!");

    for (const time of ["06:23", "06:31", "06:40", "06:44", "06:48"]) {
      await app.setTime(time);
      await app.press("Fertig!");
    }

    expect(app.device.speech.spokenTexts).toHaveLength(6);
    expect(app.device.speech.spokenTexts.at(-1)).toBe(
      "Du bist startklar! – Losgehen in 5 Minuten",
    );
  });
});

describe("the current step", () => {
  const defaultWindow = Dimensions.get("window");
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test.each([
    ["scrolls with a list that fits", 844, 1, true],
    ["is pinned on a small phone", 568, 1, false],
    ["is pinned with large text", 844, 2, false],
  ])("%s", async (_, height, fontScale, isInScrollView) => {
    Dimensions.set({ window: { ...defaultWindow, height, fontScale } });
    const app = await wakeUp();

    await app.press("Waschen: Los geht's");
    await app.press("Waschen: Fertig");

    const scrollView = app.screen.UNSAFE_getAllByType(ScrollView).at(-1);
    const query = { name: /: Fertig$/ };
    expect(app.screen.getAllByRole("button", query)).toHaveLength(1);
    expect(within(scrollView).queryByRole("button", query) !== null).toBe(
      isInScrollView,
    );
  });
});
