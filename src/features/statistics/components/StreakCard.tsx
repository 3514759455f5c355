import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import type { Streak } from "../../../core/statistics/streak";
import { IconLine } from "./IconLine";

const SLIP_ICONS: Record<Streak["slipStatus"], IconName> = {
  available: "shield-star-outline",
  used: "shield-half-full",
  exceeded: "restart",
};

interface StreakCardProps {
  streak: Streak;
}

export function StreakCard({
  streak: { currentDayCount, bestDayCount, slipStatus },
}: StreakCardProps): ReactElement {
  const { t } = useTranslation();
  const { buffer, colors, dark } = useAppTheme();
  const isActive = currentDayCount > 0;
  const activeColor = dark ? buffer.tight.color : buffer.tight.onSolid;
  const color = isActive ? activeColor : colors.onSurface;
  const label = t("statistics.streak.label", { count: currentDayCount });

  return (
    <Card
      isMain
      backgroundColor={isActive ? buffer.tight.container : undefined}
    >
      <View
        accessible
        role="group"
        aria-label={`${currentDayCount} ${label}`}
        style={styles.count}
      >
        <View style={styles.number}>
          <AppText variant="hero" color={color} isTabular>
            {currentDayCount}
          </AppText>
          <Icon
            name="fire"
            size={76}
            color={isActive ? buffer.tight.graphic : colors.outlineVariant}
          />
        </View>
        <AppText variant="subtitle" color={color}>
          {label}
        </AppText>
      </View>
      <IconLine icon={SLIP_ICONS[slipStatus]} color={color}>
        {t(`statistics.streak.${slipStatus}`)}
      </IconLine>
      {bestDayCount > 1 && (
        <IconLine icon="trophy-outline" color={color}>
          {currentDayCount === bestDayCount
            ? t("statistics.streak.isBest")
            : t("statistics.streak.best", { count: bestDayCount })}
        </IconLine>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  number: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
