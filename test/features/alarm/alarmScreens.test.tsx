import { AccessibilityInfo, BackHandler } from "react-native";

import { SAMPLE_STOPS } from "../../../dev/region/samplePlaces";
import { HOUR_MS } from "../../../src/core/time/units";
import { moveWest, westOfHome } from "../../fixtures/morningFixtures";
import { renderMorning } from "../morning/renderMorning";

describe("the wake alarm", () => {
  test("stops with its button, and rings again without a step", async () => {
    const app = await renderMorning("06:13");
    expect(app.screen.getByText("Schule: Losgehen um 06:53")).toBeVisible();

    await app.press("Ich bin wach");
    expect(app.isRinging()).toBe(false);
    expect(
      app.screen.getByText("Fang an, sonst klingle ich um 06:18 noch mal."),
    ).toBeVisible();

    await app.setTime("06:18");
    expect(app.isRinging()).toBe(true);
    expect(
      app.screen.getByRole("heading", { name: "Bist du wach?" }),
    ).toBeVisible();
  });

  test("gives way to the steps when it is dismissed from the notification", async () => {
    const app = await renderMorning("06:13");

    await app.world.settle(() =>
      app.device.alarms.dismissFromNotification(
        app.device.alarms.getRingingAlarms()[0].id,
      ),
    );

    expect(
      app.screen.getByRole("timer", { name: "Losgehen in 40 Minuten" }),
    ).toBeVisible();
  });
});

describe("the leave alarm", () => {
  test("stays in front of back, links and restarts", async () => {
    const app = await renderMorning("06:54");

    await app.goBack();
    expect(app.getRouteName()).toBe("Morning");
    await app.world.settle(() =>
      app.device.links.deliverLink("startklar://places"),
    );
    expect(app.getRouteName()).toBe("Morning");
    await app.restart();
    expect(
      app.screen.getByRole("heading", { name: "Jetzt los!" }),
    ).toBeVisible();
  });

  test("appears although the storage is full", async () => {
    const app = await renderMorning("06:00");
    app.device.storage.rejectsWrites = true;

    await app.setTime("06:53");

    expect(
      app.screen.getByRole("heading", { name: "Jetzt los!" }),
    ).toBeVisible();
  });

  test("announces itself and each change of the buffer level to a screen reader", async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    const app = await renderMorning("06:53");

    await app.setTime("06:54");
    await app.setTime("06:56");

    expect(
      AccessibilityInfo.announceForAccessibility.mock.calls.flat(),
    ).toEqual([
      "Jetzt los! Bus 62 fährt um 07:01 ab Lindenplatz",
      "Beeil dich",
    ]);
  });

  test("counts down to the next bus once the planned one has left", async () => {
    const app = await renderMorning("07:05");

    expect(
      app.screen.getByText("fährt in 16 Min. ab Lindenplatz"),
    ).toBeVisible();
    expect(
      app.screen.getByLabelText("Beeil dich · 13 Min. zu spät"),
    ).toBeVisible();
  });

  test("labels its times when the phone is in another time zone", async () => {
    const app = await renderMorning("06:53");
    expect(
      app.screen.queryByText("Alle Zeiten sind deutsche Zeit."),
    ).toBeNull();

    app.device.systemSettings.setUtcOffsetMs(-5 * HOUR_MS);
    await app.setTime("06:54");

    expect(
      app.screen.getByText("Alle Zeiten sind deutsche Zeit."),
    ).toBeVisible();
  });
});

test.each([
  [
    "the location permission is revoked",
    (app) => app.blockPermission("location"),
    "Ohne Standort merke ich nicht, wann du losgehst",
  ],
  [
    "no fix arrives",
    (app) => app.moveTo(null),
    "Ich finde deinen Standort gerade nicht",
  ],
])(
  "when %s, a warning shows and the third snooze offers the manual departure",
  async (_, breakDetection, expectedWarning) => {
    const app = await renderMorning("06:40");
    await breakDetection(app);
    await app.setTime("06:53");
    expect(app.screen.getByText(expectedWarning)).toBeVisible();

    for (const leftCount of [3, 2, 1]) {
      expect(
        app.screen.queryByRole("button", { name: "Ich bin unterwegs" }),
      ).toBeNull();
      await app.press(`Kurz leise (noch ${leftCount}/3)`);
      await app.world.advanceSeconds(60);
    }
    await app.press("Ich bin unterwegs");

    expect([app.getOccurrence().status, app.isRinging()]).toEqual([
      "underway",
      false,
    ]);
  },
);

test("far from home the alarm asks, and rings if the user says that they are there", async () => {
  const app = await renderMorning("06:52", { position: westOfHome(5000) });
  await app.setTime("06:53");
  expect(app.screen.getByText("Bist du woanders?")).toBeVisible();
  expect(app.screen.queryByLabelText(/^Entspannt/)).toBeNull();

  await app.press("Nein, ich bin noch da");

  expect(app.device.alarms.getRingingAlarms()).toMatchObject([
    { volume: "full" },
  ]);
});

test("at a stop near the door the alarm says that it ends with the ride", async () => {
  const stop = SAMPLE_STOPS.lindenplatz;
  const app = await renderMorning("06:00");
  const [home] = app.getState().places;
  await app.dispatch({
    type: "placeSaved",
    place: { ...home, ...moveWest(stop, 100) },
  });
  await app.moveTo(moveWest(stop, 100), "still");
  await app.setTime("06:59");

  await app.moveTo(stop);

  expect(app.screen.getByText("Du bist an der Haltestelle")).toBeVisible();
  expect(
    app.screen.getByRole("heading", { name: "Gleich geht's los" }),
  ).toBeVisible();
  await app.setTime("07:02");
  expect(app.screen.getByText(/^Bus 62 um 07:01 ist weg/)).toBeVisible();
});

describe("can't go", () => {
  test("cancels with a reason and a note, and closes the alarm", async () => {
    const app = await renderMorning("06:53");

    await app.press("Ich kann heute nicht");
    await app.press("Ich bin krank", "radio");
    await app.typeText("Magst du mehr dazu sagen?", " Fieber <39°> ");
    await app.press("Für heute absagen");

    expect(app.getOccurrence()).toMatchObject({
      status: "cancelled",
      cancellation: { reason: "sick", note: "Fieber <39°>" },
    });
    expect([app.isRinging(), app.getRouteName()]).toEqual([
      false,
      "Appointments",
    ]);
  });

  test.each(["Rückgängig", "Doch gehen"])(
    "is taken back with %s",
    async (label) => {
      const app = await renderMorning("06:53");
      await app.press("Ich kann heute nicht");
      await app.press("Ich bin krank", "radio");
      await app.press("Für heute absagen");

      await app.press(label);

      expect([app.isRinging(), app.getRouteName()]).toEqual([true, "Morning"]);
    },
  );

  test("needs a reason, and words for another reason", async () => {
    const app = await renderMorning("06:53");
    await app.press("Ich kann heute nicht");

    await app.press("Für heute absagen");
    expect(app.screen.getByText("Wähle einen Grund.")).toBeOnTheScreen();
    await app.press("Etwas anderes", "radio");
    await app.press("Für heute absagen");

    expect(
      app.screen.getByText("Schreib kurz, was los ist."),
    ).toBeOnTheScreen();
    expect(app.isRinging()).toBe(true);
  });

  test("keeps the typed text when the leave alarm starts meanwhile and the save fails", async () => {
    const app = await renderMorning("06:52");
    await app.press("Ich kann heute nicht");
    await app.press("Ich bin krank", "radio");
    await app.typeText("Magst du mehr dazu sagen?", "Fieber");
    await app.setTime("06:53");
    app.device.storage.rejectsWrites = true;

    await app.press("Für heute absagen");

    expect(app.screen.getByDisplayValue("Fieber")).toBeOnTheScreen();
    expect(app.isRinging()).toBe(true);
  });
});

test("the test alarm opens after 10 seconds and returns to the screen behind it", async () => {
  const app = await renderMorning("05:00");
  await app.openTab("Orte");
  await app.dispatch({ type: "testAlarmRequested" });

  await app.world.advanceSeconds(10);
  expect(app.isRinging()).toBe(true);
  await app.press("Ich höre ihn");

  expect([app.isRinging(), app.getRouteName()]).toEqual([false, "Places"]);
});

test.each([
  ["keeps the wake alarm in front", "06:13", true],
  ["keeps the leave alarm in front", "06:53", true],
  ["minimises the steps", "06:13", false],
])("Android's back button %s", async (_, time, isRinging) => {
  const backHandlers = [];
  const addListener = jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_eventName, handler) => {
      backHandlers.unshift(handler);
      return {
        remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1),
      };
    });
  const app = await renderMorning(time);
  if (!isRinging) {
    await app.press("Ich bin wach");
  }
  const heading = app.screen.getAllByRole("heading").at(-1);

  // Android asks the newest handler first, until one returns true.
  await app.world.settle(() => backHandlers.some((handler) => handler()));
  addListener.mockRestore();

  // A screen that closes and reopens has new elements.
  expect(app.screen.getAllByRole("heading").includes(heading)).toBe(isRinging);
  expect(app.getRouteName()).toBe(isRinging ? "Morning" : "Appointments");
  expect(app.isRinging()).toBe(isRinging);
});
