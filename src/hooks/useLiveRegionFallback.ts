import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Announces `text` on iOS, which has no live regions. */
export function announceWithoutLiveRegion(text: string): void {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** For a live region that appears together with its `text`. A screen behind another stays silent. */
export function useLiveRegionFallback(text: string | undefined): void {
  // Undefined outside the navigator, where `useIsFocused` would throw.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (text && (navigation?.isFocused() ?? true)) {
      announceWithoutLiveRegion(text);
    }
  }, [navigation, text]);
}
