import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Dimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { CalculationHelpScreen } from "../components/calculationHelp/CalculationHelpScreen";
import { ChartScreen } from "../components/chart/ChartScreen";
import { ElementEditorScreen } from "../components/elementEditor/ElementEditorScreen";
import { ExportScreen } from "../components/export/ExportScreen";
import { PrivacyScreen } from "../components/legal/PrivacyScreen";
import { TermsScreen } from "../components/legal/TermsScreen";
import { LiveTimerScreen } from "../components/liveTimer/LiveTimerScreen";
import { OperationsScreen } from "../components/operations/OperationsScreen";
import { PaywallScreen } from "../components/paywall/PaywallScreen";
import { ReadingsScreen } from "../components/readings/ReadingsScreen";
import { ResultsScreen } from "../components/results/ResultsScreen";
import { StudyEditorScreen } from "../components/studyEditor/StudyEditorScreen";
import { VideoTimerScreen } from "../components/videoTimer/VideoTimerScreen";
import type { StackParamList } from "./routeParams";
import { TabNavigator } from "./TabNavigator";

const MIN_TABLET_WIDTH = 600;

const Stack = createNativeStackNavigator<StackParamList>();

function isTablet(): boolean {
  const { width, height } = Dimensions.get("screen");
  return Math.min(width, height) >= MIN_TABLET_WIDTH;
}

export function StackNavigator(): ReactElement {
  const isReducedMotion = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        orientation: isTablet() ? "default" : "portrait_up",
        animation: isReducedMotion ? "fade" : "default",
        // iOS 26 would otherwise start the swipe back from any point, including the timeline.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Operations" component={OperationsScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Readings" component={ReadingsScreen} />
      <Stack.Screen name="Chart" component={ChartScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="CalculationHelp" component={CalculationHelpScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Group screenOptions={{ animation: isReducedMotion ? "fade" : "fade_from_bottom" }}>
        <Stack.Screen name="StudyEditor" component={StudyEditorScreen} />
        <Stack.Screen name="ElementEditor" component={ElementEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="LiveTimer" component={LiveTimerScreen} />
        <Stack.Screen
          name="VideoTimer"
          component={VideoTimerScreen}
          options={{ orientation: "default" }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
