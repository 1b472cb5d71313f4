import { READING_DURATION_MS_RANGE } from "../study/studyLimits";
import type { Reading } from "../study/studySchemas";
import { getCursorAfterReadings } from "./elementSequence";
import type { ReadingLocation } from "./locateReading";
import { INITIAL_TIMING_STATE } from "./timingState";
import type { TimingChange, TimingContext, TimingState } from "./timingTypes";
import { getVideoSpan, setVideoSpan } from "./videoSpan";

function replaceReading(index: number, insertedReadings: Reading[]): TimingChange {
  return { splice: { index, deleteCount: 1, insertedReadings } };
}

export function toggleReadingFlag({ reading, index }: ReadingLocation): TimingChange {
  return replaceReading(index, [{ ...reading, flagged: !reading.flagged }]);
}

export function changeReadingElement(
  { reading, index }: ReadingLocation,
  elementId: string,
): TimingChange {
  return reading.elementId === elementId ? {} : replaceReading(index, [{ ...reading, elementId }]);
}

/** Deleting the only reading resets the session, so that marking can start anywhere again. */
export function deleteReading(state: TimingState, { index }: ReadingLocation): TimingChange {
  const interval = state.readings.length === 1 ? INITIAL_TIMING_STATE.interval : undefined;
  return { ...replaceReading(index, []), interval };
}

export function splitReading(
  state: TimingState,
  { reading, index }: ReadingLocation,
  rawPositionMs: number,
  context: TimingContext,
): TimingChange {
  const positionMs = Math.round(rawPositionMs);
  const { startMs, endMs } = getVideoSpan(reading);
  if (Math.min(positionMs - startMs, endMs - positionMs) < READING_DURATION_MS_RANGE.min) {
    return { rejection: "splitOutsideReading" };
  }
  if (context.availableReadingCount <= 0) return { rejection: "readingLimit" };

  const { elementId, cycle } =
    getCursorAfterReadings(context.sequence, state.readings.slice(0, index + 1)) ?? reading;
  const secondPart = { ...reading, id: context.newReadingId, elementId, cycle };
  return replaceReading(index, [
    setVideoSpan(reading, { endMs: positionMs }),
    setVideoSpan(secondPart, { startMs: positionMs }),
  ]);
}

/** Requires a shared mark: merging across a gap would count idle footage. */
export function mergeReading(
  state: TimingState,
  { reading, index }: ReadingLocation,
): TimingChange {
  const { startMs, endMs } = getVideoSpan(reading);
  const previousReading = state.readings[index - 1];
  if (previousReading?.videoEndMs !== startMs) return { rejection: "noSharedMark" };

  const flagged = previousReading.flagged || reading.flagged;
  const mergedReading = setVideoSpan({ ...previousReading, flagged }, { endMs });
  if (mergedReading.durationMs > READING_DURATION_MS_RANGE.max) {
    return { rejection: "mergeTooLong" };
  }
  return { splice: { index: index - 1, deleteCount: 2, insertedReadings: [mergedReading] } };
}
