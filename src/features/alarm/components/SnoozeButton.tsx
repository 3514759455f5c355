import { useAtomValue } from "jotai";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { nowMsAtom } from "../../../atoms/timeAtoms";
import { Button } from "../../../components/Button";
import {
  countSnoozesLeft,
  getDueAlarm,
  SNOOZE_LIMIT,
} from "../../../core/occurrence/alarms/alarmSelectors";
import { snoozeAlarm } from "../../../core/occurrence/alarms/alarmService";
import { SECOND_MS } from "../../../core/time/units";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";

interface SnoozeButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "color" | "backgroundColor"
> {
  occurrence: OccurrenceWithPlan;
}

/** Counts the silence down, and stays disabled after the last snooze. */
export function SnoozeButton({
  occurrence,
  ...colorProps
}: SnoozeButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const nowMs = useAtomValue(nowMsAtom);
  const { runAction } = useAsyncAction();
  const alarm = getDueAlarm(occurrence, nowMs);
  if (!alarm) {
    return null;
  }
  const seconds = Math.ceil(
    (occurrence.alarms[alarm.name].snoozedUntilMs - nowMs) / SECOND_MS,
  );
  const left = countSnoozesLeft(occurrence, alarm);

  return (
    <Button
      {...colorProps}
      icon={seconds > 0 ? "timer-sand" : "volume-off"}
      label={
        seconds > 0
          ? t("alarm.snoozing", { seconds })
          : t("alarm.snoozeWithCount", { left, limit: SNOOZE_LIMIT })
      }
      isDisabled={seconds > 0 || left === 0}
      onPress={() => runAction(() => snoozeAlarm(runtime, occurrence.id))}
    />
  );
}
