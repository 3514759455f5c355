import { MAX_CIPHERTEXT_LENGTHS } from "@startklar/api-schema/account";

import type { Leg } from "../../../models/Connection";
import {
  type SharedRoute,
  sharedRouteSchema,
} from "../../../models/EncryptedContent";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { getActiveConnection } from "../../occurrence/trip/tripSelectors";
import { getLastStop } from "../../planning/connections";

/** Base64 adds a third; the rest allows for characters of several bytes. */
const MAX_JSON_LENGTH = MAX_CIPHERTEXT_LENGTHS.route / 2;

function keepEndStops(leg: Leg): Leg {
  return {
    ...leg,
    polyline: undefined,
    stopTimes: [leg.stopTimes[0], getLastStop(leg)],
  };
}

/** The route for the recipients' map. One that is too long for an envelope loses its details. */
export function buildSharedRoute(occurrence: OccurrenceWithPlan): SharedRoute {
  // Parsing strips the places' names and IDs.
  const route = sharedRouteSchema.parse({
    origin: occurrence.origin,
    destination: occurrence.destination,
    connection: getActiveConnection(occurrence),
  });
  if (JSON.stringify(route).length <= MAX_JSON_LENGTH) {
    return route;
  }
  const [firstLeg, ...laterLegs] = route.connection.legs;
  return {
    ...route,
    connection: {
      ...route.connection,
      legs: [keepEndStops(firstLeg), ...laterLegs.map(keepEndStops)],
    },
  };
}
