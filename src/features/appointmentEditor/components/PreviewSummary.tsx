import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { placesAtom } from "../../../atoms/stateAtoms";
import { Banner } from "../../../components/Banner";
import type { IconName } from "../../../components/Icon";
import { findPlace } from "../../../core/places/placeSelectors";
import type { AppointmentPreview } from "../../../core/planning/previewAppointment";
import type { Appointment } from "../../../models/Appointment";
import type { PlanPreview } from "../hooks/usePlanPreview";
import { PreviewMessage } from "./PreviewMessage";
import { PreviewTimes } from "./PreviewTimes";

const PROBLEM_ICONS: Record<
  Exclude<AppointmentPreview["outcome"], "onTime">,
  IconName
> = {
  late: "clock-alert-outline",
  sameLocation: "map-marker-alert-outline",
  noStopNearby: "bus-stop",
  noConnection: "bus-alert",
  unreachable: "cloud-off-outline",
  noDate: "calendar-remove-outline",
};

interface PreviewSummaryProps {
  draft: Appointment;
  preview: PlanPreview;
  /** Offered where another way to travel can help. */
  onChangeTravel?: () => void;
}

/** The times of the draft's next date, or why there are none. */
export function PreviewSummary({
  draft,
  preview: { value, isLoading, reload },
  onChangeTravel,
}: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const places = useAtomValue(placesAtom);
  const result: AppointmentPreview = value ?? { outcome: "unreachable" };
  const { outcome } = result;

  if (isLoading && !("plan" in result)) {
    return (
      <PreviewMessage icon="magnify" message={t("editor.preview.loading")} />
    );
  }

  const travelAction = onChangeTravel && {
    label: t("editor.preview.changeTravel"),
    onPress: onChangeTravel,
  };
  const actions: Partial<Record<typeof outcome, typeof travelAction>> = {
    late: travelAction,
    noStopNearby: travelAction,
    noConnection: travelAction,
    unreachable: { label: t("common.retry"), onPress: reload },
  };
  const placeName =
    "placeId" in result ? findPlace(places, result.placeId)?.name : undefined;

  return (
    <View
      aria-busy={isLoading}
      style={[styles.summary, isLoading && styles.outdated]}
    >
      {outcome !== "onTime" && (
        <Banner
          tone="warning"
          icon={PROBLEM_ICONS[outcome]}
          message={t(`editor.preview.${outcome}`, { placeName })}
          action={actions[outcome]}
        />
      )}
      {"plan" in result && <PreviewTimes draft={draft} preview={result} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  outdated: { opacity: 0.5 },
});
