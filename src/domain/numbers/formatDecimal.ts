import type { DecimalSeparator } from "../preferences/preferencesSchema";
import { scaleToInteger } from "./roundDecimalHalfUp";

/** Formats `value` with exactly `decimalCount` decimals and no thousands separator. */
export function formatDecimal(
  value: number,
  decimalCount: number,
  separator: DecimalSeparator,
): string {
  const scaled = scaleToInteger(value, decimalCount);
  if (decimalCount === 0) return String(scaled);

  const sign = scaled < 0 ? "-" : "";
  const digits = String(Math.abs(scaled)).padStart(decimalCount + 1, "0");
  return sign + digits.slice(0, -decimalCount) + separator + digits.slice(-decimalCount);
}
