const DEFAULT_FRAME_RATE = 30;
/** Absorbs floating-point error when a frame boundary falls on a whole millisecond. */
const BOUNDARY_EPSILON = 1e-6;

/**
 * Returns the position `frameCount` frames from `originMs`. Counting from one origin keeps rounding
 * from accumulating, and the result always lies inside the target frame, so that no step repeats
 * or omits a frame.
 */
export function calculateFrameStepPositionMs(
  originMs: number,
  frameCount: number,
  frameRate: number | null,
): number {
  const frameDurationMs = 1000 / (frameRate ?? DEFAULT_FRAME_RATE);
  const frameIndex = Math.floor(originMs / frameDurationMs + BOUNDARY_EPSILON) + frameCount;
  const firstMs = Math.ceil(frameIndex * frameDurationMs - BOUNDARY_EPSILON);
  const lastMs = Math.ceil((frameIndex + 1) * frameDurationMs - BOUNDARY_EPSILON) - 1;
  return Math.min(Math.max(Math.round(originMs + frameCount * frameDurationMs), firstMs), lastMs);
}
