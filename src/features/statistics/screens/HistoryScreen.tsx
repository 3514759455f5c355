import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { hasPlusAtom } from "../../../atoms/stateAtoms";
import { PlusLockedCard } from "../../../components/PlusLockedCard";
import { Screen } from "../../../components/Screen";
import { DayList } from "../components/DayList";
import { FullHistory } from "../components/FullHistory";
import { StatisticsLoader } from "../components/StatisticsLoader";

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useAtomValue(hasPlusAtom);

  const lockedCard = (
    <PlusLockedCard
      title={t("history.locked.title")}
      message={t("history.locked.message")}
      onShowPlus={() =>
        navigation.navigate("Paywall", { feature: "statistics" })
      }
    />
  );

  return (
    <Screen
      title={t(hasPlus ? "history.title" : "history.recent")}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <StatisticsLoader>
        {({ days, recentDays }) =>
          hasPlus ? (
            <FullHistory days={days} />
          ) : (
            <DayList days={recentDays} footer={lockedCard} />
          )
        }
      </StatisticsLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
