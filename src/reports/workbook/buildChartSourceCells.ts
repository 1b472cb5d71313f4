import { convertToTimeUnit } from "../../domain/numbers/timeUnits";
import type { TimeDisplay } from "../../domain/preferences/preferencesSchema";
import type { NumberedReading } from "../../domain/readings/groupReadingsBySession";
import type { ReportElement } from "../reportModel";
import type { Cell } from "../xlsx/sheetTypes";
import { getElementRange, getReadingRowNumber, READING_COLUMNS } from "./readingsSheetLayout";

/**
 * The valid and the flagged series share the times. In the series that a reading does not belong to,
 * its x lies left of the axis, so an edited flag moves the point without filling the sheet with #N/A.
 */
const OFF_AXIS_X = -1;

export function getPointX(
  { reading, readingNumber }: NumberedReading,
  isFlaggedSeries: boolean,
): number {
  return reading.flagged === isFlaggedSeries ? readingNumber : OFF_AXIS_X;
}

export function getXAxisMax({ numberedReadings }: ReportElement): number {
  return numberedReadings.length + 1;
}

function buildSourceCell(value: number, formula?: string): Cell {
  return { value, formula, style: "number" };
}

/** Returns the reading's x in both series and, in the element's first row, the ends of the mean line. */
export function buildChartSourceCells(
  element: ReportElement,
  numberedReading: NumberedReading,
  timeDisplay: TimeDisplay,
): Cell[] {
  const rowNumber = getReadingRowNumber(element, numberedReading.readingNumber);
  const isFlagged = `${READING_COLUMNS.flag}${rowNumber}=1`;
  const x = `${READING_COLUMNS.readingNumber}${rowNumber}`;
  const pointCells = [
    buildSourceCell(getPointX(numberedReading, false), `IF(${isFlagged},${OFF_AXIS_X},${x})`),
    buildSourceCell(getPointX(numberedReading, true), `IF(${isFlagged},${x},${OFF_AXIS_X})`),
  ];
  const { observedSeconds } = element.result;
  if (numberedReading.readingNumber > 1 || observedSeconds === null) return pointCells;

  const meanCell = buildSourceCell(
    convertToTimeUnit(observedSeconds, timeDisplay),
    `AVERAGEIFS(${getElementRange("time", element)},${getElementRange("flag", element)},"<>1")`,
  );
  return [
    ...pointCells,
    buildSourceCell(0),
    buildSourceCell(getXAxisMax(element)),
    meanCell,
    meanCell,
  ];
}
