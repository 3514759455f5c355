import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const OverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Wraps a screen, and draws its overlays above it. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          // A `View` ignores `aria-modal` on both platforms, so only this confines a screen reader.
          aria-hidden={overlayCount > 0}
          style={styles.screen}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** A modal layer above the screen, such as a sheet or a dialog. */
export function Overlay({ children }: PropsWithChildren): ReactElement {
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    // The keyboard of a field on the screen would cover the overlay.
    Keyboard.dismiss();
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
