import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";

interface PreviewMessageProps {
  icon: IconName;
  message: string;
}

/** One line in place of the times. */
export function PreviewMessage({
  icon,
  message,
}: PreviewMessageProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-live="polite" style={styles.line}>
      <Icon name={icon} size={20} color={colors.onSurfaceVariant} />
      <AppText variant="caption" isMuted>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 44,
  },
});
