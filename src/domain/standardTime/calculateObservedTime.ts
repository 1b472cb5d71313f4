import type { Reading } from "../study/studySchemas";

export interface ObservedTime {
  validReadingCount: number;
  /** The mean of the unflagged readings, or null when there is none. */
  observedSeconds: number | null;
}

export function calculateObservedTime(readings: readonly Reading[]): ObservedTime {
  let validReadingCount = 0;
  let totalMs = 0;
  for (const reading of readings) {
    if (reading.flagged) continue;
    validReadingCount += 1;
    totalMs += reading.durationMs;
  }
  return {
    validReadingCount,
    observedSeconds: validReadingCount === 0 ? null : totalMs / (validReadingCount * 1000),
  };
}
