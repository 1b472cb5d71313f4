import type { Reading } from "../study/studySchemas";
import {
  type ElementSequence,
  getCursorAfterReadings,
  getFirstCursor,
  type SequenceCursor,
  selectCursorElement,
} from "./elementSequence";
import type { TimingState } from "./timingTypes";

export const INITIAL_TIMING_STATE: TimingState = {
  readings: [],
  interval: { startMs: null, cursor: null, isFlagged: false },
  undoEntry: null,
};

/** Returns the running element and cycle, or null when the operation has no elements. */
export function getTimingCursor(
  state: TimingState,
  sequence: ElementSequence,
): SequenceCursor | null {
  return state.interval.cursor ?? getFirstCursor(sequence);
}

function compareChronologically(first: Reading, second: Reading): number {
  if (first.videoStartMs !== undefined && second.videoStartMs !== undefined) {
    return first.videoStartMs - second.videoStartMs;
  }
  if (first.createdAt === second.createdAt) return first.cycle - second.cycle;
  return first.createdAt < second.createdAt ? -1 : 1;
}

/**
 * Rebuilds the state of a stored session. A video session continues from its last mark. A live
 * session has no interval start, because its running time ended with the process.
 */
export function restoreTimingState(
  sessionReadings: readonly Reading[],
  sequence: ElementSequence,
): TimingState {
  if (sessionReadings.length === 0) return INITIAL_TIMING_STATE;

  const readings = [...sessionReadings].sort(compareChronologically);
  const dueCursor = getCursorAfterReadings(sequence, readings);
  return {
    readings,
    interval: {
      startMs: readings.at(-1)?.videoEndMs ?? null,
      // The sequence may have changed since, so the due element can already have a reading in its cycle.
      cursor: dueCursor && selectCursorElement(sequence, dueCursor, dueCursor.elementId, readings),
      isFlagged: false,
    },
    undoEntry: null,
  };
}
