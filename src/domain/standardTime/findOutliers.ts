import type { Reading } from "../study/studySchemas";
import { MIN_JUDGED_READING_COUNT } from "./sampleSize";

/** Shared by all calls: allocating a typed array costs more than sorting 20 values in it. */
let durationBuffer = new Int32Array(0);

/**
 * Returns a view of `durationBuffer`, valid until the next call. A typed array sorts natively,
 * without a comparator call per pair.
 */
function sortValidDurations(readings: readonly Reading[]): Int32Array {
  if (durationBuffer.length < readings.length) durationBuffer = new Int32Array(readings.length);
  let count = 0;
  for (const reading of readings) {
    if (!reading.flagged) durationBuffer[count++] = reading.durationMs;
  }
  return durationBuffer.subarray(0, count).sort();
}

function calculateMedian(sortedValues: Int32Array): number {
  const { length } = sortedValues;
  return ((sortedValues[(length - 1) >> 1] ?? 0) + (sortedValues[length >> 1] ?? 0)) / 2;
}

/**
 * Returns the median absolute deviation without a second sort: the largest remaining deviation
 * is always at one end of `sortedValues`, so removing ends yields them in descending order.
 */
function calculateMedianDeviation(sortedValues: Int32Array, median: number): number {
  let lowIndex = 0;
  let highIndex = sortedValues.length - 1;
  let previousDeviation = 0;
  let deviation = 0;
  for (let rank = sortedValues.length >> 1; rank >= 0; rank -= 1) {
    const lowDeviation = median - (sortedValues[lowIndex] ?? 0);
    const highDeviation = (sortedValues[highIndex] ?? 0) - median;
    previousDeviation = deviation;
    deviation = Math.max(lowDeviation, highDeviation);
    if (lowDeviation > highDeviation) lowIndex += 1;
    else highIndex -= 1;
  }
  return sortedValues.length % 2 === 1 ? deviation : (previousDeviation + deviation) / 2;
}

/**
 * Returns the unflagged readings that are further from the median than both
 * 3.5 · MAD ÷ 0.6745 and 25 % of the median, where MAD is the median absolute deviation.
 */
export function findOutliers(readings: readonly Reading[]): Reading[] {
  const durationsMs = sortValidDurations(readings);
  if (durationsMs.length < MIN_JUDGED_READING_COUNT) return [];

  const medianMs = calculateMedian(durationsMs);
  const minOutlierDeviationMs = medianMs / 4;
  const largestDeviationMs = Math.max(
    medianMs - (durationsMs[0] ?? 0),
    (durationsMs[durationsMs.length - 1] ?? 0) - medianMs,
  );
  if (largestDeviationMs <= minOutlierDeviationMs) return [];

  // Integer constants keep a reading that lies exactly on the limit from being suggested.
  const maxDeviationMs = Math.max(
    (35_000 * calculateMedianDeviation(durationsMs, medianMs)) / 6_745,
    minOutlierDeviationMs,
  );
  const minMs = medianMs - maxDeviationMs;
  const maxMs = medianMs + maxDeviationMs;
  return readings.filter(
    ({ durationMs, flagged }) => (durationMs < minMs || durationMs > maxMs) && !flagged,
  );
}
