import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { formatBufferMinutes } from "../../../core/i18n/format";
import {
  getArriveEstimateMs,
  getBufferMin,
} from "../../../core/planning/planFormulas";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";

interface FallbackRowProps {
  occurrence: OccurrenceWithPlan;
}

/** The connection after the planned one. */
export function FallbackRow({
  occurrence: { arriveByMs, plan },
}: FallbackRowProps): ReactElement {
  const { t } = useTranslation();
  const [fallback] = plan.laterConnections;
  if (!fallback) {
    return (
      <Row
        icon="alert-outline"
        label={t("plan.noFallback")}
        description={t("plan.noFallbackHint")}
      />
    );
  }
  const arrivalMs = getArriveEstimateMs(
    fallback.arrivalAtMs,
    plan.walkFromStopMin,
  );
  return (
    <Row
      icon="backup-restore"
      label={t("plan.fallback", {
        time: getBerlinTime(fallback.departureAtMs),
      })}
      description={t("plan.arrival", {
        time: getBerlinTime(arrivalMs),
        buffer: formatBufferMinutes(t, getBufferMin(arriveByMs, arrivalMs)),
      })}
    />
  );
}
