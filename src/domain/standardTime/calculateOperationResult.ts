import type { WorkElement } from "../study/studySchemas";
import type { OperationTree } from "../study/studyTree";
import { calculateElementResult } from "./calculateElementResult";
import { findCycleFrequencyN } from "./findPeriodicElementIds";
import type { OperationResult, StudyDefaults } from "./resultTypes";
import { sumKnownValues } from "./sumKnownValues";

const resultCache = new WeakMap<OperationTree, StudyDefaults & { result: OperationResult }>();

/** Returns the smallest N divided by the smallest M among the elements with that N. */
function calculateUnitsPerCycle(countedElements: readonly WorkElement[]): number {
  if (countedElements.length === 0) return 1;

  const cycleFrequencyN = findCycleFrequencyN(countedElements);
  const occurrenceCounts = countedElements
    .filter(({ frequencyN }) => frequencyN === cycleFrequencyN)
    .map(({ occurrenceCount = 1 }) => occurrenceCount);
  return cycleFrequencyN / Math.min(...occurrenceCounts);
}

function calculateUncachedResult(
  { operation, elementTrees }: OperationTree,
  defaults: StudyDefaults,
): OperationResult {
  const elementResults = elementTrees.map((tree) => calculateElementResult(tree, defaults));
  const countedResults = elementResults.filter(({ element }) => !element.excluded);
  const untimedElements = countedResults
    .filter(({ validReadingCount }) => validReadingCount === 0)
    .map(({ element }) => element);
  const secondsPerUnit = sumKnownValues(countedResults.map((result) => result.secondsPerUnit));
  const unitsPerCycle = calculateUnitsPerCycle(countedResults.map(({ element }) => element));
  return {
    operation,
    elementResults,
    secondsPerUnit,
    minutesPerUnit: secondsPerUnit === null ? null : secondsPerUnit / 60,
    unitsPerCycle,
    secondsPerCycle: secondsPerUnit === null ? null : secondsPerUnit * unitsPerCycle,
    outputPerHour: secondsPerUnit === null ? null : 3600 / secondsPerUnit,
    isIncomplete: countedResults.length === 0 || untimedElements.length > 0,
    untimedElements,
  };
}

/**
 * Cached by the identity of `operationTree` and the values of the defaults. The study's identity
 * is not part of the key, because every change to a study replaces its record.
 */
export function calculateOperationResult(
  operationTree: OperationTree,
  defaults: StudyDefaults,
): OperationResult {
  const { defaultRating, defaultAllowance } = defaults;
  const cacheEntry = resultCache.get(operationTree);
  if (
    cacheEntry?.defaultRating === defaultRating &&
    cacheEntry.defaultAllowance === defaultAllowance
  ) {
    return cacheEntry.result;
  }

  const result = calculateUncachedResult(operationTree, defaults);
  resultCache.set(operationTree, { defaultRating, defaultAllowance, result });
  return result;
}
