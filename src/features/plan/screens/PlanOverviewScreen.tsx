import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { nextPlannedOccurrenceAtom } from "../../../atoms/planningAtoms";
import { occurrencesAtom } from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { NoLiveDataBanner } from "../../../components/NoLiveDataBanner";
import { PlanLock } from "../../../components/PlanLock";
import { Screen } from "../../../components/Screen";
import { formatDate } from "../../../core/i18n/format";
import { PLANNING_WINDOW_DAY_COUNT } from "../../../core/planning/scheduledDays";
import { addCalendarDays } from "../../../core/time/calendar";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { OverviewDay } from "../components/OverviewDay";
import { PauseSection } from "../components/PauseSection";

export function PlanOverviewScreen({
  navigation,
}: ScreenProps<"PlanOverview">): ReactElement {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const occurrences = useAtomValue(occurrencesAtom);
  const nextDate = useAtomValue(nextPlannedOccurrenceAtom)?.date;
  const lastDate = addCalendarDays(today, PLANNING_WINDOW_DAY_COUNT - 1);
  const days = Array.from(
    { length: PLANNING_WINDOW_DAY_COUNT },
    (_, dayIndex) => {
      const date = addCalendarDays(today, dayIndex);
      return {
        date,
        occurrences: occurrences.filter(
          (occurrence) => occurrence.date === date,
        ),
      };
    },
  );

  return (
    <Screen title={t("overview.title")} isScrollable={false}>
      <FlashList
        data={days}
        keyExtractor={({ date }) => date}
        getItemType={(day) => day.occurrences.length}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <NoLiveDataBanner />
            <PlanLock>
              <PauseSection />
            </PlanLock>
            {nextDate !== undefined && nextDate > lastDate && (
              <Banner
                tone="info"
                icon="alarm"
                message={t("overview.nextRinging", {
                  date: formatDate(t, nextDate),
                })}
              />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <OverviewDay
            {...item}
            isToday={item.date === today}
            onOpen={(occurrenceId) =>
              navigation.navigate("PlanDetail", { occurrenceId })
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.lg },
});
