import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../app/spacing";
import { useAppTheme } from "../../app/theme";
import { AppText } from "../AppText";
import { GridCell } from "../GridCell";
import { padTimePart, type TimePart } from "./timeInput";

const OPTIONS: Record<TimePart, number[]> = {
  hours: Array.from({ length: 24 }, (_, index) => index),
  minutes: Array.from({ length: 12 }, (_, index) => index * 5),
};

interface TimePartGridProps {
  part: TimePart;
  value: number | null;
  onChange: (value: number) => void;
}

/** Every hour, or every fifth minute, six to a line. */
export function TimePartGrid({
  part,
  value,
  onChange,
}: TimePartGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t(`timePicker.${part}.options`);

  return (
    <View style={styles.section}>
      <AppText aria-hidden variant="small" isMuted style={styles.label}>
        {label}
      </AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.grid, { backgroundColor: colors.background }]}
      >
        {OPTIONS[part].map((option) => (
          <GridCell
            key={option}
            role="radio"
            text={part === "hours" ? String(option) : padTimePart(option)}
            label={t(`timePicker.${part}.option`, { value: option })}
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={styles.cell}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  label: { marginHorizontal: spacing.lg },
  grid: { flexDirection: "row", flexWrap: "wrap", borderRadius: radii.card },
  // Slightly less than a sixth, so that rounding never wraps a line early.
  cell: { width: "16.66%" },
});
