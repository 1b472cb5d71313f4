import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { buildStudyTree, type OperationSpec } from "../builders";
import type { FakeServices } from "../createFakeServices";
import type { InitialRoute } from "../Scenario";
import { renderApp } from "./renderApp";
import { pressButton } from "./userActions";

const DEFAULT_ELEMENTS = [
  { id: "A", name: "A" },
  { id: "B", name: "B" },
];

export function buildLiveTimerRoutes(sessionId?: string): InitialRoute[] {
  return [{ name: "LiveTimer", params: { studyId: "study", operationId: "operation", sessionId } }];
}

/** Opens the live timer, by default on a new session of an operation with elements A and B. */
export function renderLiveTimer(
  operation: OperationSpec = {},
  sessionId?: string,
): Promise<FakeServices> {
  const operations = [{ id: "operation", elements: DEFAULT_ELEMENTS, ...operation }];
  return renderApp({
    studyTrees: [buildStudyTree({ operations })],
    routes: buildLiveTimerRoutes(sessionId),
  });
}

/** Puts a finger down on a button that acts at touch-down. */
export async function touchButton(name: string | RegExp): Promise<void> {
  await fireEventAsync(screen.getByRole("button", { name }), "pressIn", {
    nativeEvent: { timestamp: 0 },
  });
}

/** Times one element for each duration. */
export async function timeElements(
  { clock }: FakeServices,
  ...durationsMs: number[]
): Promise<void> {
  for (const durationMs of durationsMs) {
    clock.advanceTime(durationMs);
    await touchButton(/^End /);
  }
}

/** Opens the live timer, starts it, and times one element for each duration. */
export async function startLiveTimer(...durationsMs: number[]): Promise<FakeServices> {
  const services = await renderLiveTimer();
  await touchButton("Start");
  await timeElements(services, ...durationsMs);
  return services;
}

export async function leaveTimer(choice: string): Promise<void> {
  await pressButton("Close");
  await pressButton(choice);
}

export function advanceTimers(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
