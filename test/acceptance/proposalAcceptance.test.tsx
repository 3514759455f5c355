import { saveHomeAndSchool } from "../../dev/examples/schoolExample";
import { createFamilyWorld } from "../support/createFamilyWorld";

async function sendProposal({ hasChildPlaces = true } = {}) {
  const { world, renderParentAndChild } = await createFamilyWorld();
  const { parent, child } = await renderParentAndChild();
  await world.settle(() =>
    Promise.all([
      saveHomeAndSchool(parent.runtime),
      hasChildPlaces && saveHomeAndSchool(child.runtime),
    ]),
  );
  await parent.openTab("Familie");
  await parent.press(/Mia/);
  await parent.press("Termin vorschlagen");
  await parent.typeText("Name des Termins", "Chor");
  await parent.press(/Schule/, "radio");
  await parent.press("Mittwoch", "checkbox");
  await parent.typeText("Nachricht (wenn du magst)", "Magst du?");
  await parent.press("Vorschlag senden");
  await child.openTab("Familie");
  return { parent, child };
}

test("the recipient's appointments are unchanged until Accept", async () => {
  const { parent, child } = await sendProposal();
  expect(
    child.screen.getByText("Mama schlägt einen Termin vor"),
  ).toBeOnTheScreen();
  expect(child.screen.getByText("„Magst du?“")).toBeOnTheScreen();
  expect(parent.screen.getByText("Wartet auf Mia")).toBeOnTheScreen();
  expect(child.getState()).toMatchObject({ appointments: [], occurrences: [] });

  await child.press("Annehmen");

  expect(child.getState().appointments).toMatchObject([
    {
      title: "Chor",
      arriveAt: "16:00",
      weekdays: [3],
      destinationPlaceId: "school",
    },
  ]);
  expect(child.getState().occurrences[0]).toMatchObject({
    date: "2027-01-13",
    plan: { isConfirmed: true },
  });
  expect(parent.screen.getByText("Mit Mia abgemacht")).toBeOnTheScreen();
  expect(parent.getState().appointments).toEqual([]);
});

test("a counter-proposal applies only once the other side accepts it", async () => {
  const { parent, child } = await sendProposal();

  await child.press("Ändern …");
  await child.press(/Da sein um/);
  await child.pickTime("17:00");
  await child.press("Vorschlag senden");
  expect(
    parent.screen.getByText("Mia hat einen Gegenvorschlag"),
  ).toBeOnTheScreen();
  expect(child.getState().appointments).toEqual([]);
  await parent.press("Annehmen");

  expect(child.getState().appointments).toMatchObject([
    { title: "Chor", arriveAt: "17:00" },
  ]);
  expect(parent.getState().appointments).toEqual([]);
});

test("a declined proposal changes nothing", async () => {
  const { parent, child } = await sendProposal();

  await child.press("Ablehnen");

  expect(child.getState().appointments).toEqual([]);
  expect(parent.screen.getByText("Mit Mia nicht abgemacht")).toBeOnTheScreen();
});

test("a recipient without a home is asked to save it first", async () => {
  const { child } = await sendProposal({ hasChildPlaces: false });

  expect(
    child.screen.getByText(/Speichere zuerst dein Zuhause/),
  ).toBeOnTheScreen();
  expect(child.screen.queryByRole("button", { name: "Annehmen" })).toBeNull();
});
