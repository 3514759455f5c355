import { saveSchoolExample } from "../../dev/examples/schoolExample";
import { DAY_MS } from "../../src/core/time/units";
import { renderApp } from "../support/renderApp";

test("a free user with one appointment who taps add sees the paywall, and nothing is saved", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });
  const { appointments } = app.getState();

  await app.press("Termin hinzufügen");

  expect(app.getRouteName()).toBe("Paywall");
  expect(app.getState().appointments).toBe(appointments);
});

test("with Plus, add opens the editor", async () => {
  const app = await renderApp({ setUp: saveSchoolExample });
  const account = {
    ...app.getState().account,
    plusUntilMs: app.world.clock.getNowMs() + DAY_MS,
  };
  await app.dispatch({ type: "stateReplaced", changes: { account } });

  await app.press("Termin hinzufügen");

  expect(app.getRouteName()).toBe("AppointmentEditor");
});
