import {
  type ApiConnection,
  type ApiLeg,
  connectionsResponseSchema,
  nearbyStopsResponseSchema,
  placeSearchResponseSchema,
  realtimeResponseSchema,
  roundPosition,
  schoolHolidaysResponseSchema,
  sourcesResponseSchema,
  weatherResponseSchema,
} from "@startklar/api-schema/public";

import type { Connection, Leg } from "../../models/Connection";
import type { HttpClient } from "./HttpClient";
import type { ConnectionSearch, PublicApi } from "./PublicApi";
import { requestJson } from "./requestJson";

// The response schema guarantees the minimum lengths that the two tuple casts assert.

function toLeg({ departureAt, arrivalAt, stopTimes, ...leg }: ApiLeg): Leg {
  return {
    ...leg,
    departureAtMs: Date.parse(departureAt),
    arrivalAtMs: Date.parse(arrivalAt),
    stopTimes: stopTimes.map(({ time, ...stop }) => ({
      ...stop,
      timeMs: Date.parse(time),
    })) as Leg["stopTimes"],
  };
}

function toConnection({
  departureAt,
  arrivalAt,
  legs,
  ...stopIds
}: ApiConnection): Connection {
  return {
    ...stopIds,
    departureAtMs: Date.parse(departureAt),
    arrivalAtMs: Date.parse(arrivalAt),
    legs: legs.map(toLeg) as Connection["legs"],
  };
}

function toTimeQuery(search: ConnectionSearch): Record<string, string> {
  return "arriveByMs" in search
    ? { arriveBy: new Date(search.arriveByMs).toISOString() }
    : { departAt: new Date(search.departAtMs).toISOString() };
}

export function createPublicApi(client: HttpClient): PublicApi {
  return {
    async findConnections(from, to, search) {
      const query = {
        from: from.id,
        fromName: from.name,
        to: to.id,
        toName: to.name,
        localOnly: search.localOnly,
        ...toTimeQuery(search),
      };
      const { feedVersion, connections } = await requestJson(
        client,
        { path: "/connections", query },
        connectionsResponseSchema,
      );
      return { feedVersion, connections: connections.map(toConnection) };
    },

    getRealtime(tripId, plusToken) {
      const headers = { authorization: `Bearer ${plusToken}` };
      return requestJson(
        client,
        { path: "/realtime", query: { tripId }, headers },
        realtimeResponseSchema,
      );
    },

    async findNearbyStops(position) {
      const request = { path: "/stops/nearby", query: roundPosition(position) };
      return (await requestJson(client, request, nearbyStopsResponseSchema))
        .stops;
    },

    async searchPlaces(text, near) {
      const request = {
        path: "/places/search",
        query: { text, ...(near && roundPosition(near)) },
      };
      return (await requestJson(client, request, placeSearchResponseSchema))
        .results;
    },

    getWeather(position) {
      return requestJson(
        client,
        { path: "/weather", query: roundPosition(position) },
        weatherResponseSchema,
      );
    },

    async getSchoolHolidays(federalState) {
      const request = { path: "/school-holidays", query: { federalState } };
      return (await requestJson(client, request, schoolHolidaysResponseSchema))
        .holidays;
    },

    getSources() {
      return requestJson(client, { path: "/sources" }, sourcesResponseSchema);
    },
  };
}
