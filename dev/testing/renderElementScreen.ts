import { buildStudyTree, type ElementSpec, type OperationSpec } from "../builders";
import type { FakeServices } from "../createFakeServices";
import type { InitialAppState } from "../Scenario";
import { renderApp } from "./renderApp";

/** Opens a screen on "Trim thread", which holds `readings` and is followed by the untimed "Place in tray". */
export function renderElementScreen(
  routeName: "Readings" | "Chart",
  readings: ElementSpec["readings"],
  { sessions, ...storedData }: InitialAppState & Pick<OperationSpec, "sessions"> = {},
): Promise<FakeServices> {
  const elements = [
    { id: "trim", name: "Trim thread", readings },
    { id: "place", name: "Place in tray" },
  ];
  return renderApp({
    studyTrees: [buildStudyTree({ operations: [{ name: "Stitch vamp", sessions, elements }] })],
    routes: [{ name: routeName, params: { studyId: "study", elementId: "trim" } }],
    ...storedData,
  });
}
