import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceTiles } from "../../../components/ChoiceTiles";
import type { IconName } from "../../../components/Icon";
import { MinuteStepper } from "../../../components/MinuteStepper";
import { RowGroup } from "../../../components/RowGroup";
import { Skeleton } from "../../../components/Skeleton";
import { SwitchRow } from "../../../components/SwitchRow";
import {
  buildDirectRoute,
  findRoute,
  setRoute,
} from "../../../core/planning/routes";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import type { Place } from "../../../models/Place";
import type { Route } from "../../../models/Route";
import type { DraftProps } from "../hooks/useAppointmentForm";
import { usePlanPreview } from "../hooks/usePlanPreview";
import { buildManualRoute, isPlausibleRide } from "../manualRoutes";
import { findTransitRoute } from "../transitRoutes";
import { ManualRouteFields } from "./ManualRouteFields";
import { PreviewSummary } from "./PreviewSummary";
import { StopFields } from "./StopFields";

const MODES: [Route["mode"], IconName][] = [
  ["transit", "bus"],
  ["walk", "walk"],
  ["bike", "bike"],
  ["manual", "pencil-outline"],
];

interface RouteEditorProps extends DraftProps {
  origin: Place;
  destination: Place;
}

/** Shows the proposed route until the user changes it. All dates of `draft` start at `origin`. */
export function RouteEditor({
  draft,
  origin,
  destination,
  onChange,
}: RouteEditorProps): ReactElement {
  const { t } = useTranslation();
  const chosenRoute = findRoute(draft, origin.id);
  const hasImplausibleRide =
    chosenRoute?.mode === "manual" && !chosenRoute.rides.every(isPlausibleRide);
  const [isFindingStops, setIsFindingStops] = useState(false);
  const transitSearch = useAsyncValue(
    findTransitRoute,
    isFindingStops ? draft : null,
  );
  const preview = usePlanPreview(
    hasImplausibleRide || isFindingStops ? null : draft,
  );
  const route = isFindingStops ? undefined : (chosenRoute ?? preview.route);
  const mode = route?.mode ?? "transit";
  const changeRoute = (changed: Route) =>
    onChange({ routes: setRoute(draft, changed).routes });

  useEffect(() => {
    if (isFindingStops && !transitSearch.isLoading) {
      // Without known stops the origin keeps no route, and replanning chooses one later.
      const otherRoutes = draft.routes.filter(
        ({ originPlaceId }) => originPlaceId !== origin.id,
      );
      onChange({
        routes: transitSearch.value
          ? [...otherRoutes, transitSearch.value]
          : otherRoutes,
      });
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

  function changeMode(nextMode: Route["mode"]): void {
    if (nextMode === route?.mode) {
      return;
    }
    setIsFindingStops(nextMode === "transit");
    if (nextMode === "manual") {
      changeRoute(buildManualRoute(draft));
    } else if (nextMode !== "transit") {
      changeRoute(buildDirectRoute(nextMode, origin, destination));
    }
  }

  return (
    <>
      <ChoiceTiles
        size="wide"
        label={t("editor.travel.title")}
        options={MODES.map(([value, icon]) => ({
          value,
          icon,
          label: t(`editor.travel.mode.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
      />
      {!route && (isFindingStops || preview.isLoading) && (
        <Skeleton heights={[128, 128]} />
      )}
      {route?.mode === "transit" && (
        <>
          <StopFields
            end="origin"
            placeId={origin.id}
            stops={route.originStops}
            onChange={(originStops) => changeRoute({ ...route, originStops })}
          />
          <StopFields
            end="destination"
            placeId={destination.id}
            stops={route.destinationStops}
            onChange={(destinationStops) =>
              changeRoute({ ...route, destinationStops })
            }
          />
        </>
      )}
      {mode === "transit" && (
        <RowGroup>
          <SwitchRow
            label={t("editor.travel.localOnly")}
            description={t("editor.travel.localOnlyHint")}
            value={draft.localOnly}
            onChange={(localOnly) => onChange({ localOnly })}
          />
        </RowGroup>
      )}
      {route && "durationMin" in route && (
        <RowGroup>
          <MinuteStepper
            label={t("editor.travel.duration")}
            valueMin={route.durationMin}
            minimumMin={1}
            onChange={(durationMin) => changeRoute({ ...route, durationMin })}
          />
        </RowGroup>
      )}
      {route?.mode === "manual" && (
        <ManualRouteFields route={route} onChange={changeRoute} />
      )}
      {!hasImplausibleRide && !isFindingStops && (
        <PreviewSummary draft={draft} preview={preview} />
      )}
    </>
  );
}
