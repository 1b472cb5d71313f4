import { act, renderAsync, screen } from "@testing-library/react-native";

import { App } from "../../src/App";
import { buildStoredEntries } from "../buildStoredEntries";
import { createFakeServices, type FakeServices } from "../createFakeServices";
import { FakeClock } from "../FakeClock";
import { buildNavigationState, type InitialAppState, type InitialRoute } from "../Scenario";

interface RenderOptions extends InitialAppState {
  /** Runs before the launch, to set the fakes' state. */
  configureServices?: (services: FakeServices) => void;
}

async function launchApp(services: FakeServices, routes?: InitialRoute[]): Promise<FakeServices> {
  await renderAsync(
    <App services={services} initialNavigationState={buildNavigationState(routes)} />,
  );
  await act(async () => {});
  return services;
}

/** Launches the whole app on fakes, with real navigation and the real store. */
export function renderApp({
  routes,
  configureServices,
  ...storedData
}: RenderOptions = {}): Promise<FakeServices> {
  const services = createFakeServices(buildStoredEntries(storedData));
  configureServices?.(services);
  return launchApp(services, routes);
}

/** Kills the app and launches it on the same storage and files, with the monotonic clock's origin reset. */
export async function relaunchApp(
  services: FakeServices,
  routes?: InitialRoute[],
): Promise<FakeServices> {
  await screen.unmountAsync();
  const clock = new FakeClock(0);
  clock.shiftDate(services.clock.getDate().getTime() - clock.getDate().getTime());
  return launchApp({ ...services, clock }, routes);
}
