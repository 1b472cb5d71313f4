import type { Reading } from "../study/studySchemas";
import { MIN_JUDGED_READING_COUNT } from "./sampleSize";

/** Sorts `values` in place. A typed array sorts natively, without a comparator call per pair. */
function calculateMedian(values: Float64Array): number {
  values.sort();
  const lowerValue = values[(values.length - 1) >> 1] ?? 0;
  const upperValue = values[values.length >> 1] ?? 0;
  return (lowerValue + upperValue) / 2;
}

/**
 * Returns the unflagged readings that are further from the median than both
 * 3.5 · MAD ÷ 0.6745 and 25 % of the median, where MAD is the median absolute deviation.
 */
export function findOutliers(readings: readonly Reading[]): Reading[] {
  const validReadings = readings.filter((reading) => !reading.flagged);
  if (validReadings.length < MIN_JUDGED_READING_COUNT) return [];

  const durationsMs = new Float64Array(validReadings.map((reading) => reading.durationMs));
  const medianMs = calculateMedian(durationsMs);
  const medianDeviationMs = calculateMedian(
    durationsMs.map((durationMs) => Math.abs(durationMs - medianMs)),
  );
  // Integer constants keep a reading that lies exactly on the limit from being suggested.
  const maxDeviationMs = Math.max((35_000 * medianDeviationMs) / 6_745, medianMs / 4);
  return validReadings.filter(({ durationMs }) => Math.abs(durationMs - medianMs) > maxDeviationMs);
}
