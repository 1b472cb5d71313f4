import { type NumberRange, READING_DURATION_MS_RANGE } from "../study/studyLimits";
import type { Reading } from "../study/studySchemas";
import { getMark, type Mark, moveMark } from "../timing/moveMark";
import type { MarkReference, TimingState } from "../timing/timingTypes";
import { getVideoSpan } from "../timing/videoSpan";

/** The reading being adjusted, and what the playhead moves: one of its marks, or a split point. */
export interface ReadingSelection {
  readingId: string;
  target: MarkReference["edge"] | "split";
}

export interface Adjustment {
  reading: Reading;
  readingIndex: number;
  /** Null while a split point is being chosen. */
  mark: (Mark & MarkReference) | null;
  /** The positions that the mark or the split point can take. */
  range: NumberRange;
}

export function canSplitReading(reading: Reading): boolean {
  const { min, max } = getSplitRange(reading);
  return min <= max;
}

export function getSplitRange(reading: Reading): NumberRange {
  const { startMs, endMs } = getVideoSpan(reading);
  return {
    min: startMs + READING_DURATION_MS_RANGE.min,
    max: endMs - READING_DURATION_MS_RANGE.min,
  };
}

/** Returns null when the selected reading no longer exists. */
export function getAdjustment(
  state: TimingState,
  { readingId, target }: ReadingSelection,
  videoDurationMs: number,
): Adjustment | null {
  const readingIndex = state.readings.findIndex(({ id }) => id === readingId);
  const reading = state.readings[readingIndex];
  if (!reading) return null;
  if (target === "split")
    return { reading, readingIndex, mark: null, range: getSplitRange(reading) };

  const reference = { readingId, edge: target };
  const mark = { ...getMark(state, reference, videoDurationMs), ...reference };
  return { reading, readingIndex, mark, range: mark.range };
}

/** Returns the readings as they would be with `mark` at `positionMs`. */
export function previewMarkMove(
  state: TimingState,
  mark: Mark,
  positionMs: number,
): readonly Reading[] {
  const { splice } = moveMark(state, mark, positionMs);
  if (!splice) return state.readings;
  const readings = [...state.readings];
  readings.splice(splice.index, splice.deleteCount, ...splice.insertedReadings);
  return readings;
}
