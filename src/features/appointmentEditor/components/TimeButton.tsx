import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { TimePickerDialog } from "../../../components/TimePickerDialog";
import { Touchable } from "../../../components/Touchable";

interface TimeButtonProps {
  /** For a screen reader, and as the picker's title. */
  label: string;
  value: string;
  onChange: (timeOfDay: string) => void;
  variant?: "main" | "highlighted" | "muted";
}

export function TimeButton({
  label,
  value,
  onChange,
  variant = "highlighted",
}: TimeButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const [isPicking, setIsPicking] = useState(false);
  const { color, backgroundColor } = {
    main: { color: colors.primary, backgroundColor: colors.surface },
    highlighted: {
      color: colors.onPrimaryContainer,
      backgroundColor: colors.primaryContainer,
    },
    muted: {
      color: colors.onSurfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
  }[variant];

  return (
    <>
      <Touchable
        aria-label={`${label} ${value}`}
        onPress={() => setIsPicking(true)}
        style={[styles.button, { backgroundColor }]}
      >
        <AppText
          variant={variant === "main" ? "hero" : "subtitle"}
          color={color}
          isTabular
          isCentered
        >
          {value}
        </AppText>
      </Touchable>
      <TimePickerDialog
        isVisible={isPicking}
        title={label}
        value={value}
        onCancel={() => setIsPicking(false)}
        onConfirm={(timeOfDay) => {
          setIsPicking(false);
          onChange(timeOfDay);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
});
