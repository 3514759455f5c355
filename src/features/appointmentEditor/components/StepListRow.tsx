import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import { STEP_KIND_ICONS } from "../../../components/icons";
import { IconTile } from "../../../components/IconTile";
import { Touchable } from "../../../components/Touchable";
import { formatDuration } from "../../../core/i18n/format";
import type { Step } from "../../../models/Step";
import { getStepLabel } from "../stepTemplates";

interface StepListRowProps {
  step: Step;
  index: number;
  stepCount: number;
  onEdit: () => void;
  onMove: (toIndex: number) => void;
}

export function StepListRow({
  step,
  index,
  stepCount,
  onEdit,
  onMove,
}: StepListRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = getStepLabel(t, step);
  const duration = formatDuration(t, step.durationMin);

  function moveTo(toIndex: number): void {
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(
      t("editor.steps.moved", { label, position: toIndex + 1, stepCount }),
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t("common.edit")}
        onPress={() => onEdit()}
        style={styles.step}
      >
        <IconTile icon={STEP_KIND_ICONS[step.kind]} size={40} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" isMuted>
            {step.isOptional
              ? t("editor.steps.optionalDuration", { duration })
              : duration}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.moveButtons}>
        <IconButton
          icon="arrow-up"
          iconSize={20}
          color={colors.onSurfaceVariant}
          label={t("editor.steps.moveUp", { label })}
          isDisabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          iconSize={20}
          color={colors.onSurfaceVariant}
          label={t("editor.steps.moveDown", { label })}
          isDisabled={index === stepCount - 1}
          onPress={() => moveTo(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  step: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  moveButtons: { flexDirection: "row", marginRight: -spacing.md },
});
