import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, sizes } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { CELL_MAX_FONT_SCALE } from "./CalendarGrid";
import { Touchable } from "./Touchable";

const CELL_PADDING = 2;

interface GridCellProps {
  role: "checkbox" | "radio";
  text: string;
  /** What a screen reader says. */
  label: string;
  isSelected: boolean;
  /** Selected, but between the two ends of a range. */
  isInsideRange?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A number to pick from a grid: a date, an hour or a minute. */
export function GridCell({
  role,
  text,
  label,
  isSelected,
  isInsideRange,
  isDisabled,
  onPress,
  style,
}: GridCellProps): ReactElement {
  const { colors } = useAppTheme();
  const isFilled = isSelected && !isInsideRange;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.mark,
          isSelected && {
            backgroundColor: isFilled
              ? colors.primary
              : colors.primaryContainer,
          },
          isDisabled && styles.disabled,
        ]}
      >
        <AppText
          variant={isSelected ? "bodyBold" : "body"}
          color={isFilled ? colors.onPrimary : undefined}
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, padding: CELL_PADDING },
  mark: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.touchTarget - 2 * CELL_PADDING,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.38 },
});
