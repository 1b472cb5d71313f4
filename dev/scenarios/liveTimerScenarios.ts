import { createClock } from "../../src/platform/createClock";
import { buildStudyTree, type OperationSpec } from "../builders";
import { FakeClock } from "../FakeClock";
import { FakeSystem } from "../FakeSystem";
import type { Scenario } from "../Scenario";
import { SAMPLE_STUDIES } from "../sampleStudies";

const BACKGROUND_DURATION_MS = 125_000;
const BACKGROUND_INTERVAL_MS = 3_000;

function createOperationScenario(operation: OperationSpec, sessionId?: string): Scenario {
  const studyTree = buildStudyTree({
    operations: [{ id: "operation", name: "Stitch vamp", ...operation }],
  });
  return () => ({
    studyTrees: [studyTree],
    routes: [
      { name: "LiveTimer", params: { studyId: "study", operationId: "operation", sessionId } },
    ],
  });
}

const liveTimer: Scenario = () => ({
  studyTrees: SAMPLE_STUDIES,
  routes: [{ name: "LiveTimer", params: { studyId: "upper", operationId: "vamp" } }],
});

export const liveTimerScenarios: Record<string, Scenario> = {
  liveTimer,
  liveTimerNoElements: createOperationScenario({}),
  liveTimerLongNames: createOperationScenario({
    name: "Stitch the vamp to both quarters and reinforce the throat ar",
    elements: [
      { name: "Pick up the vamp and align its notches with the left quarter", readings: [4_260] },
      { name: "Stitch the seam from the toe to the throat and back-tack end", readings: [21_400] },
    ],
  }),
  liveTimerRestored: createOperationScenario(
    {
      sessions: [{ id: "session", state: "running" }],
      elements: [
        { name: "Pick up and align", readings: [4_180, 4_270] },
        { name: "Stitch vamp seam", readings: [21_760] },
      ],
    },
    "session",
  ),
  /** Returns from 2 min 5 s in the background, every 3 s. */
  liveTimerBackground: () => {
    const system = new FakeSystem();
    let clockOffsetMs = 0;
    setInterval(() => {
      system.setForeground(false);
      clockOffsetMs += BACKGROUND_DURATION_MS;
      system.setForeground(true);
    }, BACKGROUND_INTERVAL_MS);
    return {
      ...liveTimer(),
      services: { system, clock: createClock(() => performance.now() + clockOffsetMs) },
    };
  },
  /** The clock stands still, so every tap is rejected as too short. */
  liveTimerRejected: () => ({ ...liveTimer(), services: { clock: new FakeClock() } }),
};
