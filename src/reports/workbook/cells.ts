import {
  getMinutesPerUnitDecimalCount,
  getOutputDecimalCount,
  getTimeDecimalCount,
  TIME_DECIMAL_COUNTS,
} from "../../domain/numbers/decimalCounts";
import { convertToTimeUnit } from "../../domain/numbers/timeUnits";
import type { TimeDisplay } from "../../domain/preferences/preferencesSchema";
import { MAX_NAME_LENGTH } from "../../domain/study/studyLimits";
import { MISSING_VALUE } from "../../i18n/createFormatter";
import type { CellStyleName } from "../xlsx/renderStylesXml";
import type { Cell, Row } from "../xlsx/sheetTypes";

/** A number with the decimals that the app shows for it. */
export interface Figure {
  value: number | null;
  numberFormat: string;
}

/**
 * A float result can fall just short of an exact half, such as 0.40249999999999997 for 0.4025, and
 * LibreOffice then rounds it down. This factor lifts the observed and normal times, and so all that
 * is derived from them. ROUND cannot do that: its error would spoil the halves in later formulas.
 */
export const HALF_UP_FACTOR = "(1+1E-13)";
/** For a quotient whose divisor includes `HALF_UP_FACTOR`. */
export const QUOTIENT_HALF_UP_FACTOR = "(1+1E-12)";

const STORED_DIGIT_COUNT = 14;
const MIN_COLUMN_WIDTH = 8;
const COLUMN_PADDING = 4;
const MAX_COLUMN_WIDTH = MAX_NAME_LENGTH + COLUMN_PADDING;

export function quoteFormulaText(text: string): string {
  return `"${text.replace(/"/g, '""')}"`;
}

/** Wraps `formula` so that it gives "—" unless `condition` holds. */
export function guardFormula(condition: string, formula: string): string {
  return `IF(${condition},${formula},${quoteFormulaText(MISSING_VALUE)})`;
}

function buildFigure(value: number | null, decimalCount: number): Figure {
  return { value, numberFormat: `0.${"0".repeat(decimalCount)}` };
}

/** Without its float error, a stored 13.915 shows as 13.92 in a viewer that does not recalculate. */
function toCellValue(value: number | null): Cell["value"] {
  return value === null ? MISSING_VALUE : Number(value.toPrecision(STORED_DIGIT_COUNT));
}

export function buildTimeFigure(seconds: number | null, timeDisplay: TimeDisplay): Figure {
  return seconds === null
    ? buildFigure(null, TIME_DECIMAL_COUNTS[timeDisplay])
    : buildFigure(
        convertToTimeUnit(seconds, timeDisplay),
        getTimeDecimalCount(seconds, timeDisplay),
      );
}

export function buildMinutesFigure(minutes: number | null): Figure {
  return buildFigure(minutes, getMinutesPerUnitDecimalCount(minutes ?? 1));
}

export function buildOutputFigure(outputPerHour: number | null): Figure {
  return buildFigure(outputPerHour, getOutputDecimalCount(outputPerHour ?? 1));
}

export function buildInputCell({ value, numberFormat }: Figure): Cell {
  return { value: toCellValue(value), numberFormat, style: "input" };
}

export function buildFormulaCell(
  { value, numberFormat }: Figure,
  formula: string,
  style: CellStyleName = "number",
): Cell {
  return { value: toCellValue(value), numberFormat, formula, style };
}

export function buildTextCell(text: string, style: CellStyleName = "text"): Cell {
  return { value: text, style };
}

function measureCell(cell: Cell | undefined): number {
  if (!cell) return 0;
  if (typeof cell.value === "string") return cell.value.length;
  return String(Math.floor(cell.value)).length + (cell.numberFormat?.length ?? 0);
}

/** Returns a width per column, in characters. */
export function fitColumnWidths(rows: readonly Row[]): number[] {
  const lengths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      lengths[index] = Math.max(lengths[index] ?? 0, measureCell(cell));
    });
  }
  return lengths.map((length) =>
    Math.min(Math.max(length + COLUMN_PADDING, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH),
  );
}
