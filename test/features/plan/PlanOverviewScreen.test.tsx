import { fireEvent } from "@testing-library/react-native";

import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../../dev/examples/schoolExample";
import { renderApp } from "../../support/renderApp";

const PAUSE = { startDate: "2027-01-13", endDate: "2027-01-14" };

async function openOverview(overrides = {}) {
  const app = await renderApp({
    setUp: (runtime) => saveSchoolExample(runtime, overrides),
  });
  await app.press("Nächste 14 Tage");
  return app;
}

async function pickPause(app) {
  await app.press(/Pause eintragen/);
  await app.press(/ 13\.\sJan/, "checkbox");
  await app.press(/ 14\.\sJan/, "checkbox");
  await app.press("Fertig");
}

test("shows each day's times, and opens its plan", async () => {
  const app = await openOverview({
    weekdayOverrides: [{ weekday: 3, arriveAt: "08:30", originPlaceId: null }],
    weekdays: [3],
  });

  await app.world.settle(() =>
    fireEvent.press(app.screen.getAllByText("Wecken 07:13 · Los 07:53")[0]),
  );

  expect(app.screen.getByText("Schule · Mi, 13. Jan.")).toBeOnTheScreen();
});

test("a pause silences its days", async () => {
  const app = await openOverview();

  await pickPause(app);

  expect(app.screen.getByText("Pause: 13. Jan. – 14. Jan.")).toBeOnTheScreen();
  expect(app.screen.getAllByLabelText("Pause")).toHaveLength(2);
});

test("with several appointments, a pause can apply to one of them", async () => {
  const app = await openOverview();
  await app.world.settle(() => saveTrainingExample(app.runtime));

  await pickPause(app);
  await app.pressInDialog("Training");

  expect(app.getState().appointments.map(({ pauses }) => pauses)).toEqual([
    [],
    [PAUSE],
  ]);
});

test("a deleted pause can be restored", async () => {
  const app = await openOverview({ pauses: [PAUSE] });

  await app.press("Pause löschen: 13. Jan. – 14. Jan.");
  expect(app.screen.queryByLabelText("Pause")).toBeNull();
  await app.press("Rückgängig");
  expect(app.screen.getAllByLabelText("Pause")).toHaveLength(2);
});

test("names the next alarm if none rings within two weeks", async () => {
  const app = await openOverview({
    pauses: [{ startDate: "2027-01-12", endDate: "2027-02-26" }],
  });

  expect(
    app.screen.getByText("Der nächste Wecker klingelt am Mo, 1. März"),
  ).toBeOnTheScreen();
});
