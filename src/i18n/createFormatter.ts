import { formatClock } from "../domain/numbers/formatClock";
import { formatDecimal } from "../domain/numbers/formatDecimal";
import { formatMinutesPerUnit } from "../domain/numbers/formatMinutesPerUnit";
import { formatOutputPerHour } from "../domain/numbers/formatOutputPerHour";
import { formatTimeInUnit } from "../domain/numbers/formatTimeInUnit";
import { formatTrimmedDecimal } from "../domain/numbers/formatTrimmedDecimal";
import type { DecimalSeparator, TimeDisplay } from "../domain/preferences/preferencesSchema";
import type { WorkElement } from "../domain/study/studySchemas";
import { isPresetUnit } from "../domain/study/studyUnits";
import type { Translate } from "./createTranslator";
import type { ResolvedLocale } from "./resolveLocale";

export const MISSING_VALUE = "—";

/** Formats values in the user's language, time display and decimal format. Null gives "—". */
export interface Formatter {
  /** Also the symbol of the time unit. */
  timeDisplay: TimeDisplay;
  decimalSeparator: DecimalSeparator;
  /** "13.92" */
  formatTime(seconds: number | null): string;
  /** "13.92 s" */
  formatTimeWithUnit(seconds: number | null): string;
  /** "0.674" */
  formatMinutesPerUnit(minutes: number | null): string;
  /** "89.1" */
  formatOutputPerHour(outputPerHour: number | null): string;
  /** "15" or "33.33": up to two decimals. */
  formatNumber(value: number): string;
  /** "15%" or "33.33%", or exactly `decimalCount` decimals when it is given. */
  formatPercent(percent: number | null, decimalCount?: number): string;
  /** "01:48.40" */
  formatClock(positionMs: number): string;
  /** "1/25" */
  formatFrequency(element: Pick<WorkElement, "frequencyN" | "occurrenceCount">): string;
  /** "10 Jan 2027" */
  formatDate(isoDate: string): string;
  /** "10 Jan 2027, 08:15" */
  formatDateTime(isoDate: string): string;
  /** "pair" for a `count` of 1, otherwise "pairs". A custom unit is returned as typed. */
  formatUnit(unit: string, count: number): string;
  /** "min per pair" */
  formatMinutesPerUnitLabel(unit: string): string;
  /** "pairs per hour" */
  formatOutputLabel(unit: string): string;
}

const DATE_OPTIONS: Intl.DateTimeFormatOptions = {
  day: "numeric",
  month: "short",
  year: "numeric",
};
const DATE_TIME_OPTIONS: Intl.DateTimeFormatOptions = {
  ...DATE_OPTIONS,
  hour: "2-digit",
  minute: "2-digit",
};

export function createFormatter(
  { languageTag, decimalSeparator }: ResolvedLocale,
  timeDisplay: TimeDisplay,
  t: Translate,
): Formatter {
  const dateFormat = new Intl.DateTimeFormat(languageTag, DATE_OPTIONS);
  const dateTimeFormat = new Intl.DateTimeFormat(languageTag, DATE_TIME_OPTIONS);

  function formatTime(seconds: number | null): string {
    return seconds === null
      ? MISSING_VALUE
      : formatTimeInUnit(seconds, timeDisplay, decimalSeparator);
  }

  function formatNumber(value: number): string {
    return formatTrimmedDecimal(value, 2, decimalSeparator);
  }

  function formatPercent(percent: number | null, decimalCount?: number): string {
    if (percent === null) return MISSING_VALUE;
    if (decimalCount === undefined) return `${formatNumber(percent)}%`;
    return `${formatDecimal(percent, decimalCount, decimalSeparator)}%`;
  }

  function formatUnit(unit: string, count: number): string {
    return isPresetUnit(unit) ? t(`common.units.${unit}`, { count }) : unit;
  }

  return {
    timeDisplay,
    decimalSeparator,
    formatTime,
    formatNumber,
    formatPercent,
    formatUnit,
    formatTimeWithUnit: (seconds) =>
      seconds === null ? MISSING_VALUE : `${formatTime(seconds)} ${timeDisplay}`,
    formatMinutesPerUnit: (minutes) =>
      minutes === null ? MISSING_VALUE : formatMinutesPerUnit(minutes, decimalSeparator),
    formatOutputPerHour: (output) =>
      output === null ? MISSING_VALUE : formatOutputPerHour(output, decimalSeparator),
    formatClock: (positionMs) => formatClock(positionMs, decimalSeparator),
    formatFrequency: ({ occurrenceCount = 1, frequencyN }) => `${occurrenceCount}/${frequencyN}`,
    formatDate: (isoDate) => dateFormat.format(new Date(isoDate)),
    formatDateTime: (isoDate) => dateTimeFormat.format(new Date(isoDate)),
    formatMinutesPerUnitLabel: (unit) => t("common.minutesPerUnit", { unit: formatUnit(unit, 1) }),
    formatOutputLabel: (unit) => t("common.unitsPerHour", { units: formatUnit(unit, 2) }),
  };
}
