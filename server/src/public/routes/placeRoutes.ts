import {
  type Coordinate,
  formatStopId,
  nearbyStopsResponseSchema,
  placeSearchQuerySchema,
  placeSearchResponseSchema,
  positionQuerySchema,
  roundPosition,
} from "@startklar/api-schema/public";

import { ApiError } from "../../shared/ApiError";
import type { ApiServer } from "../../shared/createBaseServer";
import { findNearbyStations } from "../places/findNearbyStations";
import { mergePlaces } from "../places/mergePlaces";
import type { Place, PlaceQuery } from "../places/Place";
import type { PublicServerDependencies } from "../PublicServerDependencies";
import { allowSharedCaching, forbidCaching } from "./responses";

const CACHE_MAX_AGE_SEC = 3600;

/** Rounds again, so that the geocoder never sees an exact position, whatever a client sends. */
function getSearchPosition({ lat, lon }: Partial<Coordinate>) {
  if (lat !== undefined && lon !== undefined) {
    return roundPosition({ lat, lon });
  }
  if (lat === lon) {
    return null;
  }
  const message =
    lat === undefined
      ? "lat: is required with lon"
      : "lon: is required with lat";
  throw new ApiError(400, "invalid_request", message);
}

export function registerPlaceRoutes(
  server: ApiServer,
  dependencies: PublicServerDependencies,
): void {
  const { getTimetable, getPlaceIndex, geocoder } = dependencies;
  const { findFederalState = () => null } = dependencies;

  async function geocodeOrSkip(query: PlaceQuery): Promise<Place[]> {
    try {
      return (await geocoder?.findPlaces(query)) ?? [];
    } catch (error) {
      server.log.warn({ err: error }, "geocoder failed");
      return [];
    }
  }

  server.get(
    "/stops/nearby",
    {
      schema: {
        querystring: positionQuerySchema,
        response: { 200: nearbyStopsResponseSchema },
      },
    },
    async (request, reply) => {
      const stations = findNearbyStations(getTimetable(), request.query);
      allowSharedCaching(reply, CACHE_MAX_AGE_SEC);
      return {
        stops: stations.map((station) => ({
          ...station,
          id: formatStopId(station),
          federalState: findFederalState(station),
        })),
      };
    },
  );

  server.get(
    "/places/search",
    {
      schema: {
        querystring: placeSearchQuerySchema,
        response: { 200: placeSearchResponseSchema },
      },
    },
    async (request, reply) => {
      const position = getSearchPosition(request.query);
      const query = { text: request.query.text, position };
      const [geocoded, indexed] = await Promise.all([
        geocodeOrSkip(query),
        getPlaceIndex(getTimetable()).then((index) => index.findPlaces(query)),
      ]);
      // A search text is often a home address, which no cache may keep.
      forbidCaching(reply);
      return {
        results: mergePlaces(indexed, geocoded).map((place) => ({
          ...place,
          federalState: findFederalState(place),
        })),
      };
    },
  );
}
