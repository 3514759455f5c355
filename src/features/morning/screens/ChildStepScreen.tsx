import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { WeatherHint } from "../../../components/WeatherHint";
import { getCurrentStep } from "../../../core/occurrence/routine/routineSelectors";
import { CantGoButton } from "../components/CantGoButton";
import { ChildStep } from "../components/ChildStep";
import { EarlyDepartureBanner } from "../components/EarlyDepartureBanner";
import { LiveBufferChip } from "../components/LiveBufferChip";
import { OccurrenceBanners } from "../components/OccurrenceBanners";
import { RecoveryBanner } from "../components/RecoveryBanner";
import { StepSegments } from "../components/StepSegments";
import { describeChildStep } from "../describeChildStep";
import { useLiveBuffer } from "../hooks/useLiveBuffer";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";
import { useReadAloud } from "../hooks/useReadAloud";
import type { OccurrenceScreenProps } from "../OccurrenceScreenProps";

export function ChildStepScreen({
  occurrence,
  onCantGo,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const navigation = useNavigation();
  const buffer = useLiveBuffer(occurrence);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const step = getCurrentStep(occurrence);
  const readAloud = useReadAloud(step?.id ?? "", (nowMs) => {
    const { title, timeText } = describeChildStep(t, occurrence, nowMs);
    return `${title} – ${timeText}`;
  });
  const lastResult = occurrence.stepResults.at(-1);
  const isStarted = occurrence.routineStartedAtMs !== null;
  const insetColor = dark ? colors.outlineVariant : colors.surface;
  const color = colors.onPrimaryContainer;

  const footer = (
    <>
      {step ? (
        <View style={styles.buttons}>
          <IconButton
            icon="volume-high"
            iconSize={40}
            label={t("morning.child.readAloud")}
            color={colors.primary}
            backgroundColor={insetColor}
            onPress={readAloud}
            style={styles.speakerButton}
          />
          <Button
            size="child"
            icon={isStarted ? "check-bold" : undefined}
            label={t(isStarted ? "morning.child.done" : "morning.child.start")}
            onPress={() =>
              dispatch(
                isStarted
                  ? { type: "stepCompleted", stepId: step.id }
                  : { type: "routineStarted" },
              )
            }
            style={styles.mainButton}
          />
        </View>
      ) : (
        <Button
          icon="volume-high"
          label={t("morning.child.readAloud")}
          color={colors.primary}
          backgroundColor={insetColor}
          onPress={readAloud}
        />
      )}
      <CantGoButton occurrence={occurrence} onCantGo={onCantGo} color={color} />
    </>
  );

  return (
    <Screen
      backgroundColor={dark ? colors.background : colors.primaryContainer}
      footer={footer}
    >
      <View style={styles.header}>
        <IconButton
          icon="chevron-down"
          label={t("common.collapse")}
          color={color}
          onPress={navigation.goBack}
        />
        <StepSegments occurrence={occurrence} trackColor={insetColor} />
        <IconButton
          icon="undo"
          label={t("morning.child.previous")}
          color={color}
          isDisabled={!lastResult}
          onPress={() =>
            lastResult &&
            dispatch({ type: "stepReopened", stepId: lastResult.stepId })
          }
        />
      </View>
      <LiveBufferChip
        buffer={buffer}
        label={t(`morning.child.level.${buffer.level}`)}
        style={styles.chip}
      />
      <OccurrenceBanners occurrence={occurrence} />
      <RecoveryBanner occurrence={occurrence} />
      <ChildStep
        occurrence={occurrence}
        color={color}
        trackColor={insetColor}
      />
      {!step && <WeatherHint occurrence={occurrence} />}
      <EarlyDepartureBanner occurrence={occurrence} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  chip: { alignSelf: "center" },
  buttons: { flexDirection: "row", gap: spacing.md },
  speakerButton: {
    width: sizes.childButton,
    height: sizes.childButton,
    borderRadius: radii.mainCard,
  },
  mainButton: { flex: 1, paddingHorizontal: spacing.sm },
});
