import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Illustration } from "./Illustration";

interface EmptyStateProps {
  icon: IconName;
  sideIcons?: readonly [IconName, IconName];
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Below the action. */
  children?: ReactNode;
}

/** Centres itself in the free space of a screen. */
export function EmptyState({
  icon,
  sideIcons,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} sideIcons={sideIcons} />
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" isCentered>
          {title}
        </AppText>
        <AppText isMuted isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  texts: {
    gap: spacing.md,
    marginVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
