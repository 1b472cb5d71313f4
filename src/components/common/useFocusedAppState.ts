import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { useAppStore } from "../../store/appStoreContext";
import type { AppState } from "../../store/appStoreTypes";

/**
 * Like `useAppState`, but a screen that another screen covers is not re-rendered until it regains
 * focus. A tap in a timer therefore costs nothing in the screens below it.
 */
export function useFocusedAppState<Value>(selector: (state: AppState) => Value): Value {
  const store = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (handleChange: () => void) => {
      const removeFocusListener = navigation.addListener("focus", handleChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) handleChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
