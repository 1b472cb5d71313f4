const NORMALIZED_DIGIT_COUNT = 14;
/** Relative distance from a tie beyond which normalizing cannot change the rounded result. */
const TIE_TOLERANCE = 1e-12;

/**
 * Returns `value` × 10^`decimalCount`, rounded to an integer with ties away from zero.
 * Binary floating point stores a tie such as 13.915 slightly off, so a value near a tie is first
 * normalized to 14 significant digits. Other values skip that slow string conversion.
 */
export function scaleToInteger(value: number, decimalCount: number): number {
  const scaled = Math.abs(value) * 10 ** decimalCount;
  const isNearTie = Math.abs((scaled % 1) - 0.5) <= scaled * TIE_TOLERANCE;
  const magnitude = Math.round(
    isNearTie ? Number(scaled.toPrecision(NORMALIZED_DIGIT_COUNT)) : scaled,
  );
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function roundDecimalHalfUp(value: number, decimalCount: number): number {
  return scaleToInteger(value, decimalCount) / 10 ** decimalCount;
}
