import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { getOpenSteps } from "../../../core/occurrence/routine/routineSelectors";
import type { Occurrence } from "../../../models/Occurrence";
import type { Step } from "../../../models/Step";

interface StepSegmentsProps {
  occurrence: Occurrence;
  trackColor: string;
}

/** One bar per step: done, current or still to come. */
export function StepSegments({
  occurrence,
  trackColor,
}: StepSegmentsProps): ReactElement {
  const { t } = useTranslation();
  const { colors, buffer } = useAppTheme();
  const { steps } = occurrence;
  const openSteps = getOpenSteps(occurrence);

  function getColor(step: Step): string {
    if (!openSteps.includes(step)) {
      return buffer.relaxed.color;
    }
    return step === openSteps[0] ? colors.primary : trackColor;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("morning.child.progress", {
        done: steps.length - openSteps.length,
        total: steps.length,
      })}
      style={styles.segments}
    >
      {steps.map((step) => (
        <View
          key={step.id}
          style={[styles.segment, { backgroundColor: getColor(step) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flex: 1, flexDirection: "row", gap: 6 },
  segment: { flex: 1, height: 10, borderRadius: radii.pill },
});
