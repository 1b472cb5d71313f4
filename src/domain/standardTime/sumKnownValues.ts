/**
 * Sums the non-null values, or returns null when there is none. Uses Kahan summation: the error of
 * a plain sum over 200 operations can move a rounding tie to the wrong side.
 */
export function sumKnownValues(values: readonly (number | null)[]): number | null {
  let sum: number | null = null;
  let compensation = 0;
  for (const value of values) {
    if (value === null) continue;
    const previousSum: number = sum ?? 0;
    const addend = value - compensation;
    sum = previousSum + addend;
    compensation = sum - previousSum - addend;
  }
  return sum;
}
