import { useAtom } from "jotai";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { radii } from "../app/spacing";
import { useLiveRegionFallback } from "../hooks/useLiveRegionFallback";
import { messageAtom } from "../hooks/useShowMessage";

/** Clears the tab bar and a footer's button. */
const BOTTOM_OFFSET = 80;

export function MessageSnackbar(): ReactElement | null {
  const { t } = useTranslation();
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
  return (
    <Snackbar
      key={message.text}
      visible
      action={message.action}
      icon="close"
      onIconPress={() => setMessage(null)}
      iconAccessibilityLabel={t("common.hideMessage")}
      onDismiss={() => setMessage(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: radii.tile },
});
