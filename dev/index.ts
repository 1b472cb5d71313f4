import "../src/theme/tailwind.css";
import "./preview.css";

import { registerRootComponent } from "expo";
import { type ComponentProps, createElement } from "react";
import { Platform } from "react-native";

import { App } from "../src/App";
import { buildStoredEntries } from "./buildStoredEntries";
import { createDevServices } from "./createDevServices";
import { FakeKeyValueStorage } from "./FakeKeyValueStorage";
import { buildNavigationState } from "./Scenario";
import { getScenario } from "./scenarios";

function getScenarioName(): string | null | undefined {
  return Platform.OS === "web"
    ? new URLSearchParams(window.location.search).get("scenario")
    : process.env.EXPO_PUBLIC_SCENARIO;
}

function createAppProps(): ComponentProps<typeof App> {
  const scenarioName = getScenarioName();
  if (!scenarioName) return { services: createDevServices({}) };

  const { routes, services, ...storedData } = getScenario(scenarioName)();
  const keyValueStorage = new FakeKeyValueStorage(buildStoredEntries(storedData));
  return {
    services: createDevServices({ keyValueStorage, ...services }),
    initialNavigationState: buildNavigationState(routes),
  };
}

const appProps = createAppProps();
// bench/screens.timing.ts measures the launch from here, after a scenario has generated its data.
performance.mark("launchStart");

registerRootComponent(() => createElement(App, appProps));
