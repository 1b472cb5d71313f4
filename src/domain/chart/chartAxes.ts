const STEP_MULTIPLIERS = [1, 2, 5];
const MAX_VALUE_INTERVAL_COUNT = 5;
/** A narrower span would magnify negligible differences, and identical values would have none. */
const MIN_SPAN_RATIO = 0.1;
/** Keeps a marker off the first and last grid lines. */
const SPAN_PADDING_RATIO = 0.04;

export interface ValueAxis {
  min: number;
  max: number;
  step: number;
  tickValues: number[];
}

/** Returns the smallest of 1, 2 and 5 times a power of ten that is at least `minStep`. */
function findRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep);
  return (multiplier ?? 10) * magnitude;
}

/** Returns an axis with round ticks that covers the positive `minValue` to `maxValue`. */
export function buildValueAxis(minValue: number, maxValue: number): ValueAxis {
  const center = (minValue + maxValue) / 2;
  const span = Math.max(maxValue - minValue, center * MIN_SPAN_RATIO) * (1 + SPAN_PADDING_RATIO);
  const step = findRoundStep(span / MAX_VALUE_INTERVAL_COUNT);
  const firstMultiple = Math.max(Math.floor((center - span / 2) / step), 0);
  const lastMultiple = Math.ceil((center + span / 2) / step);
  return {
    min: firstMultiple * step,
    max: lastMultiple * step,
    step,
    tickValues: Array.from(
      { length: lastMultiple - firstMultiple + 1 },
      (_, index) => (firstMultiple + index) * step,
    ),
  };
}

/** Returns at most `maxTickCount` round reading numbers from 1 to `readingCount`. */
export function listReadingNumberTicks(readingCount: number, maxTickCount: number): number[] {
  const step = findRoundStep(Math.max(readingCount / maxTickCount, 1));
  return Array.from({ length: Math.floor(readingCount / step) }, (_, index) => (index + 1) * step);
}
