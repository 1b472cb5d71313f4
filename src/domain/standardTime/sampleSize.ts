import { getCriticalT } from "./getCriticalT";

/** The valid readings needed before the sample size or an outlier is judged. */
export const MIN_JUDGED_READING_COUNT = 5;
export const TARGET_PRECISION_PERCENT = 5;

/** `mean` and `standardDeviation` share any unit. `count` is at least 2. */
export interface Sample {
  count: number;
  mean: number;
  standardDeviation: number;
}

/** Returns t·s ÷ (√n · mean), as a percentage. */
export function calculatePrecisionPercent({ count, mean, standardDeviation }: Sample): number {
  return (100 * getCriticalT(count - 1) * standardDeviation) / (Math.sqrt(count) * mean);
}

/** Returns ceil((t·s ÷ (0.05 · mean))²), from the precision that the sample already has. */
export function calculateRequiredSampleSize(sample: Sample): number {
  return Math.ceil(
    sample.count * (calculatePrecisionPercent(sample) / TARGET_PRECISION_PERCENT) ** 2,
  );
}
