import type { Reading } from "../study/studySchemas";

export interface ReadingDiff {
  savedReadings: readonly Reading[];
  deletedReadings: readonly Reading[];
}

/** Returns the writes that turn `currentReadings` into `targetReadings`. Compares by identity. */
export function diffReadings(
  currentReadings: readonly Reading[],
  targetReadings: readonly Reading[],
): ReadingDiff {
  const currentReadingSet = new Set(currentReadings);
  const targetIds = new Set(targetReadings.map(({ id }) => id));
  return {
    savedReadings: targetReadings.filter((reading) => !currentReadingSet.has(reading)),
    deletedReadings: currentReadings.filter(({ id }) => !targetIds.has(id)),
  };
}
