import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { createFamilyWorld } from "../../support/createFamilyWorld";
import { renderApp } from "../../support/renderApp";

const OCCURRENCE_ID = "lessons:2027-01-12";

async function renderChild() {
  const { world, renderParentAndChild } = await createFamilyWorld();
  const { child } = await renderParentAndChild();
  await world.settle(() => saveSchoolExample(child.runtime));
  return child;
}

async function getUp(app) {
  await app.world.setTime("06:13", "2027-01-12");
  await app.press("Ich bin wach");
}

test.each([
  [
    "AppointmentEditor",
    { appointmentId: "lessons" },
    /Speichern|Termin löschen/,
  ],
  ["PlaceEditor", { placeId: "school" }, /Speichern|Ort löschen/],
  ["PlanDetail", { occurrenceId: OCCURRENCE_ID }, /Diesen Tag ändern/],
  ["PlanOverview", undefined, /Pause/],
])(
  "during a child's morning, %s explains why nothing can be changed",
  async (routeName, params, name) => {
    const child = await renderChild();
    await child.navigate(routeName, params);
    expect(child.screen.getAllByRole("button", { name })).not.toHaveLength(0);
    await child.goBack();

    await getUp(child);
    await child.navigate(routeName, params);

    expect(child.screen.getByText(/Ändern kannst du das wieder/)).toBeTruthy();
    expect(child.screen.queryAllByRole("button", { name })).toHaveLength(0);
  },
);

test("someone without an admin can edit during the morning", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });
  await getUp(app);

  await app.navigate("AppointmentEditor", { appointmentId: "lessons" });

  expect(app.screen.getByRole("button", { name: "Speichern" })).toBeTruthy();
});

test("a child who skips tomorrow asks the family, and the alarm stays", async () => {
  const child = await renderChild();
  await child.navigate("PlanDetail", { occurrenceId: OCCURRENCE_ID });

  await child.press("Diesen Tag ändern");
  await child.press(/Diesen Tag auslassen/);
  await child.press(/Ich bin krank/, "radio");
  await child.press("Familie fragen");

  expect(child.getState().occurrences[0]).toMatchObject({
    status: "planned",
    cantGoRequest: { answer: "pending" },
  });
  expect(child.screen.getByText("Ich frage deine Familie")).toBeVisible();
});
