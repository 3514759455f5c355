import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";

interface TimeTileProps {
  icon: IconName;
  /** A time of day or a duration. */
  value: string;
  label: string;
}

/** One of the small times on the main card. */
export function TimeTile({ icon, value, label }: TimeTileProps): ReactElement {
  const { onHero } = useAppTheme().colors;
  return (
    <View style={styles.tile}>
      <View style={styles.time}>
        <Icon name={icon} size={16} color={onHero} />
        <AppText variant="bodyBold" color={onHero} isTabular>
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color={onHero}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: "rgba(255, 255, 255, 0.12)",
  },
  time: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
