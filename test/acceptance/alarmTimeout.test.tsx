import { renderMorning } from "../features/morning/renderMorning";

test("without movement the alarm stops after 60 minutes and the occurrence is missed", async () => {
  const app = await renderMorning("06:53");

  await app.world.advanceSeconds(60 * 60 - 1);
  expect(app.isRinging()).toBe(true);
  await app.world.advanceSeconds(1);

  expect(app.isRinging()).toBe(false);
  expect(app.getOccurrence().status).toBe("missed");
  expect(
    app.screen.getByRole("heading", { name: "Heute hat es nicht geklappt" }),
  ).toBeVisible();
  expect(
    app.screen.getByText("Nächstes Mal: Morgen, losgehen um 06:53"),
  ).toBeVisible();

  await app.press("Alles klar");
  expect(app.getRouteName()).toBe("Appointments");
});
