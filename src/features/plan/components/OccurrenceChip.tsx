import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import { Chip } from "../../../components/Chip";
import { hasPlan } from "../../../core/occurrence/occurrenceSelectors";
import type { Occurrence } from "../../../models/Occurrence";
import { SILENCE_ICONS } from "../planIcons";
import { PlanBufferChip } from "./PlanBufferChip";

interface OccurrenceChipProps {
  occurrence: Occurrence;
}

/** The one thing to know about a date: why it is silent, how it went, or its buffer. */
export function OccurrenceChip({
  occurrence,
}: OccurrenceChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { silence, status } = occurrence;
  const mutedColors = {
    color: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceVariant,
  };

  if (silence) {
    return (
      <Chip
        icon={SILENCE_ICONS[silence.reason]}
        label={t(`silence.reason.${silence.reason}`)}
        {...mutedColors}
      />
    );
  }
  if (
    status === "underway" ||
    status === "arrived" ||
    status === "missed" ||
    status === "cancelled"
  ) {
    return <Chip label={t(`appointments.status.${status}`)} />;
  }
  if (!hasPlan(occurrence)) {
    return (
      <Chip
        icon="alarm-off"
        label={t("appointments.noPlan")}
        {...mutedColors}
      />
    );
  }
  if (!occurrence.plan.isConfirmed) {
    return (
      <Chip
        icon="help-circle-outline"
        label={t("appointments.unconfirmed")}
        {...mutedColors}
      />
    );
  }
  return <PlanBufferChip occurrence={occurrence} shows="level" />;
}
