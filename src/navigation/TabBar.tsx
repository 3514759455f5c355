import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BottomNavigation } from "react-native-paper";

import { Icon } from "../components/Icon";
import type { TabParams } from "./routeTypes";

const TABS = {
  Appointments: {
    labelKey: "tabs.appointments",
    icon: "alarm",
    focusedIcon: "alarm",
  },
  Places: {
    labelKey: "tabs.places",
    icon: "map-marker-outline",
    focusedIcon: "map-marker",
  },
  Statistics: {
    labelKey: "tabs.statistics",
    icon: "fire",
    focusedIcon: "fire",
  },
  Family: {
    labelKey: "tabs.family",
    icon: "account-group-outline",
    focusedIcon: "account-group",
  },
} as const;

function getTab(route: { name: string }) {
  return TABS[route.name as keyof TabParams];
}

function renderIcon({
  route,
  focused,
  color,
}: {
  route: { name: string };
  focused: boolean;
  color: string;
}): ReactElement {
  return (
    <Icon
      name={getTab(route)[focused ? "focusedIcon" : "icon"]}
      color={color}
    />
  );
}

export function TabBar({
  navigation,
  state,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const getLabel = ({ route }: { route: { name: string } }) =>
    t(getTab(route).labelKey);

  return (
    <BottomNavigation.Bar
      navigationState={state}
      safeAreaInsets={insets}
      keyboardHidesNavigationBar={false}
      labelMaxFontSizeMultiplier={1.3}
      getLabelText={getLabel}
      getAccessibilityLabel={getLabel}
      renderIcon={renderIcon}
      onTabPress={({ route }) => navigation.navigate(route.name)}
    />
  );
}
