import { resolveOrNull } from "../../core/api/resolveOrNull";
import { findPlace } from "../../core/places/placeSelectors";
import { chooseStop, findRouteStops } from "../../core/planning/chooseRoute";
import { previewAppointment } from "../../core/planning/previewAppointment";
import type { AppContext } from "../../core/state/Reconciler";
import type { Appointment } from "../../models/Appointment";
import type { RouteStop, TransitRoute } from "../../models/Route";

const MAX_OFFERED_STOP_COUNT = 8;

/** Nearest first. Rejects as `requestJson` does. */
export async function listOfferedStops(
  { dependencies, dispatcher }: AppContext,
  placeId: string,
): Promise<RouteStop[]> {
  const place = findPlace(dispatcher.getState().places, placeId);
  const stops = place
    ? await findRouteStops(dependencies.publicApi, place)
    : [];
  return stops.slice(0, MAX_OFFERED_STOP_COUNT);
}

/**
 * The best pair of stops, or the nearest pair where the planner would walk or finds no ride. Null
 * if the stops are unknown.
 */
export async function findTransitRoute(
  context: AppContext,
  draft: Appointment,
): Promise<TransitRoute | null> {
  const preview = await previewAppointment(context, { ...draft, routes: [] });
  if ("route" in preview && preview.route?.mode === "transit") {
    return preview.route;
  }
  if (preview.outcome === "unreachable") {
    return null;
  }
  const { originPlaceId, destinationPlaceId } = draft;
  const [originStops, destinationStops] = await Promise.all([
    resolveOrNull(listOfferedStops(context, originPlaceId)),
    resolveOrNull(listOfferedStops(context, destinationPlaceId)),
  ]);
  if (!originStops?.[0] || !destinationStops?.[0]) {
    return null;
  }
  return {
    mode: "transit",
    originPlaceId,
    destinationPlaceId,
    originStops: chooseStop(originStops, originStops[0]),
    destinationStops: chooseStop(destinationStops, destinationStops[0]),
  };
}
