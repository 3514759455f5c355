import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { useLiveRegionFallback } from "../../../hooks/useLiveRegionFallback";

interface PromptCardProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** Something that waits for the user's decision. */
export function PromptCard({
  title,
  message,
  children,
}: PromptCardProps): ReactElement {
  const { colors } = useAppTheme();
  useLiveRegionFallback(useIsFocused() ? title : undefined);
  return (
    <Card backgroundColor={colors.primaryContainer}>
      <View aria-live="polite" style={styles.texts}>
        <AppText
          role="heading"
          variant="subtitle"
          color={colors.onPrimaryContainer}
        >
          {title}
        </AppText>
        {message ? (
          <AppText color={colors.onPrimaryContainer}>{message}</AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2, marginBottom: 2 } });
