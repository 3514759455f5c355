import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TextVariant } from "../app/typography";
import { getBerlinTime } from "../core/time/berlinTime";
import { AppText } from "./AppText";

interface TimeTextProps {
  timeMs: number;
  /** Shown struck through if it is another minute. */
  previousTimeMs?: number | null;
  variant?: TextVariant;
  color?: string;
}

export function TimeText({
  timeMs,
  previousTimeMs,
  variant = "bodyBold",
  color,
}: TimeTextProps): ReactElement {
  const { t } = useTranslation();
  const time = getBerlinTime(timeMs);
  const previousTime = getBerlinTime(previousTimeMs ?? timeMs);
  const timeText = (
    <AppText variant={variant} color={color} isTabular style={styles.time}>
      {time}
    </AppText>
  );
  if (previousTime === time) {
    return timeText;
  }
  return (
    <View
      accessible
      role="group"
      aria-label={t("common.changedTime", { time, previousTime })}
      style={styles.times}
    >
      {timeText}
      <AppText
        variant="caption"
        color={color}
        isMuted
        isTabular
        style={styles.previousTime}
      >
        {previousTime}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 6,
  },
  time: { flexShrink: 0 },
  previousTime: { textDecorationLine: "line-through" },
});
