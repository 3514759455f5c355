import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { appointmentsAtom, occurrencesAtom } from "../../../atoms/stateAtoms";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { formatDate } from "../../../core/i18n/format";
import { preventLineBreaks } from "../../../core/i18n/insertNoBreakSpaces";
import { hasPlan } from "../../../core/occurrence/occurrenceSelectors";
import { findAppointment } from "../../../core/planning/appointmentSelectors";
import type { ScreenProps } from "../../../navigation/routeTypes";
import { ChangeDateButton } from "../components/ChangeDateButton";
import { PlanContent } from "../components/PlanContent";
import { PlanProblemBanner } from "../components/PlanProblemBanner";
import { SilentDay } from "../components/SilentDay";
import { useRingAnyway } from "../hooks/useRingAnyway";

export function PlanDetailScreen({
  navigation,
  route,
}: ScreenProps<"PlanDetail">): ReactElement {
  const { t } = useTranslation();
  const { occurrenceId, action } = route.params;
  const ringAnyway = useRingAnyway();
  const occurrence = useAtomValue(occurrencesAtom).find(
    ({ id }) => id === occurrenceId,
  );
  const appointment = findAppointment(
    useAtomValue(appointmentsAtom),
    occurrence?.appointmentId,
  );

  const handleRingAction = useEffectEvent(() => {
    navigation.setParams({ action: undefined });
    if (occurrence?.silence) {
      void ringAnyway(occurrence);
    }
  });
  useEffect(() => {
    if (action === "ring") {
      handleRingAction();
    }
  }, [action]);

  if (!occurrence || !appointment) {
    return (
      <Screen title={t("plan.title")}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t("plan.goneTitle")}
          message={t("plan.goneMessage")}
          action={{
            label: t("plan.goneAction"),
            onPress: () => navigation.popTo("Tabs", { screen: "Appointments" }),
          }}
        />
      </Screen>
    );
  }
  const { silence, status } = occurrence;
  const unbrokenDate = preventLineBreaks(formatDate(t, occurrence.date));
  const isChangeable = status === "planned" || status === "waking";
  return (
    <Screen
      title={`${occurrence.title} · ${unbrokenDate}`}
      actions={[
        {
          icon: "pencil-outline",
          label: t("plan.edit"),
          onPress: () =>
            navigation.navigate("AppointmentEditor", {
              appointmentId: appointment.id,
            }),
        },
      ]}
      footer={
        isChangeable && (
          <ChangeDateButton
            isSecondary={!occurrence.plan}
            appointment={appointment}
            occurrence={occurrence}
          />
        )
      }
    >
      {silence && <SilentDay occurrence={occurrence} silence={silence} />}
      {!silence && !occurrence.plan && (
        <PlanProblemBanner fillsScreen occurrence={occurrence} />
      )}
      {hasPlan(occurrence) && (
        <PlanContent appointment={appointment} occurrence={occurrence} />
      )}
    </Screen>
  );
}
