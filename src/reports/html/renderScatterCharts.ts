import { type AxisTick, buildScatterLayout } from "../../domain/chart/buildScatterLayout";
import type { I18n } from "../../i18n/createI18n";
import { escapeMarkup, joinMarkup } from "../markup";
import { REPORT_COLORS } from "../reportColors";
import type { ReportElement, ReportOperation } from "../reportModel";
import { splitIntoChunks } from "../splitIntoChunks";
import { renderText } from "./htmlFragments";

/** In SVG user units, which print at about one CSS pixel each. */
interface ChartSize {
  width: number;
  height: number;
}

const COMPACT_SIZE: ChartSize = { width: 218, height: 108 };
const FONT_SIZE = 9;
const AXIS_TITLE_HEIGHT = 13;
const CHARTS_PER_ROW = 3;

function renderTicks(ticks: readonly AxisTick[], textAnchor: "middle" | "end"): string {
  return `<g text-anchor="${textAnchor}">${joinMarkup(ticks, ({ x, y, label }) => `<text x="${x}" y="${y}">${label}</text>`)}</g>`;
}

function describeChart(
  operation: ReportOperation,
  { result, numberedReadings }: ReportElement,
  { t }: I18n,
): string {
  const { name } = operation.result.operation;
  const count = numberedReadings.length - result.validReadingCount;
  return count > 0 ? `${name} · × ${t("chart.abnormalCount", { count })}` : name;
}

/** Returns "" for an element without readings. */
export function renderScatterChart(
  operation: ReportOperation,
  element: ReportElement,
  { width, height }: ChartSize,
  i18n: I18n,
): string {
  const { t, formatter } = i18n;
  const layout = buildScatterLayout({
    numberedReadings: element.numberedReadings,
    meanSeconds: element.result.observedSeconds,
    timeDisplay: formatter.timeDisplay,
    separator: formatter.decimalSeparator,
    width,
    height,
    fontSize: FONT_SIZE,
  });
  if (!layout) return "";

  const { plot, meanY } = layout;
  const meanLabel = t("report.meanTime", {
    time: formatter.formatTime(element.result.observedSeconds),
  });
  return [
    `<figure><figcaption>${renderText("b", element.result.element.name)}`,
    renderText("span", describeChart(operation, element, i18n), "muted"),
    `</figcaption><svg class="chart" viewBox="0 ${-AXIS_TITLE_HEIGHT} ${width} ${height + 2 * AXIS_TITLE_HEIGHT}" font-size="${FONT_SIZE}">`,
    `<text>${escapeMarkup(t(`common.timeUnits.${formatter.timeDisplay}`))}</text>`,
    `<text x="${plot.right}" text-anchor="end">${escapeMarkup(meanLabel)}</text>`,
    `<text x="${(plot.left + plot.right) / 2}" y="${height + FONT_SIZE}" text-anchor="middle">${escapeMarkup(t("chart.axis.reading"))}</text>`,
    renderTicks(layout.xTicks, "middle"),
    renderTicks(layout.yTicks, "end"),
    `<g fill="none"><path d="${layout.gridPath}" stroke="#${REPORT_COLORS.border}"/>`,
    `<path d="${layout.dotPath}" stroke="#${REPORT_COLORS.point}" stroke-width="${layout.dotDiameter}" stroke-linecap="round"/>`,
    meanY === null
      ? ""
      : `<path d="M${plot.left} ${meanY}H${plot.right}" stroke="#${REPORT_COLORS.text}" stroke-dasharray="4 3"/>`,
    `<path d="${layout.crossPath}" stroke="#${REPORT_COLORS.danger}" stroke-width="2" stroke-linecap="round"/>`,
    "</g></svg></figure>",
  ].join("");
}

export function renderChartRow(charts: readonly string[], columnCount: number): string {
  return `<div class="charts">${charts.join("")}${"<figure></figure>".repeat(columnCount - charts.length)}</div>`;
}

/** Returns the blocks of an operation's charts. */
export function renderScatterCharts(operation: ReportOperation, i18n: I18n): string[] {
  const charts = operation.elements
    .map((element) => renderScatterChart(operation, element, COMPACT_SIZE, i18n))
    .filter(Boolean);
  return splitIntoChunks(charts, CHARTS_PER_ROW).map((row) => renderChartRow(row, CHARTS_PER_ROW));
}
