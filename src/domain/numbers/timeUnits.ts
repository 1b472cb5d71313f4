import type { TimeDisplay } from "../preferences/preferencesSchema";

export const SECONDS_PER_TIME_UNIT: Record<TimeDisplay, number> = { s: 1, min: 60, cmin: 0.6 };

export function convertToTimeUnit(seconds: number, timeDisplay: TimeDisplay): number {
  return seconds / SECONDS_PER_TIME_UNIT[timeDisplay];
}
