import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { STEP_KIND_ICONS } from "../../../components/icons";
import { Touchable } from "../../../components/Touchable";
import { formatDuration } from "../../../core/i18n/format";
import type { StepResult } from "../../../models/Occurrence";
import type { Step } from "../../../models/Step";

interface StepRowProps {
  step: Step;
  /** Undefined while the step is open. */
  outcome: StepResult["outcome"] | undefined;
  onToggle: () => void;
}

export function StepRow({
  step,
  outcome,
  onToggle,
}: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, buffer } = useAppTheme();
  const isOpen = outcome === undefined;
  const mark = (
    {
      open: { name: "circle-outline", color: colors.outline },
      completed: { name: "check-circle", color: buffer.relaxed.color },
      skipped: { name: "minus-circle", color: colors.outline },
    } as const
  )[outcome ?? "open"];

  return (
    <Touchable
      role="checkbox"
      aria-checked={!isOpen}
      onPress={() => onToggle()}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <Icon
        name={STEP_KIND_ICONS[step.kind]}
        color={isOpen ? colors.onSurface : colors.onSurfaceVariant}
      />
      <AppText variant="bodyStrong" isMuted={!isOpen} style={styles.label}>
        {step.label}
      </AppText>
      <AppText variant="caption" isMuted>
        {outcome === "skipped"
          ? t("morning.step.skipped")
          : formatDuration(t, step.durationMin)}
      </AppText>
      <Icon {...mark} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flex: 1 },
});
