import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { nextPlannedOccurrenceAtom } from "../../../atoms/planningAtoms";
import { appointmentsAtom } from "../../../atoms/stateAtoms";
import { EmptyState } from "../../../components/EmptyState";
import type { IconAction } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { findAppointment } from "../../../core/planning/appointmentSelectors";
import { PlusEndingBanner } from "../../account/components/PlusEndingBanner";
import { OccurrenceStatusCards } from "../../morning/components/OccurrenceStatusCards";
import { SkipWakeAlarmButton } from "../../morning/components/SkipWakeAlarmButton";
import { ChangeDateButton } from "../../plan/components/ChangeDateButton";
import { ReadinessCard } from "../../readiness/components/ReadinessCard";
import { AppointmentList } from "../components/AppointmentList";
import { NextPlanCard } from "../components/NextPlanCard";
import { PlanBanners } from "../components/PlanBanners";
import { PlanSources } from "../components/PlanSources";
import { useAddAppointment } from "../hooks/useAddAppointment";

export function AppointmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAppointment = useAddAppointment();
  const appointments = useAtomValue(appointmentsAtom);
  const nextOccurrence = useAtomValue(nextPlannedOccurrenceAtom);
  const nextAppointment = findAppointment(
    appointments,
    nextOccurrence?.appointmentId,
  );
  const settingsAction: IconAction = {
    icon: "cog-outline",
    label: t("common.settings"),
    onPress: () => navigation.navigate("Settings"),
  };

  if (appointments.length === 0) {
    return (
      <Screen title={t("tabs.appointments")} actions={[settingsAction]}>
        <OccurrenceStatusCards />
        <EmptyState
          icon="bus"
          sideIcons={["home", "school"]}
          title={t("appointments.emptyTitle")}
          message={t("appointments.emptyMessage")}
          action={{
            label: t("appointments.emptyAction"),
            onPress: addAppointment,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("tabs.appointments")}
      actions={[
        {
          icon: "calendar-month-outline",
          label: t("overview.title"),
          onPress: () => navigation.navigate("PlanOverview"),
        },
        settingsAction,
      ]}
      floatingAction={{
        icon: "plus",
        label: t("appointments.add"),
        onPress: addAppointment,
      }}
    >
      <OccurrenceStatusCards />
      <PlanBanners />
      <PlusEndingBanner />
      {nextOccurrence && (
        <NextPlanCard
          occurrence={nextOccurrence}
          onPress={() =>
            navigation.navigate("PlanDetail", {
              occurrenceId: nextOccurrence.id,
            })
          }
        />
      )}
      {nextOccurrence && nextAppointment && (
        <ChangeDateButton
          key={nextOccurrence.id}
          isSecondary
          appointment={nextAppointment}
          occurrence={nextOccurrence}
        />
      )}
      {nextOccurrence && <SkipWakeAlarmButton occurrence={nextOccurrence} />}
      <ReadinessCard />
      <AppointmentList />
      {nextOccurrence && <PlanSources occurrence={nextOccurrence} />}
    </Screen>
  );
}
