import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";

interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="label" isMuted style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginHorizontal: spacing.sm },
});
