import { useAtom } from "jotai";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { radii, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useLiveRegionFallback } from "../hooks/useLiveRegionFallback";
import { messageAtom } from "../hooks/useShowMessage";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconButton } from "./IconButton";

/** Clears the tab bar and a footer's button, and lines up with a floating button. */
const BOTTOM_OFFSET = 88;

/** Draws its own buttons, because those of Paper's snackbar are lower than a touch target. */
export function MessageSnackbar(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [message, setMessage] = useAtom(messageAtom);
  useLiveRegionFallback(message?.text);

  useEffect(() => {
    // The keyboard would cover the message.
    if (message) {
      Keyboard.dismiss();
    }
  }, [message]);

  if (!message) {
    return null;
  }
  const { text, action } = message;
  const hideMessage = () => setMessage(null);

  return (
    <Snackbar
      key={text}
      visible
      onDismiss={hideMessage}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <View style={[styles.line, action && styles.wrappingLine]}>
        <AppText
          variant="caption"
          color={colors.inverseOnSurface}
          style={styles.text}
        >
          {text}
        </AppText>
        <View style={styles.line}>
          {action && (
            <Button
              variant="text"
              size="compact"
              label={action.label}
              color={colors.inversePrimary}
              onPress={() => {
                hideMessage();
                action.onPress();
              }}
              style={styles.action}
            />
          )}
          <IconButton
            icon="close"
            label={t("common.hideMessage")}
            color={colors.inverseOnSurface}
            onPress={hideMessage}
          />
        </View>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.tile },
  content: { marginVertical: spacing.xs, marginRight: spacing.xs },
  line: { flexDirection: "row", alignItems: "center" },
  wrappingLine: { flexWrap: "wrap", justifyContent: "flex-end" },
  text: { flexGrow: 1, marginVertical: spacing.sm },
  action: { paddingHorizontal: spacing.sm },
});
