import {
  saveHomeAndSchool,
  saveSchoolExample,
} from "../../../dev/examples/schoolExample";
import { getBerlinTime } from "../../../src/core/time/berlinTime";
import { renderApp } from "../../support/renderApp";

async function openEditor(params, setUp) {
  const app = await renderApp({ setUp });
  await app.navigate("AppointmentEditor", params);
  return {
    ...app,
    async changeTime(buttonName, timeOfDay) {
      await app.press(buttonName);
      await app.pickTime(timeOfDay);
    },
    async saveAppointment() {
      await app.press(/^(Trotzdem s|S)peichern$/);
      return app.getState().appointments[0];
    },
    getPlan: (date) =>
      app.getState().occurrences.find((occurrence) => occurrence.date === date)
        .plan,
  };
}

/** With Home and School saved. `prepare` runs before the first render. */
export function openNewAppointment(prepare = undefined) {
  return openEditor({}, async (runtime) => {
    await saveHomeAndSchool(runtime);
    await prepare?.(runtime);
  });
}

export function openSavedAppointment(overrides = {}, prepare = undefined) {
  return openEditor({ appointmentId: "lessons" }, async (runtime) => {
    await saveSchoolExample(runtime, overrides);
    await prepare?.(runtime);
  });
}

export function getLeaveTime(plan) {
  return getBerlinTime(plan.leaveAtMs);
}
