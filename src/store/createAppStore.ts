import { createStore } from "zustand/vanilla";

import { entitlementSchema } from "../domain/entitlement/entitlementSchema";
import { estimateEntitlement } from "../domain/entitlement/estimateEntitlement";
import { DEFAULT_PREFERENCES, preferencesSchema } from "../domain/preferences/preferencesSchema";
import { assertValidRecord } from "../domain/study/studyAssertions";
import type { AppActions, AppState, AppStore } from "./appStoreTypes";
import { createElementActions } from "./createElementActions";
import { createLoadActions } from "./createLoadActions";
import { createOperationActions } from "./createOperationActions";
import { createSessionActions } from "./createSessionActions";
import { createStudyActions } from "./createStudyActions";
import { StoreContext, type StoreServices } from "./StoreContext";

/** Returns a store whose `loadStatus` is "loading". Call `actions.loadStoredData` to fill it. */
export function createAppStore(services: StoreServices): AppStore {
  const store = createStore<AppState>(() => ({
    loadStatus: "loading",
    hasWriteFailure: false,
    hasDamagedData: false,
    studyTreesById: new Map(),
    preferences: DEFAULT_PREFERENCES,
    entitlement: estimateEntitlement([]),
  }));
  const context = new StoreContext(store, services);

  const actions: AppActions = {
    ...createLoadActions(context),
    ...createStudyActions(context),
    ...createOperationActions(context),
    ...createElementActions(context),
    ...createSessionActions(context),

    updatePreferences(changes) {
      const preferences = { ...store.getState().preferences, ...changes };
      assertValidRecord(preferencesSchema, preferences);
      context.database.preferences.saveValue(preferences);
      store.setState({ preferences });
    },

    saveEntitlement(entitlement) {
      assertValidRecord(entitlementSchema, entitlement);
      context.database.entitlement.saveValue(entitlement);
      store.setState({ entitlement });
    },
  };
  return { ...store, actions };
}
