import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { Row, type RowContent } from "./Row";

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. Paper has no Material 3 switch, so the row draws one. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const indicator = value ? (
    <View
      style={[
        styles.track,
        styles.trackOn,
        { backgroundColor: colors.primary, borderColor: colors.primary },
      ]}
    >
      <View style={[styles.thumbOn, { backgroundColor: colors.onPrimary }]} />
    </View>
  ) : (
    <View
      style={[
        styles.track,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
      ]}
    >
      <View style={[styles.thumbOff, { backgroundColor: colors.outline }]} />
    </View>
  );
  return (
    <Row
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    borderRadius: radii.pill,
    borderWidth: 2,
    justifyContent: "center",
  },
  trackOn: { alignItems: "flex-end" },
  thumbOn: { width: 22, height: 22, marginRight: 2, borderRadius: radii.pill },
  thumbOff: { width: 16, height: 16, marginLeft: 5, borderRadius: radii.pill },
});
