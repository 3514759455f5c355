import type { ReactElement, ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { Icon, type IconName } from "../components/Icon";
import type { Settings } from "../models/Settings";
import { DARK_THEME, LIGHT_THEME } from "./theme";

interface AppThemeProviderProps {
  setting: Settings["theme"];
  children: ReactNode;
}

const PAPER_SETTINGS = {
  icon: ({
    name,
    size,
    color,
  }: {
    name: string;
    size: number;
    color?: string;
  }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function AppThemeProvider({
  setting,
  children,
}: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (setting === "system" ? systemScheme : setting) === "dark";
  return (
    <PaperProvider
      theme={isDark ? DARK_THEME : LIGHT_THEME}
      settings={PAPER_SETTINGS}
    >
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {children}
    </PaperProvider>
  );
}
