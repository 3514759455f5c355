import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { formatDuration } from "../core/i18n/format";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { LiveText } from "./LiveText";

interface MinuteStepperProps {
  label: string;
  /** Leaves the label to a screen reader, and spreads the control over the line. */
  isLabelHidden?: boolean;
  valueMin: number;
  onChange: (valueMin: number) => void;
  minimumMin?: number;
  maximumMin?: number;
  incrementMin?: number;
}

export function MinuteStepper({
  label,
  isLabelHidden,
  valueMin,
  onChange,
  minimumMin = 0,
  maximumMin = 180,
  incrementMin = 1,
}: MinuteStepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const buttonProps = {
    repeatsWhileHeld: true,
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  };

  return (
    <View style={styles.stepper}>
      {!isLabelHidden && <AppText variant="bodyMedium">{label}</AppText>}
      <View style={[styles.control, isLabelHidden && styles.wideControl]}>
        <IconButton
          {...buttonProps}
          icon="minus"
          label={t("common.decrease", { label })}
          isDisabled={valueMin <= minimumMin}
          onPress={() =>
            onChange(Math.max(valueMin - incrementMin, minimumMin))
          }
        />
        <LiveText
          variant={isLabelHidden ? "title" : "bodyBold"}
          isCentered
          style={styles.value}
        >
          {formatDuration(t, valueMin)}
        </LiveText>
        <IconButton
          {...buttonProps}
          icon="plus"
          label={t("common.increase", { label })}
          isDisabled={valueMin >= maximumMin}
          onPress={() =>
            onChange(Math.min(valueMin + incrementMin, maximumMin))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  control: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    marginLeft: "auto",
    gap: spacing.xs,
  },
  wideControl: { flexGrow: 1, justifyContent: "space-between" },
  value: { minWidth: 60 },
});
