import type { DecimalSeparator } from "../preferences/preferencesSchema";
import { getMinutesPerUnitDecimalCount } from "./decimalCounts";
import { formatDecimal } from "./formatDecimal";

/** Formats minutes with 3 decimals, or more when 3 significant digits need them. */
export function formatMinutesPerUnit(minutes: number, separator: DecimalSeparator): string {
  return formatDecimal(minutes, getMinutesPerUnitDecimalCount(minutes), separator);
}
