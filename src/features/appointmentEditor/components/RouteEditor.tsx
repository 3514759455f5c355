import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceTiles } from "../../../components/ChoiceTiles";
import type { IconName } from "../../../components/Icon";
import { MinuteStepper } from "../../../components/MinuteStepper";
import { RowGroup } from "../../../components/RowGroup";
import { Skeleton } from "../../../components/Skeleton";
import { SwitchRow } from "../../../components/SwitchRow";
import { findRoute } from "../../../core/planning/routes";
import type { Route } from "../../../models/Route";
import { type RouteChoiceProps, useRouteChoice } from "../hooks/useRouteChoice";
import { BikeDays } from "./BikeDays";
import { ManualRouteFields } from "./ManualRouteFields";
import { PreviewSummary } from "./PreviewSummary";
import { StopFields } from "./StopFields";
import { TextLink } from "./TextLink";

const MODES: [Route["mode"], IconName][] = [
  ["transit", "bus"],
  ["walk", "walk"],
  ["bike", "bike"],
  ["manual", "pencil-outline"],
];

export function RouteEditor(props: RouteChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { draft, origin, destination, onChange } = props;
  const { route, isLoading, preview, changeRoute, changeMode, proposeStops } =
    useRouteChoice(props);
  const mode = route?.mode ?? "transit";
  const offersBikeDays = mode !== "bike" && draft.weekdays.length > 0;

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
      {isLoading && <Skeleton heights={[128, 128]} />}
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
          {findRoute(draft, origin.id) && (
            <TextLink
              label={t("editor.travel.proposeStops")}
              onPress={proposeStops}
            />
          )}
        </>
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
      {(mode === "transit" || offersBikeDays) && (
        <RowGroup>
          {mode === "transit" && (
            <SwitchRow
              label={t("editor.travel.localOnly")}
              description={t("editor.travel.localOnlyHint")}
              value={draft.localOnly}
              onChange={(localOnly) => onChange({ localOnly })}
            />
          )}
          {offersBikeDays && <BikeDays {...props} />}
        </RowGroup>
      )}
      {preview && <PreviewSummary draft={draft} preview={preview} />}
    </>
  );
}
