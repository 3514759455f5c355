import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { formatShortWeekday, formatWeekday } from "../core/i18n/format";
import { WEEKDAYS } from "../core/time/calendar";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface WeekdayPickerProps {
  /** ISO weekdays, sorted. */
  value: number[];
  /** The weekdays to offer; all unless given. */
  options?: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  value,
  options = WEEKDAYS,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  function toggleWeekday(toggledWeekday: number): void {
    onChange(
      options.filter(
        (weekday) => value.includes(weekday) !== (weekday === toggledWeekday),
      ),
    );
  }

  return (
    <View style={styles.weekdays}>
      {options.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(t, weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View
              style={[
                styles.circle,
                {
                  backgroundColor: isSelected
                    ? colors.primary
                    : colors.surfaceVariant,
                },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? colors.onPrimary : colors.onSurfaceVariant}
              >
                {formatShortWeekday(t, weekday)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven targets fit one line from 375 dp in a card; on a narrower phone the weekend wraps.
  weekdays: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -13,
  },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 3,
  },
  circle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: radii.pill,
  },
});
