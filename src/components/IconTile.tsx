import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../app/theme";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  size?: number;
  color?: string;
  backgroundColor?: string;
}

export function IconTile({
  icon,
  size = 44,
  color,
  backgroundColor,
}: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.36,
          backgroundColor: backgroundColor ?? colors.primaryContainer,
        },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={color ?? colors.onPrimaryContainer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
