import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { renderApp } from "../../support/renderApp";

function launchAt(initialLink) {
  return renderApp({ setUp: saveSchoolExample, initialLink });
}

test.each([
  ["a push alert", "startklar://family", "Family"],
  ["a widget", "startklar://appointments", "Appointments"],
  ["a widget whose morning is over", "startklar://morning", "Appointments"],
  ["the evening notification", "startklar://readiness", "Readiness"],
  ["the notice that Plus ends", "startklar://account", "Account"],
])("a cold start from %s (%s) opens %s", async (_, link, routeName) => {
  const app = await launchAt(link);

  expect(app.getRouteName()).toBe(routeName);
});

test("back from the screen that a notification launched leads to the tabs", async () => {
  const app = await launchAt("startklar://readiness");

  await app.goBack();

  expect(app.getRouteName()).toBe("Appointments");
});
