import { saveSchoolExample } from "../../dev/examples/schoolExample";
import { renderApp } from "../support/renderApp";

test("in airplane mode the plan comes from the cache, a banner says so, and the alarm rings", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });

  await app.restart(() => app.device.network.setOnline(false));
  await app.world.setTime("05:30", "2027-01-12");

  expect(app.screen.getByText("Keine Live-Daten")).toBeOnTheScreen();
  expect(
    app.screen.getByRole("button", { name: /Heute · Schule um 07:30/ }),
  ).toHaveTextContent(/06:53.*06:13.*07:01.*07:23/);
  expect(
    app.screen.getByText("Fahrplan geprüft: vor 9 Std."),
  ).toBeOnTheScreen();
  await app.world.setTime("06:13");
  expect(app.device.alarms.getRingingAlarms()).toMatchObject([
    { kind: "wake" },
  ]);
});

test("an unreachable server shows the banner until it answers again", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });
  await app.restart(() => app.device.network.unreachableServers.add("public"));
  expect(app.screen.getByText("Keine Live-Daten")).toBeOnTheScreen();

  app.device.network.unreachableServers.clear();
  await app.world.setTime("20:05");

  expect(app.screen.queryByText("Keine Live-Daten")).toBeNull();
});
