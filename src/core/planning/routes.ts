import type { Appointment } from "../../models/Appointment";
import type { Place } from "../../models/Place";
import type {
  BikeRoute,
  DirectRoute,
  Route,
  RouteStop,
} from "../../models/Route";
import { MINUTE_MS } from "../time/units";
import type { WalkTimes } from "./planFormulas";
import { estimateTravelMin } from "./travelEstimates";

type Endpoint = Pick<Place, "id" | "lat" | "lon">;

export interface StopPair {
  from: RouteStop;
  to: RouteStop;
}

function findOriginRoute<Item extends Route>(
  routes: Item[],
  originPlaceId: string,
  destinationPlaceId: string,
): Item | undefined {
  return routes.find(
    (route) =>
      route.originPlaceId === originPlaceId &&
      route.destinationPlaceId === destinationPlaceId,
  );
}

/** Adds `route`, or replaces the one with its origin. */
export function upsertRoute<Item extends Route>(
  routes: Item[],
  route: Item,
): Item[] {
  return [
    ...routes.filter(
      ({ originPlaceId }) => originPlaceId !== route.originPlaceId,
    ),
    route,
  ];
}

export function findRoute(
  {
    routes,
    destinationPlaceId,
  }: Pick<Appointment, "routes" | "destinationPlaceId">,
  originPlaceId: string,
): Route | undefined {
  return findOriginRoute(routes, originPlaceId, destinationPlaceId);
}

export function setRoute(appointment: Appointment, route: Route): Appointment {
  return { ...appointment, routes: upsertRoute(appointment.routes, route) };
}

export function findBikeRoute(
  { bikeRoutes, destinationPlaceId }: Appointment,
  originPlaceId: string,
): BikeRoute | undefined {
  return findOriginRoute(bikeRoutes, originPlaceId, destinationPlaceId);
}

/** The stored bike route, else an estimate that applies on no weekday. */
export function getBikeRoute(
  appointment: Appointment,
  origin: Endpoint,
  destination: Endpoint,
): BikeRoute {
  return (
    findBikeRoute(appointment, origin.id) ?? {
      ...buildDirectRoute("bike", origin, destination),
      weekdays: [],
    }
  );
}

export function buildDirectRoute(
  mode: DirectRoute["mode"],
  origin: Endpoint,
  destination: Endpoint,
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

/** The latest arrival at the pair's last stop that is on time. */
export function getStopArriveByMs(
  arriveByMs: number,
  { to }: StopPair,
): number {
  return arriveByMs - to.walkMin * MINUTE_MS;
}
