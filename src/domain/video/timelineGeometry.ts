import type { Reading } from "../study/studySchemas";
import { getVideoSpan, type VideoSpan } from "../timing/videoSpan";

/** Adjacent points of the overview bar that show the same element. */
export interface OverviewRun {
  elementId: string;
  left: number;
  right: number;
}

/** Returns the index of the first reading that ends after `positionMs`, by binary search. */
function findFirstIndexAfter(readings: readonly Reading[], positionMs: number): number {
  let lowIndex = 0;
  let highIndex = readings.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((readings[middleIndex]?.videoEndMs ?? 0) > positionMs) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** `readings` must be chronological, here and in the functions below. */
export function findReadingAt(
  readings: readonly Reading[],
  positionMs: number,
): Reading | undefined {
  const reading = readings[findFirstIndexAfter(readings, positionMs)];
  return reading && getVideoSpan(reading).startMs <= positionMs ? reading : undefined;
}

export function listReadingsInSpan(readings: readonly Reading[], span: VideoSpan): Reading[] {
  return readings
    .slice(
      findFirstIndexAfter(readings, span.startMs),
      findFirstIndexAfter(readings, span.endMs) + 1,
    )
    .filter((reading) => getVideoSpan(reading).startMs < span.endMs);
}

/** Samples the middle of each point of the bar, so the cost follows `width`, not the reading count. */
export function buildOverviewRuns(
  readings: readonly Reading[],
  durationMs: number,
  width: number,
): OverviewRun[] {
  const runs: OverviewRun[] = [];
  for (let left = 0; left < width; left++) {
    const elementId = findReadingAt(readings, ((left + 0.5) / width) * durationMs)?.elementId;
    if (elementId === undefined) continue;
    const lastRun = runs.at(-1);
    if (lastRun?.right === left && lastRun.elementId === elementId) lastRun.right = left + 1;
    else runs.push({ elementId, left, right: left + 1 });
  }
  return runs;
}

/**
 * The detail strip is drawn one page at a time, and only translated while the playhead stays in the
 * page. Returns the span that covers the strip for every playhead position in that page.
 */
export function getPageSpan(
  pageIndex: number,
  visibleDurationMs: number,
  durationMs: number,
): VideoSpan {
  return {
    startMs: Math.max((pageIndex - 1) * visibleDurationMs, 0),
    endMs: Math.min((pageIndex + 2) * visibleDurationMs, durationMs),
  };
}

/** Returns the multiples of `intervalMs` inside `span`. */
export function listTickPositionsMs({ startMs, endMs }: VideoSpan, intervalMs: number): number[] {
  const firstIndex = Math.ceil(startMs / intervalMs);
  const length = Math.floor(endMs / intervalMs) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => (firstIndex + offset) * intervalMs);
}
