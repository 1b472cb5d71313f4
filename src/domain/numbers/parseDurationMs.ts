import type { TimeDisplay } from "../preferences/preferencesSchema";
import { parseDecimal } from "./parseDecimal";
import { scaleToInteger } from "./roundDecimalHalfUp";
import { SECONDS_PER_TIME_UNIT } from "./timeUnits";

/** Unit symbols and words in the app's five languages, with the seconds that each unit lasts. */
const UNIT_PATTERNS: [pattern: RegExp, seconds: number][] = [
  [/^ms$/, 0.001],
  [/^(?:cmin|centimin(?:ut[eio]s?)?)\.?$/, SECONDS_PER_TIME_UNIT.cmin],
  [/^(?:s|se[cg]s?|second[eio]?s?|segundos?|["”″]|['’]{2})\.?$/, 1],
  [/^(?:m|mn|mins?|minut[eio]s?|['’′])\.?$/, SECONDS_PER_TIME_UNIT.min],
  [/^(?:h|hrs?|hours?|horas?|heures?|or[ae])\.?$/, 3600],
];

/** m:ss with an optional "min", or h:mm:ss. Both take a fraction of a second. */
const CLOCK_PATTERN = /^\d+:(?:[0-5]\d(?:[.,]\d*)?(?:\s*min)?|[0-5]\d:[0-5]\d(?:[.,]\d*)?)$/;
/** A number, its unit, and the remaining text. */
const TERM_PATTERN = /^([\d.,\s]+)([^\d\s]*)\s*(.*)$/;

function parseClockSeconds(text: string): number | null {
  if (!CLOCK_PATTERN.test(text)) return null;
  const fieldTexts = text.replace(",", ".").split(":");
  return fieldTexts.reduce((total, fieldText) => total * 60 + Number.parseFloat(fieldText), 0);
}

/** Parses terms such as "1 min 23 s", whose units must descend from `previousUnitSeconds`. */
function parseTermSeconds(text: string, previousUnitSeconds: number): number | null {
  const [, numberText = "", unitText = "", remainingText = ""] = TERM_PATTERN.exec(text) ?? [];
  const value = parseDecimal(numberText);
  const unitSeconds = UNIT_PATTERNS.find(([pattern]) => pattern.test(unitText))?.[1];
  if (value === null || unitSeconds === undefined || unitSeconds >= previousUnitSeconds)
    return null;

  const remainingSeconds = remainingText === "" ? 0 : parseTermSeconds(remainingText, unitSeconds);
  return remainingSeconds === null ? null : value * unitSeconds + remainingSeconds;
}

/**
 * Parses a duration to integer milliseconds: a number in the `timeDisplay` unit, a number with its
 * own unit ("0,5 min", "1 min 23 s") or a clock ("1:23.45"). Returns null for anything else.
 */
export function parseDurationMs(text: string, timeDisplay: TimeDisplay): number | null {
  const durationText = text.trim().toLowerCase();
  const hasNoUnit = /^[\d.,\s]+$/.test(durationText);
  const seconds = durationText.includes(":")
    ? parseClockSeconds(durationText)
    : parseTermSeconds(hasNoUnit ? durationText + timeDisplay : durationText, Infinity);
  return seconds === null ? null : scaleToInteger(seconds, 3);
}
