import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { CaptionIcon } from "./CaptionIcon";
import type { IconName } from "./Icon";

interface FootnoteProps {
  icon: IconName;
  children: string;
}

export function Footnote({ icon, children }: FootnoteProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.footnote}>
      <CaptionIcon name={icon} size={18} color={colors.onSurfaceVariant} />
      <AppText variant="caption" isMuted style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: "row",
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
