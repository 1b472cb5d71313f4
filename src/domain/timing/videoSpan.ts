import type { NumberRange } from "../study/studyLimits";
import type { Reading } from "../study/studySchemas";

export interface VideoSpan {
  startMs: number;
  endMs: number;
}

export function getVideoSpan({ id, videoStartMs, videoEndMs }: Reading): VideoSpan {
  if (videoStartMs === undefined || videoEndMs === undefined) {
    throw new TypeError(`Reading ${id} must have videoStartMs and videoEndMs`);
  }
  return { startMs: videoStartMs, endMs: videoEndMs };
}

/** Also recomputes `durationMs`, which replaces a typed duration. */
export function setVideoSpan(reading: Reading, span: Partial<VideoSpan>): Reading {
  const { startMs, endMs } = { ...getVideoSpan(reading), ...span };
  return { ...reading, videoStartMs: startMs, videoEndMs: endMs, durationMs: endMs - startMs };
}

/** Rounds to the whole milliseconds that readings store. */
export function clampPositionMs(positionMs: number, range: NumberRange): number {
  return Math.min(Math.max(Math.round(positionMs), range.min), range.max);
}
