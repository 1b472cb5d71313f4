import type { Reading } from "../study/studySchemas";
import { calculateObservedTime, type ObservedTime } from "./calculateObservedTime";
import { findOutliers } from "./findOutliers";
import { memoizeByIdentity } from "./memoizeByIdentity";
import type { ReadingStatistics } from "./resultTypes";
import {
  calculatePrecisionPercent,
  calculateRequiredSampleSize,
  MIN_JUDGED_READING_COUNT,
  type Sample,
} from "./sampleSize";

/** Returns the valid readings' sample in seconds, or null below 2 valid readings. */
function buildSample(
  readings: readonly Reading[],
  { validReadingCount: count, observedSeconds: mean }: ObservedTime,
): Sample | null {
  if (mean === null || count < 2) return null;

  let sumOfSquares = 0;
  for (const reading of readings) {
    if (reading.flagged) continue;
    const deviation = reading.durationMs / 1000 - mean;
    sumOfSquares += deviation * deviation;
  }
  return { count, mean, standardDeviation: Math.sqrt(sumOfSquares / (count - 1)) };
}

function getSampleStatus(
  validReadingCount: number,
  missingReadingCount: number,
): ReadingStatistics["sampleStatus"] {
  if (validReadingCount === 0) return "empty";
  if (validReadingCount < MIN_JUDGED_READING_COUNT) return "tooFew";
  return missingReadingCount > 0 ? "imprecise" : "enough";
}

/** Describes how well one element's readings support their mean. */
export const calculateReadingStatistics = memoizeByIdentity(
  (readings: readonly Reading[]): ReadingStatistics => {
    const observedTime = calculateObservedTime(readings);
    const { validReadingCount, observedSeconds } = observedTime;
    const sample = buildSample(readings, observedTime);
    const missingReadingCount =
      sample && sample.count >= MIN_JUDGED_READING_COUNT
        ? Math.max(0, calculateRequiredSampleSize(sample) - sample.count)
        : 0;
    return {
      validReadingCount,
      flaggedReadingCount: readings.length - validReadingCount,
      meanSeconds: observedSeconds,
      standardDeviationSeconds: sample?.standardDeviation ?? null,
      precisionPercent: sample ? calculatePrecisionPercent(sample) : null,
      sampleStatus: getSampleStatus(validReadingCount, missingReadingCount),
      missingReadingCount,
      outlierReadingIds: new Set(findOutliers(readings).map(({ id }) => id)),
    };
  },
);
