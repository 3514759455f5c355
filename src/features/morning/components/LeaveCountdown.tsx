import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../../app/theme";
import { coarseNowMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { ProgressRing } from "../../../components/ProgressRing";
import { countMinutesUntil } from "../../../core/occurrence/countMinutesUntil";
import type { BufferLevel, Plan } from "../../../models/Plan";

interface LeaveCountdownProps {
  plan: Plan;
  level: BufferLevel;
}

export function LeaveCountdown({
  plan: { wakeAtMs, leaveAtMs },
  level,
}: LeaveCountdownProps): ReactElement {
  const { t } = useTranslation();
  const { buffer } = useAppTheme();
  const nowMs = useAtomValue(coarseNowMsAtom);
  const count = countMinutesUntil(leaveAtMs, nowMs);

  return (
    <ProgressRing
      size={200}
      progress={(leaveAtMs - nowMs) / Math.max(1, leaveAtMs - wakeAtMs)}
      color={level === "tight" ? buffer.tight.graphic : buffer[level].color}
    >
      <View
        accessible
        role="timer"
        aria-label={t("morning.leaveInMinutes", { count })}
        style={styles.texts}
      >
        <AppText variant="caption" isMuted maxFontSizeMultiplier={1.3}>
          {t("morning.leaveIn")}
        </AppText>
        <AppText variant="hero" isTabular>
          {count}
        </AppText>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {t("morning.minuteUnit", { count })}
        </AppText>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: "center" },
});
