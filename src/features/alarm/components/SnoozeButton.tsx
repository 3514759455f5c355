import { useAtomValue } from "jotai";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { nowMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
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

interface SnoozeButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "color" | "backgroundColor"
> {
  occurrence: OccurrenceWithPlan;
  countdownColor: string;
}

/** Gives way to a countdown during the silence, and is disabled after the last snooze. */
export function SnoozeButton({
  occurrence,
  countdownColor,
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
  if (seconds > 0) {
    return (
      <View accessible role="timer" style={styles.countdown}>
        <Icon name="timer-sand" color={countdownColor} />
        <AppText variant="subtitle" color={countdownColor} isTabular>
          {t("alarm.snoozing", { seconds })}
        </AppText>
      </View>
    );
  }
  const left = countSnoozesLeft(occurrence, alarm);

  return (
    <Button
      {...colorProps}
      icon="volume-off"
      label={t("alarm.snoozeWithCount", { left, limit: SNOOZE_LIMIT })}
      isDisabled={left === 0}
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
