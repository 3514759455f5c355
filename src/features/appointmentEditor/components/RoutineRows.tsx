import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SwitchRow } from "../../../components/SwitchRow";
import { formatDuration } from "../../../core/i18n/format";
import { findPlace } from "../../../core/places/placeSelectors";
import {
  getWakeLeadMin,
  sumStepDurationsMin,
} from "../../../core/planning/planFormulas";
import { findRoute, listOriginPlaceIds } from "../../../core/planning/routes";
import type { Route } from "../../../models/Route";
import { WAKE_MODE_ICONS } from "../../plan/planIcons";
import type { SectionProps } from "../SectionProps";

interface RoutineRowsProps extends SectionProps {
  /** The route of the next date, once it is planned. */
  previewRoute: Route | undefined;
  /** False while the places or the dates are incomplete. */
  canChangeTravel: boolean;
}

export function RoutineRows({
  draft,
  onChange,
  onOpenSheet,
  previewRoute,
  canChangeTravel,
}: RoutineRowsProps): ReactElement {
  const { t } = useTranslation();
  const places = useAtomValue(placesAtom);
  const { steps, wakeMode } = draft;
  const originPlaceIds = listOriginPlaceIds({ ...draft, dateChanges: [] });
  const originNames = originPlaceIds
    .map((placeId) => findPlace(places, placeId)?.name)
    .join(", ");

  const mode =
    (previewRoute ?? findRoute(draft, draft.originPlaceId))?.mode ?? "transit";
  const bikeWeekdays = draft.bikeRoutes.flatMap(({ weekdays }) => weekdays);
  const hasOnlyBikeDays =
    bikeWeekdays.length > 0 &&
    bikeWeekdays.length === draft.weekdays.length * originPlaceIds.length;
  const modes = new Set<Route["mode"]>(hasOnlyBikeDays ? [] : [mode]);
  if (bikeWeekdays.length > 0) {
    modes.add("bike");
  }

  return (
    <RowGroup>
      <Row
        icon="home-outline"
        label={t("editor.origin.label")}
        value={originNames}
        onPress={() => onOpenSheet("origin")}
      />
      <Row
        icon="routes"
        label={t("editor.travel.label")}
        value={[...modes]
          .map((name) => t(`editor.travel.summary.${name}`))
          .join(", ")}
        isDisabled={!canChangeTravel}
        onPress={() => onOpenSheet("travel")}
      />
      <Row
        icon="format-list-checks"
        label={t("editor.steps.label")}
        value={
          steps.length === 0
            ? t("editor.steps.none")
            : `${steps.length} · ${formatDuration(t, sumStepDurationsMin(steps))}`
        }
        onPress={() => onOpenSheet("steps")}
      />
      <Row
        icon={WAKE_MODE_ICONS[wakeMode]}
        label={t(`editor.wake.${wakeMode}.label`)}
        value={t("editor.wake.lead", {
          duration: formatDuration(t, getWakeLeadMin(draft)),
        })}
        onPress={() => onOpenSheet("wake")}
      />
      {draft.oneOffDate === null && (
        <SwitchRow
          icon="beach"
          label={t("editor.skipSchoolHolidays")}
          value={draft.skipSchoolHolidays}
          onChange={(skipSchoolHolidays) => onChange({ skipSchoolHolidays })}
        />
      )}
    </RowGroup>
  );
}
