import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import { useAppStore } from "../../store/appStoreContext";
import type { AppState } from "../../store/appStoreTypes";

function skipSubscription(): () => void {
  return () => {};
}

/**
 * Like `useAppState`, but a screen that another screen covers is not re-rendered until it regains
 * focus. A tap in a timer therefore costs nothing in the screens below it.
 */
export function useFocusedAppState<Value>(selector: (state: AppState) => Value): Value {
  const store = useAppStore();
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
