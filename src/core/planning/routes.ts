import type { Appointment } from "../../models/Appointment";
import type { Place } from "../../models/Place";
import type { DirectRoute, Route, RouteStop } from "../../models/Route";
import type { WalkTimes } from "./planFormulas";
import { estimateTravelMin } from "./travelEstimates";

export interface StopPair {
  from: RouteStop;
  to: RouteStop;
}

export function findRoute(
  {
    routes,
    destinationPlaceId,
  }: Pick<Appointment, "routes" | "destinationPlaceId">,
  originPlaceId: string,
): Route | undefined {
  return routes.find(
    (route) =>
      route.originPlaceId === originPlaceId &&
      route.destinationPlaceId === destinationPlaceId,
  );
}

export function setRoute(appointment: Appointment, route: Route): Appointment {
  const otherRoutes = appointment.routes.filter(
    ({ originPlaceId }) => originPlaceId !== route.originPlaceId,
  );
  return { ...appointment, routes: [...otherRoutes, route] };
}

export function buildDirectRoute(
  mode: DirectRoute["mode"],
  origin: Place,
  destination: Place,
): DirectRoute {
  return {
    mode,
    originPlaceId: origin.id,
    destinationPlaceId: destination.id,
    durationMin: estimateTravelMin(mode, origin, destination),
  };
}

/** The main origin first. */
export function listOriginPlaceIds(appointment: Appointment): string[] {
  const placeIds = [
    appointment.originPlaceId,
    appointment.alternatingOrigin?.placeId,
    ...appointment.weekdayOverrides.map((override) => override.originPlaceId),
    ...appointment.dateChanges.map((change) => change.originPlaceId),
  ];
  return [
    ...new Set(placeIds.filter((placeId) => typeof placeId === "string")),
  ];
}

/** The pair of the two first stops, then the others by their total walk. */
export function listStopPairs({
  originStops,
  destinationStops,
}: Record<"originStops" | "destinationStops", RouteStop[]>): StopPair[] {
  const pairs = originStops
    .flatMap((from) => destinationStops.map((to) => ({ from, to })))
    .filter(({ from, to }) => from.id !== to.id);
  const sumWalksMin = ({ from, to }: StopPair) => from.walkMin + to.walkMin;
  return [
    ...pairs.slice(0, 1),
    ...pairs
      .slice(1)
      .sort((first, second) => sumWalksMin(first) - sumWalksMin(second)),
  ];
}

export function getWalkTimes({ from, to }: StopPair): WalkTimes {
  return { walkToStopMin: from.walkMin, walkFromStopMin: to.walkMin };
}
