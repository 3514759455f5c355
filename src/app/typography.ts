import type { TextStyle } from "react-native";

/**
 * Each name is both the font's file name, which Android looks up, and its PostScript name, which
 * iOS looks up. Select a weight by family and never set `fontWeight`.
 */
export const fontFamilies = {
  regular: "Figtree-Regular",
  medium: "Figtree-Medium",
  semiBold: "Figtree-SemiBold",
  bold: "Figtree-Bold",
  extraBold: "Figtree-ExtraBold",
} as const;

export const typeScale = {
  hero: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 66,
    lineHeight: 74,
    letterSpacing: -2,
  },
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
  },
  headline: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 16,
    lineHeight: 22,
  },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

/** Large text grows less with the system's font size, so that a time still fits a narrow phone. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= typeScale.display.fontSize) {
    return 1.2;
  }
  return fontSize >= typeScale.title.fontSize ? 1.5 : 2;
}
