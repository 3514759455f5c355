import { renderMorning } from "../features/morning/renderMorning";
import { westOfHome } from "../fixtures/morningFixtures";

test("walking 200 m stops the alarm and shows the trip", async () => {
  const app = await renderMorning("06:53");
  expect(app.screen.getByRole("heading", { name: "Jetzt los!" })).toBeVisible();
  expect(app.isRinging()).toBe(true);

  await app.moveTo(westOfHome(200), "walking");

  expect(app.isRinging()).toBe(false);
  expect(app.getOccurrence().status).toBe("underway");
  expect(app.screen.queryByText("Jetzt los!")).toBeNull();
  expect(
    app.screen.getByRole("heading", { name: "Unterwegs zur Schule" }),
  ).toBeVisible();
});

test.each([
  [100.5, "walking", "90 von 150 m"],
  [200, "still", "Geh noch ein paar Schritte"],
])(
  "at %d m and %s the alarm rings on and says what is missing",
  async (distanceMeters, activity, expectedText) => {
    const app = await renderMorning("06:53");

    await app.moveTo(westOfHome(distanceMeters), activity);

    expect(app.isRinging()).toBe(true);
    expect(app.screen.getByText(expectedText)).toBeVisible();
  },
);
