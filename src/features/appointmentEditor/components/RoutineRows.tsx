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
import { listOriginPlaceIds } from "../../../core/planning/routes";
import type { SectionProps } from "../SectionProps";

export function RoutineRows({
  draft,
  onChange,
  onOpenSheet,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  const places = useAtomValue(placesAtom);
  const { steps, wakeMode } = draft;
  const originNames = listOriginPlaceIds({ ...draft, dateChanges: [] })
    .map((placeId) => findPlace(places, placeId)?.name)
    .join(", ");

  return (
    <RowGroup>
      <Row
        icon="home-outline"
        label={t("editor.origin.label")}
        value={originNames}
        onPress={() => onOpenSheet("origin")}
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
        icon={wakeMode === "alarm" ? "alarm" : "bell-outline"}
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
