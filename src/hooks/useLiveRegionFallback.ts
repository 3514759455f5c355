import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Announces each new `text` on iOS, which has no live regions. A screen behind another stays silent. */
export function useLiveRegionFallback(text: string | undefined): void {
  // Undefined outside the navigator, where `useIsFocused` would throw.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (Platform.OS === "ios" && text && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [navigation, text]);
}
