import {
  addMeasurements,
  buildSchoolRecords,
  saveHistory,
} from "../../../dev/examples/historyExample";
import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { listLearningTargets } from "../../../src/core/learning/learningTargets";
import { getBerlinTime } from "../../../src/core/time/berlinTime";
import { renderApp } from "../../support/renderApp";

async function openSuggestion(label: string, durationsMin: number[]) {
  const app = await renderApp({
    async setUp(runtime) {
      await saveSchoolExample(runtime);
      const [appointment] = runtime.dispatcher.getState().appointments;
      const { key } = listLearningTargets(appointment).find(
        (target) => target.label === label,
      );
      const records = buildSchoolRecords("2027-01-11", Array(5).fill(7));
      await saveHistory(runtime, addMeasurements(records, key, durationsMin));
    },
  });
  await app.openTab("Erfolge");
  await app.press(/^1 Vorschlag/);
  return app;
}

function getWakeTime(app) {
  const { plan } = app
    .getState()
    .occurrences.find(({ date }) => date === "2027-01-12");
  return getBerlinTime(plan.wakeAtMs);
}

const BREAKFAST_SAMPLES_MIN = [16, 15, 19, 16, 17];

test("shows the evidence and the effect, and only Accept moves the alarm", async () => {
  const app = await openSuggestion("Frühstücken", BREAKFAST_SAMPLES_MIN);
  expect(app.screen.getByLabelText("Do, 7. Jan.: 19 Min.")).toBeVisible();
  expect(app.screen.getByText("Morgen: 06:10 statt 06:13")).toBeVisible();
  expect(getWakeTime(app)).toBe("06:13");

  await app.press("Übernehmen");

  expect(getWakeTime(app)).toBe("06:10");
  expect(
    app.screen.getByRole("heading", { name: "Alles passt" }),
  ).toBeVisible();
});

test("dismissing changes no time and lasts over a restart", async () => {
  const app = await openSuggestion("Frühstücken", BREAKFAST_SAMPLES_MIN);

  await app.press("So lassen");
  await app.press("Fertig");
  await app.restart();
  await app.openTab("Erfolge");

  expect(getWakeTime(app)).toBe("06:13");
  expect(app.screen.queryByText("1 Vorschlag")).toBeNull();
});

test.each([
  ["Frühstücken", 9, /bleibt gleich/],
  ["Lindenplatz", 3, /klingelt dann 3 Min\. später/],
  ["Schulzentrum", 15, /frühere Verbindung/],
])(
  "words the effect of %s taking %i minutes",
  async (label, durationMin, text) => {
    const app = await openSuggestion(label, Array(5).fill(durationMin));
    expect(app.screen.getByText(text)).toBeVisible();
  },
);
