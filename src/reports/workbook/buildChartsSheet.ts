import type { ReportModel } from "../reportModel";
import { splitIntoChunks } from "../splitIntoChunks";
import type { Drawing, Sheet } from "../xlsx/sheetTypes";
import { buildScatterChart } from "./buildScatterChart";
import { buildTextCell } from "./cells";
import { PageSheetBuilder, ROW_HEIGHT_PT } from "./PageSheetBuilder";

const COLUMN_WIDTHS = [62, 62];
const SHEET_ROWS_PER_CHART = 14;
const CHART_SIZE = { widthPt: 316, heightPt: (SHEET_ROWS_PER_CHART - 0.5) * ROW_HEIGHT_PT };
const CHART_ROWS_PER_PAGE = 3;

export function buildChartsSheet(model: ReportModel): Sheet {
  const builder = new PageSheetBuilder(COLUMN_WIDTHS);
  const columnCount = COLUMN_WIDTHS.length;
  const drawings: Drawing[] = [];
  const pageBreakRowIndexes: number[] = [];
  let chartRowCount = 0;
  builder.addSpans({ cell: buildTextCell(model.study.title, "textHeader"), columnCount });

  for (const { result, elements } of model.operations) {
    const timedElements = elements.filter(({ numberedReadings }) => numberedReadings.length > 0);
    splitIntoChunks(timedElements, columnCount).forEach((rowElements, chunkIndex) => {
      const startsPage = chartRowCount > 0 && chartRowCount % CHART_ROWS_PER_PAGE === 0;
      if (startsPage) pageBreakRowIndexes.push(builder.rowCount);
      if (startsPage || chunkIndex === 0) {
        builder.addSpans({ cell: buildTextCell(result.operation.name, "heading"), columnCount });
      }
      rowElements.forEach((element, columnIndex) => {
        const frame = { columnIndex, rowIndex: builder.rowCount, ...CHART_SIZE };
        drawings.push({ kind: "chart", chart: buildScatterChart(element, model), frame });
      });
      for (let index = 0; index < SHEET_ROWS_PER_CHART; index += 1) builder.addBlankRow();
      chartRowCount += 1;
    });
  }

  const name = model.i18n.t("report.sheets.charts");
  return { name, ...builder.getContents(), frozenRowCount: 1, drawings, pageBreakRowIndexes };
}
