import type { ReactElement } from "react";
import {
  FlexWidget,
  type HexColor,
  IconWidget,
} from "react-native-android-widget";

import { DARK_BUFFER_COLORS, LIGHT_BUFFER_COLORS } from "../../app/palettes";
import { radii, spacing } from "../../app/spacing";
import type { BufferLevel } from "../../models/Plan";
import { WidgetText } from "./WidgetText";

/** The code points of `BUFFER_LEVEL_ICONS` in the icon font. */
const LEVEL_GLYPHS: Record<BufferLevel, string> = {
  relaxed: "\u{F05E0}",
  tight: "\u{F0955}",
  hurry: "\u{F046E}",
};

interface WidgetBufferChipProps {
  level: BufferLevel;
  text: string;
  isDark: boolean;
}

export function WidgetBufferChip({
  level,
  text,
  isDark,
}: WidgetBufferChipProps): ReactElement {
  const { color, container } = (
    isDark ? DARK_BUFFER_COLORS : LIGHT_BUFFER_COLORS
  )[level];
  return (
    <FlexWidget
      style={{ ...styles.chip, backgroundColor: container as HexColor }}
    >
      <IconWidget
        font="MaterialDesignIcons"
        icon={LEVEL_GLYPHS[level]}
        size={14}
        style={{ color: color as HexColor, marginRight: spacing.xs }}
      />
      <WidgetText text={text} color={color} weight="bold" fontSize={12} />
    </FlexWidget>
  );
}

const styles = {
  chip: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.tile,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
} as const;
