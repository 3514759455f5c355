import { type ComponentProps, type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { nowMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import {
  countSnoozesLeft,
  getDueAlarm,
  SNOOZE_LIMIT,
} from "../../../core/occurrence/alarms/alarmSelectors";
import { snoozeAlarm } from "../../../core/occurrence/alarms/alarmService";
import { SECOND_MS } from "../../../core/time/units";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { LongLabelButton } from "../../morning/components/LongLabelButton";
import { useClockSelector } from "../../morning/hooks/useClockSelector";

interface SnoozeButtonProps extends Pick<
  ComponentProps<typeof LongLabelButton>,
  "color" | "backgroundColor"
> {
  occurrence: OccurrenceWithPlan;
  countdownColor: string;
}

/** Null while no alarm is due. */
function getSnoozeStatus(occurrence: OccurrenceWithPlan, nowMs: number) {
  const alarm = getDueAlarm(occurrence, nowMs);
  if (!alarm) {
    return null;
  }
  const remainingMs = occurrence.alarms[alarm.name].snoozedUntilMs - nowMs;
  return {
    remainingSec: Math.max(0, Math.ceil(remainingMs / SECOND_MS)),
    leftCount: countSnoozesLeft(occurrence, alarm),
  };
}

/** Gives way to a countdown during the silence, and is disabled after the last snooze. */
export function SnoozeButton({
  occurrence,
  countdownColor,
  ...colorProps
}: SnoozeButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runAction } = useAsyncAction();
  const snoozeStatus = useClockSelector(
    useCallback((nowMs) => getSnoozeStatus(occurrence, nowMs), [occurrence]),
    nowMsAtom,
  );
  if (!snoozeStatus) {
    return null;
  }

  const { remainingSec, leftCount } = snoozeStatus;
  if (remainingSec > 0) {
    return (
      <View accessible role="timer" style={styles.countdown}>
        <Icon name="timer-sand" color={countdownColor} />
        <AppText variant="subtitle" color={countdownColor} isTabular>
          {t("alarm.snoozing", { seconds: remainingSec })}
        </AppText>
      </View>
    );
  }

  return (
    <LongLabelButton
      {...colorProps}
      icon="volume-off"
      label={t("alarm.snoozeWithCount", {
        left: leftCount,
        limit: SNOOZE_LIMIT,
      })}
      isDisabled={leftCount === 0}
      onPress={() => runAction(() => snoozeAlarm(runtime, occurrence.id))}
    />
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
  },
});
