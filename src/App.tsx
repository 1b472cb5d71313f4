import type { InitialState } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { type ReactElement, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppErrorBoundary } from "./components/appStatus/AppErrorBoundary";
import { StorageGate } from "./components/appStatus/StorageGate";
import { I18nProvider } from "./components/common/useI18n";
import { ServicesContext } from "./components/common/useServices";
import { AppNavigation } from "./navigation/AppNavigation";
import type { Services } from "./platform/Services";
import { AppStoreContext } from "./store/appStoreContext";
import { createAppStore } from "./store/createAppStore";
import { FONT_ASSETS } from "./theme/fonts";
import { ThemeScope } from "./theme/ThemeScope";

interface AppProps {
  services: Services;
  /** Defaults to the study list. */
  initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: AppProps): ReactElement | null {
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";

  useEffect(() => {
    void store.actions.loadStoredData();
    // The previous run may have left files in the cache. A failed deletion is retried at the next launch.
    void Promise.allSettled([
      services.reportFiles.deleteExports(),
      services.videoPicker.deleteCachedVideos(),
    ]);
  }, [store, services]);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppStoreContext value={store}>
              <I18nProvider>
                <ThemeScope colorScheme={colorScheme} className="flex-1 bg-background">
                  <AppErrorBoundary>
                    <StorageGate>
                      <AppNavigation initialState={initialNavigationState} />
                    </StorageGate>
                  </AppErrorBoundary>
                </ThemeScope>
              </I18nProvider>
            </AppStoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
