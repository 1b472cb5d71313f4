export const STRIP_HEIGHT = 28;
export const RULER_HEIGHT = 22;

export interface StripScale {
  pointsPerMs: number;
  tickIntervalMs: number;
  labelIntervalMs: number;
}

export const MARKING_SCALE: StripScale = {
  pointsPerMs: 0.015,
  tickIntervalMs: 1_000,
  labelIntervalMs: 5_000,
};

/** About one point per frame, so that a drag can position a mark by frame. */
export const ADJUSTING_SCALE: StripScale = {
  pointsPerMs: 0.04,
  tickIntervalMs: 500,
  labelIntervalMs: 2_000,
};
