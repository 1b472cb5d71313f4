import type { ReportElement, ReportModel, ReportOperation } from "../reportModel";
import type { Cell, Row, Sheet } from "../xlsx/sheetTypes";
import { buildChartSourceCells } from "./buildChartSourceCells";
import { buildInputCell, buildTextCell, buildTimeFigure, fitColumnWidths } from "./cells";
import { getReadingsSheetName, READING_COLUMNS } from "./readingsSheetLayout";

function buildHeaderRow({ i18n: { t, formatter } }: ReportModel): Row {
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

function buildElementRows(
  operation: ReportOperation,
  element: ReportElement,
  { sections, i18n }: ReportModel,
): Row[] {
  const numberCell: Cell = { value: element.elementNumber, style: "number" };
  const operationCell = buildTextCell(operation.result.operation.name);
  const elementCell = buildTextCell(element.result.element.name);
  return element.numberedReadings.map((numberedReading) => {
    const { reading, readingNumber } = numberedReading;
    const sessionTitle = operation.sessionTitlesById.get(reading.sessionId) ?? "";
    return [
      numberCell,
      operationCell,
      elementCell,
      sections.readings ? buildTextCell(sessionTitle) : undefined,
      { value: reading.cycle, style: "number" },
      { value: readingNumber, style: "number" },
      buildInputCell(buildTimeFigure(reading.durationMs / 1000, i18n.formatter.timeDisplay)),
      { value: Number(reading.flagged), style: "input" },
      ...(sections.chart
        ? buildChartSourceCells(element, numberedReading, i18n.formatter.timeDisplay)
        : []),
    ];
  });
}

/** One row per reading. Without the readings section it is hidden, and serves only the charts. */
export function buildReadingsSheet(model: ReportModel): Sheet {
  const headerRow = buildHeaderRow(model);
  const readingRows = model.operations.flatMap((operation) =>
    operation.elements.flatMap((element) => buildElementRows(operation, element, model)),
  );
  const rows = [headerRow, ...readingRows];
  const { flag } = READING_COLUMNS;
  const lastRowNumber = Math.max(rows.length, 2);
  return {
    name: getReadingsSheetName(model),
    rows,
    columnWidths: fitColumnWidths(rows).map((width, index) =>
      index < headerRow.length ? width : 0,
    ),
    frozenRowCount: 1,
    isHidden: !model.sections.readings,
    highlight: { range: `A2:${flag}${lastRowNumber}`, formula: `$${flag}2=1` },
    flagRange: `${flag}2:${flag}${lastRowNumber}`,
  };
}
