import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Announces the text of a view with `aria-live` on iOS, which has no live regions. */
export function useLiveRegionFallback(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
