import { renderMorning } from "../features/morning/renderMorning";

test("each of three snoozes silences the alarm for 60 seconds, and the fourth is disabled", async () => {
  const app = await renderMorning("06:53");

  for (const leftCount of [3, 2, 1]) {
    expect(app.isRinging()).toBe(true);
    await app.press(`Kurz leise (noch ${leftCount}/3)`);
    expect(app.isRinging()).toBe(false);
    await app.world.advanceSeconds(59);
    expect(app.isRinging()).toBe(false);
    expect(app.screen.getByText("Leise für 1 Sek.")).toBeVisible();
    await app.world.advanceSeconds(1);
  }

  expect(
    app.screen.getByRole("button", { name: "Kurz leise (noch 0/3)" }),
  ).toBeDisabled();
  await app.press("Kurz leise (noch 0/3)");
  expect(app.isRinging()).toBe(true);
});

test("a restart gives no snooze back", async () => {
  const app = await renderMorning("06:53");
  await app.press("Kurz leise (noch 3/3)");

  await app.restart();
  await app.world.advanceSeconds(60);

  expect(
    app.screen.getByRole("button", { name: "Kurz leise (noch 2/3)" }),
  ).toBeEnabled();
});
