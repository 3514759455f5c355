import { configureFonts, DefaultTheme, useTheme } from "react-native-paper";

import {
  DARK_BUFFER_COLORS,
  DARK_PALETTE,
  LIGHT_BUFFER_COLORS,
  LIGHT_PALETTE,
} from "./palettes";
import { fontFamilies } from "./typography";

const regularFonts = configureFonts({
  config: {
    fontFamily: fontFamilies.regular,
    fontWeight: "normal",
    letterSpacing: 0,
  },
});

/** For the labels of Paper's tab bar. */
const paperFonts = {
  ...regularFonts,
  labelMedium: {
    ...regularFonts.labelMedium,
    fontFamily: fontFamilies.semiBold,
  },
};

// Importing `MD3LightTheme` or `MD3DarkTheme` would bundle all of Paper: its Babel plugin does not map them.
export const LIGHT_THEME = {
  ...DefaultTheme,
  colors: LIGHT_PALETTE,
  buffer: LIGHT_BUFFER_COLORS,
  fonts: paperFonts,
};
export type AppTheme = typeof LIGHT_THEME;

export const DARK_THEME: AppTheme = {
  ...LIGHT_THEME,
  dark: true,
  colors: DARK_PALETTE,
  buffer: DARK_BUFFER_COLORS,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
