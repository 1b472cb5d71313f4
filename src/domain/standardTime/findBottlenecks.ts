import type { OperationResult } from "./resultTypes";

/** Equal times that were summed from different elements can differ in their last bits. */
const COMPARED_DIGIT_COUNT = 12;

/** Returns every operation that ties for the largest time per unit, in the given order. */
export function findBottlenecks(operationResults: readonly OperationResult[]): OperationResult[] {
  const normalizedMinutes = operationResults.map(({ minutesPerUnit }) =>
    minutesPerUnit === null ? 0 : Number(minutesPerUnit.toPrecision(COMPARED_DIGIT_COUNT)),
  );
  const maxMinutes = Math.max(0, ...normalizedMinutes);
  if (maxMinutes === 0) return [];
  return operationResults.filter((_, index) => normalizedMinutes[index] === maxMinutes);
}
