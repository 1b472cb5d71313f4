import type { StudyTree } from "../study/studyTree";
import { calculateOperationResult } from "./calculateOperationResult";
import { findBottlenecks } from "./findBottlenecks";
import { memoizeByIdentity } from "./memoizeByIdentity";
import type { StudyResult } from "./resultTypes";
import { sumKnownValues } from "./sumKnownValues";

/** Sums each reading once and sorts nothing. `calculateReadingStatistics` adds the statistics. */
export const calculateStudyResult = memoizeByIdentity(
  ({ study, operationTrees }: StudyTree): StudyResult => {
    const operationResults = operationTrees.map((tree) => calculateOperationResult(tree, study));
    const operationCount = operationResults.length;
    const minutesPerUnit = sumKnownValues(operationResults.map((result) => result.minutesPerUnit));
    const bottlenecks = findBottlenecks(operationResults);
    const bottleneckMinutes = bottlenecks[0]?.minutesPerUnit ?? null;
    const hasLineFigures =
      operationCount > 1 && minutesPerUnit !== null && bottleneckMinutes !== null;
    return {
      operationResults,
      minutesPerUnit,
      bottlenecks,
      bottleneckMinutes,
      lineOutputPerHour: hasLineFigures ? (bottlenecks[0]?.outputPerHour ?? null) : null,
      balancePercent: hasLineFigures
        ? (100 * minutesPerUnit) / (operationCount * bottleneckMinutes)
        : null,
      isIncomplete: operationCount === 0 || operationResults.some((result) => result.isIncomplete),
    };
  },
);
