import { MAX_CIPHERTEXT_LENGTHS } from "@startklar/api-schema/account";

import { buildSharedRoute } from "../../../src/core/account/sharing/buildSharedRoute";
import { createOccurrence } from "../../../src/core/occurrence/createOccurrence";
import { buildPlannedOccurrence } from "../../fixtures/planningFixtures";

it("leaves out the names of the sharer's places", () => {
  const occurrence = createOccurrence(buildPlannedOccurrence());
  const { lat, lon } = occurrence.origin;

  expect(buildSharedRoute(occurrence).origin).toEqual({ lat, lon });
});

it("shortens a route that would not fit into an envelope to its end stops", () => {
  const occurrence = createOccurrence(buildPlannedOccurrence());
  const [leg] = occurrence.plan.connection.legs;
  leg.polyline = "_p~iF".repeat(10_000);

  const route = buildSharedRoute(occurrence);

  expect(btoa(JSON.stringify(route)).length).toBeLessThan(
    MAX_CIPHERTEXT_LENGTHS.route,
  );
  expect(route.connection.legs[0].stopTimes).toEqual([
    leg.stopTimes[0],
    leg.stopTimes.at(-1),
  ]);
});
