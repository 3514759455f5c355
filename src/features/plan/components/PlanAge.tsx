import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { timetableStatusesAtom } from "../../../atoms/planningAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { formatAge } from "../../../core/i18n/format";
import { MINUTE_MS } from "../../../core/time/units";
import type { Occurrence } from "../../../models/Occurrence";

interface PlanAgeProps {
  occurrence: Occurrence;
}

/** Renders nothing for a plan that does not come from the timetable. */
export function PlanAge({
  occurrence: { appointmentId, plan },
}: PlanAgeProps): ReactElement | null {
  const { t } = useTranslation();
  const refreshedAtMs = useAtomValue(timetableStatusesAtom)[appointmentId]
    ?.refreshedAtMs;
  const currentMinuteMs = useAtomValue(currentMinuteMsAtom);
  if (!refreshedAtMs || !plan?.connection.fromStopId) {
    return null;
  }
  const ageMs =
    Math.floor((currentMinuteMs - refreshedAtMs) / MINUTE_MS) * MINUTE_MS;
  return (
    <AppText variant="small" isMuted isCentered>
      {t("plan.age", { age: formatAge(t, ageMs) })}
    </AppText>
  );
}
