import { buildLargeDataset, buildLargeStudy } from "./largeDataset";
import type { Scenario } from "./Scenario";
import { SAMPLE_STUDIES } from "./sampleStudies";
import { appStatusScenarios } from "./scenarios/appStatusScenarios";
import { exportScenarios } from "./scenarios/exportScenarios";
import { liveTimerScenarios } from "./scenarios/liveTimerScenarios";
import { readingsScenarios } from "./scenarios/readingsScenarios";
import { resultsScenarios } from "./scenarios/resultsScenarios";
import { studyScenarios } from "./scenarios/studyScenarios";
import { subscriptionScenarios } from "./scenarios/subscriptionScenarios";
import { videoTimerScenarios } from "./scenarios/videoTimerScenarios";

const SCENARIOS: Record<string, Scenario> = {
  freshInstall: () => ({}),
  sampleStudies: () => ({ studyTrees: SAMPLE_STUDIES }),
  oneStudy: () => ({ studyTrees: buildLargeDataset(1_000).slice(0, 1) }),
  largeStudy: () => ({ studyTrees: [buildLargeStudy(10_000)] }),
  largeDataset: () => ({ studyTrees: buildLargeDataset(100_000) }),
  ...appStatusScenarios,
  ...exportScenarios,
  ...liveTimerScenarios,
  ...readingsScenarios,
  ...resultsScenarios,
  ...studyScenarios,
  ...subscriptionScenarios,
  ...videoTimerScenarios,
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(", ")}`,
    );
  return scenario;
}
