import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { formatSilence } from "../../../core/planning/planTexts";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { Occurrence } from "../../../models/Occurrence";
import type { Silence } from "../../../models/Plan";
import { useRingAnyway } from "../hooks/useRingAnyway";
import { SILENCE_ICONS } from "../planIcons";

interface SilentDayProps {
  occurrence: Occurrence;
  silence: Silence;
}

export function SilentDay({
  occurrence,
  silence,
}: SilentDayProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatchEvent = useDispatchEvent();
  const ringAnyway = useRingAnyway();
  const isAhead = useAtomValue(currentMinuteMsAtom) < occurrence.arriveByMs;
  const icon = SILENCE_ICONS[silence.reason];

  if (silence.reason === "plusRequired") {
    return (
      <EmptyState
        icon={icon}
        title={t("silence.lockedTitle")}
        message={t("silence.lockedMessage")}
        action={{
          label: t("common.seePlus"),
          onPress: () =>
            navigation.navigate("Paywall", { feature: "appointments" }),
        }}
      >
        <Button
          variant="text"
          label={t("silence.makeActive")}
          onPress={() =>
            dispatchEvent({
              type: "freeAppointmentChosen",
              appointmentId: occurrence.appointmentId,
            })
          }
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={formatSilence(i18n, silence)}
      message={t("silence.dayMessage")}
      action={
        isAhead
          ? {
              label: t("silence.ringAnyway"),
              onPress: () => ringAnyway(occurrence),
            }
          : undefined
      }
    />
  );
}
