import type { Appointment } from "../../models/Appointment";
import type { Place } from "../../models/Place";
import type { Route } from "../../models/Route";
import { findPlace } from "../places/placeSelectors";
import { buildDirectRoute, listOriginPlaceIds } from "./routes";

/** What deleting the place does: `changed` use it as an origin on some days only. */
export function findAppointmentsUsingPlace(
  appointments: Appointment[],
  placeId: string,
): { deleted: Appointment[]; changed: Appointment[] } {
  const deleted = appointments.filter(
    ({ originPlaceId, destinationPlaceId }) =>
      originPlaceId === placeId || destinationPlaceId === placeId,
  );
  const changed = appointments.filter(
    (appointment) =>
      !deleted.includes(appointment) &&
      listOriginPlaceIds(appointment).includes(placeId),
  );
  return { deleted, changed };
}

/** The days that started at the place start at the main origin. */
export function removeOrigin(
  appointment: Appointment,
  placeId: string,
): Appointment {
  const clearOrigin = <Rule extends { originPlaceId: string | null }>(
    rule: Rule,
  ): Rule =>
    rule.originPlaceId === placeId ? { ...rule, originPlaceId: null } : rule;
  const isOtherOrigin = ({ originPlaceId }: { originPlaceId: string }) =>
    originPlaceId !== placeId;
  return {
    ...appointment,
    alternatingOrigin:
      appointment.alternatingOrigin?.placeId === placeId
        ? null
        : appointment.alternatingOrigin,
    weekdayOverrides: appointment.weekdayOverrides.map(clearOrigin),
    dateChanges: appointment.dateChanges.map(clearOrigin),
    preferredDepartures: appointment.preferredDepartures.filter(isOtherOrigin),
    routes: appointment.routes.filter(isOtherOrigin),
    bikeRoutes: appointment.bikeRoutes.filter(isOtherOrigin),
  };
}

/** After a place has moved, its routes are chosen again, and a bike ride or the user's own walk is estimated again. */
export function resetRoutesOfPlace(
  appointment: Appointment,
  placeId: string,
  places: Place[],
): Appointment {
  const isAffected = (route: Route) =>
    route.mode !== "manual" &&
    (route.originPlaceId === placeId || route.destinationPlaceId === placeId);
  if (![...appointment.routes, ...appointment.bikeRoutes].some(isAffected)) {
    return appointment;
  }
  function resetRoute<Item extends Route>(route: Item): Item[] {
    if (!isAffected(route)) {
      return [route];
    }
    const origin = findPlace(places, route.originPlaceId);
    const destination = findPlace(places, route.destinationPlaceId);
    const { mode, isProposed } = route;
    const isKept = mode === "bike" || (mode === "walk" && isProposed === false);
    return isKept && origin && destination
      ? [{ ...route, ...buildDirectRoute(mode, origin, destination) }]
      : [];
  }
  return {
    ...appointment,
    routes: appointment.routes.flatMap(resetRoute),
    bikeRoutes: appointment.bikeRoutes.flatMap(resetRoute),
  };
}
