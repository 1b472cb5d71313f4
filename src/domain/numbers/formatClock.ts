import type { DecimalSeparator } from "../preferences/preferencesSchema";
import { formatWholeSecondClock, padToTwoDigits } from "./formatWholeSecondClock";

/** Formats a position as mm:ss.cc, or h:mm:ss.cc from one hour, rounded half up like a duration. */
export function formatClock(positionMs: number, separator: DecimalSeparator): string {
  const centiseconds = Math.round(Math.max(positionMs, 0) / 10);
  return formatWholeSecondClock(centiseconds * 10) + separator + padToTwoDigits(centiseconds % 100);
}
