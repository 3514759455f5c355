import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StatusBar } from "react-native";

import { getContrastRatio } from "./lineColors";

interface ContrastingStatusBarProps {
  /** `#RRGGBB` */
  backgroundColor: string;
}

/** Overrides the theme's status bar while a screen with a colour of its own is in front. */
export function ContrastingStatusBar({
  backgroundColor,
}: ContrastingStatusBarProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isDark =
    getContrastRatio(backgroundColor, "#FFFFFF") >
    getContrastRatio(backgroundColor, "#000000");
  return isFocused ? (
    <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
  ) : null;
}
