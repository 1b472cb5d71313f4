import type { WorkElement } from "../study/studySchemas";

/** Returns the smallest N among the non-excluded elements, or Infinity when there is none. */
export function findCycleFrequencyN(elements: readonly WorkElement[]): number {
  return elements.reduce(
    (minimum, { excluded, frequencyN }) => (excluded ? minimum : Math.min(minimum, frequencyN)),
    Infinity,
  );
}

/** Returns the ids of the elements that occur less often than once per cycle. */
export function findPeriodicElementIds(elements: readonly WorkElement[]): Set<string> {
  const cycleFrequencyN = findCycleFrequencyN(elements);
  return new Set(
    elements.filter(({ frequencyN }) => frequencyN > cycleFrequencyN).map(({ id }) => id),
  );
}
