import type { ReactElement } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";

import { radii, sizes, spacing } from "../app/spacing";
import { type AppTheme, useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "tonal" | "surface" | "text" | "destructive";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Override the variant's colours, for a button on a coloured screen. */
  backgroundColor?: string;
  color?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Above this, most labels wrap and need the icon's room. */
const MAX_ICON_FONT_SCALE = 1.5;

const SIZES = {
  compact: {
    textVariant: "bodyBold",
    iconSize: 20,
    style: { minHeight: sizes.touchTarget },
  },
  regular: {
    textVariant: "subtitle",
    iconSize: 22,
    style: { minHeight: sizes.button },
  },
  child: {
    textVariant: "headline",
    iconSize: 36,
    style: { minHeight: sizes.childButton, borderRadius: radii.mainCard },
  },
} as const;

function getVariantColors(
  variant: ButtonVariant,
  { colors }: AppTheme,
): { background: string; content: string } {
  return {
    primary: { background: colors.primary, content: colors.onPrimary },
    tonal: {
      background: colors.primaryContainer,
      content: colors.onPrimaryContainer,
    },
    surface: { background: colors.surface, content: colors.primary },
    text: { background: "transparent", content: colors.primary },
    destructive: { background: "transparent", content: colors.error },
  }[variant];
}

/** Unlike Paper's button, it wraps a label that a large font size makes too long for one line. */
export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled = false,
  isLoading = false,
  backgroundColor,
  color,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { background, content } = getVariantColors(variant, useAppTheme());
  const contentColor = color ?? content;
  const { textVariant, iconSize, style: sizeStyle } = SIZES[size];
  const hasRoomForIcon = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        sizeStyle,
        { backgroundColor: backgroundColor ?? background },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={contentColor} />
      ) : (
        icon &&
        hasRoomForIcon && (
          <Icon name={icon} size={iconSize} color={contentColor} />
        )
      )}
      <AppText variant={textVariant} color={contentColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  disabled: { opacity: 0.45 },
});
