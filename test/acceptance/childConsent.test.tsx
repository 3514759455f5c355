import { saveSchoolExample } from "../../dev/examples/schoolExample";
import { createFamilyWorld } from "../support/createFamilyWorld";

async function editAsChildWithoutConsent() {
  const { world, renderParentAndChild } = await createFamilyWorld();
  const family = await renderParentAndChild({ hasConsent: false });
  await world.settle(() => saveSchoolExample(family.child.runtime));
  await family.child.navigate("AppointmentEditor", {
    appointmentId: "lessons",
  });
  await family.parent.openTab("Familie");
  return { world, ...family };
}

async function consentAndShare({ parent, child }) {
  await parent.press("Ansehen und zustimmen");
  await parent.press("Ich bin für Mia sorgeberechtigt", "checkbox");
  await parent.press("Zustimmen");
  await child.press(/Mama/, "checkbox");
  await child.press("Speichern");
}

test("sharing is blocked with 'adult consent needed'", async () => {
  const { child } = await editAsChildWithoutConsent();

  expect(
    child.screen.getByText("Zustimmung eines Erwachsenen nötig"),
  ).toBeOnTheScreen();
  expect(child.screen.queryByRole("checkbox", { name: /Mama/ })).toBeNull();
});

test("nothing is sent without consent, even for an appointment that names a recipient", async () => {
  const { world, parent, child, parentId } = await editAsChildWithoutConsent();
  await world.settle(() =>
    saveSchoolExample(child.runtime, { shareWith: [parentId] }),
  );

  await world.setTime("06:13", "2027-01-12");

  expect(
    child.device.network.requests.filter(({ path }) =>
      path.startsWith("/shares"),
    ),
  ).toEqual([]);
  expect(parent.screen.queryByText("Mia macht sich fertig")).toBeNull();
});

test("consent needs the declaration of parental responsibility", async () => {
  const { parent } = await editAsChildWithoutConsent();

  await parent.press("Ansehen und zustimmen");

  expect(
    parent.screen.getByRole("button", { name: "Zustimmen" }),
  ).toBeDisabled();
});

test("after consent the child shares, until consent is withdrawn", async () => {
  const family = await editAsChildWithoutConsent();
  const { world, parent, child } = family;
  await consentAndShare(family);
  await world.setTime("06:53", "2027-01-12");
  expect(parent.screen.getByText("Mia muss jetzt los")).toBeOnTheScreen();
  expect(
    child.screen.getByText("Mama sieht deinen Status bis zur Ankunft"),
  ).toBeOnTheScreen();

  await parent.press(/Mia/);
  await parent.press("Zustimmung zurückziehen");
  await parent.pressInDialog("Zurückziehen");
  await parent.goBack();

  expect(parent.screen.queryByText("Mia muss jetzt los")).toBeNull();
  expect(child.screen.queryByText(/sieht deinen Status/)).toBeNull();
});

test("a child's phone that has not heard of the withdrawal shows the server's reason", async () => {
  const family = await editAsChildWithoutConsent();
  const { world, parent, child } = family;
  await consentAndShare(family);
  await world.settle(() => child.device.network.setOnline(false));
  await parent.press(/Mia/);
  await parent.press("Zustimmung zurückziehen");
  await parent.pressInDialog("Zurückziehen");
  await world.setTime("00:01", "2027-01-12");

  await world.settle(() => child.device.network.setOnline(true));
  await child.navigate("Account");

  expect(
    child.screen.getByText("Deine Fahrt wird nicht geteilt"),
  ).toBeOnTheScreen();
  expect(
    child.screen.getByText("Zustimmung eines Erwachsenen nötig"),
  ).toBeOnTheScreen();
});
