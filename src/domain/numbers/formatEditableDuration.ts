import type { DecimalSeparator, TimeDisplay } from "../preferences/preferencesSchema";
import { formatTrimmedDecimal } from "./formatTrimmedDecimal";
import { convertToTimeUnit } from "./timeUnits";

/** The decimals that resolve one millisecond in each unit. */
const MILLISECOND_DECIMAL_COUNTS: Record<TimeDisplay, number> = { s: 3, min: 5, cmin: 3 };

/** Formats a duration for a text field. `parseDurationMs` returns exactly `durationMs` for it. */
export function formatEditableDuration(
  durationMs: number,
  timeDisplay: TimeDisplay,
  separator: DecimalSeparator,
): string {
  return formatTrimmedDecimal(
    convertToTimeUnit(durationMs / 1000, timeDisplay),
    MILLISECOND_DECIMAL_COUNTS[timeDisplay],
    separator,
  );
}
