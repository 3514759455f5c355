import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OverlayHost } from "../components/Overlay";

/**
 * Wraps each route. Sheets and dialogs belong to their route, so an alarm that opens covers them
 * too. The keyboard is handled here and not in `Screen`, because a page that replaces another while
 * the keyboard stays open gets no keyboard event.
 */
export function RouteLayout({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <OverlayHost>
      <KeyboardAvoidingView
        // Android needs it too: an edge-to-edge window does not resize.
        behavior="padding"
        // The keyboard covers the bottom inset, which `Screen` already keeps clear.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
