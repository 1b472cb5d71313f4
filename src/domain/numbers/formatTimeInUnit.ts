import type { DecimalSeparator, TimeDisplay } from "../preferences/preferencesSchema";
import { getTimeDecimalCount } from "./decimalCounts";
import { formatDecimal } from "./formatDecimal";
import { convertToTimeUnit } from "./timeUnits";

/** Formats a duration without its unit symbol. A positive duration never shows as zero. */
export function formatTimeInUnit(
  seconds: number,
  timeDisplay: TimeDisplay,
  separator: DecimalSeparator,
): string {
  return formatDecimal(
    convertToTimeUnit(seconds, timeDisplay),
    getTimeDecimalCount(seconds, timeDisplay),
    separator,
  );
}
