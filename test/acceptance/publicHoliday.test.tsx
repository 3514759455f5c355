import { saveSchoolExample } from "../../dev/examples/schoolExample";
import { toBerlinInstant } from "../../src/core/time/berlinTime";
import { renderApp } from "../support/renderApp";

const GOOD_FRIDAY = "2027-03-26";

function renderDayBefore() {
  return renderApp({
    nowMs: toBerlinInstant("2027-03-25", "18:00"),
    setUp: saveSchoolExample,
  });
}

test("no alarm rings on a public holiday, and the day is skipped", async () => {
  const app = await renderDayBefore();
  expect(
    app.screen.getByText("Karfreitag: Der Wecker für Schule bleibt still."),
  ).toBeOnTheScreen();

  for (const time of ["06:13", "06:53"]) {
    await app.world.setTime(time, GOOD_FRIDAY);
    expect(app.device.alarms.getRingingAlarms()).toEqual([]);
  }

  expect(app.getRouteName()).toBe("Appointments");
  expect(app.getState().occurrences[0]).toMatchObject({
    date: GOOD_FRIDAY,
    status: "skippedHoliday",
  });
});

test("ring anyway on the main screen makes the holiday ring", async () => {
  const app = await renderDayBefore();

  await app.press("Trotzdem wecken");
  await app.world.setTime("06:13", GOOD_FRIDAY);

  expect(app.device.alarms.getRingingAlarms()).toMatchObject([
    { kind: "wake" },
  ]);
});

test("ring anyway in the evening's notification does so from a closed app", async () => {
  const app = await renderDayBefore();
  await app.world.setTime("19:00");
  const announcement = app.device.notifications.delivered.find(
    ({ title }) => title === "Morgen kein Wecker",
  );

  await app.restart(
    () => (app.device.links.initialLink = announcement.action.link),
  );

  expect(app.screen.getByText("Schule · Fr, 26. März")).toBeOnTheScreen();
  expect(app.screen.getByText("06:13")).toBeOnTheScreen();
});
