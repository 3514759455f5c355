import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";

interface IconLineProps {
  icon: IconName;
  color: string;
  children: string;
}

export function IconLine({
  icon,
  color,
  children,
}: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" color={color}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
