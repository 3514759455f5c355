import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { BarChart } from "../../../components/BarChart";
import { ButtonRow } from "../../../components/ButtonRow";
import { Card } from "../../../components/Card";
import { LEG_MODE_ICONS, STEP_KIND_ICONS } from "../../../components/icons";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { formatDate, formatDuration } from "../../../core/i18n/format";
import type { Suggestion } from "../../../core/learning/findSuggestions";
import type { SuggestionEffect } from "../../../core/learning/getSuggestionEffect";
import { describeEffect, formatTargetName } from "../describeSuggestion";

interface SuggestionCardProps {
  suggestion: Suggestion;
  effect: SuggestionEffect;
  appointmentTitle: string;
  today: string;
  onAccept: () => void;
  onDismiss: () => void;
}

export function SuggestionCard({
  suggestion,
  effect,
  appointmentTitle,
  today,
  onAccept,
  onDismiss,
}: SuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { target, proposedMin, samples } = suggestion;
  const icon =
    target.kind === "step"
      ? STEP_KIND_ICONS[target.stepKind]
      : LEG_MODE_ICONS[target.kind === "bike" ? "bike" : "walk"];
  const bars = samples.map(({ date, durationMin }) => {
    const value = Math.round(durationMin);
    return {
      value,
      color: colors.inversePrimary,
      accessibilityLabel: `${formatDate(t, date)}: ${formatDuration(t, value)}`,
    };
  });

  return (
    <Card style={styles.card}>
      <View>
        <Row
          leading={<IconTile icon={icon} />}
          label={formatTargetName(t, target)}
          description={appointmentTitle}
        />
        <View style={styles.proposal}>
          <AppText variant="display">{formatDuration(t, proposedMin)}</AppText>
          <AppText isMuted>
            {t("suggestions.insteadOf", {
              duration: formatDuration(t, target.currentMin),
            })}
          </AppText>
        </View>
      </View>
      <View>
        <AppText variant="caption" isMuted>
          {t("suggestions.evidence")}
        </AppText>
        <BarChart bars={bars} height={44} minScale={target.currentMin} />
      </View>
      <Banner
        icon="alarm"
        tone="info"
        {...describeEffect(t, suggestion, effect, today)}
      />
      <ButtonRow
        buttons={[
          { label: t("suggestions.accept"), onPress: onAccept },
          {
            label: t("suggestions.dismiss"),
            variant: "tonal",
            onPress: onDismiss,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.md },
  proposal: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.md,
  },
});
