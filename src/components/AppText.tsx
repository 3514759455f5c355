import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useAppTheme } from "../app/theme";
import {
  getMaxFontScale,
  type TextVariant,
  typeScale,
} from "../app/typography";
import { insertNoBreakSpaces } from "../core/i18n/insertNoBreakSpaces";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides `isMuted`. */
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** For times and for numbers that change. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color,
  isMuted,
  isCentered,
  isTabular,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const defaultColor = isMuted ? colors.onSurfaceVariant : colors.onSurface;
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typeScale[variant].fontSize)}
      style={[
        typeScale[variant],
        { color: color ?? defaultColor },
        styles.text,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {typeof children === "string" ? insertNoBreakSpaces(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
