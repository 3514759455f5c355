import type { MD3Theme } from "react-native-paper";

import type { BufferLevel } from "../models/Plan";

type Palette = MD3Theme["colors"] & {
  /** The main card's background. */
  hero: string;
  onHero: string;
  /** The sun of the illustration and the app icon. */
  accent: string;
};

interface BufferColors {
  /** Text and icons, on `container` or on a card. */
  color: string;
  container: string;
  /** Bars and other large shapes. */
  graphic: string;
  /** The alarm screen's background. */
  solid: string;
  onSolid: string;
}

export const LIGHT_PALETTE: Palette = {
  primary: "#4D51BE",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E1E0FF",
  onPrimaryContainer: "#10108A",
  secondary: "#5C5D72",
  onSecondary: "#FFFFFF",
  secondaryContainer: "#E1E0FF",
  onSecondaryContainer: "#10108A",
  tertiary: "#78536B",
  onTertiary: "#FFFFFF",
  tertiaryContainer: "#FFD8EC",
  onTertiaryContainer: "#5E3C52",
  error: "#B7211E",
  onError: "#FFFFFF",
  errorContainer: "#FFDAD6",
  onErrorContainer: "#410002",
  background: "#F6F2F9",
  onBackground: "#1B1B20",
  surface: "#FFFFFF",
  onSurface: "#1B1B20",
  surfaceVariant: "#EAE7ED",
  onSurfaceVariant: "#5E5D68",
  surfaceDisabled: "rgba(27, 27, 32, 0.12)",
  onSurfaceDisabled: "rgba(27, 27, 32, 0.45)",
  outline: "#777680",
  outlineVariant: "#E3E1EE",
  inverseSurface: "#303036",
  inverseOnSurface: "#F3EFF6",
  inversePrimary: "#BFC1FF",
  shadow: "#000000",
  scrim: "#000000",
  backdrop: "rgba(19, 19, 23, 0.5)",
  elevation: {
    level0: "transparent",
    level1: "#FFFFFF",
    level2: "#FFFFFF",
    level3: "#FFFFFF",
    level4: "#FFFFFF",
    level5: "#FFFFFF",
  },
  hero: "#4145B2",
  onHero: "#FFFFFF",
  accent: "#FFB94E",
};

export const DARK_PALETTE: Palette = {
  primary: "#BFC1FF",
  onPrimary: "#191B8F",
  primaryContainer: "#3438A5",
  onPrimaryContainer: "#E1E0FF",
  secondary: "#C5C4DD",
  onSecondary: "#2E2F42",
  secondaryContainer: "#3438A5",
  onSecondaryContainer: "#E1E0FF",
  tertiary: "#E8B9D5",
  onTertiary: "#46263B",
  tertiaryContainer: "#5E3C52",
  onTertiaryContainer: "#FFD8EC",
  error: "#FFB4AB",
  onError: "#690005",
  errorContainer: "#690005",
  onErrorContainer: "#FFDAD6",
  background: "#131317",
  onBackground: "#E4E1E7",
  surface: "#1F1F24",
  onSurface: "#E4E1E7",
  surfaceVariant: "#2A292E",
  onSurfaceVariant: "#ACAAB6",
  surfaceDisabled: "rgba(228, 225, 231, 0.12)",
  onSurfaceDisabled: "rgba(228, 225, 231, 0.45)",
  outline: "#918F9A",
  outlineVariant: "#34343E",
  inverseSurface: "#E4E1E7",
  inverseOnSurface: "#303036",
  inversePrimary: "#4D51BE",
  shadow: "#000000",
  scrim: "#000000",
  backdrop: "rgba(0, 0, 0, 0.6)",
  elevation: {
    level0: "transparent",
    level1: "#1F1F24",
    level2: "#1F1F24",
    level3: "#1F1F24",
    level4: "#2A292E",
    level5: "#34343E",
  },
  hero: "#3438A5",
  onHero: "#FFFFFF",
  accent: "#FFB94E",
};

const SOLID_COLORS = {
  relaxed: { solid: "#7FD999", onSolid: "#00210D" },
  tight: { solid: "#FFB94E", onSolid: "#291800" },
  hurry: { solid: "#FF897D", onSolid: "#2D0001" },
};

export const LIGHT_BUFFER_COLORS: Record<BufferLevel, BufferColors> = {
  relaxed: {
    color: "#006D38",
    container: "#C3FFCF",
    graphic: "#48A068",
    ...SOLID_COLORS.relaxed,
  },
  tight: {
    color: "#724A00",
    container: "#FFDDB2",
    graphic: "#C98500",
    ...SOLID_COLORS.tight,
  },
  hurry: {
    color: "#B7211E",
    container: "#FFDAD6",
    graphic: "#DE3730",
    ...SOLID_COLORS.hurry,
  },
};

export const DARK_BUFFER_COLORS: Record<BufferLevel, BufferColors> = {
  relaxed: {
    color: "#7FD999",
    container: "#00391A",
    graphic: "#7FD999",
    ...SOLID_COLORS.relaxed,
  },
  tight: {
    color: "#FFB94E",
    container: "#452B00",
    graphic: "#FFB94E",
    ...SOLID_COLORS.tight,
  },
  hurry: {
    color: "#FFB4AB",
    container: "#690005",
    graphic: "#FF897D",
    ...SOLID_COLORS.hurry,
  },
};
