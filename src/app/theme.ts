import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
} from "react-native-paper";

import {
  DARK_BUFFER_COLORS,
  DARK_PALETTE,
  LIGHT_BUFFER_COLORS,
  LIGHT_PALETTE,
} from "./palettes";
import { fontFamilies, typeScale } from "./typography";

const regularFonts = configureFonts({
  config: {
    fontFamily: fontFamilies.regular,
    fontWeight: "normal",
    letterSpacing: 0,
  },
});

/** For Paper's own components: dialogs, pickers, text fields and the tab bar. */
const paperFonts = {
  ...regularFonts,
  displayLarge: { ...regularFonts.displayLarge, fontFamily: fontFamilies.bold },
  headlineSmall: { ...regularFonts.headlineSmall, ...typeScale.title },
  titleMedium: { ...regularFonts.titleMedium, ...typeScale.bodyStrong },
  titleSmall: { ...regularFonts.titleSmall, ...typeScale.label },
  labelLarge: { ...regularFonts.labelLarge, ...typeScale.label },
  labelMedium: {
    ...regularFonts.labelMedium,
    fontFamily: fontFamilies.semiBold,
  },
};

export const LIGHT_THEME = {
  ...MD3LightTheme,
  colors: LIGHT_PALETTE,
  buffer: LIGHT_BUFFER_COLORS,
  fonts: paperFonts,
};
export type AppTheme = typeof LIGHT_THEME;

export const DARK_THEME: AppTheme = {
  ...MD3DarkTheme,
  colors: DARK_PALETTE,
  buffer: DARK_BUFFER_COLORS,
  fonts: paperFonts,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
