import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { coarseNowMsAtom } from "../../../atoms/morningAtoms";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { LiveText } from "../../../components/LiveText";
import { ProgressRing } from "../../../components/ProgressRing";
import { Screen } from "../../../components/Screen";
import { WeatherHint } from "../../../components/WeatherHint";
import { getCurrentStep } from "../../../core/occurrence/routine/routineSelectors";
import { CantGoButton } from "../components/CantGoButton";
import { EarlyDepartureBanner } from "../components/EarlyDepartureBanner";
import { FlexiblePicture } from "../components/FlexiblePicture";
import { LiveBufferChip } from "../components/LiveBufferChip";
import { OccurrenceBanners } from "../components/OccurrenceBanners";
import { RecoveryBanner } from "../components/RecoveryBanner";
import { StepSegments } from "../components/StepSegments";
import { describeChildStep } from "../describeChildStep";
import { useLiveBuffer } from "../hooks/useLiveBuffer";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";
import { useReadAloud } from "../hooks/useReadAloud";
import type { OccurrenceScreenProps } from "../OccurrenceScreenProps";

const MIN_RING_SIZE = 96;
const MAX_RING_SIZE = 268;
const RING_STROKE_RATIO = 0.075;

export function ChildStepScreen({
  occurrence,
  onCantGo,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const navigation = useNavigation();
  const nowMs = useAtomValue(coarseNowMsAtom);
  const buffer = useLiveBuffer(occurrence);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const { icon, title, timeText, remainingRatio } = describeChildStep(
    t,
    occurrence,
    nowMs,
  );
  const step = getCurrentStep(occurrence);
  const readAloud = useReadAloud(step?.id ?? "", `${title} – ${timeText}`);
  const lastResult = occurrence.stepResults.at(-1);
  const isStarted = occurrence.routineStartedAtMs !== null;
  const insetColor = dark ? colors.outlineVariant : colors.surface;
  const color = colors.onPrimaryContainer;

  const renderRing = (size: number) => (
    <ProgressRing
      size={size}
      strokeWidth={size * RING_STROKE_RATIO}
      growsWithText={false}
      progress={remainingRatio}
      trackColor={insetColor}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </ProgressRing>
  );

  const footer = (
    <>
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
        {step && (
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
        )}
      </View>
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
      <View style={styles.step}>
        <FlexiblePicture
          minSize={MIN_RING_SIZE}
          maxSize={MAX_RING_SIZE}
          renderPicture={renderRing}
        />
        <LiveText
          role="heading"
          variant="display"
          color={color}
          isCentered
          style={styles.title}
        >
          {title}
        </LiveText>
        <AppText variant="title" color={color} isCentered>
          {timeText}
        </AppText>
      </View>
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
  step: { flexGrow: 1, justifyContent: "center", gap: spacing.xs },
  title: { marginTop: spacing.lg },
  buttons: { flexDirection: "row", justifyContent: "center", gap: spacing.md },
  speakerButton: {
    width: sizes.childButton,
    height: sizes.childButton,
    borderRadius: radii.mainCard,
  },
  mainButton: { flex: 1, paddingHorizontal: spacing.sm },
});
