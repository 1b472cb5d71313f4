import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { useScopedColorScheme } from "../../theme/ThemeScope";

/** Matches the status bar to the focused screen, since the timers are dark in both themes. */
export function FocusedStatusBar(): ReactElement | null {
  const colorScheme = useScopedColorScheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={colorScheme === "dark" ? "light" : "dark"} /> : null;
}
