import { useAtomValue } from "jotai";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { appointmentsAtom } from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { formatRelativeDate } from "../../../core/i18n/format";
import { canRetractCancellation } from "../../../core/occurrence/transitions/cantGoTransitions";
import { findAppointment } from "../../../core/planning/appointmentSelectors";
import { addCalendarDays } from "../../../core/time/calendar";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { useClockSelector } from "../hooks/useClockSelector";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";

interface CancellationBannerProps {
  occurrence: OccurrenceWithPlan;
}

/** Offers to take back a cancellation of today or tomorrow, for as long as that is possible. */
export function CancellationBanner({
  occurrence,
}: CancellationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const appointments = useAtomValue(appointmentsAtom);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const isRetractable = useClockSelector(
    useCallback(
      (nowMs) => canRetractCancellation(occurrence, nowMs),
      [occurrence],
    ),
  );
  const { appointmentId, date, title } = occurrence;
  if (
    !isRetractable ||
    date > addCalendarDays(today, 1) ||
    !findAppointment(appointments, appointmentId)
  ) {
    return null;
  }
  return (
    <Banner
      icon="calendar-remove-outline"
      title={t("cantGo.cancelledTitle", {
        date: formatRelativeDate(t, date, today),
        title,
      })}
      action={{
        label: t("cantGo.retract"),
        onPress: () => dispatch({ type: "cancellationRetracted" }),
      }}
    />
  );
}
