import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { Button } from "./Button";

export type RowButton = Omit<ComponentProps<typeof Button>, "size" | "style">;

interface ButtonRowProps {
  buttons: RowButton[];
  isDisabled?: boolean;
}

/** Compact buttons that share a line, and wrap where they do not fit. */
export function ButtonRow({
  buttons,
  isDisabled,
}: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          isDisabled={isDisabled}
          {...button}
          size="compact"
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
  },
});
