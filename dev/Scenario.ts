import type { InitialState } from "@react-navigation/native";

import type { Entitlement } from "../src/domain/entitlement/entitlementSchema";
import type { Preferences } from "../src/domain/preferences/preferencesSchema";
import type { StudyTree } from "../src/domain/study/studyTree";
import type { StackParamList } from "../src/navigation/routeParams";
import type { Services } from "../src/platform/Services";

export type InitialRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

/** The stored data and open screens with which the app starts. */
export interface InitialAppState {
  studyTrees?: StudyTree[];
  preferences?: Preferences;
  entitlement?: Entitlement;
  /** The screens stacked above the tabs. The last is visible. */
  routes?: InitialRoute[];
}

/** Builds a named starting state of the dev entry, on in-memory storage. */
export type Scenario = () => InitialAppState & { services?: Partial<Services> };

export function buildNavigationState(routes: InitialRoute[] = []): InitialState {
  return { routes: routes[0]?.name === "Tabs" ? routes : [{ name: "Tabs" }, ...routes] };
}
