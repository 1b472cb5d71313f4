import type { ElementTree } from "../study/studyTree";
import { calculateObservedTime } from "./calculateObservedTime";
import type { ElementResult, StudyDefaults } from "./resultTypes";

function scaleSeconds(
  seconds: number | null,
  numerator: number,
  denominator: number,
): number | null {
  return seconds === null ? null : (seconds * numerator) / denominator;
}

export function calculateElementResult(
  { element, readings }: ElementTree,
  defaults: StudyDefaults,
): ElementResult {
  const { validReadingCount, observedSeconds } = calculateObservedTime(readings);
  const ratingPercent = element.rating ?? defaults.defaultRating;
  const allowancePercent = element.allowance ?? defaults.defaultAllowance;
  const normalSeconds = scaleSeconds(observedSeconds, ratingPercent, 100);
  const standardSeconds = scaleSeconds(normalSeconds, 100 + allowancePercent, 100);
  return {
    element,
    readings,
    validReadingCount,
    ratingPercent,
    allowancePercent,
    observedSeconds,
    normalSeconds,
    standardSeconds,
    secondsPerUnit: scaleSeconds(standardSeconds, element.occurrenceCount ?? 1, element.frequencyN),
  };
}
