import { openNewAppointment, openSavedAppointment } from "./openEditor";

const listLabels = ({ steps }) => steps.map(({ label }) => label);

test("a school morning proposes an alarm, five steps and silent school holidays", async () => {
  const app = await openNewAppointment();

  const appointment = await app.saveAppointment();

  expect(appointment).toMatchObject({
    wakeMode: "alarm",
    skipSchoolHolidays: true,
  });
  expect(listLabels(appointment)).toEqual([
    "Waschen",
    "Anziehen",
    "Frühstücken",
    "Zähne putzen",
    "Schuhe und Jacke",
  ]);
});

test("an afternoon proposes a notification and no breakfast", async () => {
  const app = await openNewAppointment();

  await app.changeTime("Da sein um 07:30", "16:00");
  const appointment = await app.saveAppointment();

  expect(appointment.wakeMode).toBe("notification");
  expect(listLabels(appointment)).toEqual([
    "Tasche packen",
    "Schuhe und Jacke",
  ]);
});

test("one morning among afternoons proposes an alarm", async () => {
  const app = await openNewAppointment();
  await app.changeTime("Da sein um 07:30", "16:00");

  await app.press("Andere Zeit an einzelnen Tagen");
  await app.changeTime("Freitag 16:00", "08:00");
  await app.press("Fertig");

  expect((await app.saveAppointment()).wakeMode).toBe("alarm");
});

test("the user's choices outlast a change of the time", async () => {
  const app = await openNewAppointment();
  await app.press("In den Ferien still", "switch");
  await app.press(/^Wecken/);
  await app.press(/^Wecker/, "radio");
  await app.press("Fertig");

  await app.changeTime("Da sein um 07:30", "16:00");

  expect(await app.saveAppointment()).toMatchObject({
    wakeMode: "alarm",
    skipSchoolHolidays: false,
  });
});

test("the wake offset adds time, and never undercuts the steps", async () => {
  const app = await openNewAppointment();
  await app.press(/^Wecken/);
  expect(
    app.screen.getByRole("button", { name: "Zeit bis zum Losgehen: weniger" }),
  ).toBeDisabled();

  await app.press("Zeit bis zum Losgehen: mehr");
  await app.press("Fertig");

  expect(app.screen.getByText("Wecken 06:08")).toBeTruthy();
});

test("an own step has a name, a picture, a duration and the optional flag", async () => {
  const app = await openSavedAppointment({ steps: [] });

  await app.press(/^Schritte/);
  await app.press("Eigener Schritt hinzufügen");
  await app.typeText("Was machst du?", "Hasen füttern ");
  await app.press("Haustier", "radio");
  await app.press("Dauer: mehr");
  await app.press(/^Kann ausfallen/, "switch");
  await app.press("Fertig");
  await app.press("Fertig");

  expect((await app.saveAppointment()).steps).toMatchObject([
    { label: "Hasen füttern", kind: "pet", durationMin: 6, isOptional: true },
  ]);
});

test("a step whose name is cleared is named after its picture", async () => {
  const app = await openSavedAppointment();

  await app.press(/^Schritte/);
  await app.press(/^Waschen/);
  await app.typeText("Was machst du?", " ");
  await app.pressInDialog("Schließen");

  expect(listLabels(await app.saveAppointment())[0]).toBe("Waschen");
});

test("steps are added before the shoes, moved and removed", async () => {
  const app = await openSavedAppointment();

  await app.press(/^Schritte/);
  await app.press("Brotdose hinzufügen");
  await app.press("Nach oben: Frühstücken");
  await app.press(/^Waschen/);
  await app.press("Schritt entfernen");
  await app.press("Fertig");

  expect(listLabels(await app.saveAppointment())).toEqual([
    "Frühstücken",
    "Anziehen",
    "Zähne putzen",
    "Brotdose",
    "Schuhe und Jacke",
  ]);
});

test("a saved afternoon appointment that moves to the morning gets a wake alarm", async () => {
  const app = await openSavedAppointment({
    arriveAt: "17:00",
    wakeMode: "notification",
  });

  await app.changeTime("Da sein um 17:00", "07:30");

  expect((await app.saveAppointment()).wakeMode).toBe("alarm");
});
