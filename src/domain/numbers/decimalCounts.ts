import type { TimeDisplay } from "../preferences/preferencesSchema";
import { scaleToInteger } from "./roundDecimalHalfUp";
import { convertToTimeUnit } from "./timeUnits";

/* How many decimals each kind of figure shows. The formatters and Excel's number formats share them. */

export const TIME_DECIMAL_COUNTS: Record<TimeDisplay, number> = { s: 2, min: 3, cmin: 2 };
const OUTPUT_DECIMAL_COUNT = 1;
const PRECISION_DECIMAL_COUNT = 1;
/** Enough for 3 significant digits of the smallest figure within the input limits. */
const MAX_DECIMAL_COUNT = 12;

function extendToThreeSignificantDigits(value: number, minDecimalCount: number): number {
  for (let decimalCount = minDecimalCount; decimalCount <= MAX_DECIMAL_COUNT; decimalCount += 1) {
    if (scaleToInteger(value, decimalCount) >= 100) return decimalCount;
  }
  return minDecimalCount;
}

function extendIfRoundedToZero(value: number, decimalCount: number): number {
  return scaleToInteger(value, decimalCount) === 0
    ? extendToThreeSignificantDigits(value, decimalCount)
    : decimalCount;
}

export function getTimeDecimalCount(seconds: number, timeDisplay: TimeDisplay): number {
  return extendIfRoundedToZero(
    convertToTimeUnit(seconds, timeDisplay),
    TIME_DECIMAL_COUNTS[timeDisplay],
  );
}

export function getMinutesPerUnitDecimalCount(minutes: number): number {
  return extendToThreeSignificantDigits(minutes, TIME_DECIMAL_COUNTS.min);
}

export function getOutputDecimalCount(outputPerHour: number): number {
  return extendIfRoundedToZero(outputPerHour, OUTPUT_DECIMAL_COUNT);
}

export function getPrecisionDecimalCount(precisionPercent: number): number {
  return extendIfRoundedToZero(precisionPercent, PRECISION_DECIMAL_COUNT);
}

/** Returns the decimals left after rounding to `maxDecimalCount` and removing trailing zeros. */
export function getTrimmedDecimalCount(value: number, maxDecimalCount: number): number {
  let scaled = scaleToInteger(value, maxDecimalCount);
  let decimalCount = maxDecimalCount;
  while (decimalCount > 0 && scaled % 10 === 0) {
    scaled /= 10;
    decimalCount -= 1;
  }
  return decimalCount;
}
