import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { formatLine } from "../../../core/i18n/format";
import { findRecoveryPlan } from "../../../core/occurrence/routine/findRecoveryPlan";
import { isSelfPaced } from "../../../core/planning/connections";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { useClockSelector } from "../hooks/useClockSelector";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";

interface RecoveryBannerProps {
  occurrence: OccurrenceWithPlan;
}

export function RecoveryBanner({
  occurrence,
}: RecoveryBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const steps = useClockSelector(
    useCallback((nowMs) => findRecoveryPlan(occurrence, nowMs), [occurrence]),
  );
  if (steps.length === 0) {
    return null;
  }
  const [leg] = occurrence.plan.connection.legs;

  return (
    <Banner
      tone="warning"
      icon="lightbulb-on"
      title={t("morning.recovery.title")}
      message={t(
        isSelfPaced(leg)
          ? "morning.recovery.selfPaced"
          : "morning.recovery.ride",
        {
          steps: steps
            .map(({ label }) =>
              t("morning.recovery.quotedStep", { step: label }),
            )
            .join(t("morning.recovery.and")),
          line: formatLine(t, leg),
          time: getBerlinTime(leg.departureAtMs),
        },
      )}
      action={{
        label: t("morning.recovery.accept"),
        onPress: () =>
          dispatch({
            type: "stepsSkipped",
            stepIds: steps.map(({ id }) => id),
          }),
      }}
    />
  );
}
