import { saveSchoolExample } from "../../dev/examples/schoolExample";
import { renderMorning } from "../features/morning/renderMorning";
import { westOfHome } from "../fixtures/morningFixtures";
import { renderApp } from "../support/renderApp";

function findTexts(app) {
  return app.screen.root.findAll(({ type }) => type === "Text");
}

/**
 * The Profiler counts the commits. A text has rendered again if its host element has a new props
 * object.
 */
async function recordRenders(app, durationSec) {
  const previousProps = new Set(findTexts(app).map(({ props }) => props));
  const previousCommitCount = app.screen.getCommitCount();

  await app.world.advanceSeconds(durationSec);

  return {
    commitCount: app.screen.getCommitCount() - previousCommitCount,
    texts: findTexts(app)
      .filter(({ props }) => !previousProps.has(props))
      .map(({ children }) =>
        children
          .filter((child) => typeof child === "string")
          .join("")
          .replaceAll("\u00a0", " "),
      )
      .filter((text) => /\w/.test(text)),
  };
}

async function renderAllTabs() {
  const app = await renderApp({ setUp: saveSchoolExample });
  for (const tabName of ["Orte", "Erfolge", "Familie", "Termine"]) {
    await app.openTab(tabName);
  }
  return app;
}

async function renderWakeAlarm() {
  return renderMorning("06:13");
}

async function renderSteps() {
  const app = await renderWakeAlarm();
  await app.press("Ich bin wach");
  return app;
}

async function renderLeaveAlarm() {
  return renderMorning("06:53");
}

async function renderTrip() {
  const app = await renderLeaveAlarm();
  await app.moveTo(westOfHome(200));
  return app;
}

test("the tabs do not render within a minute, although the reconcilers run", async () => {
  const app = await renderAllTabs();

  expect(await recordRenders(app, 1)).toMatchObject({ commitCount: 0 });
  expect(await recordRenders(app, 58)).toMatchObject({ commitCount: 0 });
});

test("a new minute renders only the time until the alarm and the plan's age", async () => {
  const app = await renderAllTabs();

  expect(await recordRenders(app, 60)).toEqual({
    commitCount: 1,
    texts: [
      "Dein Wecker ist bereit",
      "Klingelt in 10 Std. 12 Min., auch bei lautlos",
      "Fahrplan geprüft: vor 1 Min.",
    ],
  });
});

test("a second of a snooze renders only its countdown", async () => {
  const app = await renderLeaveAlarm();
  await app.press("Kurz leise (noch 3/3)");

  expect(await recordRenders(app, 1)).toEqual({
    commitCount: 1,
    texts: ["Leise für 59 Sek."],
  });
});

test.each([
  ["the steps", renderSteps],
  ["the trip", renderTrip],
])("a second renders nothing of %s", async (_name, renderScreen) => {
  const app = await renderScreen();

  expect(await recordRenders(app, 1)).toMatchObject({ commitCount: 0 });
});

test.each([
  ["the wake alarm", renderWakeAlarm, "Ich bin wach"],
  ["the steps", renderSteps, "Frühstücken"],
  ["the leave alarm", renderLeaveAlarm, "Jetzt los!"],
  ["the trip", renderTrip, "Ich bin da"],
])(
  "the 10-second tick of the countdowns does not render all of %s",
  async (_name, renderScreen, staticText) => {
    const app = await renderScreen();
    // The slack in minutes, which these screens show, drops just after a full minute.
    await app.world.advanceSeconds(10);

    const { texts } = await recordRenders(app, 10);

    expect(app.screen.getByText(staticText)).toBeOnTheScreen();
    expect(texts).not.toContain(staticText);
  },
);
