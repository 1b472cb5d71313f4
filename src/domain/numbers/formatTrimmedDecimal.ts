import type { DecimalSeparator } from "../preferences/preferencesSchema";
import { getTrimmedDecimalCount } from "./decimalCounts";
import { formatDecimal } from "./formatDecimal";

/** Formats `value` with at most `maxDecimalCount` decimals and no trailing zeros: 15, 33.33. */
export function formatTrimmedDecimal(
  value: number,
  maxDecimalCount: number,
  separator: DecimalSeparator,
): string {
  return formatDecimal(value, getTrimmedDecimalCount(value, maxDecimalCount), separator);
}
