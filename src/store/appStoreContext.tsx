import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { AppActions, AppState, AppStore } from "./appStoreTypes";

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error("useAppStore requires an AppStoreContext provider");
  return store;
}

/** `selector` must return a stored reference or a primitive, never a new object. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

export function useAppActions(): AppActions {
  return useAppStore().actions;
}
