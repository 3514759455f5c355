import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";

const MIN_WIDTH_FOR_ICON = 360;

/** Drops its icon on a narrow screen, so that the label keeps to one line. */
export function LongLabelButton({
  icon,
  ...buttonProps
}: Omit<ComponentProps<typeof Button>, "style">): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Button
      {...buttonProps}
      icon={width >= MIN_WIDTH_FOR_ICON ? icon : undefined}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md },
});
