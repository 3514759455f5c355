import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface ChipProps {
  label: string;
  icon?: IconName;
  color?: string;
  backgroundColor?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A status, not a control. In a column, its parent aligns it. */
export function Chip({
  label,
  icon,
  color,
  backgroundColor,
  accessibilityLabel,
  style,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const contentColor = color ?? colors.onPrimaryContainer;
  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.chip,
        { backgroundColor: backgroundColor ?? colors.primaryContainer },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="label" color={contentColor}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    maxWidth: "100%",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.tile,
  },
});
