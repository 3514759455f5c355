import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Banner } from "../../../components/Banner";
import { Screen } from "../../../components/Screen";
import { WeatherHint } from "../../../components/WeatherHint";
import { getGreeting } from "../../../core/occurrence/alarms/describeAlarm";
import { getCurrentStep } from "../../../core/occurrence/routine/routineSelectors";
import { getBerlinTime } from "../../../core/time/berlinTime";
import type { Step } from "../../../models/Step";
import { LiveDataBanner } from "../../trip/components/LiveDataBanner";
import { NextRideCard } from "../../trip/components/NextRideCard";
import { CantGoButton } from "../components/CantGoButton";
import { CurrentStepCard } from "../components/CurrentStepCard";
import { EarlyDepartureBanner } from "../components/EarlyDepartureBanner";
import { LeaveCountdown } from "../components/LeaveCountdown";
import { LiveBufferChip } from "../components/LiveBufferChip";
import { OccurrenceBanners } from "../components/OccurrenceBanners";
import { RecoveryBanner } from "../components/RecoveryBanner";
import { StepRow } from "../components/StepRow";
import { describeSlack } from "../describeSlack";
import { useLiveBuffer } from "../hooks/useLiveBuffer";
import { useOccurrenceDispatch } from "../hooks/useOccurrenceDispatch";
import type { OccurrenceScreenProps } from "../OccurrenceScreenProps";

/** The header, the ring and the texts below it. */
const SUMMARY_HEIGHT = 420;
const STEP_ROW_HEIGHT = sizes.touchTarget + spacing.sm;

export function StepsScreen({
  occurrence,
  onCantGo,
}: OccurrenceScreenProps): ReactElement {
  const { t } = useTranslation();
  const buffer = useLiveBuffer(occurrence);
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const { plan, steps, stepResults } = occurrence;
  const currentStep = getCurrentStep(occurrence);
  const slackText = describeSlack(t, plan, buffer);
  const { height, fontScale } = useWindowDimensions();
  // In a list that does not fit, the current step would move out of view.
  const isCurrentStepPinned =
    SUMMARY_HEIGHT + steps.length * STEP_ROW_HEIGHT * fontScale > height;
  const currentStepCard = currentStep && (
    <CurrentStepCard
      key={currentStep.id}
      occurrence={occurrence}
      step={currentStep}
    />
  );
  const isDepartureLikely =
    !currentStep || occurrence.originProximity === "far";
  const earlyDepartureBanner = <EarlyDepartureBanner occurrence={occurrence} />;

  function renderStep(step: Step): ReactNode {
    if (step === currentStep) {
      return isCurrentStepPinned ? null : currentStepCard;
    }
    const outcome = stepResults.find(
      ({ stepId }) => stepId === step.id,
    )?.outcome;
    return (
      <StepRow
        key={step.id}
        step={step}
        outcome={outcome}
        onToggle={() =>
          dispatch({
            type: outcome ? "stepReopened" : "stepCompleted",
            stepId: step.id,
          })
        }
      />
    );
  }

  return (
    <Screen
      title={getGreeting(t, occurrence)}
      leading="collapse"
      footer={isCurrentStepPinned && currentStepCard}
    >
      <OccurrenceBanners occurrence={occurrence} />
      <View style={styles.summary}>
        <LeaveCountdown plan={plan} level={buffer.level} />
        <LiveBufferChip buffer={buffer} />
        {slackText && (
          <AppText variant="caption" isMuted isCentered style={styles.slack}>
            {slackText}
          </AppText>
        )}
      </View>
      <RecoveryBanner occurrence={occurrence} />
      {!currentStep && (
        <Banner
          tone="success"
          icon="check-circle"
          title={t("morning.step.allDone")}
          message={t("morning.step.allDoneMessage", {
            time: getBerlinTime(plan.leaveAtMs),
          })}
        />
      )}
      {isDepartureLikely && earlyDepartureBanner}
      <View style={styles.steps}>{steps.map(renderStep)}</View>
      <WeatherHint occurrence={occurrence} />
      <NextRideCard occurrence={occurrence} />
      <LiveDataBanner occurrence={occurrence} />
      {!isDepartureLikely && earlyDepartureBanner}
      <CantGoButton occurrence={occurrence} onCantGo={onCantGo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.sm },
  slack: { maxWidth: 320 },
  steps: { gap: spacing.sm },
});
