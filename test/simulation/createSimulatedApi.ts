import { SAMPLE_STOPS } from "../../dev/region/samplePlaces";
import { ServerUnavailableError } from "../../src/core/api/requestJson";
import { MINUTE_MS } from "../../src/core/time/units";
import { buildConnection, buildLeg } from "../fixtures/planningFixtures";
import {
  getLastDepartureMs,
  HEADWAY_MIN,
  RIDE_MIN,
  SCHOOL_HOLIDAYS,
} from "./expectedDay";

/** The public API for one bus line that runs around the clock, from any stop to the school. */
export function createSimulatedApi(network, timetable: { offsetMin: number }) {
  function answer(buildAnswer) {
    return async (...parameters) => {
      if (!network.isOnline()) {
        throw new ServerUnavailableError("The simulated network is offline");
      }
      return buildAnswer(...parameters);
    };
  }

  function findConnections(from, _to, search) {
    const fromStop = Object.values(SAMPLE_STOPS).find(
      ({ id }) => id === from.id,
    );
    const firstDepartureMs =
      "arriveByMs" in search
        ? getLastDepartureMs(
            timetable,
            search.arriveByMs - RIDE_MIN * MINUTE_MS,
          ) -
          3 * HEADWAY_MIN * MINUTE_MS
        : getLastDepartureMs(
            timetable,
            search.departAtMs + HEADWAY_MIN * MINUTE_MS - 1,
          );
    return {
      feedVersion: `offset-${timetable.offsetMin}`,
      connections: Array.from({ length: 8 }, (_, index) =>
        buildConnection(
          buildLeg(firstDepartureMs + index * HEADWAY_MIN * MINUTE_MS, [
            [fromStop, 0],
            [SAMPLE_STOPS.schulzentrum, RIDE_MIN],
          ]),
        ),
      ),
    };
  }

  return {
    findConnections: answer(findConnections),
    getSchoolHolidays: answer(() => SCHOOL_HOLIDAYS),
    getWeather: () =>
      Promise.reject(
        new ServerUnavailableError("The simulation has no weather"),
      ),
  };
}
