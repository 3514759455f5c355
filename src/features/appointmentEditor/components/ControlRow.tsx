import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";

interface ControlRowProps {
  label?: string;
  children: ReactNode;
}

/** A row of a `RowGroup` whose controls wrap below the label where they do not fit beside it. */
export function ControlRow({ label, children }: ControlRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {label && (
        <AppText variant="bodyMedium" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1 },
});
