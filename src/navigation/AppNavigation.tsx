import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import type { ReactElement } from "react";

import { ModalProvider } from "../components/common/modal/ModalProvider";
import { ToastProvider } from "../components/common/toast/ToastProvider";
import { useServices } from "../components/common/useServices";
import { useEntitlementSync } from "../components/paywall/useEntitlementSync";
import { restoreStudyDraft } from "../components/studyEditor/studyDraft";
import { useColorTokens } from "../theme/ThemeScope";
import { StackNavigator } from "./StackNavigator";

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const { photos } = useServices();
  const { background } = useColorTokens();
  const navigationRef = useNavigationContainerRef();
  useEntitlementSync();

  // Android can kill the app while the camera is open. The editor then reopens with its draft.
  async function reopenStudyDraft(): Promise<void> {
    const editorParams = await restoreStudyDraft(photos);
    if (editorParams) navigationRef.navigate("StudyEditor", editorParams);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={reopenStudyDraft}
    >
      <ToastProvider>
        <ModalProvider>
          <StackNavigator />
        </ModalProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
