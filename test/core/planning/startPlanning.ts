import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice";
import { createSampleServer } from "../../../dev/region/createSampleServer";
import type { AppEvent } from "../../../src/core/state/AppEvent";
import { createRuntime } from "../../../src/core/state/createRuntime";
import {
  getBerlinTime,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";
import type { Plan } from "../../../src/models/Plan";
import {
  buildAppointment,
  buildHome,
  buildSchool,
  SCHOOL_DATE,
} from "../../fixtures/planningFixtures";

/** "wake leave departure arrival" */
export function formatTimes({
  wakeAtMs,
  leaveAtMs,
  connection,
  arriveEstimateMs,
}: Plan) {
  return [wakeAtMs, leaveAtMs, connection.departureAtMs, arriveEstimateMs]
    .map(getBerlinTime)
    .join(" ");
}

export const USUAL_TIMES = "06:13 06:53 07:01 07:23";
export const EARLIER_TIMES = "06:03 06:43 06:51 07:13";

/** The app without its screens, on the real public server with the sample region. */
export async function startPlanning({
  nowMs = toBerlinInstant("2027-01-11", "20:00"),
  places = [buildHome(), buildSchool()],
  appointments = [buildAppointment()],
} = {}) {
  const clock = createFakeClock(nowMs);
  const server = await createSampleServer({ clock });
  const device = createFakeDevice({
    clock,
    publicHttpClient: { sendRequest: (request) => app.sendRequest(request) },
  });
  const settle = () => app.runtime.synchronize("update");

  const app = {
    device,
    server,
    runtime: await createRuntime(device),
    /** Replace it to delay or to change the server's answers. */
    sendRequest: (request) => server.httpClient.sendRequest(request),
    settle,
    getState: () => app.runtime.dispatcher.getState(),
    getOccurrence: (date = SCHOOL_DATE, appointmentId = "lessons") =>
      app
        .getState()
        .occurrences.find(({ id }) => id === `${appointmentId}:${date}`),
    getTimes: (date = SCHOOL_DATE) => formatTimes(app.getOccurrence(date).plan),
    countRequests: (path = "/connections") =>
      device.network.requests.filter((request) => request.path.startsWith(path))
        .length,
    async dispatch(event: AppEvent) {
      await app.runtime.dispatcher.dispatch(event);
      await settle();
    },
    saveAppointment: (overrides = {}) =>
      app.dispatch({
        type: "appointmentSaved",
        appointment: buildAppointment(overrides),
      }),
    changeDate: (changes, date = SCHOOL_DATE) =>
      app.dispatch({
        type: "dateChanged",
        appointmentId: "lessons",
        date,
        changes,
      }),
    setTime(timeOfDay: string, date = SCHOOL_DATE) {
      clock.setNowMs(toBerlinInstant(date, timeOfDay));
      return settle();
    },
    setOnline(isOnline: boolean) {
      device.network.setOnline(isOnline);
      return settle();
    },
    async restart() {
      app.runtime.stop();
      app.runtime = await createRuntime(device);
      await settle();
    },
  };
  await app.dispatch({
    type: "stateReplaced",
    changes: { places, appointments },
  });
  return app;
}
