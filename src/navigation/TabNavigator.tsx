import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { AppointmentsScreen } from "../features/appointments/screens/AppointmentsScreen";
import { FamilyScreen } from "../features/family/screens/FamilyScreen";
import { PlacesScreen } from "../features/places/screens/PlacesScreen";
import { StatisticsScreen } from "../features/statistics/screens/StatisticsScreen";
import { ReconcileFailureBanner } from "./ReconcileFailureBanner";
import type { TabParams } from "./routeTypes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <ReconcileFailureBanner />
      <TabBar {...props} />
    </>
  );
}

interface TabNavigatorProps {
  initialTab: keyof TabParams;
}

export function TabNavigator({ initialTab }: TabNavigatorProps): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Appointments" component={AppointmentsScreen} />
      <Tabs.Screen name="Places" component={PlacesScreen} />
      <Tabs.Screen name="Statistics" component={StatisticsScreen} />
      <Tabs.Screen name="Family" component={FamilyScreen} />
    </Tabs.Navigator>
  );
}
