import type { Appointment } from "../../models/Appointment";
import type { Measurement } from "../../models/HistoryRecord";
import type { Occurrence } from "../../models/Occurrence";
import type {
  DirectRoute,
  Route,
  RouteStop,
  TransitRoute,
} from "../../models/Route";
import type { StepKind } from "../../models/Step";
import { getMeasuredSteps } from "../occurrence/routine/routineSelectors";
import { DAY_MS, SECOND_MS } from "../time/units";

const WALK_KINDS = ["walkToStop", "walkFromStop"] as const;
type WalkKind = (typeof WALK_KINDS)[number];

/** A duration of an appointment that the app measures. `label` names the step or the stop, if there is one. */
export type LearningTarget = {
  key: string;
  label: string;
  currentMin: number;
} & (
  | { kind: "step"; stepKind: StepKind }
  | { kind: WalkKind | DirectRoute["mode"] }
);

function getStepKey(stepId: string): string {
  return `step:${stepId}`;
}

function getWalkKey(kind: WalkKind, placeId: string, stopId: string): string {
  return `${kind}:${placeId}:${stopId}`;
}

function getRouteWalkKey(
  route: TransitRoute,
  kind: WalkKind,
  stop: RouteStop,
): string {
  const placeId =
    kind === "walkToStop" ? route.originPlaceId : route.destinationPlaceId;
  return getWalkKey(kind, placeId, stop.id);
}

function getDirectKey({
  mode,
  originPlaceId,
  destinationPlaceId,
}: Omit<DirectRoute, "durationMin">): string {
  return `${mode}:${originPlaceId}:${destinationPlaceId}`;
}

function getStops(
  route: TransitRoute,
  kind: WalkKind,
): TransitRoute["originStops"] {
  return kind === "walkToStop" ? route.originStops : route.destinationStops;
}

/** Empty without a plan, and for a walk or bike ride that the plan does not have. */
export function getOccurrenceTravelKey(
  { plan, origin, destination }: Occurrence,
  kind: WalkKind | DirectRoute["mode"],
): string {
  if (!plan) {
    return "";
  }
  if (kind === "walk" || kind === "bike") {
    return plan.connection.legs[0].mode === kind
      ? getDirectKey({
          mode: kind,
          originPlaceId: origin.id,
          destinationPlaceId: destination.id,
        })
      : "";
  }
  return kind === "walkToStop"
    ? getWalkKey(kind, origin.id, plan.connection.fromStopId)
    : getWalkKey(kind, destination.id, plan.connection.toStopId);
}

export function listMeasurements(occurrence: Occurrence): Measurement[] {
  const { measuredWalkToStopMs, measuredWalkFromStopMs, measuredDirectTripMs } =
    occurrence.trip;
  const directMode =
    occurrence.plan?.connection.legs[0].mode === "bike" ? "bike" : "walk";
  const durations: [targetKey: string, durationMs: number | null][] = [
    ...getMeasuredSteps(occurrence).map(
      ({ stepId, durationMs }): [string, number] => [
        getStepKey(stepId),
        durationMs,
      ],
    ),
    [getOccurrenceTravelKey(occurrence, "walkToStop"), measuredWalkToStopMs],
    [
      getOccurrenceTravelKey(occurrence, "walkFromStop"),
      measuredWalkFromStopMs,
    ],
    [getOccurrenceTravelKey(occurrence, directMode), measuredDirectTripMs],
  ];
  // A change of the clock can yield any duration.
  return durations.flatMap(([targetKey, durationMs]) =>
    durationMs !== null && durationMs > 0 && durationMs < DAY_MS
      ? { targetKey, durationSec: Math.round(durationMs / SECOND_MS) }
      : [],
  );
}

function listRouteTargets(route: Route): LearningTarget[] {
  if (route.mode === "manual") {
    return [];
  }
  if (route.mode !== "transit") {
    return [
      {
        kind: route.mode,
        key: getDirectKey(route),
        label: "",
        currentMin: route.durationMin,
      },
    ];
  }
  return WALK_KINDS.flatMap((kind) =>
    getStops(route, kind).map((stop) => ({
      kind,
      key: getRouteWalkKey(route, kind, stop),
      label: stop.name,
      currentMin: stop.walkMin,
    })),
  );
}

export function listLearningTargets({
  steps,
  routes,
  bikeRoutes,
}: Appointment): LearningTarget[] {
  // The routes from two origins can share the walk to the destination.
  const routeTargets = new Map(
    [...bikeRoutes, ...routes]
      .flatMap(listRouteTargets)
      .map((target) => [target.key, target]),
  );
  return [
    ...steps.map(({ id, kind, label, durationMin }): LearningTarget => ({
      kind: "step",
      stepKind: kind,
      key: getStepKey(id),
      label,
      currentMin: durationMin,
    })),
    ...routeTargets.values(),
  ];
}

function setWalkDuration(
  route: TransitRoute,
  targetKey: string,
  walkMin: number,
): TransitRoute {
  function updateStops(kind: WalkKind): TransitRoute["originStops"] {
    const updateStop = (stop: RouteStop) =>
      getRouteWalkKey(route, kind, stop) === targetKey
        ? { ...stop, walkMin }
        : stop;
    const [chosenStop, ...otherStops] = getStops(route, kind);
    return [updateStop(chosenStop), ...otherStops.map(updateStop)];
  }

  return {
    ...route,
    originStops: updateStops("walkToStop"),
    destinationStops: updateStops("walkFromStop"),
  };
}

export function setTargetDuration(
  appointment: Appointment,
  targetKey: string,
  durationMin: number,
): Appointment {
  const updateDirectRoute = <Item extends DirectRoute>(route: Item): Item =>
    getDirectKey(route) === targetKey ? { ...route, durationMin } : route;

  function updateRoute(route: Route): Route {
    if (route.mode === "manual") {
      return route;
    }
    return route.mode === "transit"
      ? setWalkDuration(route, targetKey, durationMin)
      : updateDirectRoute(route);
  }

  return {
    ...appointment,
    steps: appointment.steps.map((step) =>
      getStepKey(step.id) === targetKey ? { ...step, durationMin } : step,
    ),
    routes: appointment.routes.map(updateRoute),
    bikeRoutes: appointment.bikeRoutes.map(updateDirectRoute),
  };
}
