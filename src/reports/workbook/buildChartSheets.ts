import type { ReportModel } from "../reportModel";
import { splitIntoChunks } from "../splitIntoChunks";
import type { Drawing, Sheet } from "../xlsx/sheetTypes";
import { buildChartData } from "./buildChartData";
import { buildTextCell } from "./cells";
import { PageSheetBuilder, ROW_HEIGHT_PT } from "./PageSheetBuilder";

const COLUMN_WIDTHS = [62, 62];
const CHART_WIDTH_PT = 316;
const SHEET_ROWS_PER_CHART = 14;
const CHART_ROWS_PER_PAGE = 3;

/** Returns the Charts sheet and its hidden data sheet, or neither when there is no reading. */
export function buildChartSheets(model: ReportModel): Sheet[] {
  const { dataSheet, chartsByOperation } = buildChartData(model);
  if (dataSheet.rows.length === 0) return [];

  const builder = new PageSheetBuilder(COLUMN_WIDTHS);
  const columnCount = COLUMN_WIDTHS.length;
  const drawings: Drawing[] = [];
  const pageBreakRowIndexes: number[] = [];
  let chartRowCount = 0;
  builder.addSpans({ cell: buildTextCell(model.study.title, "textHeader"), columnCount });

  model.operations.forEach(({ result }, operationIndex) => {
    splitIntoChunks(chartsByOperation[operationIndex] ?? [], columnCount).forEach(
      (charts, chunkIndex) => {
        const startsPage = chartRowCount > 0 && chartRowCount % CHART_ROWS_PER_PAGE === 0;
        if (startsPage) pageBreakRowIndexes.push(builder.rowCount);
        if (startsPage || chunkIndex === 0)
          builder.addSpans({ cell: buildTextCell(result.operation.name, "heading"), columnCount });
        charts.forEach((chart, columnIndex) => {
          const heightPt = (SHEET_ROWS_PER_CHART - 0.5) * ROW_HEIGHT_PT;
          drawings.push({
            kind: "chart",
            chart,
            frame: { columnIndex, rowIndex: builder.rowCount, widthPt: CHART_WIDTH_PT, heightPt },
          });
        });
        for (let index = 0; index < SHEET_ROWS_PER_CHART; index += 1) builder.addBlankRow();
        chartRowCount += 1;
      },
    );
  });

  const name = model.i18n.t("report.sheets.charts");
  return [
    { name, ...builder.getContents(), frozenRowCount: 1, drawings, pageBreakRowIndexes },
    dataSheet,
  ];
}
