import { PAGE_LAYOUTS } from "../paperSizes";
import type { ReportModel, ReportOperation } from "../reportModel";
import { renderElementTables } from "./renderElementTables";
import { WEBKIT_PRINT_SCALE } from "./renderReportCss";
import { renderChartRow, renderScatterChart } from "./renderScatterCharts";

/** Estimates from the style sheet: the page cannot measure itself, because it runs no script. */
const HEIGHTS_PT = {
  /** The header, key figures, headings, table header, total row and footer. */
  fixedContent: 356,
  bar: 28,
  elementRow: 21,
  extraLine: 12,
  notice: 26,
  chartCaptions: 50,
  minPlot: 66,
  maxPlot: 150,
};
const CHARACTERS_PER_LINE = { elementName: 34, header: 50, notes: 100 };
const PIXELS_PER_POINT = 4 / 3;
const CHART_WIDTH_PX = 690;

function estimateFreeHeightPt({ elements }: ReportOperation, model: ReportModel): number {
  const { study, details, operations, result, damagedDataWarning } = model;
  const { heightPt, marginPt } = PAGE_LAYOUTS[model.paperSize];
  const countWraps = (text: string, lineLength: number): number =>
    Math.floor(text.length / lineLength);

  let extraLineCount =
    countWraps(
      study.title + details.map(({ value }) => value).join(""),
      CHARACTERS_PER_LINE.header,
    ) - 1;
  for (const line of study.notes?.split("\n") ?? []) {
    extraLineCount += 1 + countWraps(line, CHARACTERS_PER_LINE.notes);
  }
  for (const {
    result: { element },
    marks,
  } of elements) {
    extraLineCount += countWraps(
      element.name + marks.map(({ label }) => label).join(""),
      CHARACTERS_PER_LINE.elementName,
    );
  }
  // An incomplete study has a notice below its key figures, and can have one below the table.
  const noticeCount = (damagedDataWarning ? 1 : 0) + (result.isIncomplete ? 2 : 0);
  return (
    (heightPt - 2 * marginPt) / WEBKIT_PRINT_SCALE -
    HEIGHTS_PT.fixedContent -
    operations.length * HEIGHTS_PT.bar -
    elements.length * HEIGHTS_PT.elementRow -
    Math.max(extraLineCount, 0) * HEIGHTS_PT.extraLine -
    noticeCount * HEIGHTS_PT.notice
  );
}

/** Returns the bottleneck's table and its longest element's chart, as far as they fit on the first page. */
export function renderBottleneckBlocks(bottleneck: ReportOperation, model: ReportModel): string[] {
  const freeHeightPt = estimateFreeHeightPt(bottleneck, model);
  if (freeHeightPt < 0) return [];

  const tables = renderElementTables(bottleneck, model);
  const plotHeightPt = Math.min(freeHeightPt - HEIGHTS_PT.chartCaptions, HEIGHTS_PT.maxPlot);
  const [longestElement] = bottleneck.elements
    .filter(({ result }) => !result.element.excluded)
    .sort((left, right) => (right.result.secondsPerUnit ?? 0) - (left.result.secondsPerUnit ?? 0));
  if (!model.sections.chart || !longestElement || plotHeightPt < HEIGHTS_PT.minPlot) return tables;

  const size = { width: CHART_WIDTH_PX, height: Math.round(plotHeightPt * PIXELS_PER_POINT) };
  return [
    ...tables,
    renderChartRow([renderScatterChart(bottleneck, longestElement, size, model.i18n)], 1),
  ];
}
