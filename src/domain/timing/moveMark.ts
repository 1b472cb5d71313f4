import { type NumberRange, READING_DURATION_MS_RANGE } from "../study/studyLimits";
import type { Reading } from "../study/studySchemas";
import { locateReading } from "./locateReading";
import type { MarkReference, TimingChange, TimingState } from "./timingTypes";
import { clampPositionMs, getVideoSpan, setVideoSpan } from "./videoSpan";

export interface Mark {
  positionMs: number;
  /** The positions that the mark can move to. */
  range: NumberRange;
  /** The reading that ends at the mark. */
  endingReading?: Reading;
  /** The reading that starts at the mark. */
  startingReading?: Reading;
  startsRunningInterval: boolean;
  /** Index of the first reading that the mark bounds. */
  readingIndex: number;
}

/** Describes one edge of a video reading, and the readings or interval that share it. */
export function getMark(
  state: TimingState,
  { readingId, edge }: MarkReference,
  videoDurationMs: number,
): Mark {
  const { reading, index } = locateReading(state, readingId);
  const span = getVideoSpan(reading);
  const positionMs = edge === "start" ? span.startMs : span.endMs;
  const laterIndex = edge === "start" ? index : index + 1;
  const earlierReading = state.readings[laterIndex - 1];
  const laterReading = state.readings[laterIndex];
  const endingReading = earlierReading?.videoEndMs === positionMs ? earlierReading : undefined;
  const startingReading = laterReading?.videoStartMs === positionMs ? laterReading : undefined;
  const startsRunningInterval = !laterReading && state.interval.startMs === positionMs;

  const lowerBoundsMs = [0];
  const upperBoundsMs = [videoDurationMs];
  if (endingReading) {
    const { startMs } = getVideoSpan(endingReading);
    lowerBoundsMs.push(startMs + READING_DURATION_MS_RANGE.min);
    upperBoundsMs.push(startMs + READING_DURATION_MS_RANGE.max);
  } else if (earlierReading) {
    lowerBoundsMs.push(getVideoSpan(earlierReading).endMs);
  }
  if (startingReading) {
    const { endMs } = getVideoSpan(startingReading);
    lowerBoundsMs.push(endMs - READING_DURATION_MS_RANGE.max);
    upperBoundsMs.push(endMs - READING_DURATION_MS_RANGE.min);
  } else if (!startsRunningInterval) {
    upperBoundsMs.push(laterReading?.videoStartMs ?? state.interval.startMs ?? videoDurationMs);
  }

  return {
    positionMs,
    range: { min: Math.max(...lowerBoundsMs), max: Math.min(...upperBoundsMs) },
    endingReading,
    startingReading,
    startsRunningInterval,
    readingIndex: endingReading ? laterIndex - 1 : laterIndex,
  };
}

export function moveMark(state: TimingState, mark: Mark, targetPositionMs: number): TimingChange {
  if (Math.round(targetPositionMs) === mark.positionMs) return {};
  const positionMs = clampPositionMs(targetPositionMs, mark.range);
  if (positionMs === mark.positionMs) return { rejection: "markAtLimit" };

  const insertedReadings = [
    ...(mark.endingReading ? [setVideoSpan(mark.endingReading, { endMs: positionMs })] : []),
    ...(mark.startingReading ? [setVideoSpan(mark.startingReading, { startMs: positionMs })] : []),
  ];
  return {
    splice: { index: mark.readingIndex, deleteCount: insertedReadings.length, insertedReadings },
    interval: mark.startsRunningInterval ? { ...state.interval, startMs: positionMs } : undefined,
  };
}
