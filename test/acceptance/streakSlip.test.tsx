import { saveSchoolExample } from "../../dev/examples/schoolExample";
import { SAMPLE_PLACES } from "../../dev/region/samplePlaces";
import { moveWest } from "../fixtures/morningFixtures";
import { renderApp } from "../support/renderApp";

async function arriveOnTime(app, date: string) {
  const { location } = app.device;
  await app.world.settle(() => location.setPosition(SAMPLE_PLACES.home));
  await app.world.setTime("06:54", date);
  await app.world.settle(() =>
    location.setPosition(moveWest(SAMPLE_PLACES.home, 200), "walking"),
  );
  await app.world.setTime("07:23");
  await app.press("Ich bin da");
  await app.press("Alles klar");
}

async function stayAtHome(app, date: string) {
  await app.world.settle(() =>
    app.device.location.setPosition(SAMPLE_PLACES.home),
  );
  await app.world.setTime("08:00", date);
  await app.press("Alles klar");
}

test("a streak of 4 survives one missed day of a week, and the second resets it", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });
  const getStreak = (dayCount: number) =>
    app.screen.getByLabelText(`${dayCount} Tage in Folge pünktlich`);
  for (const day of [12, 13, 14, 15]) {
    await arriveOnTime(app, `2027-01-${day}`);
  }
  await app.openTab("Erfolge");
  expect(getStreak(4)).toBeVisible();

  await stayAtHome(app, "2027-01-18");
  expect(getStreak(4)).toBeVisible();
  expect(app.screen.getByText(/Ausrutscher verbraucht/)).toBeVisible();

  await stayAtHome(app, "2027-01-19");
  expect(getStreak(0)).toBeVisible();
  expect(app.screen.getByText("Dein Rekord: 4 Tage")).toBeVisible();
});
