import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { MinuteStepper } from "../../../components/MinuteStepper";
import { SwitchRow } from "../../../components/SwitchRow";
import { WeekdayPicker } from "../../../components/WeekdayPicker";
import { getBikeRoute, upsertRoute } from "../../../core/planning/routes";
import type { BikeRoute } from "../../../models/Route";
import type { RouteChoiceProps } from "../hooks/useRouteChoice";

/** The weekdays on which the bike takes the place of the origin's route. */
export function BikeDays({
  draft,
  origin,
  destination,
  onChange,
}: RouteChoiceProps): ReactElement {
  const { t } = useTranslation();
  const route = getBikeRoute(draft, origin, destination);
  const [isExpanded, setIsExpanded] = useState(route.weekdays.length > 0);

  function changeRoute(changes: Partial<BikeRoute>): void {
    onChange({
      bikeRoutes: upsertRoute(draft.bikeRoutes, { ...route, ...changes }),
    });
  }

  function toggleCycling(isOn: boolean): void {
    setIsExpanded(isOn);
    if (!isOn) {
      changeRoute({ weekdays: [] });
    }
  }

  return (
    <>
      <SwitchRow
        label={t("editor.travel.bikeDays")}
        description={t("editor.travel.bikeDaysHint")}
        value={isExpanded}
        onChange={toggleCycling}
      />
      {isExpanded && (
        <View style={styles.weekdays}>
          <WeekdayPicker
            options={draft.weekdays}
            value={route.weekdays}
            onChange={(weekdays) => changeRoute({ weekdays })}
          />
        </View>
      )}
      {isExpanded && (
        <MinuteStepper
          label={t("editor.travel.bikeDuration")}
          valueMin={route.durationMin}
          minimumMin={1}
          onChange={(durationMin) => changeRoute({ durationMin })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ weekdays: { paddingVertical: spacing.sm } });
