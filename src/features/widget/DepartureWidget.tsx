import type { ReactElement } from "react";
import { FlexWidget, type HexColor } from "react-native-android-widget";

import { DARK_PALETTE, LIGHT_PALETTE } from "../../app/palettes";
import { radii, spacing } from "../../app/spacing";
import { MORNING_LINK } from "../../core/occurrence/morningLink";
import type { WidgetEntry, WidgetSnapshot } from "../../models/WidgetSnapshot";
import type { WidgetLayout } from "./getWidgetLayout";
import { WidgetBufferChip } from "./WidgetBufferChip";
import { WidgetText } from "./WidgetText";

/** Without a time, its lines are free for the message. */
const TIME_LINE_COUNT = 4;
const RUNNING_PHASES: WidgetEntry["phase"][] = [
  "getReady",
  "leave",
  "underway",
];

interface DepartureWidgetProps {
  entry: WidgetEntry;
  steps: WidgetSnapshot["steps"];
  layout: WidgetLayout;
  isDark: boolean;
}

/** The library renders this once to a bitmap, so it takes no hooks. */
export function DepartureWidget({
  entry,
  steps,
  layout,
  isDark,
}: DepartureWidgetProps): ReactElement {
  const { title, caption, timeText, bufferLevel, bufferText, detailText } =
    entry;
  const { hero, onHero } = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const hasTime = timeText !== "";
  const lineCount = layout.detailLineCount + (hasTime ? 0 : TIME_LINE_COUNT);
  const listedSteps =
    entry.phase === "getReady" && !layout.isNarrow
      ? steps
          .filter(
            (step) =>
              step.occurrenceId === entry.occurrenceId && !step.isCompleted,
          )
          .slice(0, lineCount)
      : [];

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{
        uri: RUNNING_PHASES.includes(entry.phase)
          ? MORNING_LINK
          : "startklar://appointments",
      }}
      accessibilityLabel={[title, caption, timeText, bufferText, detailText]
        .filter(Boolean)
        .join(", ")}
      style={{
        ...styles.widget,
        padding: layout.paddingDp,
        backgroundColor: hero as HexColor,
      }}
    >
      {layout.hasTitle && (
        <WidgetText text={title} color={onHero} weight="bold" />
      )}
      {/* `space-between` would also leave a gap for each absent child. */}
      <FlexWidget style={styles.flexible} />
      {hasTime && (
        <FlexWidget style={layout.isNarrow ? styles.column : styles.row}>
          <FlexWidget>
            <WidgetText text={caption} color={onHero} />
            <WidgetText
              text={timeText}
              color={onHero}
              weight="extraBold"
              fontSize={layout.timeFontSize}
            />
          </FlexWidget>
          {bufferLevel && (
            <WidgetBufferChip
              level={bufferLevel}
              text={bufferText}
              isDark={isDark}
            />
          )}
        </FlexWidget>
      )}
      {listedSteps.length === 0 && lineCount > 0 && (
        <FlexWidget style={styles.detail}>
          <WidgetText
            text={detailText}
            color={onHero}
            maxLineCount={lineCount}
          />
        </FlexWidget>
      )}
      {listedSteps.map(({ id, label, durationText }, index) => (
        <FlexWidget key={id} style={styles.step}>
          <FlexWidget style={styles.flexible}>
            <WidgetText
              text={label}
              color={onHero}
              weight={index === 0 ? "bold" : "medium"}
            />
          </FlexWidget>
          <WidgetText text={durationText} color={onHero} />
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
  },
  flexible: { flex: 1 },
  column: { flexDirection: "column" },
  row: {
    width: "match_parent",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  detail: { marginTop: spacing.xs },
  step: { width: "match_parent", flexDirection: "row", marginTop: spacing.xs },
} as const;
