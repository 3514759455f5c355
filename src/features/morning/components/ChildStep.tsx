import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { coarseNowMsAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { LiveText } from "../../../components/LiveText";
import { ProgressRing } from "../../../components/ProgressRing";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { describeChildStep } from "../describeChildStep";
import { FlexiblePicture } from "./FlexiblePicture";

const MIN_RING_SIZE = 64;
const MAX_RING_SIZE = 268;
const RING_STROKE_RATIO = 0.075;

interface ChildStepProps {
  occurrence: OccurrenceWithPlan;
  color: string;
  trackColor: string;
}

/** The current step as a large picture, inside a ring that runs down with its time. */
export function ChildStep({
  occurrence,
  color,
  trackColor,
}: ChildStepProps): ReactElement {
  const { t } = useTranslation();
  const { icon, title, timeText, remainingRatio } = describeChildStep(
    t,
    occurrence,
    useAtomValue(coarseNowMsAtom),
  );

  const renderRing = (size: number) => (
    <ProgressRing
      size={size}
      strokeWidth={size * RING_STROKE_RATIO}
      growsWithText={false}
      progress={remainingRatio}
      trackColor={trackColor}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </ProgressRing>
  );

  return (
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
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: "center", gap: spacing.xs },
  title: { marginTop: spacing.md },
});
