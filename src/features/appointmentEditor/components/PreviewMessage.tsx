import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { Icon, type IconName } from "../../../components/Icon";
import { LiveText } from "../../../components/LiveText";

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
    <View style={styles.line}>
      <Icon name={icon} size={20} color={colors.onSurfaceVariant} />
      <LiveText variant="caption" isMuted>
        {message}
      </LiveText>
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
