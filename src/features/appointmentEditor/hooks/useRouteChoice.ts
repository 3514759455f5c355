import { useEffect, useState } from "react";

import {
  buildDirectRoute,
  findRoute,
  getBikeRoute,
  upsertRoute,
} from "../../../core/planning/routes";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import type { Place } from "../../../models/Place";
import type { Route } from "../../../models/Route";
import { buildManualRoute, hasImplausibleRide } from "../manualRoutes";
import { findTransitRoute } from "../transitRoutes";
import type { DraftProps } from "./useAppointmentForm";
import { type PlanPreview, usePlanPreview } from "./usePlanPreview";

/** All dates of `draft` start at `origin`. */
export interface RouteChoiceProps extends DraftProps {
  origin: Place;
  destination: Place;
}

interface RouteChoice {
  /** The user's route, else the proposed one. */
  route: Route | undefined;
  isLoading: boolean;
  /** Null while there is nothing to plan. */
  preview: PlanPreview | null;
  changeRoute: (route: Route) => void;
  /** A mode that the user returns to has kept its values. */
  changeMode: (mode: Route["mode"]) => void;
  proposeStops: () => void;
}

export function useRouteChoice({
  draft,
  origin,
  destination,
  onChange,
}: RouteChoiceProps): RouteChoice {
  const [formerRoutes, setFormerRoutes] = useState<
    Partial<Record<Route["mode"], Route>>
  >({});
  const [isFindingStops, setIsFindingStops] = useState(false);
  const transitSearch = useAsyncValue(
    findTransitRoute,
    isFindingStops ? draft : null,
  );
  const chosenRoute = findRoute(draft, origin.id);
  const canPlan =
    !isFindingStops && !(chosenRoute && hasImplausibleRide(chosenRoute));
  const preview = usePlanPreview(canPlan ? draft : null);
  const latestRoute =
    chosenRoute && !chosenRoute.isProposed
      ? chosenRoute
      : (preview.route ?? chosenRoute);
  const route = isFindingStops ? undefined : latestRoute;

  useEffect(() => {
    if (isFindingStops && !transitSearch.isLoading) {
      // Without known stops the origin keeps no route, and replanning chooses one later.
      const otherRoutes = draft.routes.filter(
        ({ originPlaceId }) => originPlaceId !== origin.id,
      );
      onChange({ routes: otherRoutes.concat(transitSearch.value ?? []) });
      setIsFindingStops(false);
    }
  }, [
    draft.routes,
    isFindingStops,
    onChange,
    origin.id,
    transitSearch.isLoading,
    transitSearch.value,
  ]);

  function changeRoute(changedRoute: Route): void {
    onChange({
      routes: upsertRoute(draft.routes, { ...changedRoute, isProposed: false }),
    });
  }

  function buildRoute(mode: Route["mode"]): Route | undefined {
    switch (mode) {
      case "transit":
        return undefined;
      case "manual":
        return buildManualRoute(draft);
      case "walk":
        return buildDirectRoute(mode, origin, destination);
      case "bike":
        return {
          ...buildDirectRoute(mode, origin, destination),
          durationMin: getBikeRoute(draft, origin, destination).durationMin,
        };
    }
  }

  function changeMode(mode: Route["mode"]): void {
    const knownRoutes = route
      ? { ...formerRoutes, [route.mode]: route }
      : formerRoutes;
    const nextRoute = knownRoutes[mode] ?? buildRoute(mode);
    setFormerRoutes(knownRoutes);
    setIsFindingStops(!nextRoute);
    if (nextRoute) {
      changeRoute(nextRoute);
    }
  }

  return {
    route,
    isLoading: !route && (isFindingStops || preview.isLoading),
    preview: canPlan ? preview : null,
    changeRoute,
    changeMode,
    proposeStops: () => setIsFindingStops(true),
  };
}
