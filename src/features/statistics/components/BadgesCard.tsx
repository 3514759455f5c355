import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import type { Badge } from "../../../core/statistics/listBadges";
import { BadgeEmblem } from "./BadgeEmblem";
import { CardHeading } from "./CardHeading";

const MIN_COLUMN_WIDTH = 78;
const CARD_MARGIN = 4 * spacing.lg;
const MAX_COLUMN_COUNT = 4;

interface BadgesCardProps {
  badges: Badge[];
  onPress: () => void;
}

/** The latest earned badges, then the locked ones that are nearest, of which one always shows. */
function selectFeaturedBadges(badges: Badge[], count: number): Badge[] {
  const locked = badges
    .filter(({ earnedDate }) => earnedDate === null)
    .sort(
      (first, second) =>
        second.progress / second.goal - first.progress / first.goal,
    );
  const earned = badges
    .filter(({ earnedDate }) => earnedDate !== null)
    .sort(
      (first, second) =>
        Date.parse(first.earnedDate ?? "") -
        Date.parse(second.earnedDate ?? ""),
    );
  const earnedCount = locked.length > 0 ? count - 1 : count;
  return [...earned.slice(-earnedCount), ...locked].slice(0, count);
}

export function BadgesCard({ badges, onPress }: BadgesCardProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - CARD_MARGIN) / (MIN_COLUMN_WIDTH * fontScale),
  );
  const columnCount = Math.max(2, Math.min(MAX_COLUMN_COUNT, fittingCount));
  const earnedText = t("badges.progress", {
    progress: badges.filter(({ earnedDate }) => earnedDate !== null).length,
    goal: badges.length,
  });

  return (
    <Card onPress={onPress}>
      <CardHeading title={t("badges.title")} detail={earnedText} hasChevron />
      <View style={styles.badges}>
        {selectFeaturedBadges(badges, columnCount).map((badge) => (
          <View key={badge.code} style={styles.badge}>
            <BadgeEmblem badge={badge} size={72} />
            <AppText variant="small" isCentered isMuted={!badge.earnedDate}>
              {t(`badges.name.${badge.code}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", marginTop: spacing.xs },
  badge: { flex: 1, alignItems: "center", gap: spacing.xs },
});
