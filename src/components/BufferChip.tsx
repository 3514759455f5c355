import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { useAppTheme } from "../app/theme";
import { formatBufferMinutes } from "../core/i18n/format";
import { preventLineBreaks } from "../core/i18n/insertNoBreakSpaces";
import type { BufferLevel } from "../models/Plan";
import { Chip } from "./Chip";
import { BUFFER_LEVEL_ICONS } from "./icons";

interface BufferChipProps {
  level: BufferLevel;
  bufferMin?: number;
  /** What is visible. A screen reader gets both. */
  shows?: "level" | "minutes" | "both";
  /** Replaces the visible text. */
  label?: string;
  /** Dark on a screen that has the level's solid colour. */
  isOnSolid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function BufferChip({
  level,
  bufferMin,
  shows = "both",
  label,
  isOnSolid,
  style,
}: BufferChipProps): ReactElement {
  const { t } = useTranslation();
  const levelColors = useAppTheme().buffer[level];
  const levelText = t(`bufferLevel.${level}`);
  const minutesText =
    bufferMin === undefined ? null : formatBufferMinutes(t, bufferMin);
  // A chip that wraps breaks between the level and the minutes.
  const fullText = minutesText
    ? `${levelText} · ${preventLineBreaks(minutesText)}`
    : levelText;
  const visibleText = {
    level: levelText,
    minutes: minutesText ?? levelText,
    both: fullText,
  }[shows];

  return (
    <Chip
      icon={BUFFER_LEVEL_ICONS[level]}
      label={label ?? visibleText}
      accessibilityLabel={label ?? fullText}
      color={isOnSolid ? levelColors.solid : levelColors.color}
      backgroundColor={isOnSolid ? levelColors.onSolid : levelColors.container}
      style={style}
    />
  );
}
