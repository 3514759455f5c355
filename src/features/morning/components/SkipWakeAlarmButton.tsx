import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { canSkipWakeAlarm } from "../../../core/occurrence/alarms/alarmSelectors";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { useClockSelector } from "../hooks/useClockSelector";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";

interface SkipWakeAlarmButtonProps {
  occurrence: OccurrenceWithPlan;
}

/** Renders only shortly before the wake alarm. */
export function SkipWakeAlarmButton({
  occurrence,
}: SkipWakeAlarmButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const isOffered = useClockSelector(
    useCallback((nowMs) => canSkipWakeAlarm(occurrence, nowMs), [occurrence]),
  );

  return isOffered ? (
    <Button
      variant="tonal"
      icon="weather-sunset-up"
      label={t("alarm.skipWake")}
      onPress={() => dispatch({ type: "wakeAlarmSkipped" })}
    />
  ) : null;
}
