/** Converts monotonic time to running time, which excludes every pause. */
export interface Stopwatch {
  /** The running time at the last pause. */
  accumulatedMs: number;
  /** The monotonic time of the last resume, or null while paused. */
  resumedAtMs: number | null;
}

export const INITIAL_STOPWATCH: Stopwatch = { accumulatedMs: 0, resumedAtMs: null };

export function getRunningTimeMs(
  { accumulatedMs, resumedAtMs }: Stopwatch,
  monotonicMs: number,
): number {
  return resumedAtMs === null
    ? accumulatedMs
    : accumulatedMs + Math.max(0, monotonicMs - resumedAtMs);
}

export function pauseStopwatch(stopwatch: Stopwatch, monotonicMs: number): Stopwatch {
  return { accumulatedMs: getRunningTimeMs(stopwatch, monotonicMs), resumedAtMs: null };
}

export function resumeStopwatch(stopwatch: Stopwatch, monotonicMs: number): Stopwatch {
  return { accumulatedMs: getRunningTimeMs(stopwatch, monotonicMs), resumedAtMs: monotonicMs };
}
