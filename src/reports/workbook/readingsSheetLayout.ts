import type { ReportElement, ReportModel } from "../reportModel";
import { quoteSheetName } from "../xlsx/writeCellArchive";

/** The columns after `flag` are hidden, and hold the cells of `buildChartSourceCells`. */
export const READING_COLUMNS = {
  elementNumber: "A",
  readingNumber: "F",
  time: "G",
  flag: "H",
  validX: "I",
  flaggedX: "J",
  meanStartX: "K",
  meanEndX: "L",
  meanStartY: "M",
  meanEndY: "N",
};

export type ReadingColumn = keyof typeof READING_COLUMNS;

export function getReadingsSheetName({ sections, i18n }: ReportModel): string {
  return i18n.t(sections.readings ? "report.sheets.readings" : "report.sheets.chartData");
}

/** Returns a whole column, so that a formula includes the rows that a user adds. */
export function getReadingsColumnReference(column: ReadingColumn, model: ReportModel): string {
  const letter = READING_COLUMNS[column];
  return `${quoteSheetName(getReadingsSheetName(model))}!$${letter}:$${letter}`;
}

export function getReadingRowNumber(
  { precedingReadingCount }: ReportElement,
  readingNumber: number,
): number {
  return 1 + precedingReadingCount + readingNumber;
}

/** Returns the element's rows of `column`, without the sheet's name. */
export function getElementRange(column: ReadingColumn, element: ReportElement): string {
  const letter = READING_COLUMNS[column];
  return `$${letter}$${getReadingRowNumber(element, 1)}:$${letter}$${getReadingRowNumber(element, element.numberedReadings.length)}`;
}
