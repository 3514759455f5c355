import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { appointmentsAtom } from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { EmptyState } from "../../../components/EmptyState";
import type { IconAction } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import type { Statistics } from "../../../core/statistics/deriveStatistics";
import { SuggestionsLink } from "../../suggestions/components/SuggestionsLink";
import { BadgesCard } from "../components/BadgesCard";
import { DamagedMonthsBanner } from "../components/DamagedMonthsBanner";
import { NewBadgesCard } from "../components/NewBadgesCard";
import { RecentDaysCard } from "../components/RecentDaysCard";
import { StatisticsLoader } from "../components/StatisticsLoader";
import { StreakCard } from "../components/StreakCard";

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAtomValue(todayAtom);
  const hasAppointments = useAtomValue(appointmentsAtom).length > 0;

  const settingsAction: IconAction = {
    icon: "cog-outline",
    label: t("common.settings"),
    onPress: () => navigation.navigate("Settings"),
  };
  const firstAppointmentAction = {
    label: t("statistics.empty.action"),
    onPress: () => navigation.navigate("AppointmentEditor", {}),
  };

  function renderProgress(statistics: Statistics): ReactElement {
    if (statistics.days.length === 0) {
      return (
        <EmptyState
          icon="fire"
          sideIcons={["flag-checkered", "trophy"]}
          title={t("statistics.empty.title")}
          message={t("statistics.empty.message")}
          action={hasAppointments ? undefined : firstAppointmentAction}
        />
      );
    }
    return (
      <>
        <NewBadgesCard />
        <StreakCard streak={statistics.streak} />
        <SuggestionsLink />
        <RecentDaysCard
          days={statistics.recentDays}
          today={today}
          onShowHistory={() => navigation.navigate("History")}
        />
      </>
    );
  }

  return (
    <Screen title={t("tabs.statistics")} actions={[settingsAction]}>
      <DamagedMonthsBanner />
      <StatisticsLoader>
        {(statistics) => (
          <>
            {renderProgress(statistics)}
            <BadgesCard
              badges={statistics.badges}
              onPress={() => navigation.navigate("Badges")}
            />
          </>
        )}
      </StatisticsLoader>
    </Screen>
  );
}
