import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** The one card of a screen that holds its main number. */
  isMain?: boolean;
  backgroundColor?: string;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isMain,
  backgroundColor,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    isMain && styles.mainCard,
    { backgroundColor: backgroundColor ?? colors.surface },
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.sm },
  mainCard: { borderRadius: radii.mainCard, padding: 20 },
});
