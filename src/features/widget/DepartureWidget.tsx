import type { ReactElement } from "react";
import {
  FlexWidget,
  type HexColor,
  TextWidget,
} from "react-native-android-widget";

import {
  DARK_BUFFER_COLORS,
  DARK_PALETTE,
  LIGHT_BUFFER_COLORS,
  LIGHT_PALETTE,
} from "../../app/palettes";
import { radii, spacing } from "../../app/spacing";
import { fontFamilies } from "../../app/typography";
import { MORNING_LINK } from "../../core/occurrence/morningLink";
import type { BufferLevel } from "../../models/Plan";
import type { WidgetEntry, WidgetSnapshot } from "../../models/WidgetSnapshot";

export type DepartureWidgetSize = "small" | "medium" | "large";

const MAX_STEP_COUNT = 3;
const TIME_FONT_SIZES: Record<DepartureWidgetSize, number> = {
  small: 32,
  medium: 44,
  large: 44,
};
const RUNNING_PHASES: WidgetEntry["phase"][] = [
  "getReady",
  "leave",
  "underway",
];

/** The level is never shown by colour alone. */
const LEVEL_SYMBOLS: Record<BufferLevel, string> = {
  relaxed: "✓",
  tight: "!",
  hurry: "!!",
};

interface DepartureWidgetProps {
  entry: WidgetEntry;
  steps: WidgetSnapshot["steps"];
  size: DepartureWidgetSize;
  isDark: boolean;
}

/** The library renders this once to a bitmap, so it takes no hooks. */
export function DepartureWidget({
  entry,
  steps,
  size,
  isDark,
}: DepartureWidgetProps): ReactElement {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const levelColors =
    entry.bufferLevel &&
    (isDark ? DARK_BUFFER_COLORS : LIGHT_BUFFER_COLORS)[entry.bufferLevel];
  const textStyle = {
    color: palette.onHero as HexColor,
    fontFamily: fontFamilies.medium,
    fontSize: 14,
  };
  const hasTime = entry.timeText !== "";
  const openSteps = steps.filter(
    ({ occurrenceId, isCompleted }) =>
      occurrenceId === entry.occurrenceId && !isCompleted,
  );
  const showsSteps =
    size === "large" && entry.phase === "getReady" && openSteps.length > 0;
  const showsDetail = !showsSteps && (size !== "small" || !hasTime);

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{
        uri: RUNNING_PHASES.includes(entry.phase)
          ? MORNING_LINK
          : "startklar://appointments",
      }}
      accessibilityLabel={[
        entry.title,
        entry.caption,
        entry.timeText,
        entry.bufferText,
        entry.detailText,
      ]
        .filter(Boolean)
        .join(", ")}
      style={{ ...styles.widget, backgroundColor: palette.hero as HexColor }}
    >
      <TextWidget
        text={entry.title}
        maxLines={1}
        truncate="END"
        style={{ ...textStyle, fontFamily: fontFamilies.bold }}
      />
      {/* `space-between` would also leave a gap for each absent child. */}
      <FlexWidget style={styles.flexible} />
      {hasTime && (
        <FlexWidget style={size === "small" ? styles.column : styles.row}>
          <FlexWidget>
            <TextWidget text={entry.caption} style={textStyle} />
            <TextWidget
              text={entry.timeText}
              style={{
                ...textStyle,
                fontFamily: fontFamilies.extraBold,
                fontSize: TIME_FONT_SIZES[size],
              }}
            />
          </FlexWidget>
          {entry.bufferLevel && levelColors && (
            <TextWidget
              text={`${LEVEL_SYMBOLS[entry.bufferLevel]} ${entry.bufferText}`}
              maxLines={1}
              style={{
                ...styles.chip,
                color: levelColors.color as HexColor,
                backgroundColor: levelColors.container as HexColor,
              }}
            />
          )}
        </FlexWidget>
      )}
      {showsDetail && (
        <TextWidget
          text={entry.detailText}
          maxLines={hasTime ? 1 : 4}
          truncate="END"
          style={textStyle}
        />
      )}
      {showsSteps &&
        openSteps
          .slice(0, MAX_STEP_COUNT)
          .map(({ id, label, durationText }) => (
            <FlexWidget key={id} style={styles.row}>
              <FlexWidget style={styles.flexible}>
                <TextWidget
                  text={label}
                  maxLines={1}
                  truncate="END"
                  style={textStyle}
                />
              </FlexWidget>
              <TextWidget text={durationText} style={textStyle} />
            </FlexWidget>
          ))}
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: "match_parent",
    height: "match_parent",
    borderRadius: radii.card,
    padding: spacing.lg,
  },
  flexible: { flex: 1 },
  column: { flexDirection: "column" },
  row: {
    width: "match_parent",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  chip: {
    fontFamily: fontFamilies.bold,
    fontSize: 13,
    borderRadius: radii.tile,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
} as const;
