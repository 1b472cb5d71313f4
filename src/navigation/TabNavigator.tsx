import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { SettingsScreen } from "../components/settings/SettingsScreen";
import { StudyListScreen } from "../components/studyList/StudyListScreen";
import type { TabParamList } from "./routeParams";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="StudyList" component={StudyListScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
