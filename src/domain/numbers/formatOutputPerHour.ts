import type { DecimalSeparator } from "../preferences/preferencesSchema";
import { getOutputDecimalCount } from "./decimalCounts";
import { formatDecimal } from "./formatDecimal";

/** Formats an output with 1 decimal. A positive output never shows as zero. */
export function formatOutputPerHour(outputPerHour: number, separator: DecimalSeparator): string {
  return formatDecimal(outputPerHour, getOutputDecimalCount(outputPerHour), separator);
}
