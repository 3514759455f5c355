import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { STEP_KIND_ICONS } from "../../../components/icons";
import { formatDuration } from "../../../core/i18n/format";
import { getWakeWindow } from "../../../core/occurrence/alarms/alarmSelectors";
import { getCurrentStepEndAtMs } from "../../../core/occurrence/routine/routineSelectors";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import type { Step } from "../../../models/Step";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";

interface CurrentStepCardProps {
  occurrence: OccurrenceWithPlan;
  step: Step;
}

export function CurrentStepCard({
  occurrence,
  step,
}: CurrentStepCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const { routineStartedAtMs } = occurrence;
  const isStarted = routineStartedAtMs !== null;
  const repeatAlarm = getWakeWindow(occurrence);
  const color = colors.onPrimaryContainer;

  return (
    <Card backgroundColor={colors.primaryContainer}>
      <View style={styles.row}>
        <Icon name={STEP_KIND_ICONS[step.kind]} color={color} />
        <View style={styles.texts}>
          <AppText variant="subtitle" color={color}>
            {step.label}
          </AppText>
          <AppText variant="caption" color={color} isTabular>
            {isStarted
              ? t("morning.step.until", {
                  time: getBerlinTime(
                    Math.min(
                      getCurrentStepEndAtMs(occurrence, routineStartedAtMs),
                      occurrence.plan.leaveAtMs,
                    ),
                  ),
                })
              : formatDuration(t, step.durationMin)}
          </AppText>
        </View>
        <Button
          size="compact"
          label={t(isStarted ? "common.done" : "morning.step.start")}
          accessibilityLabel={t(
            isStarted ? "morning.step.doneLabel" : "morning.step.startLabel",
            { step: step.label },
          )}
          onPress={() =>
            dispatch(
              isStarted
                ? { type: "stepCompleted", stepId: step.id }
                : { type: "routineStarted" },
            )
          }
          style={styles.button}
        />
      </View>
      {repeatAlarm && (
        <AppText variant="caption" color={color}>
          {t("morning.step.repeatHint", {
            time: getBerlinTime(repeatAlarm.startAtMs),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, maxWidth: "85%" },
  button: { minWidth: 88 },
});
