import { saveSecondHome } from "../../../dev/examples/changePlace";
import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { renderApp } from "../../support/renderApp";

async function openPlace(name, setUp = saveSchoolExample) {
  const app = await renderApp({ setUp });
  await app.openTab("Orte");
  await app.press(name);
  return app;
}

async function chooseFederalState(app, name) {
  await app.press(/^Bundesland/);
  await app.press(name, "radio");
}

test("a blank name is explained, and nothing is saved", async () => {
  const app = await openPlace(/^Schule/);

  await app.typeText("Name", "  ");
  await app.press("Speichern");

  expect(app.screen.getByRole("alert")).toHaveTextContent(
    "Gib dem Ort einen Namen.",
  );
  expect(app.getState().places[1].name).toBe("Schule");
});

test("closing asks before it discards a change", async () => {
  const app = await openPlace(/^Schule/);
  await app.typeText("Name", "Gymnasium");

  await app.press("Schließen");
  await app.press("Weiter bearbeiten");

  expect(app.screen.getByDisplayValue("Gymnasium")).toBeTruthy();
});

test("a new address keeps the name and replans the appointment", async () => {
  const app = await openPlace(/^Zuhause/);

  await app.press(/Adresse ändern/);
  await app.typeText("Adresse, Schule, Haltestelle", "Rosenweg 4");
  await app.press(/^Rosenweg 4/);
  await app.press("Speichern");

  const { places, occurrences } = app.getState();
  expect(places[0]).toMatchObject({ name: "Zuhause", federalState: "NI" });
  expect(occurrences[0].plan.connection.legs[0].routeName).toBe("65");
});

test("a state without municipal holidays or school groups asks for neither", async () => {
  const app = await openPlace(/^Zuhause/);

  expect(app.screen.queryByRole("switch")).toBeNull();
  expect(app.screen.queryByText("Welche Ferien hast du?")).toBeNull();
});

test("a municipal holiday is saved for Bavaria", async () => {
  const app = await openPlace(/^Zuhause/);

  await chooseFederalState(app, "Bayern");
  await app.press(/Himmelfahrt/, "switch");
  await app.press("Ja, speichern");

  expect(app.getState().places[0].municipalHolidays).toEqual([
    "MARIAHIMMELFAHRT",
  ]);
});

test("another state drops the municipal holidays and offers its school groups", async () => {
  const app = await openPlace(/^Zuhause/);
  await chooseFederalState(app, "Bayern");
  await app.press(/Himmelfahrt/, "switch");

  await chooseFederalState(app, "Schleswig-Holstein");
  await app.press(/^Sylt/, "radio");
  await app.press("Ja, speichern");

  expect(app.getState().places[0]).toMatchObject({
    federalState: "SH",
    municipalHolidays: [],
    schoolGroup: "islands",
  });
});

test("deleting a destination names the appointment that goes with it", async () => {
  const app = await openPlace(/^Schule/);

  await app.press("Ort löschen");
  expect(
    app.screen.getByText(/mit seinen Weckern gelöscht: Schule\./),
  ).toBeTruthy();
  await app.press("Löschen");

  expect(app.getRouteName()).toBe("Places");
  expect(app.getState()).toMatchObject({
    places: [{ id: "home" }],
    appointments: [],
  });
});

test("deleting a second home says that the appointment stays", async () => {
  const app = await openPlace(/^Papa/, async (runtime) => {
    await saveSchoolExample(runtime, {
      alternatingOrigin: { placeId: "secondHome", referenceDate: "2027-01-18" },
    });
    await saveSecondHome(runtime);
  });

  await app.press("Ort löschen");

  expect(
    app.screen.getByText(
      "Dieser Termin beginnt dann immer am üblichen Start: Schule.",
    ),
  ).toBeTruthy();
});

test("after the only home is deleted, the list asks for one", async () => {
  const app = await openPlace(/^Zuhause/);

  await app.press("Ort löschen");
  expect(app.screen.getByText(/Ohne Zuhause/)).toBeTruthy();
  await app.press("Löschen");

  expect(
    app.screen.getByRole("button", { name: "Zuhause hinzufügen" }),
  ).toBeTruthy();
});
