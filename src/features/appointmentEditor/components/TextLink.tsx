import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

/** Leads to an option that most users never need. Its touch target overlaps the gaps around it. */
export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <AppText variant="label" color={colors.primary} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
});
