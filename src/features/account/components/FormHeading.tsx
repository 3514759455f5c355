import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import type { IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";

interface FormHeadingProps {
  icon: IconName;
  title: string;
  message?: string;
}

export function FormHeading({
  icon,
  title,
  message,
}: FormHeadingProps): ReactElement {
  // On a small phone the tile would push the field behind the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.heading}>
      {!isKeyboardVisible && <IconTile icon={icon} size={56} />}
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {message ? <AppText isMuted>{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, padding: spacing.sm },
});
