import type { I18n } from "../../i18n/createI18n";
import type { ReportModel } from "../reportModel";
import type { Row, Sheet } from "../xlsx/sheetTypes";
import { quoteSheetName } from "../xlsx/writeCellArchive";
import { buildInputCell, buildTextCell, buildTimeFigure, fitColumnWidths } from "./cells";

const READING_COLUMNS = { elementNumber: "A", time: "G", flag: "H" };

type ReadingColumn = keyof typeof READING_COLUMNS;

interface ReadingsSheetReferences {
  /** A whole column, so that a formula includes the rows that a user adds. */
  getColumn(column: ReadingColumn): string;
  /** `readingIndex` is zero-based, over all of the study's readings. */
  getCell(column: ReadingColumn, readingIndex: number): string;
}

export function getReadingsSheetReferences({ t }: I18n): ReadingsSheetReferences {
  const sheetName = quoteSheetName(t("report.sheets.readings"));
  return {
    getColumn: (column) => `${sheetName}!$${READING_COLUMNS[column]}:$${READING_COLUMNS[column]}`,
    getCell: (column, readingIndex) => `${sheetName}!${READING_COLUMNS[column]}${readingIndex + 2}`,
  };
}

function buildHeaderRow({ t, formatter }: I18n): Row {
  return [
    buildTextCell(t("report.columns.elementNumber"), "numberHeader"),
    buildTextCell(t("report.columns.operation"), "textHeader"),
    buildTextCell(t("report.columns.element"), "textHeader"),
    buildTextCell(t("report.columns.session"), "textHeader"),
    buildTextCell(t("report.columns.cycle"), "numberHeader"),
    buildTextCell(t("chart.axis.reading"), "numberHeader"),
    buildTextCell(`${t("report.columns.time")} (${formatter.timeDisplay})`, "numberHeader"),
    buildTextCell(t("report.columns.flagged"), "numberHeader"),
  ];
}

/** One row per reading from row 2, ordered by element and then by reading number. */
export function buildReadingsSheet({ operations, i18n }: ReportModel): Sheet {
  const rows = [buildHeaderRow(i18n)];
  for (const { result: operationResult, elements, sessionTitlesById } of operations) {
    for (const { elementNumber, result, numberedReadings } of elements) {
      for (const { reading, readingNumber } of numberedReadings) {
        rows.push([
          { value: elementNumber, style: "number" },
          buildTextCell(operationResult.operation.name),
          buildTextCell(result.element.name),
          buildTextCell(sessionTitlesById.get(reading.sessionId) ?? ""),
          { value: reading.cycle, style: "number" },
          { value: readingNumber, style: "number" },
          buildInputCell(buildTimeFigure(reading.durationMs / 1000, i18n.formatter.timeDisplay)),
          { value: Number(reading.flagged), style: "input" },
        ]);
      }
    }
  }
  const { flag } = READING_COLUMNS;
  const lastRowNumber = Math.max(rows.length, 2);
  return {
    name: i18n.t("report.sheets.readings"),
    rows,
    columnWidths: fitColumnWidths(rows),
    frozenRowCount: 1,
    highlight: { range: `A2:${flag}${lastRowNumber}`, formula: `$${flag}2=1` },
    flagRange: `${flag}2:${flag}${lastRowNumber}`,
  };
}
