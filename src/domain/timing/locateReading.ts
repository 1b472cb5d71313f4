import type { Reading } from "../study/studySchemas";
import type { TimingState } from "./timingTypes";

export interface ReadingLocation {
  reading: Reading;
  index: number;
}

export function locateReading(state: TimingState, readingId: string): ReadingLocation {
  const index = state.readings.findIndex(({ id }) => id === readingId);
  const reading = state.readings[index];
  if (!reading) throw new RangeError(`readingId ${readingId} is not in the session`);
  return { reading, index };
}
