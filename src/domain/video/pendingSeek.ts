/** Covers the players' own rounding of a position. */
const POSITION_TOLERANCE_MS = 2;
/** Covers the drift between the player's clock and the app's. */
const CLOCK_TOLERANCE_MS = 50;

/** The latest seek, kept until the player is known to have reached its target. */
export interface PendingSeek {
  targetMs: number;
  /** The monotonic time from which the video can have been playing past `targetMs`. */
  playStartMs: number;
}

/**
 * iOS has no seek-finished event and reports the previous position meanwhile. So a report ends the
 * seek only when playback from the target can have produced it.
 */
export function isSeekComplete(
  { targetMs, playStartMs }: PendingSeek,
  report: { positionMs: number; monotonicMs: number; playbackRate: number },
): boolean {
  const advanceMs = report.positionMs - targetMs;
  const maxElapsedMs = report.monotonicMs - playStartMs + CLOCK_TOLERANCE_MS;
  return advanceMs >= -POSITION_TOLERANCE_MS && advanceMs <= maxElapsedMs * report.playbackRate;
}
