import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomNavigation } from "react-native-paper";

import { useAppTheme } from "../app/theme";
import { pendingDecisionCountAtom } from "../atoms/accountAtoms";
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

interface TabScene {
  route: { name: string };
}

function getTab({ route }: TabScene): (typeof TABS)[keyof TabParams] {
  return TABS[route.name as keyof TabParams];
}

function renderIcon({
  route,
  focused,
  color,
}: TabScene & { focused: boolean; color: string }): ReactElement {
  return (
    <Icon
      name={getTab({ route })[focused ? "focusedIcon" : "icon"]}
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
  const { colors } = useAppTheme();
  const pendingDecisionCount = useAtomValue(pendingDecisionCountAtom);

  function getLabel(scene: TabScene): string {
    return t(getTab(scene).labelKey);
  }

  function hasBadge({ route }: TabScene): boolean {
    return route.name === "Family" && pendingDecisionCount > 0;
  }

  function getAccessibilityLabel(scene: TabScene): string {
    const label = getLabel(scene);
    return hasBadge(scene)
      ? t("tabs.pendingDecisions", { label, count: pendingDecisionCount })
      : label;
  }

  return (
    <BottomNavigation.Bar
      style={[styles.bar, { borderTopColor: colors.outlineVariant }]}
      navigationState={state}
      safeAreaInsets={insets}
      keyboardHidesNavigationBar={false}
      labelMaxFontSizeMultiplier={1.3}
      getLabelText={getLabel}
      getBadge={hasBadge}
      getAccessibilityLabel={getAccessibilityLabel}
      renderIcon={renderIcon}
      onTabPress={({ route }) => {
        // A tab that is already in front scrolls to its top on this event.
        navigation.emit({
          type: "tabPress",
          target: route.key,
          canPreventDefault: true,
        });
        navigation.navigate(route.name);
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Sets it off from a card of the same colour that scrolls beneath it.
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
