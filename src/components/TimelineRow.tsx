import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { getLineColors } from "./lineColors";
import { TimeText } from "./TimeText";

const TIME_COLUMN_WIDTH = 48;
const NODE_SIZE = 28;
/** Above this, the time stands over the title, whose words need the column's width. */
const MAX_TIME_COLUMN_FONT_SCALE = 1.5;

interface TimelineRowProps {
  timeMs: number;
  previousTimeMs?: number | null;
  title: string;
  description?: string;
  /** A dot without one. */
  icon?: IconName;
  /** `line` has the line's colour; `passed` lies behind the user. */
  node?: "event" | "line" | "passed";
  /** What leads to the next row; nothing on the last one. */
  rail?: "wait" | "walk" | "ride" | "passed";
  /** The feed's colour, for a `line` node and a `ride` rail. */
  lineColor?: string;
  /** At the end of the title's line. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Rows join without a gap: put them directly into one `View`. */
export function TimelineRow({
  timeMs,
  previousTimeMs,
  title,
  description,
  icon,
  node = "event",
  rail,
  lineColor,
  trailing,
  children,
}: TimelineRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const lineColors = getLineColors(lineColor);
  const nodeColors = {
    event: {
      background: colors.primaryContainer,
      content: colors.onPrimaryContainer,
    },
    line: lineColors,
    passed: {
      background: colors.outlineVariant,
      content: colors.onSurfaceVariant,
    },
  }[node];
  const railStrokes = {
    wait: { stroke: colors.outlineVariant, strokeWidth: 2 },
    walk: { stroke: colors.outline, strokeWidth: 3, strokeDasharray: "3 4" },
    ride: { stroke: lineColors.background, strokeWidth: 5 },
    passed: { stroke: colors.outlineVariant, strokeWidth: 5 },
  };
  const textColor = node === "passed" ? colors.onSurfaceVariant : undefined;
  const hasTimeColumn = fontScale <= MAX_TIME_COLUMN_FONT_SCALE;
  const time = (
    <TimeText
      timeMs={timeMs}
      previousTimeMs={previousTimeMs}
      color={textColor}
    />
  );

  return (
    <View style={styles.row}>
      {hasTimeColumn && (
        <View
          style={[styles.firstLine, { width: TIME_COLUMN_WIDTH * fontScale }]}
        >
          {time}
        </View>
      )}
      <View aria-hidden>
        <View style={[styles.node, { backgroundColor: nodeColors.background }]}>
          <Icon
            name={icon ?? "circle-small"}
            size={17}
            color={nodeColors.content}
          />
        </View>
        <View style={styles.rail}>
          {rail && (
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <Line x1="50%" x2="50%" y1="0" y2="100%" {...railStrokes[rail]} />
            </Svg>
          )}
        </View>
      </View>
      <View style={[styles.content, rail && styles.contentBeforeNext]}>
        {!hasTimeColumn && time}
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={textColor} style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
        {description ? (
          <AppText variant="caption" isMuted>
            {description}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  firstLine: { paddingTop: 3 },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  rail: { flex: 1 },
  content: { flex: 1 },
  contentBeforeNext: { paddingBottom: spacing.md },
  title: { maxWidth: "100%", marginVertical: 3 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    minHeight: NODE_SIZE,
  },
});
