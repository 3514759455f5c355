import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Announces `text` on iOS, which has no live regions. */
export function announceWithoutLiveRegion(text: string): void {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** For a live region that appears together with its `text`. */
export function useLiveRegionFallback(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      announceWithoutLiveRegion(text);
    }
  }, [text]);
}
