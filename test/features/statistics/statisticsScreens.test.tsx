import {
  buildSchoolRecords,
  saveHistory,
} from "../../../dev/examples/historyExample";
import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import { moveWest, WITH_PLUS } from "../../fixtures/morningFixtures";
import { renderApp } from "../../support/renderApp";

/** The last result is of today, a Monday. */
function renderWithHistory(results, changes = {}) {
  return renderApp({
    async setUp(runtime) {
      await saveSchoolExample(runtime);
      await saveHistory(runtime, buildSchoolRecords("2027-01-11", results));
      await runtime.dispatcher.dispatch({ type: "stateReplaced", changes });
    },
  });
}

async function departTomorrow(app) {
  await app.world.setTime("06:54", "2027-01-12");
  await app.world.settle(() =>
    app.device.location.setPosition(
      moveWest(SAMPLE_PLACES.home, 200),
      "walking",
    ),
  );
}

test("without a trip the tab leads to the first appointment and shows the locked badges", async () => {
  const app = await renderApp();
  await app.openTab("Erfolge");

  expect(app.screen.getByRole("button", { name: "0 von 8" })).toBeVisible();
  await app.press("Ersten Termin anlegen");
  expect(app.getRouteName()).toMatch(/Editor$/);
});

test("a screen reader gets each day of the chart, and cancellations stand apart", async () => {
  const app = await renderWithHistory([-9, 7, -3, "cancelled", "missed", 2]);
  await app.openTab("Erfolge");

  expect(
    app.screen
      .getAllByRole("img", { name: /Jan\.:/ })
      .map(({ props }) => props["aria-label"]),
  ).toEqual([
    "Di, 5. Jan.: Pünktlich · 7 Min. Puffer",
    "Mi, 6. Jan.: 3 Min. zu spät",
    "Do, 7. Jan.: Abgesagt",
    "Fr, 8. Jan.: Verpasst",
    "Sa, 9. Jan.: Keine Fahrt",
    "So, 10. Jan.: Keine Fahrt",
    "Mo, 11. Jan.: Pünktlich · 2 Min. Puffer",
  ]);
  expect(app.screen.getByText("50 % pünktlich")).toBeVisible();
  expect(app.screen.getByText("1 Absage, zählt nicht mit")).toBeVisible();
});

test("without Plus the history ends after 7 days", async () => {
  const app = await renderWithHistory(Array(12).fill(7));
  await app.openTab("Erfolge");
  await app.press("Verlauf ansehen");

  expect(
    app.screen.getByRole("heading", { name: "Di, 5. Jan." }),
  ).toBeVisible();
  expect(app.screen.queryByText("Mo, 4. Jan.")).toBeNull();
  await app.press("Plus ansehen");
  expect(app.getRouteName()).toBe("Paywall");
});

test("with Plus the calendar goes back to the first month", async () => {
  const app = await renderWithHistory([-3, ...Array(9).fill(7)], WITH_PLUS);
  await app.navigate("History");
  const getButton = (name) => app.screen.getByRole("button", { name });
  expect(getButton("Nächster Monat")).toBeDisabled();

  await app.press("Voriger Monat");

  expect(
    app.screen.getByLabelText("Di, 29. Dez.: 3 Min. zu spät"),
  ).toBeVisible();
  expect(app.screen.getByText("66 % pünktlich")).toBeVisible();
  expect(
    app.screen.getByText("Insgesamt 10 Fahrten · 90 % pünktlich"),
  ).toBeVisible();
  expect(getButton("Voriger Monat")).toBeDisabled();
});

test("confirming an arrival in the history extends the streak", async () => {
  const app = await renderWithHistory([7, 7]);
  await departTomorrow(app);
  await app.world.setTime("14:00");
  await app.openTab("Erfolge");
  expect(app.screen.getByLabelText("2 Tage in Folge pünktlich")).toBeVisible();

  await app.press("Verlauf ansehen");
  await app.press(/Nicht bestätigt/);
  await app.pressInDialog("Ja, pünktlich");
  await app.goBack();

  expect(app.screen.getByLabelText("3 Tage in Folge pünktlich")).toBeVisible();
});

test("the arrival screen celebrates the badge of that day", async () => {
  const app = await renderWithHistory(Array(29).fill(7));
  await departTomorrow(app);
  await app.world.setTime("07:23");

  await app.press("Ich bin da");

  expect(
    app.screen.getByRole("heading", { name: "Neues Abzeichen!" }),
  ).toBeVisible();
  expect(app.screen.getByText("30 Tage")).toBeVisible();
});

test("a new badge is celebrated until it is acknowledged", async () => {
  const app = await renderWithHistory([7]);
  await app.openTab("Erfolge");
  expect(app.device.haptics.playedKinds).toContain("success");

  await app.press("Super!");
  await app.restart();
  await app.openTab("Erfolge");

  expect(app.screen.queryByText("Neues Abzeichen!")).toBeNull();
});

test("the badge list shows when one was earned, and the progress of the others", async () => {
  const app = await renderWithHistory([7, 7, 7]);
  await app.openTab("Erfolge");

  await app.press("1 von 8");

  expect(app.screen.getByText(/Geschafft am 7\. Jan\. 2027/)).toBeVisible();
  expect(app.screen.getByText("3 von 100")).toBeVisible();
});

test("a failed read of the history can be repeated", async () => {
  const app = await renderWithHistory([7, 7]);
  const readEntries = jest
    .spyOn(app.device.storage, "readEntries")
    .mockRejectedValue(new Error("Read failed"));
  await app.openTab("Erfolge");
  expect(app.screen.getByText(/Nichts wurde gelöscht/)).toBeVisible();

  readEntries.mockRestore();
  await app.press("Noch mal versuchen");

  expect(app.screen.getByLabelText("2 Tage in Folge pünktlich")).toBeVisible();
});

test("names a month that cannot be read", async () => {
  const app = await renderWithHistory(Array(10).fill(7));
  app.device.storage.entries.set("history/2026-12", "{");

  await app.openTab("Erfolge");

  expect(app.screen.getByText(/fehlen hier: Dezember 2026/)).toBeVisible();
});
