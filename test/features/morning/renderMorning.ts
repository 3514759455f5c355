import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { SCHOOL_DATE } from "../../fixtures/planningFixtures";
import { renderApp } from "../../support/renderApp";

/** Adds what the tests of a morning need to an app that has the school example. */
export function withMorningActions(app) {
  return Object.assign(app, {
    getOccurrence: () =>
      app
        .getState()
        .occurrences.find(({ id }) => id === `lessons:${SCHOOL_DATE}`),
    isRinging: () => app.device.alarms.getRingingAlarms().length > 0,
    moveTo: (position, activity = "walking") =>
      app.world.settle(() =>
        app.device.location.setPosition(position, activity),
      ),
    setTime: (time: string) => app.world.setTime(time, SCHOOL_DATE),
    /** As the user does in the system settings. */
    blockPermission: (kind: string) =>
      app.world.settle(() => {
        app.device.permissions.statuses[kind] = "blocked";
        app.device.lifecycle.setInForeground(true);
      }),
  });
}

/** The school example at `time`: wake 06:13, leave 06:53, bus 62 at 07:01, due at 07:30. */
export async function renderMorning(time: string, options = {}) {
  const app = withMorningActions(
    await renderApp({ setUp: saveSchoolExample, ...options }),
  );
  await app.setTime(time);
  return app;
}
