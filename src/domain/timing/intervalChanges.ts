import { READING_DURATION_MS_RANGE } from "../study/studyLimits";
import type { Reading } from "../study/studySchemas";
import { advanceCursor, selectCursorElement } from "./elementSequence";
import { getTimingCursor } from "./timingState";
import type { TimingChange, TimingContext, TimingState } from "./timingTypes";
import { clampPositionMs } from "./videoSpan";

/** How far before an undone mark the video resumes. */
const UNDO_SEEK_OFFSET_MS = 1_000;

function normalizePositionMs(positionMs: number, context: TimingContext): number {
  return clampPositionMs(positionMs, { min: 0, max: context.videoDurationMs ?? Infinity });
}

/** `createdAt` orders a live session, so it must increase even when the wall clock goes back. */
function getCreationTimestamp(state: TimingState, date: Date): string {
  const lastReading = state.readings.at(-1);
  const earliestMs = lastReading ? Date.parse(lastReading.createdAt) + 1 : 0;
  return (earliestMs > date.getTime() ? new Date(earliestMs) : date).toISOString();
}

export function markPosition(
  state: TimingState,
  rawPositionMs: number,
  context: TimingContext,
): TimingChange {
  const cursor = getTimingCursor(state, context.sequence);
  if (!cursor) return { rejection: "noElements" };
  if (context.availableReadingCount <= 0) return { rejection: "readingLimit" };

  const { startMs, isFlagged } = state.interval;
  const isVideo = context.videoDurationMs !== undefined;
  const positionMs = normalizePositionMs(rawPositionMs, context);
  const undoSeekPositionMs = isVideo
    ? Math.max(positionMs - UNDO_SEEK_OFFSET_MS, startMs ?? 0)
    : undefined;
  if (startMs === null) {
    return { interval: { startMs: positionMs, cursor, isFlagged }, undoSeekPositionMs };
  }

  const durationMs = positionMs - startMs;
  if (isVideo && durationMs <= 0) return { rejection: "beforeLastMark" };
  if (durationMs < READING_DURATION_MS_RANGE.min) return { rejection: "tooShort" };
  if (durationMs > READING_DURATION_MS_RANGE.max) {
    return { rejection: "tooLong", interval: { startMs: positionMs, cursor, isFlagged: false } };
  }

  const reading: Reading = {
    id: context.newReadingId,
    sessionId: context.sessionId,
    elementId: cursor.elementId,
    cycle: cursor.cycle,
    durationMs,
    ...(isVideo && { videoStartMs: startMs, videoEndMs: positionMs }),
    flagged: isFlagged,
    createdAt: getCreationTimestamp(state, context.date),
  };
  return {
    interval: {
      startMs: positionMs,
      cursor: advanceCursor(context.sequence, cursor),
      isFlagged: false,
    },
    splice: { index: state.readings.length, deleteCount: 0, insertedReadings: [reading] },
    undoSeekPositionMs,
  };
}

export function restartInterval(
  state: TimingState,
  rawPositionMs: number,
  context: TimingContext,
): TimingChange {
  const cursor = getTimingCursor(state, context.sequence);
  if (!cursor) return { rejection: "noElements" };

  const positionMs = normalizePositionMs(rawPositionMs, context);
  const lastMarkMs = state.readings.at(-1)?.videoEndMs ?? state.interval.startMs ?? 0;
  if (positionMs < lastMarkMs) return { rejection: "beforeLastMark" };
  if (positionMs === state.interval.startMs) return {};
  return { interval: { startMs: positionMs, cursor, isFlagged: false } };
}

/** Keeps the interval's start and flag, which pass to the next element with the elapsed time. */
export function skipElement(state: TimingState, { sequence }: TimingContext): TimingChange {
  const cursor = getTimingCursor(state, sequence);
  if (!cursor) return { rejection: "noElements" };
  return { interval: { ...state.interval, cursor: advanceCursor(sequence, cursor) } };
}

export function selectElement(
  state: TimingState,
  elementId: string,
  { sequence }: TimingContext,
): TimingChange {
  const cursor = getTimingCursor(state, sequence);
  if (!cursor || cursor.elementId === elementId) return {};
  const selectedCursor = selectCursorElement(sequence, cursor, elementId, state.readings);
  return { interval: { ...state.interval, cursor: selectedCursor } };
}
