import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useLiveRegionFallback } from "../hooks/useLiveRegionFallback";
import { AppText } from "./AppText";

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  const { colors } = useAppTheme();
  useLiveRegionFallback(message);
  if (!message) {
    return null;
  }
  return (
    <AppText
      role="alert"
      accessibilityLiveRegion="polite"
      variant="caption"
      color={colors.error}
      style={styles.error}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.sm },
});
