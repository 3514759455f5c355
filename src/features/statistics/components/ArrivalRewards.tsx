import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { statisticsAtom } from "../../../atoms/progressAtoms";
import { Chip } from "../../../components/Chip";
import type { Badge } from "../../../core/statistics/listBadges";
import { BadgeCelebration } from "./BadgeCelebration";

interface ArrivalRewardsProps {
  date: string;
  /** Those that were earned on `date` and are not yet celebrated. */
  badges: Badge[];
}

/** The streak, if `date` has extended it, and the badges earned on that date. */
export function ArrivalRewards({
  date,
  badges,
}: ArrivalRewardsProps): ReactElement {
  const { t } = useTranslation();
  const { tight } = useAppTheme().buffer;
  const statistics = useAtomValue(statisticsAtom);

  const day = statistics?.recentDays.find((recent) => recent.date === date);
  const count = statistics?.streak.currentDayCount ?? 0;

  return (
    <>
      {day?.outcome === "onTime" && count > 1 && (
        <Chip
          icon="fire"
          label={`${count} ${t("statistics.streak.label", { count })}`}
          color={tight.color}
          backgroundColor={tight.container}
          style={styles.chip}
        />
      )}
      {badges.length > 0 && (
        <View style={styles.badges}>
          <BadgeCelebration badges={badges} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "center" },
  badges: { marginTop: spacing.md },
});
