import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { formatDuration } from "../../../core/i18n/format";
import { getBufferMin } from "../../../core/planning/planFormulas";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { getShownArrivalMs } from "../getShownArrivalMs";

interface PlanWarningsProps {
  occurrence: OccurrenceWithPlan;
}

/** Renders nothing for a confirmed plan that is on time and has not ended. */
export function PlanWarnings({ occurrence }: PlanWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { arriveByMs, plan, status } = occurrence;
  if (status === "arrived" || status === "missed" || status === "cancelled") {
    return (
      <Banner
        icon="information-outline"
        title={t(`appointments.status.${status}`)}
        message={t("plan.endedMessage")}
      />
    );
  }
  const bufferMin = getBufferMin(arriveByMs, getShownArrivalMs(occurrence));
  return (
    <>
      {!plan.isConfirmed && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t("plan.unconfirmedTitle")}
          message={t("plan.unconfirmedMessage")}
        />
      )}
      {bufferMin < 0 && (
        <Banner
          tone="error"
          icon="clock-alert"
          title={t("plan.lateTitle", {
            duration: formatDuration(t, -bufferMin),
          })}
          message={t("plan.lateMessage", { time: getBerlinTime(arriveByMs) })}
        />
      )}
    </>
  );
}
