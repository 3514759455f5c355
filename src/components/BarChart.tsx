import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { radii, spacing } from "../app/spacing";
import { fontFamilies } from "../app/typography";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const MIN_BAR_HEIGHT = 4;
/** A column cannot grow with its text. */
const MAX_FONT_SCALE = 1.4;

export interface ChartBar {
  /** Unique. A screen reader reads the chart as one of these per bar. */
  accessibilityLabel: string;
  color: string;
  /** A missing or negative value leaves a flat bar. */
  value?: number;
  /** In place of a value. */
  icon?: IconName;
  label?: string;
  isEmphasized?: boolean;
}

interface BarChartProps {
  bars: ChartBar[];
  height: number;
  /** The value of a full bar, unless one is larger. */
  minScale: number;
}

export function BarChart({
  bars,
  height,
  minScale,
}: BarChartProps): ReactElement {
  const scale = Math.max(minScale, ...bars.map(({ value = 0 }) => value));

  function renderBar(bar: ChartBar): ReactElement {
    const { accessibilityLabel, color, value, icon, label } = bar;
    const barHeight = Math.max(MIN_BAR_HEIGHT, (height * (value ?? 0)) / scale);
    return (
      <View
        key={accessibilityLabel}
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={styles.column}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        {value !== undefined && (
          <AppText variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {String(value).replace("-", "−")}
          </AppText>
        )}
        <Svg width="100%" height={barHeight}>
          <Rect
            width="100%"
            height={barHeight}
            rx={Math.min(radii.badge, barHeight / 2)}
            fill={color}
          />
        </Svg>
        {label !== undefined && (
          <AppText
            variant="small"
            isMuted={!bar.isEmphasized}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={bar.isEmphasized && styles.emphasized}
          >
            {label}
          </AppText>
        )}
      </View>
    );
  }

  return <View style={styles.chart}>{bars.map(renderBar)}</View>;
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.xs },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
  emphasized: { fontFamily: fontFamilies.extraBold },
});
