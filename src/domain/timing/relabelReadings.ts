import type { Reading } from "../study/studySchemas";
import {
  advanceCursor,
  type ElementSequence,
  getCursorAfterReadings,
  moveCursor,
  type SequenceCursor,
} from "./elementSequence";
import { locateReading } from "./locateReading";
import type { RelabelOffer, TimingChange, TimingState } from "./timingTypes";

function advancePastPeriodicElements(
  sequence: ElementSequence,
  cursor: SequenceCursor,
): SequenceCursor {
  return sequence.periodicElementIds.has(cursor.elementId)
    ? advancePastPeriodicElements(sequence, advanceCursor(sequence, cursor))
    : cursor;
}

/** Labels the later readings and the running element in sequence order. Periodic ones keep their element. */
export function relabelReadings(
  state: TimingState,
  afterReadingId: string,
  sequence: ElementSequence,
): TimingChange {
  const index = locateReading(state, afterReadingId).index + 1;
  const runningCursor = state.interval.cursor;
  let cursor = getCursorAfterReadings(sequence, state.readings.slice(0, index));
  if (!cursor || !runningCursor) return {};

  const insertedReadings: Reading[] = [];
  let hasChangedReading = false;
  for (const reading of state.readings.slice(index)) {
    cursor = sequence.periodicElementIds.has(reading.elementId)
      ? moveCursor(sequence, cursor, reading.elementId)
      : advancePastPeriodicElements(sequence, cursor);
    const { elementId, cycle } = cursor;
    const isUnchanged = elementId === reading.elementId && cycle === reading.cycle;
    insertedReadings.push(isUnchanged ? reading : { ...reading, elementId, cycle });
    hasChangedReading ||= !isUnchanged;
    cursor = advanceCursor(sequence, cursor);
  }

  if (runningCursor.dueElementId) cursor = moveCursor(sequence, cursor, runningCursor.elementId);
  const hasChangedCursor =
    cursor.elementId !== runningCursor.elementId ||
    cursor.cycle !== runningCursor.cycle ||
    cursor.dueElementId !== runningCursor.dueElementId;
  if (!hasChangedReading && !hasChangedCursor) return {};
  return {
    interval: { ...state.interval, cursor },
    splice: { index, deleteCount: insertedReadings.length, insertedReadings },
  };
}

/** Returns undefined when everything after the reading is already in sequence order. */
export function findRelabelOffer(
  state: TimingState,
  afterReadingId: string,
  sequence: ElementSequence,
): RelabelOffer | undefined {
  const { splice } = relabelReadings(state, afterReadingId, sequence);
  if (!splice) return undefined;
  const relabeledReadings = splice.insertedReadings.filter(
    ({ elementId }, offset) => elementId !== state.readings[splice.index + offset]?.elementId,
  );
  return { afterReadingId, relabeledReadingCount: relabeledReadings.length };
}
