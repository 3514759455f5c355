import { saveSchoolExample } from "../../dev/examples/schoolExample";
import { renderApp } from "../support/renderApp";

const NOTICE_TITLE = "Schule: 10 Min. früher los";

async function renderAfterOvernightChange() {
  const app = await renderApp({ setUp: saveSchoolExample });
  await app.world.publicServer.setTimetableVariant("earlierBus");
  await app.world.setTime("04:00", "2027-01-12");
  return app;
}

test("a trip that changes overnight moves the wake and leave times, with a notice", async () => {
  const app = await renderAfterOvernightChange();

  expect(app.screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  expect(
    app.screen.getByText(
      /Der Fahrplan hat sich geändert\. Heute: Wecken 06:03 statt 06:13, los 06:43 statt 06:53/,
    ),
  ).toBeOnTheScreen();
  expect(app.device.notifications.delivered).toContainEqual(
    expect.objectContaining({ title: NOTICE_TITLE }),
  );

  await app.world.setTime("06:03");
  expect(app.device.alarms.getRingingAlarms()).toMatchObject([
    { kind: "wake" },
  ]);
  await app.world.setTime("06:43");
  expect(app.device.alarms.getRingingAlarms()).toMatchObject([
    { kind: "leave" },
  ]);
});

test("the plan shows the old times beside the new ones", async () => {
  const app = await renderAfterOvernightChange();

  await app.press(/Heute · Schule um 07:30/);

  expect(app.screen.getByLabelText("06:43, vorher 06:53")).toBeOnTheScreen();
});

test("a dismissed notice stays away", async () => {
  const app = await renderAfterOvernightChange();

  await app.press("Schließen");
  await app.restart();

  expect(app.screen.queryByText(NOTICE_TITLE)).toBeNull();
});
